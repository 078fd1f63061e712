import type { ReportReason } from '@contract/reports';

export const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  fake_event: 'Fake event',
  offensive: 'Offensive',
  wrong_info: 'Wrong info',
  other: 'Other',
};
