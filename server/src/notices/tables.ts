import type { Notice } from '@contract/notices';
import type { Flag } from '../db/tables';

export interface NoticeTables {
  /** A notice's id is that of its entry in the change log. */
  notices: { id: number; showId: string; kind: Notice['kind']; message: string; createdAt: number };
  noticeRecipients: { noticeId: number; userId: string; seen: Flag };
}
