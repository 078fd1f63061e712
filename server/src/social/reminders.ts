import { sql } from 'kysely';
import { MAX_REMINDERS } from '@contract/social';
import type { Scope } from '../context';
import { SHOW_REF } from '../shows/showJson';
import type { ShowRef } from '../shows/showJson';

/** A hidden show has no reminder, even for those who can still see it. */
export const showsToRemindOf = ({ db, now }: Scope, userId: string): Promise<ShowRef[]> =>
  db
    .selectFrom('rsvps')
    .innerJoin('shows', 'shows.id', 'rsvps.showId')
    .select(SHOW_REF)
    .where((row) => row.and({ userId, cancelled: 0, hidden: 0 }))
    .where('rsvps.startsAt', '>', now())
    .orderBy('rsvps.startsAt')
    .orderBy('rsvps.showId')
    .limit(sql.lit(MAX_REMINDERS))
    .execute();
