import { sql } from 'kysely';
import * as z from 'zod';
import { idField } from '@contract/fields';
import type { QueueQuery, Report, ReportPage } from '@contract/reports';
import { isoOf } from '@contract/time';
import { findUsers, toProfile } from '../accounts/users';
import type { Scope } from '../context';
import { pageOf, readCursor } from '../http/cursor';
import { findShows } from '../shows/queries';
import { toShow } from '../shows/storedShow';
import type { ReportRow } from './tables';

const queueKey = z.tuple([idField, idField]);

export const toReport = ({ caseId, ...row }: ReportRow): Report => ({
  ...row,
  createdAt: isoOf(row.createdAt),
});

export const findReports = ({ db }: Scope, like: Partial<ReportRow>, limit = 1): Promise<ReportRow[]> =>
  db
    .selectFrom('reports')
    .selectAll()
    .where((report) => report.and(like))
    .limit(sql.lit(limit))
    .execute();

export async function pageOfQueue(scope: Scope, { status, cursor, limit }: QueueQuery): Promise<ReportPage> {
  const [lastCaseId, lastId] = readCursor(cursor, queueKey) ?? ['', ''];
  const found = await scope.db
    .selectFrom('reports')
    .selectAll()
    .where('status', '=', status)
    .where(sql<boolean>`("caseId", id) > (${lastCaseId}, ${lastId})`)
    .orderBy('caseId')
    .orderBy('id')
    .limit(sql.lit(limit + 1))
    .execute();
  const { rows, nextCursor } = pageOf(found, limit, (row) => [row.caseId, row.id]);

  const shows = await findShows(
    scope,
    rows.flatMap((row) => (row.targetType === 'show' ? row.targetId : [])),
  );
  const accountIdOf = ({ targetId }: ReportRow) => shows.get(targetId)?.ownerId ?? targetId;
  const accounts = await findUsers(scope, rows.map(accountIdOf));
  const reports = rows.map((row) => {
    const show = shows.get(row.targetId);
    const account = accounts.get(accountIdOf(row));
    return {
      ...toReport(row),
      show: show ? toShow(show) : null,
      account: account ? toProfile(account) : null,
    };
  });
  return { reports, nextCursor };
}
