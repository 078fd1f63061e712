import { v7 as newId } from 'uuid';
import type { CalendarLink, ImportPreview, Waiting } from '@contract/imports';
import { MINUTE_MS, isoOf } from '@contract/time';
import type { Context, Scope, Work } from '../../context';
import { notFound } from '../../http/failure';
import type { Plan } from '../planning/plan';
import { previewOf } from '../previews';
import { dropUnusedReadings, keepReading, loadReading } from '../readings';
import { addPreview, newRecord, openReadingIdOf, requireImporter } from '../records';
import type { LinkRecord } from '../tables';
import { fetchCalendar, notACalendar } from './fetchCalendar';

export const CHECK_EVERY_MS = 30 * MINUTE_MS;
export const NOTHING_WAITS = JSON.stringify({ fresh: 0, missing: 0, unfit: 0 } satisfies Waiting);

const hostOfLink = ({ url }: LinkRecord) => new URL(url).hostname;

export const findLink = ({ db }: Scope, ownerId: string): Promise<LinkRecord | undefined> =>
  db.selectFrom('calendarLinks').selectAll().where('ownerId', '=', ownerId).executeTakeFirst();

export async function requireLink(scope: Scope, ownerId: string): Promise<LinkRecord> {
  const link = await findLink(scope, ownerId);
  if (!link) throw notFound('linked calendar');
  return link;
}

export async function changeLink({ db }: Work, id: string, changes: Partial<LinkRecord>): Promise<void> {
  await db.updateTable('calendarLinks').set(changes).where('id', '=', id).execute();
}

export const toCalendarLink = (link: LinkRecord): CalendarLink => ({
  host: hostOfLink(link),
  isActive: link.dueAt !== null,
  publishesNew: Boolean(link.publishesNew),
  checkedAt: isoOf(link.checkedAt),
  failure: link.failure,
  waiting: JSON.parse(link.waiting),
});

export const recordOfLink = (now: number, link: LinkRecord) =>
  newRecord(now, {
    ownerId: link.ownerId,
    name: hostOfLink(link),
    linkId: link.id,
    readingId: link.readingId,
    amendments: JSON.stringify({ startTime: link.startTime }),
  });

/** Its shows stay, and are recognised if the calendar is linked or imported again. */
export async function removeLink(work: Work, ownerId: string): Promise<void> {
  const { db } = work;
  await db.deleteFrom('calendarLinks').where('ownerId', '=', ownerId).execute();
  await db
    .deleteFrom('imports')
    .where('ownerId', '=', ownerId)
    .where('status', '=', 'preview')
    .where('linkId', 'is not', null)
    .execute();
  await dropUnusedReadings(work, ownerId);
}

/** Takes the place of any earlier link, but only once the new address has given a calendar. */
export async function linkCalendar(context: Context, ownerId: string, url: string): Promise<ImportPreview> {
  const fetched = await fetchCalendar(context, await requireImporter(context, ownerId), { url });
  if (!fetched) throw notACalendar();
  const { reading, validators } = fetched;
  const link: LinkRecord = {
    id: newId(),
    ownerId,
    url,
    ...validators,
    readingId: reading.id,
    startTime: null,
    publishesNew: 0,
    waiting: NOTHING_WAITS,
    failure: null,
    checkedAt: context.now(),
    dueAt: null,
  };
  const record = recordOfLink(context.now(), link);
  const preview = await previewOf(context, record, reading);
  await context.write(async (work) => {
    await removeLink(work, ownerId);
    await keepReading(work, ownerId, reading);
    await work.db.insertInto('calendarLinks').values(link).execute();
    await addPreview(work, record);
  });
  return preview;
}

/** A preview of the calendar as it was at the last good check. */
export async function previewLink(context: Context, ownerId: string): Promise<ImportPreview> {
  const record = await context.write(async (work) => {
    const made = recordOfLink(work.now(), await requireLink(work, ownerId));
    await addPreview(work, made);
    return made;
  });
  return previewOf(context, record, await loadReading(context, openReadingIdOf(record)));
}

/** The owner has applied a preview of the link: checks begin, and what that preview showed no longer waits. */
export async function confirmLink(work: Work, { owner, record, reading, amendments }: Plan): Promise<void> {
  const link = await findLink(work, owner.id);
  if (link?.id !== record.linkId) return;
  await changeLink(work, link.id, {
    startTime: amendments.startTime ?? null,
    waiting: NOTHING_WAITS,
    dueAt: work.now() + CHECK_EVERY_MS,
    // The calendar has changed since this preview, so it is read again at once.
    ...(reading.id !== link.readingId && { dueAt: work.now(), etag: null, lastModified: null }),
  });
}
