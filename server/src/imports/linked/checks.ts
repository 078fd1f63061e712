import type { Waiting } from '@contract/imports';
import { DAY_MS } from '@contract/time';
import type { Context, Scope, Work } from '../../context';
import { Refusal } from '../../http/failure';
import { carryOut } from '../applying/carryOut';
import { planImport } from '../planning/plan';
import type { Plan, PlanInput } from '../planning/plan';
import { planInputFor } from '../previews';
import { dropUnusedReadings, keepReading, loadReading } from '../readings';
import type { Reading } from '../readings';
import { requireImporter } from '../records';
import type { LinkRecord } from '../tables';
import { fetchCalendar } from './fetchCalendar';
import { CHECK_EVERY_MS, NOTHING_WAITS, changeLink, findLink, recordOfLink } from './links';

const waitingIn = ({ steps, missing }: Plan, publishesNew: boolean): Waiting => ({
  fresh: publishesNew
    ? 0
    : steps.filter(({ verdict }) => verdict.offer === 'create' && !verdict.problem).length,
  missing: missing.filter(({ track }) => !track.isKept).length,
  unfit: steps.filter(({ draft, verdict }) => verdict.needs && !draft.entry.withheld && !draft.track?.isKept)
    .length,
});

async function keepInStep(work: Work, link: LinkRecord, input: PlanInput, publishesNew: boolean) {
  const plan = await planImport(work, { ...input, owner: await requireImporter(work, link.ownerId) });
  const outcome = await carryOut(work, plan, { unattended: { publishesNew } });
  if (Object.values(outcome).some(Boolean)) {
    const done = { status: 'applied', readingId: null, outcome: JSON.stringify(outcome) } as const;
    await work.db
      .insertInto('imports')
      .values({ ...input.record, ...done })
      .execute();
  }
  await changeLink(work, link.id, { waiting: JSON.stringify(waitingIn(plan, publishesNew)) });
}

/** Runs the write unless the link was removed, or checked by someone else, since it was read. */
const whileCurrent = (
  context: Context,
  link: LinkRecord,
  job: (work: Work, latest: LinkRecord) => Promise<void>,
) =>
  context.write(async (work) => {
    const latest = await findLink(work, link.ownerId);
    if (latest?.readingId === link.readingId) await job(work, latest);
  });

async function refresh(context: Context, link: LinkRecord, stopping?: AbortSignal) {
  const owner = await requireImporter(context, link.ownerId);
  const earlier = await loadReading(context, link.readingId);
  // The year ahead moves on, so even a calendar that never changes is read again each day.
  const isRecent = context.now() - earlier.options.now < DAY_MS;
  const fetched = await fetchCalendar(context, owner, isRecent ? link : { url: link.url }, stopping);
  const inputOf = (reading: Reading) => planInputFor(context, recordOfLink(context.now(), link), reading);
  const checked = { failure: null, checkedAt: context.now() };
  if (!fetched) {
    // No show can change, but what waited may have passed, or been settled in the app.
    const plan =
      link.waiting === NOTHING_WAITS ? undefined : await planImport(context, await inputOf(earlier));
    const recount = plan && { waiting: JSON.stringify(waitingIn(plan, false)) };
    return whileCurrent(context, link, (work) => changeLink(work, link.id, { ...checked, ...recount }));
  }

  const input = await inputOf(fetched.reading);
  await whileCurrent(context, link, async (work, latest) => {
    await keepReading(work, owner.id, fetched.reading);
    await changeLink(work, link.id, { ...checked, ...fetched.validators, readingId: fetched.reading.id });
    if (latest.dueAt !== null) await keepInStep(work, link, input, Boolean(latest.publishesNew));
    await dropUnusedReadings(work, owner.id);
  });
}

/** A check that fails changes no show. Its cause is kept for the owner to read. */
export async function checkLink(context: Context, link: LinkRecord, stopping?: AbortSignal): Promise<void> {
  try {
    await refresh(context, link, stopping);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    if (stopping?.aborted) return;
    await whileCurrent(context, link, (work) =>
      changeLink(work, link.id, { failure: error.message, checkedAt: work.now() }),
    );
  }
}

/** Publishes the new entries that the last check found, and none that the owner has not been told of. */
export async function publishWaiting(context: Context, link: LinkRecord): Promise<void> {
  if (link.dueAt === null) return;
  const input = await planInputFor(
    context,
    recordOfLink(context.now(), link),
    await loadReading(context, link.readingId),
  );
  await whileCurrent(context, link, (work) => keepInStep(work, link, input, true));
}

const findDue = ({ db, now }: Scope) =>
  db
    .selectFrom('calendarLinks')
    .selectAll()
    .where('dueAt', '<=', now())
    .orderBy('dueAt')
    .limit(1)
    .executeTakeFirst();

async function claimNext(work: Work) {
  const link = await findDue(work);
  if (link) await changeLink(work, link.id, { dueAt: work.now() + CHECK_EVERY_MS });
  return link;
}

/** False when no link is due. */
export async function checkNextLink(context: Context, stopping: AbortSignal): Promise<boolean> {
  const link = (await findDue(context)) && (await context.write(claimNext));
  if (link) await checkLink(context, link, stopping);
  return link !== undefined;
}
