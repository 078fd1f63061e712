import type { ApplyChoices, ImportOutcome, UndoOutcome } from '@contract/imports';
import type { Context, Work } from '../../context';
import { batchesOf } from '../../db/batches';
import { conflict } from '../../http/failure';
import { hasGuests } from '../../shows/editing';
import { findShows } from '../../shows/queries';
import { saveShows } from '../../shows/save';
import { confirmLink } from '../linked/links';
import { planImport } from '../planning/plan';
import { planInputFor } from '../previews';
import { loadReading, previewChanged } from '../readings';
import { changeRecord, openReadingIdOf, requireImporter, requireRecord, requireRows } from '../records';
import type { ImportRecord } from '../tables';
import { carryOut } from './carryOut';

export interface Order extends ApplyChoices {
  onProgress(fraction: number): void;
}

async function applyOpen(context: Context, record: ImportRecord, order: Order) {
  const reading = await loadReading(context, openReadingIdOf(record));
  for (const field of ['leaveOut', 'include'] as const) requireRows(reading, field, order[field]);
  const input = await planInputFor(context, record, reading, order);

  return context.write(async (work) => {
    if (openReadingIdOf(await requireRecord(work, record.ownerId, record.id)) !== reading.id)
      throw previewChanged();
    const plan = await planImport(work, { ...input, owner: await requireImporter(work, record.ownerId) });
    const outcome = await carryOut(work, plan, order);
    await changeRecord(work, record, {
      status: 'applied',
      readingId: null,
      amendments: '{}',
      outcome: JSON.stringify(outcome),
    });
    await confirmLink(work, plan);
    return outcome;
  });
}

/** All or nothing. A retry gets the first answer again, also when it arrives while the first is still at work. */
export async function applyImport(
  context: Context,
  ownerId: string,
  id: string,
  order: Order,
): Promise<ImportOutcome> {
  try {
    return await applyOpen(context, await requireRecord(context, ownerId, id), order);
  } catch (error) {
    const { status, outcome } = await requireRecord(context, ownerId, id);
    if (status !== 'applied' || !outcome) throw error;
    return JSON.parse(outcome);
  }
}

export async function undoImport(work: Work, ownerId: string, id: string): Promise<UndoOutcome> {
  const record = await requireRecord(work, ownerId, id);
  if (record.status === 'preview') throw conflict('not_applied', 'This import has not been applied');
  const tracks = await work.db.selectFrom('importTracks').select('showId').where('madeBy', '=', id).execute();
  const made = await findShows(
    work,
    tracks.flatMap(({ showId }) => showId ?? []),
  );
  const unwanted = [];
  for (const show of made.values()) if (!(await hasGuests(work, show))) unwanted.push(show);
  await saveShows(
    work,
    unwanted.map((before) => ({ before })),
  );

  // A file can be imported afresh. A linked calendar remembers, or its next check would bring the shows back.
  for await (const batch of batchesOf(record.linkId ? [] : unwanted)) {
    await work.db
      .deleteFrom('importTracks')
      .where('madeBy', '=', id)
      .where(
        'showId',
        'in',
        batch.map((show) => show.id),
      )
      .execute();
  }
  await changeRecord(work, record, { status: 'undone' });
  return { deleted: unwanted.length, kept: made.size - unwanted.length };
}
