import type { Notice } from '@contract/notices';
import type { Flag } from '../db/tables';

export interface NoticeRow extends Pick<Notice, 'showId' | 'kind' | 'message'> {
  /** That of its entry in the change log. */
  id: number;
  /** The account whose followers it is for. Each gets a recipient's row only on seeing it. */
  presenterId: string | null;
  /** The account whose followers heard of the show earlier. */
  firstPresenterId: string | null;
  createdAt: number;
}

export interface NoticeTables {
  notices: NoticeRow;
  noticeRecipients: { noticeId: number; userId: string; seen: Flag };
}
