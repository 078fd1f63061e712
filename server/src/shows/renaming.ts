import type { Work } from '../context';
import { findOpenSeries, replaceTemplate } from '../series/openSeries';
import { selectShows } from './queries';
import { saveShows } from './save';
import type { StoredShow } from './storedShow';

/** Puts an account's new name on the shows that it has yet to play or host. */
export async function carryNewName(work: Work, userId: string, oldName: string, name: string): Promise<void> {
  const { db, now } = work;
  const linkedIds = db
    .selectFrom('showBands')
    .select('showId')
    .where('userId', '=', userId)
    .union(db.selectFrom('shows').select('id as showId').where('venueId', '=', userId));
  const shows = await selectShows(work, (all) =>
    all.where('id', 'in', linkedIds).where('overAt', '>=', now()),
  );

  const renamed = (show: StoredShow): StoredShow => ({
    ...show,
    lineup: show.lineup.map((act) => (act.userId === userId ? { ...act, name } : act)),
    venueName: show.venueId === userId && show.venueName === oldName ? name : show.venueName,
  });
  for (const seriesId of new Set(shows.flatMap((show) => show.seriesId ?? []))) {
    const series = await findOpenSeries(work, seriesId);
    if (series) await replaceTemplate(work, series, renamed(series.template));
  }
  await saveShows(
    work,
    shows.map((before) => ({ before, after: renamed(before) })),
  );
}
