import { isDeepStrictEqual } from 'node:util';
import { v7 as newId } from 'uuid';
import { groupBy } from '@contract/lists';
import { DAY_MS } from '@contract/time';
import type { Work } from '../../context';
import { batchesOf } from '../../db/batches';
import type { Plan, Step } from '../planning/plan';
import { fingerprintOf, marksOf, saveTracks } from '../planning/tracks';
import type { EntryTrack } from '../planning/tracks';

const KEPT_AFTER_START_MS = 60 * DAY_MS;
/** A series whose last few dates are all out has been left out. */
const DATES_THAT_END_A_SERIES = 3;

/** A row that `waits` is a linked calendar's new entry, about which nothing has been decided. */
export type Fate = 'applied' | 'declined' | 'waits' | 'passed';

export interface Ruling extends Step {
  fate: Fate;
  /** The show that the row has just made. */
  madeId?: string | undefined;
}

function wholeSeriesChoice(dates: Ruling[]) {
  const open = dates.filter(({ draft, verdict }) => draft.live ?? verdict.offer);
  const isOut = ({ draft, fate }: Ruling) => !draft.live && (fate === 'declined' || fate === 'passed');
  if (open.length === 0) return null;
  if (
    open
      .slice(-DATES_THAT_END_A_SERIES)
      .every((date) => isOut(date) && (date.draft.track ?? date.fate === 'declined'))
  )
    return 'out';
  return open.every((date) => date.draft.entry.withheld && !isOut(date)) ? 'in' : null;
}

function trackAfter(
  { draft, verdict, fate, madeId }: Ruling,
  plan: Plan,
  series: EntryTrack['series'],
): EntryTrack {
  const { entry, track, live, listedAt } = draft;
  const { now: readAt, to } = plan.reading.options;
  const isInStep = fate === 'applied' || (live && !verdict.offer && !verdict.problem);
  const joinsSource = !track || plan.record.linkId !== null || track.source.id === plan.source.id;
  return {
    id: track?.id ?? newId(),
    showId: madeId ?? track?.showId ?? null,
    madeBy: madeId ? plan.record.id : (track?.madeBy ?? null),
    keepUntil: Math.max(listedAt ?? to, draft.startsAt ?? 0, live?.startsAt ?? 0) + KEPT_AFTER_START_MS,
    source: joinsSource ? plan.source : track.source,
    key: entry.key,
    marks: marksOf(entry),
    listedAt,
    series,
    applied: isInStep
      ? {
          fingerprint: fingerprintOf(entry),
          readAt: Math.max(track?.applied?.readAt ?? 0, draft.isAsApplied ? 0 : readAt),
          terms: draft.given,
          filledClock: draft.filledClock,
          withheld: entry.withheld?.kind ?? null,
          imageUrl: entry.imageUrl ?? null,
        }
      : (track?.applied ?? null),
    declined: isInStep ? null : ((fate === 'declined' ? verdict.offer : track?.declined) ?? null),
    isKept: Boolean((verdict.withdrawn ?? verdict.needs) && track?.isKept),
  };
}

/** Writes down what became of each row, so that the next import of the file knows. */
export async function remember(
  work: Work,
  plan: Plan,
  rulings: Ruling[],
  ownerLooked: boolean,
): Promise<void> {
  const seriesOf = new Map<string | undefined, EntryTrack['series']>();
  for (const [key, dates] of groupBy(rulings, ({ draft }) => draft.entry.seriesKey)) {
    if (key !== undefined) seriesOf.set(key, { key, whole: wholeSeriesChoice(dates) });
  }
  const changed = new Map<string, EntryTrack>();
  for await (const batch of batchesOf(rulings, 50)) {
    for (const ruling of batch) {
      const { track, entry } = ruling.draft;
      const isSeenUnfit = ownerLooked && ruling.verdict.needs !== undefined;
      if (ruling.fate === 'waits' || (ruling.fate === 'passed' && !track && !isSeenUnfit)) continue;
      const after = trackAfter(ruling, plan, seriesOf.get(entry.seriesKey) ?? null);
      after.isKept ||= isSeenUnfit;
      if (!isDeepStrictEqual(track, after)) changed.set(after.id, after);
    }
  }
  for (const { track } of plan.missing) {
    if (ownerLooked && !track.isKept)
      changed.set(track.id, { ...(changed.get(track.id) ?? track), isKept: true });
  }
  await saveTracks(work, plan.owner.id, [...changed.values()]);
}
