import type { Work } from '../context';
import type { StoredShow } from '../shows/storedShow';

/** Keeps a show that has moved in time in its right place on the Liked and Attending tabs. */
export async function reorderMarks({ db }: Work, before: StoredShow, after: StoredShow): Promise<void> {
  if (before.startsAt === after.startsAt) return;
  for (const marks of ['rsvps', 'saves'] as const) {
    await db.updateTable(marks).set({ startsAt: after.startsAt }).where('showId', '=', after.id).execute();
  }
}
