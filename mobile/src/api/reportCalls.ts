import type { NewReport, Report, ReportPage } from '@contract/reports';
import { callApi } from './client';
import type { PageRequest } from './paging';

export type Verdict = 'hide' | 'dismiss';

export const sendReport = (body: NewReport) => callApi<Report>('POST', '/reports', { body });
export const fetchOpenReports = ({ cursor, signal }: PageRequest) =>
  callApi<ReportPage>('GET', '/reports', { query: { status: 'open', cursor }, signal });
export const sendVerdict = (id: string, verdict: Verdict) =>
  callApi<Report>('POST', `/reports/${id}/${verdict}`);
