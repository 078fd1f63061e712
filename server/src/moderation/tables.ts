import type { Report } from '@contract/reports';

/** A report outlives its reporter's account, so that what it hid still comes before a moderator. */
export interface ReportRow extends Omit<Report, 'createdAt'> {
  /** The id of the oldest report that was open on the same content, which keeps them together in the queue. */
  caseId: string;
  createdAt: number;
}

export interface ModerationTables {
  reports: ReportRow;
}
