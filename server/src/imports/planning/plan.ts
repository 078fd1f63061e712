import type { Amendments } from '@contract/imports';
import type { Place } from '@contract/places';
import type { UserRow } from '../../accounts/tables';
import type { Scope } from '../../context';
import { batchesOf } from '../../db/batches';
import { requirePlace } from '../../shows/placing';
import { findShows } from '../../shows/queries';
import type { StoredShow } from '../../shows/storedShow';
import type { Reading } from '../readings';
import type { ImportRecord } from '../tables';
import { drafterFor, isChangeable } from './drafts';
import type { Draft, KnownEntry } from './drafts';
import { findLookalikes, findOwnShows } from './lookalikes';
import type { Lookalike } from './lookalikes';
import { precedentOf } from './precedents';
import { recognise } from './recognise';
import type { PlacedEntry } from './spots';
import { loadTracks } from './tracks';
import type { Source, EntryTrack } from './tracks';
import { verdictOn } from './verdicts';
import type { Verdict } from './verdicts';

const ROWS_PER_STEP = 100;

export interface PlanInput {
  owner: UserRow;
  record: ImportRecord;
  reading: Reading;
  /** Matching places is slow, so it is done before any write begins. */
  placed: PlacedEntry[];
  amendments: Amendments;
}

export interface Step {
  draft: Draft;
  verdict: Verdict;
  lookalike: Lookalike | undefined;
}

export interface Plan extends PlanInput {
  source: Source;
  steps: Step[];
  /** Shows that the file no longer announces. */
  missing: { track: EntryTrack; show: StoredShow; reason: string }[];
}

async function correctionsByRow(scope: Scope, ownerId: string, { corrections = [] }: Amendments) {
  const places = new Map<string | undefined, Place>();
  const byRow = new Map<string, KnownEntry['correction']>();
  for (const correction of corrections) {
    const { rowId, placeId } = correction;
    if (placeId && !places.has(placeId)) places.set(placeId, await requirePlace(scope, placeId, ownerId));
    byRow.set(rowId, { ...correction, place: places.get(placeId) });
  }
  return byRow;
}

/** What was chosen for the last known date of each series. */
const seriesChoicesOf = (tracks: EntryTrack[]) =>
  new Map(
    tracks
      .toSorted((a, b) => a.keepUntil - b.keepUntil)
      .flatMap(({ series }) => (series ? [[series.key, series.whole] as const] : [])),
  );

/** In a calendar that this server published, the UID is the show's id and a host. */
const publishedIdOf = ({ entry }: Draft) => entry.key.split('@', 1)[0] ?? '';

/** Says of each row without an id of its own whether an earlier row is the same gig. */
function repeatFinder() {
  const seen = new Set<string>();
  return ({ entry, terms, startsAt }: Draft) =>
    entry.keyIsDerived && seen.size === seen.add(`${startsAt}|${terms.title}|${terms.venueName}`).size;
}

/** What applying a file would do to the store as it is now. The preview shows it, and Apply works it out again. */
export async function planImport(scope: Scope, input: PlanInput): Promise<Plan> {
  const { owner, record, reading, placed, amendments } = input;
  const now = scope.now();
  const { from, to, now: readAt } = reading.options;
  const corrections = await correctionsByRow(scope, owner.id, amendments);
  const tracks = await loadTracks(scope, owner.id);
  const own = await findOwnShows(scope, owner.id);
  const started = await findShows(
    scope,
    tracks.flatMap(({ showId }) => (showId && !own.has(showId) ? showId : [])),
  );
  const showOf = (track?: EntryTrack) =>
    track?.showId ? (own.get(track.showId) ?? started.get(track.showId)) : undefined;

  const { trackOf, dropped, source } = await recognise({
    reading: { ...reading, entries: reading.entries.filter(({ key }) => !corrections.get(key)?.isSeparate) },
    source: {
      id: record.linkId ?? record.id,
      name: record.linkId ? null : record.name,
      format: reading.format,
    },
    isLinked: record.linkId !== null,
    tracks,
    isOver: (track) => track.showId !== null && !isChangeable(showOf(track), now),
    now,
  });

  const draftOf = drafterFor(owner, reading, amendments.startTime ?? null, now);
  const drafts: Draft[] = [];
  const publishedDates = new Map<string | undefined, Draft[]>();
  for await (const batch of batchesOf(placed, ROWS_PER_STEP)) {
    for (const { entry, spot } of batch) {
      const track = trackOf.get(entry);
      const precedent = track ? undefined : precedentOf(publishedDates.get(entry.seriesKey));
      const draft = draftOf({
        precedent,
        entry,
        spot,
        track,
        show: showOf(track),
        correction: corrections.get(entry.key),
      });
      if (entry.seriesKey && track?.showId) {
        publishedDates.set(entry.seriesKey, [
          ...(publishedDates.get(entry.seriesKey)?.slice(-1) ?? []),
          draft,
        ]);
      }
      if (draft.listedAt === null || entry.problem || (draft.listedAt >= from && draft.listedAt < to))
        drafts.push(draft);
    }
  }

  const lookalikes = await findLookalikes(scope, owner.id, drafts, own);
  const [seriesChoices, isRepeat] = [seriesChoicesOf(tracks), repeatFinder()];
  function stepOf(draft: Draft): Step {
    if (own.size > 0 && own.has(publishedIdOf(draft))) return { draft, verdict: {}, lookalike: undefined };
    const lookalike = lookalikes.get(draft);
    const verdict = verdictOn(draft, {
      now,
      readAt,
      lookalike,
      seriesChoice: seriesChoices.get(draft.entry.seriesKey ?? ''),
    });
    if (!verdict.problem && isRepeat(draft) && verdict.offer === 'create')
      verdict.problem = 'The file lists it twice';
    return { draft, verdict, lookalike };
  }
  const steps: Step[] = [];
  for await (const batch of batchesOf(drafts)) steps.push(...batch.map(stepOf));

  const outside = new Set(reading.outsideKeys);
  const doubts = [
    ...dropped.map((track) => ({
      track,
      reason: outside.has(track.key) ? 'Moved outside the dates read' : 'No longer listed',
    })),
    ...steps.flatMap(({ draft, verdict }) =>
      draft.track && verdict.withdrawn ? { track: draft.track, reason: verdict.withdrawn } : [],
    ),
  ];
  const missing = doubts.flatMap((doubt) => {
    const show = showOf(doubt.track);
    const cameLater = (doubt.track.applied?.readAt ?? 0) > readAt;
    return isChangeable(show, now) && !cameLater ? { ...doubt, show } : [];
  });
  return { ...input, source, steps, missing: missing.sort((a, b) => a.show.startsAt - b.show.startsAt) };
}
