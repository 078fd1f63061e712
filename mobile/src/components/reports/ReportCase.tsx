import { type QueuedReport, REPORT_REASONS } from '@contract/reports';
import { countWords } from '@contract/showWords';
import { View } from 'react-native';
import type { Verdict } from '@/api/reportCalls';
import { useVerdict } from '@/api/reportQueries';
import { askToConfirm, Badge, Button, showFailure, showToast, Text } from '@/design-system';
import { REASON_LABELS } from './reasonLabels';
import { ReportedContent } from './ReportedContent';

/** The open reports on one show or account. */
export type CaseReports = [QueuedReport, ...QueuedReport[]];

const HIDE_QUESTIONS = {
  show: {
    title: 'Hide this show?',
    message: 'Only its owner and moderators will see it. This cannot be undone.',
    confirmLabel: 'Hide show',
  },
  user: {
    title: 'Hide this account?',
    message: 'Its profile and all its shows are hidden, and it can no longer post. This cannot be undone.',
    confirmLabel: 'Hide account',
  },
};

function Complaints({ reports }: { reports: CaseReports }) {
  const tally = REPORT_REASONS.flatMap((reason) => {
    const { length } = reports.filter((report) => report.reason === reason);
    return length === 0 ? [] : `${REASON_LABELS[reason]}${length > 1 ? ` × ${length}` : ''}`;
  });
  return (
    <View className="gap-2 rounded-control bg-chip p-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="label" weight="semibold" tone="ink">
          {countWords(reports.length, 'report')}
        </Text>
        {tally.map((label) => (
          <Badge key={label} label={label} tone="warning" />
        ))}
      </View>
      {reports.map(
        ({ id, note }) =>
          note !== '' && (
            <Text key={id} variant="label" weight="regular" className="border-l-2 border-outline pl-2">
              {note}
            </Text>
          ),
      )}
    </View>
  );
}

export function ReportCase({ reports }: { reports: CaseReports }) {
  const [first] = reports;
  const { mutateAsync, isPending, variables } = useVerdict(first.id);
  const decide = (verdict: Verdict) =>
    mutateAsync(verdict).then(({ status }) => {
      if (status === 'dismissed') showToast('Dismissed');
      else showToast(verdict === 'hide' ? 'Content hidden' : 'Another moderator has already hidden this');
    }, showFailure);
  const hide = async () => {
    if (await askToConfirm({ ...HIDE_QUESTIONS[first.targetType], isDestructive: true }))
      await decide('hide');
  };
  const button = (verdict: Verdict) => ({
    size: 'compact' as const,
    className: 'flex-1',
    disabled: isPending,
    isBusy: isPending && variables === verdict,
  });

  return (
    <View className="mb-4 gap-3 border-b border-line pb-6">
      <ReportedContent report={first} />
      <Complaints reports={reports} />
      <View className="flex-row gap-2">
        <Button
          label="Dismiss"
          variant="secondary"
          {...button('dismiss')}
          onPress={() => decide('dismiss')}
        />
        <Button label="Hide" variant="danger" icon="eye-off" {...button('hide')} onPress={hide} />
      </View>
    </View>
  );
}
