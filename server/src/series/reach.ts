import { roleIn } from '@contract/calendars';
import { phaseOf } from '@contract/nights';
import type { SeriesAction, SeriesScope } from '@contract/series';
import { taggedBandIds } from '@contract/shows';
import type { Scope, Work } from '../context';
import { selectShows } from '../shows/queries';
import { saveShows } from '../shows/save';
import type { StoredShow } from '../shows/storedShow';
import { findOpenSeries, replaceTemplate } from './openSeries';
import type { OpenSeries } from './openSeries';

/** The show that a call names, and whether it means the later dates of its series too. */
export interface Target {
  id: string;
  scope: SeriesScope;
}

const APPLIES_TO: Record<SeriesAction, (date: StoredShow, userId: string) => boolean> = {
  edit: (date, userId) => !date.cancelled && (date.ownerId === userId || roleIn(date, userId) === 'host'),
  cancel: (date, userId) => !date.cancelled && date.ownerId === userId,
  delete: (date, userId) => date.ownerId === userId,
  accept: (date, userId) => !date.cancelled && roleIn(date, userId) === 'asked',
  decline: (date, userId) => date.venueId === userId && date.ownerId !== userId,
  untag: (date, userId) => taggedBandIds(date).includes(userId),
};

export interface Reach {
  dates: StoredShow[];
  /** Set when the action also holds for the dates that are still to be made. */
  series?: OpenSeries;
}

/** The dates that an action changes. "Later" goes by the calendar, and never includes a date that has begun. */
export async function reachOf(
  scope: Scope,
  userId: string,
  action: SeriesAction,
  show: StoredShow,
  seriesScope: SeriesScope,
): Promise<Reach> {
  const applies = (date: StoredShow) => APPLIES_TO[action](date, userId);
  const { seriesId } = show;
  if (!seriesId || seriesScope === 'one') return { dates: [show].filter(applies) };

  const now = scope.now();
  const later = await selectShows(scope, (shows) =>
    shows
      .where('seriesId', '=', seriesId)
      .where('startsAt', '>=', Math.max(show.startsAt, now + 1))
      .where('id', '!=', show.id)
      .orderBy('startsAt'),
  );
  const series = await findOpenSeries(scope, seriesId);
  return {
    dates: (phaseOf(show, now) === 'past' ? later : [show, ...later]).filter(applies),
    series: series && applies(series.template) ? series : undefined,
  };
}

/** Makes one change to each date in reach, and to those still to be made. */
export async function changeDates(
  work: Work,
  { dates, series }: Reach,
  change: (date: StoredShow) => StoredShow,
): Promise<StoredShow[]> {
  if (series) await replaceTemplate(work, series, change(series.template));
  return saveShows(
    work,
    dates.map((before) => ({ before, after: change(before) })),
  );
}

/** The show that a call named, as it stands after a save that may have left it alone. */
export const asSaved = (show: StoredShow, saved: StoredShow[]): StoredShow =>
  saved.find(({ id }) => id === show.id) ?? show;
