import { DAY_MS } from '@contract/time';
import type { Day } from '@contract/time';
import type { Scope } from '../context';
import { prepared } from '../db/prepared';
import type { Bind } from '../db/prepared';
import { SHOW_REF } from '../shows/showJson';
import { canSee } from '../shows/visibility';
import type { Looker } from '../shows/visibility';

export interface Nights {
  first: Day;
  last: Day;
}

/** Instants between which these nights fall in every zone. */
export const instantsAround = ({ first, last }: Nights) => ({
  from: Date.parse(first) - DAY_MS,
  before: Date.parse(last) + 2 * DAY_MS,
});

const selectEntries = prepared((db, bind: Bind<Nights & { accountId: string }>) => {
  const accountId = bind((span) => span.accountId);
  const [first, last] = [bind((span) => span.first), bind((span) => span.last)];
  const [from, before] = [
    bind((span) => instantsAround(span).from),
    bind((span) => instantsAround(span).before),
  ];

  const ids = db.selectFrom('shows').select('id');
  const posted = ids
    .where('ownerId', '=', accountId)
    .where('startsAt', '>=', from)
    .where('startsAt', '<', before);
  const hosted = ids
    .where('venueId', '=', accountId)
    .where('venueAccepted', '=', 1)
    .where((is) => is.between('night', first, last));
  const played = db
    .selectFrom('showBands')
    .select('showId as id')
    .where('userId', '=', accountId)
    .where((is) => is.between('startsAt', from, before));
  return db
    .selectFrom('shows')
    .select([...SHOW_REF, 'title', 'night', 'startsAt', 'overAt', 'ownerId', 'cancelled', 'hidden'])
    .where('id', 'in', posted.unionAll(hosted).unionAll(played))
    .where((is) => is.between('night', first, last))
    .orderBy('night')
    .orderBy('startsAt')
    .orderBy('id');
});

/** What an account's calendar holds on these nights: the shows that it posted, hosts or plays. */
export async function calendarEntries({ db }: Scope, viewer: Looker, accountId: string, nights: Nights) {
  const entries = await selectEntries(db, { ...nights, accountId });
  return entries.filter(({ ownerId, hidden }) => canSee(viewer, { ownerId, hidden: hidden === 1 }));
}
