import type { Logger } from 'pino';

export interface Push {
  showId: string;
  message: string;
  recipients: { id: string; pushToken: string | null }[];
}

/** Where a push vendor would be plugged in. */
export interface PushSender {
  send(push: Push): void | Promise<void>;
}

export const loggingPushSender = (log: Logger): PushSender => ({
  send: ({ showId, message, recipients }) =>
    log.info({ push: { showId, recipients: recipients.length } }, message),
});
