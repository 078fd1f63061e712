import type { Amendments, ImportPreview, ImportWindow, PreviewChanges } from '@contract/imports';
import type { ColumnMapping } from '@contract/sheets';
import type { Context, Scope, Work } from '../context';
import { planImport } from './planning/plan';
import type { PlanInput } from './planning/plan';
import { placeEntries } from './planning/spots';
import { toPreview } from './planning/toPreview';
import { keepReading, loadReading, loadSheet, previewChanged, readFile, readOptionsFor } from './readings';
import type { Reading } from './readings';
import {
  addPreview,
  amendmentsOf,
  changeRecord,
  newRecord,
  openReadingIdOf,
  requireImporter,
  requireRecord,
  requireRows,
} from './records';
import type { ImportRecord } from './tables';

const MOST_REMEMBERED_COLUMNS = 300;

export interface BroughtFile {
  bytes: Buffer;
  name: string | null;
}

export async function planInputFor(
  scope: Scope,
  record: ImportRecord,
  reading: Reading,
  more?: Amendments,
): Promise<PlanInput> {
  requireRows(
    reading,
    'corrections',
    more?.corrections?.map(({ rowId }) => rowId),
  );
  const owner = await requireImporter(scope, record.ownerId);
  const placed = await placeEntries(scope, owner, reading);
  return { owner, record, reading, placed, amendments: amendmentsOf(record, more) };
}

export const previewOf = async (
  scope: Scope,
  record: ImportRecord,
  reading: Reading,
): Promise<ImportPreview> => toPreview(await planImport(scope, await planInputFor(scope, record, reading)));

async function rememberedMapping({ db }: Scope, ownerId: string): Promise<ColumnMapping | undefined> {
  const row = await db
    .selectFrom('importMappings')
    .select('mapping')
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
  return row && JSON.parse(row.mapping);
}

async function rememberMapping(work: Work, ownerId: string, chosen: ColumnMapping) {
  const columns = Object.entries({ ...(await rememberedMapping(work, ownerId)), ...chosen });
  const mapping = JSON.stringify(Object.fromEntries(columns.slice(-MOST_REMEMBERED_COLUMNS)));
  await work.db
    .insertInto('importMappings')
    .values({ ownerId, mapping })
    .onConflict((known) => known.column('ownerId').doUpdateSet({ mapping }))
    .execute();
}

export async function startPreview(
  context: Context,
  ownerId: string,
  file: BroughtFile,
  window: ImportWindow,
) {
  const options = readOptionsFor(context, await requireImporter(context, ownerId), window);
  const reading = await readFile(file.bytes, {
    ...options,
    mapping: await rememberedMapping(context, ownerId),
  });
  const record = newRecord(context.now(), { ownerId, name: file.name, readingId: reading.id });
  const preview = await previewOf(context, record, reading);
  await context.write(async (work) => {
    await keepReading(work, ownerId, reading);
    await addPreview(work, record);
  });
  return preview;
}

export async function openPreview(scope: Scope, ownerId: string, id: string): Promise<ImportPreview> {
  const record = await requireRecord(scope, ownerId, id);
  return previewOf(scope, record, await loadReading(scope, openReadingIdOf(record)));
}

async function readAgain(scope: Scope, earlier: Reading, { mapping, dateOrder }: PreviewChanges) {
  if (earlier.format !== 'sheet' || !(mapping ?? dateOrder)) return undefined;
  const { options } = earlier;
  const reading = await readFile(await loadSheet(scope, earlier.id), {
    ...options,
    mapping: { ...options.mapping, ...mapping },
    dateOrder: dateOrder ?? options.dateOrder,
  });
  // The question stays, so that a wrong answer can be changed.
  return {
    ...reading,
    dateQuestion: reading.dateQuestion ?? (reading.options.dateOrder && earlier.dateQuestion),
  };
}

export async function changePreview(context: Context, ownerId: string, id: string, changes: PreviewChanges) {
  const record = await requireRecord(context, ownerId, id);
  const earlier = await loadReading(context, openReadingIdOf(record));
  const fresh = await readAgain(context, earlier, changes);
  // Planned first, so that a correction that cannot be used is refused and not saved.
  const plan = await planImport(context, await planInputFor(context, record, fresh ?? earlier, changes));
  await context.write(async (work) => {
    const latest = await requireRecord(work, ownerId, id);
    if (openReadingIdOf(latest) !== earlier.id) throw previewChanged();
    if (fresh) await keepReading(work, ownerId, fresh);
    if (fresh && changes.mapping) await rememberMapping(work, ownerId, changes.mapping);
    await changeRecord(work, record, {
      readingId: plan.reading.id,
      amendments: JSON.stringify(amendmentsOf(latest, changes)),
    });
  });
  return toPreview(plan);
}
