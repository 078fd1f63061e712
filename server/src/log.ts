import { pino } from 'pino';
import type { Logger } from 'pino';
import type { Settings } from './settings';

// A line that cannot be written is dropped. Pino's own destination would retry for ever on a full disk.
process.stdout.on('error', () => undefined);

/** An error's other fields can quote a database row or a secret address. */
const withoutDetails = ({ code, stack }: NodeJS.ErrnoException) => ({ code, stack });

export const openLog = (level: Settings['logLevel']): Logger =>
  pino({ level, serializers: { err: withoutDetails } }, process.stdout);
