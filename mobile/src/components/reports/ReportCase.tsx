import type { QueuedReport } from '@contract/reports';
import { countWords } from '@contract/showWords';
import { View } from 'react-native';
import type { Verdict } from '@/api/reportCalls';
import { useVerdict } from '@/api/reportQueries';
import { ShowRow } from '@/components/feed/ShowRow';
import { PersonRow } from '@/components/profile/PersonRow';
import { askToConfirm, Badge, Button, showFailure, showToast, Text } from '@/design-system';
import { REASON_LABELS } from './reasonLabels';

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

function ReportedContent({ report: { targetType, show, account } }: { report: QueuedReport }) {
  if (!show && !account)
    return <Text variant="row">This {targetType === 'show' ? 'show' : 'account'} has been deleted</Text>;
  const words = show ? show.description : account?.bio;
  return (
    <View>
      {show && <ShowRow show={show} />}
      {account && <PersonRow person={account} detail={show ? 'Posted this show' : undefined} />}
      {Boolean(words) && <Text>{words}</Text>}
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
      <View className="gap-2 rounded-control bg-chip p-3">
        <Text variant="label" weight="semibold" tone="ink">
          {countWords(reports.length, 'report')}
        </Text>
        {reports.map(({ id, reason, note }) => (
          <View key={id} className="gap-1">
            <Badge label={REASON_LABELS[reason]} tone="warning" icon="flag" />
            {note !== '' && (
              <Text variant="label" weight="regular">
                {note}
              </Text>
            )}
          </View>
        ))}
      </View>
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
