import type { ImportPreview, ImportRow } from '@contract/imports';
import { isoOf } from '@contract/time';
import { batchesOf } from '../../db/batches';
import { wallTimeAt } from '../../zones';
import type { ImportRecord } from '../tables';
import type { Plan, Step } from './plan';
import { TERM_LABELS } from './terms';

export const shownNameOf = ({ name }: Pick<ImportRecord, 'name'>): string => name ?? 'Pasted rows';

function toRow({ draft, verdict, lookalike }: Step): ImportRow {
  const { entry, spot, terms, startsAt, live, changes } = draft;
  const { offer, problem, needs } = verdict;
  const away = spot.isOwn && terms.place?.placeId === spot.place?.placeId ? null : terms.place;
  const changing = changes.length > 0 ? live : undefined;
  return {
    id: entry.key,
    title: terms.title,
    startsAt: startsAt === null || !terms.place ? null : isoOf(startsAt),
    startsAtLocal: startsAt === null ? null : wallTimeAt(startsAt, draft.zone),
    timeAssumed: entry.timeAssumed,
    timeTba: startsAt !== null && terms.clock === null,
    cancelled: entry.cancelled,
    soldOut: terms.soldOut,
    action: problem ? 'skip' : (offer ?? 'unchanged'),
    problem: problem ?? null,
    offer,
    needs,
    seriesId: entry.seriesKey,
    venueName: terms.venueName,
    address: away?.address,
    town: away?.town,
    approximate: away?.approximate,
    listedPlace: (!spot.isOwn && spot.listed) || undefined,
    was: changing && {
      title: changing.title,
      startsAtLocal: changing.startsAtLocal,
      timeTba: changing.timeTba,
    },
    changes: changing && changes.map((name) => TERM_LABELS[name]),
    looksLike: lookalike?.title,
    notes: spot.note && !away ? [...entry.notes, spot.note] : entry.notes,
  };
}

export async function toPreview({
  record,
  reading,
  amendments,
  steps,
  missing,
}: Plan): Promise<ImportPreview> {
  const rows: ImportRow[] = [];
  for await (const batch of batchesOf(steps)) rows.push(...batch.map(toRow));
  return {
    id: record.id,
    name: shownNameOf(record),
    isLinked: record.linkId !== null,
    missing: missing.map(({ show: { id, title, startsAtLocal, timeTba, rsvpCount }, reason }) => ({
      showId: id,
      title,
      startsAtLocal,
      timeTba,
      rsvpCount,
      reason,
    })),
    outsideWindow: reading.outsideKeys.length + reading.entries.length - steps.length,
    columns: reading.columns,
    dateQuestion: reading.dateQuestion ?? null,
    dateOrder: reading.options.dateOrder ?? null,
    startTime: amendments.startTime ?? null,
    rows,
  };
}
