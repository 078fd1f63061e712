import { groupBy } from '@contract/lists';
import { phaseOf } from '@contract/nights';
import { hostOf } from '@contract/shows';
import { findUsers } from '../accounts/users';
import type { Work } from '../context';
import { sendNotice, sendToFollowers } from '../notices/send';
import { hasFollowers } from '../social/follows';
import type { ShowWrite } from './save';
import type { StoredShow } from './storedShow';

function newsForAttendees(before: StoredShow, after: StoredShow): string | undefined {
  if (after.cancelled) return before.cancelled ? undefined : 'Show cancelled';
  const differs = (...fields: (keyof StoredShow)[]) => fields.some((field) => before[field] !== after[field]);
  const changed = [
    ...(differs('startsAtLocal', 'endsAtLocal', 'timeTba') ? ['time changed'] : []),
    ...(differs('address', 'lat', 'lng') ? ['address changed'] : []),
  ];
  return changed.length > 0 ? `Show updated: ${changed.join(', ')}` : undefined;
}

/** One message for each owner, however many of their shows were hidden or brought back. */
async function tellOwners(work: Work, writes: ShowWrite[]) {
  const flipped = writes.flatMap(({ before, after }) =>
    before && after && before.hidden !== after.hidden ? after : [],
  );
  for (const [ownerId, last] of new Map(flipped.map((show) => [show.ownerId, show]))) {
    const count = flipped.filter((show) => show.ownerId === ownerId).length;
    const subject = count === 1 ? 'Your show was' : `${count} of your shows were`;
    const message = `${subject} ${last.hidden ? 'hidden after a report' : 'restored by a moderator'}`;
    await sendNotice(work, [ownerId], { show: last, message });
  }
}

async function tellAttendees(work: Work, before: StoredShow, after: StoredShow) {
  const message = newsForAttendees(before, after);
  if (!message || after.rsvpCount === 0 || phaseOf(after, work.now()) === 'past') return;
  const rsvps = await work.db.selectFrom('rsvps').select('userId').where('showId', '=', after.id).execute();
  await sendNotice(
    work,
    rsvps.map(({ userId }) => userId),
    { show: after, message },
  );
}

/** Whose followers hear of a write: a new show's owner, or the venue that has just put it on its calendar. */
function presenterOf({ before, after }: ShowWrite): string | null {
  if (!before) return after.ownerId;
  const host = after && hostOf(after);
  return host && host !== hostOf(before) && host !== before.ownerId ? host : null;
}

/** One message for each follower, however many shows there are. */
async function tellFollowersOf(work: Work, presenterId: string, shows: StoredShow[]) {
  const [first] = shows.toSorted((a, b) => a.startsAt - b.startsAt);
  if (!first) return;
  const presenter =
    (await hasFollowers(work, presenterId)) && (await findUsers(work, [presenterId])).get(presenterId);
  if (!presenter) return;

  const news = shows.length === 1 ? `a new show: ${first.title}` : `${shows.length} new shows`;
  await sendToFollowers(work, presenterId, {
    show: first,
    message: `${presenter.displayName} posted ${news}`,
  });
}

export async function announce(work: Work, writes: ShowWrite[], tellFollowers: boolean): Promise<void> {
  for (const { before, after } of writes) if (before && after) await tellAttendees(work, before, after);
  await tellOwners(work, writes);
  if (!tellFollowers) return;

  for (const [presenterId, presented] of groupBy(writes, presenterOf)) {
    const shows = presented.flatMap(({ after }) => (after && !after.cancelled && !after.hidden ? after : []));
    if (presenterId) await tellFollowersOf(work, presenterId, shows);
  }
}
