import { v7 as newId } from 'uuid';
import type { NewReport } from '@contract/reports';
import { requireUser } from '../accounts/users';
import type { Work } from '../context';
import { conflict, forbidden, invalid } from '../http/failure';
import { requireShow } from '../shows/queries';
import type { Looker } from '../shows/visibility';
import { requireVisibleUser } from '../social/people';
import { setHidden } from './hiding';
import { findReports } from './queries';
import type { ReportRow } from './tables';

const REPORTS_THAT_HIDE = 3;

export async function fileReport(work: Work, reporter: Looker, report: NewReport): Promise<ReportRow> {
  if ((await requireUser(work, reporter.id)).hidden)
    throw forbidden('A moderator has stopped this account from reporting');
  const { targetType, targetId } = report;
  const thing = targetType === 'show' ? 'show' : 'account';
  const [earlier] = await findReports(work, { reporterId: reporter.id, targetType, targetId });
  if (earlier) throw conflict('already_reported', `You have already reported this ${thing}`);

  const show = targetType === 'show' ? await requireShow(work, reporter, targetId) : undefined;
  const ownerId = show?.ownerId ?? (await requireVisibleUser(work, reporter, targetId)).id;
  if (ownerId === reporter.id) throw invalid({ targetId: `You cannot report your own ${thing}` });

  const open = await findReports(work, { targetId, status: 'open' }, REPORTS_THAT_HIDE);
  const id = newId();
  const row: ReportRow = {
    ...report,
    id,
    caseId: open[0]?.caseId ?? id,
    reporterId: reporter.id,
    note: report.note ?? '',
    status: 'open',
    createdAt: work.now(),
  };
  await work.db.insertInto('reports').values(row).execute();
  if (show && open.length + 1 >= REPORTS_THAT_HIDE) await setHidden(work, [show], true);
  return row;
}
