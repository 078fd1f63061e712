import { firstDayOf, lastDayOf, monthOf } from '@contract/calendars';
import type { Month } from '@contract/calendars';
import { nightOf } from '@contract/nights';
import { MINUTE_MS, wallTimeToMs } from '@contract/time';
import type { UserRow } from '../accounts/tables';
import { placeOfUser } from '../accounts/users';
import type { Scope } from '../context';
import type { Looker } from '../shows/visibility';
import { wallTimeAt } from '../zones';
import { calendarEntries } from './entries';

async function zoneOf({ db }: Scope, account: UserRow): Promise<string | undefined> {
  const home = account.accountType === 'venue' && placeOfUser(account);
  if (home) return home.timeZone;
  const latest = await db
    .selectFrom('shows')
    .select('timeZone')
    .where('ownerId', '=', account.id)
    .orderBy('startsAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.timeZone;
}

export async function monthOfCalendar(scope: Scope, viewer: Looker, account: UserRow, wanted?: Month) {
  const now = scope.now();
  const knownZone = await zoneOf(scope, account);
  const timeZone = knownZone ?? 'UTC';
  const wallTime = wallTimeAt(now, timeZone);
  const month = wanted ?? monthOf(nightOf(wallTime));
  return {
    month,
    timeZone,
    utcOffsetMinutes: knownZone ? wallTimeToMs(wallTime) / MINUTE_MS - Math.floor(now / MINUTE_MS) : null,
    entries: await calendarEntries(scope, viewer, account.id, {
      first: firstDayOf(month),
      last: lastDayOf(month),
    }),
  };
}
