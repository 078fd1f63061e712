import type { UserRow } from '../../accounts/tables';
import type { Scope } from '../../context';
import { Refusal, invalid } from '../../http/failure';
import { FetchFailure, fetchOutside } from '../outbound';
import { MAX_FILE_BYTES } from '../readers/refusal';
import { readFile, readOptionsFor } from '../readings';
import type { LinkRecord } from '../tables';

type Address = Pick<LinkRecord, 'url'> & Partial<Pick<LinkRecord, 'etag' | 'lastModified'>>;

/** Gives nothing if the calendar is as the validators knew it. Any failure is a refusal of the `url`. */
export async function fetchCalendar(
  scope: Scope,
  owner: UserRow,
  { url, etag, lastModified }: Address,
  stopping?: AbortSignal,
) {
  // Taken before the fetch, so that of two overlapping checks the earlier never passes for the later.
  const options = readOptionsFor(scope, owner);
  try {
    const { isUnchanged, headers, bytes } = await fetchOutside(scope.settings, {
      url,
      mostBytes: MAX_FILE_BYTES,
      headers: {
        accept: 'text/calendar, */*',
        'if-none-match': etag ?? undefined,
        'if-modified-since': lastModified ?? undefined,
      },
      stopping,
    });
    if (isUnchanged) return undefined;
    const reading = await readFile(bytes, options);
    if (reading.format !== 'calendar') throw notACalendar();
    return {
      reading,
      validators: { etag: headers.etag ?? null, lastModified: headers['last-modified'] ?? null },
    };
  } catch (error) {
    // The reader's advice is to send another kind of file, which is no help with an address.
    if (error instanceof Refusal && error.code === 'unreadable_file') throw notACalendar();
    throw error instanceof FetchFailure || error instanceof Refusal ? invalid({ url: error.message }) : error;
  }
}

export const notACalendar = () => invalid({ url: 'That address does not give a calendar in iCal format' });
