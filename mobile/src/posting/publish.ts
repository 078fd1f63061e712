import { nightOf, wallTimeOnNight } from '@contract/nights';
import type { NewShow } from '@contract/showInput';
import type { Show } from '@contract/shows';
import { clockOf, dayOf } from '@contract/time';
import { deleteShow, editShow } from '@/api/calendarCalls';
import { newIdempotencyKey } from '@/api/client';
import { hasFailureCode } from '@/api/failures';
import { postShow } from '@/api/postCalls';
import { reportShow } from '@/live';
import type { Draft } from '@/store/draftStore';
import { type Entries, entriesOf } from './entries';
import { editOf, postOf } from './requests';

type Tries = Pick<Draft, 'idempotencyKey' | 'unanswered'>;

export const noTries = (): Tries => ({ idempotencyKey: newIdempotencyKey(), unanswered: [] });

const repeatOf = ({ repeat, startsAt, skipNights }: NewShow) =>
  repeat ? JSON.stringify([repeat, nightOf(startsAt), skipNights]) : '';

/**
 * Ends with one show that matches the entries, however many tries it took. A try that went unanswered may have
 * landed, and the server then answers with that show, which lacks whatever the poster has changed since.
 */
export async function publishOnce(
  entries: Entries,
  earlier: Tries,
  remember: (tries: Tries) => void,
): Promise<Show> {
  const { idempotencyKey, unanswered } = earlier;
  const post = postOf(entries);
  remember({ idempotencyKey, unanswered: [...unanswered, repeatOf(post)] });
  const show = await postShow(post, idempotencyKey).catch((error: unknown) => {
    if (hasFailureCode(error, 'invalid')) remember({ idempotencyKey, unanswered });
    throw error;
  });
  if (unanswered.length === 0) return show;

  const landed = entriesOf(show);
  const isAnotherGig = show.title !== post.title && landed.day !== entries.day;
  if (isAnotherGig || show.status === 'cancelled') return publishOnce(entries, noTries(), remember);

  const scope = show.seriesId ? 'following' : 'one';
  // No edit can change how a show repeats.
  if (unanswered.some((repeat) => repeat !== repeatOf(post))) {
    await deleteShow(show.id, scope);
    reportShow({ id: show.id, isDeleted: true });
    return publishOnce(entries, noTries(), remember);
  }
  // The first show of a series is on a later date than the form's when that one was left out.
  const day = show.seriesId ? dayOf(wallTimeOnNight(show.night, clockOf(post.startsAt))) : entries.day;
  const changes = editOf(landed, { ...entries, day });
  return Object.keys(changes).length > 0 ? editShow(show.id, changes, scope) : show;
}
