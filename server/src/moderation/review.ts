import type { Work } from '../context';
import { notFound } from '../http/failure';
import { findShows } from '../shows/queries';
import type { StoredShow } from '../shows/storedShow';
import { hideAccount, setHidden } from './hiding';
import { findReports } from './queries';
import type { ReportRow } from './tables';

async function requireReport(work: Work, id: string) {
  const [report] = await findReports(work, { id });
  if (!report) throw notFound('report');
  return { report, show: (await findShows(work, [report.targetId])).get(report.targetId) };
}

/** A moderator judges the content, so the verdict closes every open report on it. */
async function close({ db }: Work, report: ReportRow, status: ReportRow['status']): Promise<ReportRow> {
  await db
    .updateTable('reports')
    .set({ status })
    .where('targetId', '=', report.targetId)
    .where((other) => other.or({ status: 'open', id: report.id }))
    .execute();
  return { ...report, status };
}

async function wasHiddenByModerator(work: Work, show: StoredShow): Promise<boolean> {
  const upheldAgainst = (targetId: string) => findReports(work, { targetId, status: 'actioned' });
  return [...(await upheldAgainst(show.id)), ...(await upheldAgainst(show.ownerId))].length > 0;
}

export async function hideReported(work: Work, reportId: string): Promise<ReportRow> {
  const { report, show } = await requireReport(work, reportId);
  if (show) await setHidden(work, [show], true);
  if (report.targetType === 'user') await hideAccount(work, report.targetId);
  return close(work, report, 'actioned');
}

/** Undoes only the hiding that the reports themselves brought about. A closed report keeps its verdict. */
export async function dismissReport(work: Work, reportId: string): Promise<ReportRow> {
  const { report, show } = await requireReport(work, reportId);
  if (report.status !== 'open') return report;
  if (show && !(await wasHiddenByModerator(work, show))) await setHidden(work, [show], false);
  return close(work, report, 'dismissed');
}
