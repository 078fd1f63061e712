import { v7 as newId } from 'uuid';
import type { Amendments, ImportSummary } from '@contract/imports';
import { isoOf } from '@contract/time';
import type { UserRow } from '../accounts/tables';
import { requireUser } from '../accounts/users';
import type { Scope, Work } from '../context';
import { conflict, invalid, notFound } from '../http/failure';
import { requirePostingRights } from '../shows/posting';
import { shownNameOf } from './planning/toPreview';
import { dropUnusedReadings } from './readings';
import type { Reading } from './readings';
import type { ImportRecord } from './tables';

const MOST_OPEN_PREVIEWS = 20;
const MOST_LISTED = 20;

export async function requireImporter(scope: Scope, userId: string): Promise<UserRow> {
  const owner = await requireUser(scope, userId);
  requirePostingRights(owner);
  return owner;
}

export const newRecord = (
  now: number,
  fields: Pick<ImportRecord, 'ownerId' | 'name'> & Partial<ImportRecord>,
): ImportRecord => ({
  id: newId(),
  linkId: null,
  readingId: null,
  status: 'preview',
  amendments: '{}',
  outcome: null,
  createdAt: now,
  ...fields,
});

export async function addPreview(work: Work, record: ImportRecord): Promise<void> {
  const { db } = work;
  await db.insertInto('imports').values(record).execute();
  const surplus = db
    .selectFrom('imports')
    .select('id')
    .where('ownerId', '=', record.ownerId)
    .where('status', '=', 'preview')
    .orderBy('id', 'desc')
    .limit(MOST_OPEN_PREVIEWS)
    .offset(MOST_OPEN_PREVIEWS);
  await db.deleteFrom('imports').where('id', 'in', surplus).execute();
  await dropUnusedReadings(work, record.ownerId);
}

export async function changeRecord(
  work: Work,
  { id, ownerId }: ImportRecord,
  changes: Partial<ImportRecord>,
): Promise<void> {
  await work.db.updateTable('imports').set(changes).where('id', '=', id).execute();
  await dropUnusedReadings(work, ownerId);
}

export async function requireRecord({ db }: Scope, ownerId: string, id: string): Promise<ImportRecord> {
  const record = await db.selectFrom('imports').selectAll().where('id', '=', id).executeTakeFirst();
  if (record?.ownerId !== ownerId) throw notFound('import');
  return record;
}

export function openReadingIdOf({ readingId }: ImportRecord): string {
  if (!readingId) throw conflict('already_applied', 'This import has been applied already');
  return readingId;
}

export async function listImports({ db }: Scope, ownerId: string): Promise<ImportSummary[]> {
  const records = await db
    .selectFrom('imports')
    .select(['id', 'name', 'status', 'outcome', 'createdAt'])
    .where('ownerId', '=', ownerId)
    .where((record) => record.or([record('status', '!=', 'preview'), record('linkId', 'is', null)]))
    .orderBy('id', 'desc')
    .limit(MOST_LISTED)
    .execute();
  return records.map((record) => ({
    ...record,
    name: shownNameOf(record),
    outcome: record.outcome && JSON.parse(record.outcome),
    createdAt: isoOf(record.createdAt),
  }));
}

/** A later correction of a row adds to the earlier ones. */
export function amendmentsOf(record: ImportRecord, more: Amendments = {}): Amendments {
  const saved: Amendments = JSON.parse(record.amendments);
  const byRow = new Map(saved.corrections?.map((correction) => [correction.rowId, correction]));
  for (const correction of more.corrections ?? [])
    byRow.set(correction.rowId, { ...byRow.get(correction.rowId), ...correction });
  const { startTime = saved.startTime } = more;
  return { corrections: [...byRow.values()], startTime };
}

export function requireRows({ entries }: Reading, field: string, rowIds: string[] = []): void {
  const known = new Set(rowIds.length > 0 ? entries.map(({ key }) => key) : []);
  if (!rowIds.every((id) => known.has(id)))
    throw invalid({ [field]: 'This preview has no row with that id' });
}
