import type { Notice } from '@contract/notices';

export interface PushPermission {
  isAllowed: boolean;
  /** Whether the system would still show its question. */
  canAsk: boolean;
}

export interface PushWords {
  title: string;
  body: string;
}

/** The screen that a tap opens. */
export type PushTarget = `/show/${string}` | '/requests' | '/messages';

export interface PushService {
  /** Asks for permission, if it is missing and can be asked for. */
  register(): Promise<PushPermission>;
  /** Returns the reminder's id. One for the same show and time is replaced. */
  schedule(showId: string, at: Date, words: PushWords): Promise<string>;
  cancel(reminderId: string): Promise<void>;
  /** Hears of each message as it arrives. Returns the way to stop. */
  onUpdate(handler: (notice: Notice) => void): () => void;

  readPermission(): Promise<PushPermission>;
  openSettings(): Promise<void>;
  listReminderIds(): Promise<string[]>;
  present(words: PushWords, target: PushTarget): Promise<void>;
  onTap(handler: (target: PushTarget) => void): () => void;
  /** Removes every reminder, and every message on show. */
  clear(): Promise<void>;
}

export const reminderIdOf = (showId: string, at: Date): string => `${showId}_${at.getTime()}`;
