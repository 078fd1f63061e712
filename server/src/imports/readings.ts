import { setImmediate } from 'node:timers/promises';
import { v7 as newId } from 'uuid';
import type { ImportWindow } from '@contract/imports';
import type { Place } from '@contract/places';
import { DAY_MS } from '@contract/time';
import type { UserRow } from '../accounts/tables';
import { placeOfUser } from '../accounts/users';
import type { Scope, Work } from '../context';
import { conflict, invalid } from '../http/failure';
import { instantOf } from '../zones';
import type { Listings, ReadOptions } from './readers/types';
import { readInThread } from './readingThread';
import type { ImportTables } from './tables';

const USUAL_WINDOW_MS = 366 * DAY_MS;
const MOST_PARTS_OF_A_SHORT_READING = 4;
const BYTES_PER_PART = 96 * 1024;

type Parts = Record<ImportTables['importParts']['kind'], string[]>;

/** What one file said at one moment. It is stored, since another process may be asked to apply it. */
export interface Reading extends Listings {
  id: string;
  options: ReadOptions;
  /** Filled as its places are matched, which is slow, and stored with it so that Apply uses the same matches. */
  matches: Record<string, Place | null>;
}

export interface FreshReading extends Reading {
  parts: Parts;
}

export function readOptionsFor({ now }: Scope, owner: UserRow, window: ImportWindow = {}): ReadOptions {
  const zone = placeOfUser(owner)?.timeZone;
  const from = window.from ? instantOf(window.from, zone ?? 'UTC') : now();
  const to = window.to ? instantOf(window.to, zone ?? 'UTC') : Math.max(from, now()) + USUAL_WINDOW_MS;
  if (to <= from) throw invalid({ to: 'The window must end after it begins' });
  return { now: now(), from, to, zone };
}

export async function readFile(bytes: Buffer, options: ReadOptions): Promise<FreshReading> {
  const { findings, parts } = await readInThread({ bytes, options });
  const file = [];
  // Only a sheet is ever read again, with other columns or another order of day and month.
  for (let start = 0; findings.format === 'sheet' && start < bytes.length; start += BYTES_PER_PART) {
    file.push(bytes.toString('base64', start, start + BYTES_PER_PART));
  }
  return {
    ...findings,
    id: newId(),
    matches: {},
    options,
    entries: await parseEntries(parts),
    parts: { entries: parts, file },
  };
}

async function parseEntries(parts: string[]) {
  const entries: Listings['entries'] = [];
  for (const part of parts) {
    await setImmediate();
    entries.push(...JSON.parse(part));
  }
  return entries;
}

export async function keepReading({ db }: Work, ownerId: string, reading: FreshReading): Promise<void> {
  const { id, entries, parts, ...outline } = reading;
  await db
    .insertInto('importReadings')
    .values({ id, ownerId, outline: JSON.stringify(outline) })
    .execute();
  for (const kind of ['entries', 'file'] as const) {
    for (const [position, content] of parts[kind].entries()) {
      await setImmediate();
      await db.insertInto('importParts').values({ readingId: id, kind, position, content }).execute();
    }
  }
}

const findPart = ({ db }: Scope, readingId: string, kind: keyof Parts, position: number) =>
  db
    .selectFrom('importParts')
    .select('content')
    .where((part) => part.and({ readingId, kind, position }))
    .executeTakeFirst();

/** The outline is read last: while it is there, none of the parts can have been dropped. */
async function loadStored(scope: Scope, id: string, kind: keyof Parts) {
  const parts: string[] = [];
  for (;;) {
    const part = await findPart(scope, id, kind, parts.length);
    if (!part) break;
    parts.push(part.content);
    await setImmediate();
  }
  const head = await scope.db
    .selectFrom('importReadings')
    .select('outline')
    .where('id', '=', id)
    .executeTakeFirst();
  if (!head) throw previewChanged();
  return { outline: head.outline, parts };
}

export const previewChanged = () =>
  conflict('preview_changed', 'This preview has just changed. Open it again');

export async function loadReading(scope: Scope, id: string): Promise<Reading> {
  const { outline, parts } = await loadStored(scope, id, 'entries');
  return { ...JSON.parse(outline), id, entries: await parseEntries(parts) };
}

export async function isLongReading(scope: Scope, id: string): Promise<boolean> {
  return (await findPart(scope, id, 'entries', MOST_PARTS_OF_A_SHORT_READING)) !== undefined;
}

export async function loadSheet(scope: Scope, readingId: string): Promise<Buffer> {
  const { parts } = await loadStored(scope, readingId, 'file');
  return Buffer.concat(parts.map((part) => Buffer.from(part, 'base64')));
}

export async function dropUnusedReadings({ db }: Work, ownerId: string): Promise<void> {
  const usedBy = (table: 'imports' | 'calendarLinks') =>
    db
      .selectFrom(table)
      .select('readingId')
      .where('ownerId', '=', ownerId)
      .where('readingId', 'is not', null);
  await db
    .deleteFrom('importReadings')
    .where('ownerId', '=', ownerId)
    .where('id', 'not in', usedBy('imports'))
    .where('id', 'not in', usedBy('calendarLinks'))
    .execute();
}
