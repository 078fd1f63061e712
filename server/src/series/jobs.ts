import { isPoster } from '@contract/accounts';
import { nightsOfRule } from '@contract/repeatNights';
import { fillHorizonOf } from '@contract/series';
import { taggedBandIds } from '@contract/shows';
import { HOUR_MS, dayOf, msToWallTime, shiftDay } from '@contract/time';
import type { Day } from '@contract/time';
import { findUsers } from '../accounts/users';
import type { Scope, Work } from '../context';
import { batchesOf } from '../db/batches';
import type { Job } from '../jobs';
import { saveShows } from '../shows/save';
import type { StoredShow } from '../shows/storedShow';
import { nightsBetween } from './hours';
import { findOpenSeries } from './openSeries';
import type { OpenSeries } from './openSeries';
import { datesOn } from './publishing';

const SERIES_PER_WRITE = 10;

async function nightsDue({ db }: Scope, series: OpenSeries, horizon: Day): Promise<Day[]> {
  const shift = nightsBetween(series.firstStart, series.template.startsAtLocal);
  const movedAhead = await db
    .selectFrom('shows')
    .select('night')
    .where('seriesId', '=', series.id)
    .where('night', '>', series.filledThrough)
    .execute();
  return nightsOfRule(series.rule, series.firstStart, shiftDay(horizon, -shift))
    .filter((night) => !series.skipNights.includes(night))
    .map((night) => shiftDay(night, shift))
    .filter((night) => night > series.filledThrough && !movedAhead.some((date) => date.night === night));
}

/** The template without the accounts that have gone since, or nothing while its owner may not post. */
async function currentTemplate(scope: Scope, { template }: OpenSeries): Promise<StoredShow | undefined> {
  const { ownerId, venueId } = template;
  const accounts = await findUsers(scope, [ownerId, venueId ?? ownerId, ...taggedBandIds(template)]);
  const owner = accounts.get(ownerId);
  if (!owner || owner.hidden || !isPoster(owner)) return undefined;
  const hasVenue = venueId !== null && accounts.get(venueId)?.accountType === 'venue';
  return {
    ...template,
    ...(!hasVenue && { venueId: null, venueAccepted: false }),
    lineup: template.lineup.map((act) =>
      act.userId && accounts.has(act.userId) ? act : { ...act, userId: null },
    ),
  };
}

async function fillSeries(work: Work, id: string, horizon: Day) {
  const series = await findOpenSeries(work, id);
  const template = series && series.filledThrough < horizon && (await currentTemplate(work, series));
  if (!template) return;
  const now = work.now();
  const dates = datesOn(await nightsDue(work, series, horizon), template, now);
  const writes = dates.filter(({ startsAt }) => startsAt > now).map((after) => ({ after }));
  await saveShows(work, writes, { tellFollowers: false });
  await work.db.updateTable('openSeries').set({ filledThrough: horizon }).where('id', '=', id).execute();
}

const fillSeriesJob: Job = {
  name: 'fill open series',
  everyMs: HOUR_MS,
  async run(context, stopping) {
    const horizon = fillHorizonOf(dayOf(msToWallTime(context.now())));
    const due = await context.db
      .selectFrom('openSeries')
      .select('id')
      .where('filledThrough', '<', horizon)
      .execute();
    for await (const batch of batchesOf(due, SERIES_PER_WRITE)) {
      if (stopping.aborted) return;
      await context.write(async (work) => {
        for (const { id } of batch) await fillSeries(work, id, horizon);
      });
    }
  },
};

export const seriesJobs: Job[] = [fillSeriesJob];
