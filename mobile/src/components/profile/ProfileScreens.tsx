import { router } from 'expo-router';
import { View } from 'react-native';
import { useProfile } from '@/api/profileQueries';
import { MessagesButton } from '@/components/messages/MessagesButton';
import { useReportSheet } from '@/components/reports/ReportSheet';
import { BlankState, FailedState, goBack, Page, RoundButton, Skeleton } from '@/design-system';
import { useMe } from '@/store/sessionStore';
import { ProfileTabs } from './ProfileTabs';
import { ShowGridSkeleton } from './ShowGrid';

function ProfileBody({ id, isMine }: { id: string; isMine: boolean }) {
  const { data, error, refetch } = useProfile(id);
  if (data) return <ProfileTabs profile={data} isMine={isMine} onPull={refetch} />;
  if (data === null) {
    return (
      <BlankState
        icon="user-x"
        title="This profile is not available"
        message="The account was deleted or hidden."
        action={{ label: 'Go back', onPress: goBack }}
      />
    );
  }
  if (error) return <FailedState error={error} onRetry={refetch} />;
  return (
    <View className="gap-7 px-5 pt-3">
      <View className="flex-row items-center gap-4">
        <Skeleton className="h-20 w-20 rounded-full" />
        <Skeleton className="h-7 flex-1" />
      </View>
      <Skeleton className="h-11" />
      <ShowGridSkeleton />
    </View>
  );
}

export function OwnProfileScreen() {
  const me = useMe();
  const actions = (
    <>
      {me.isModerator && (
        <RoundButton icon="flag" label="Report Queue" onPress={() => router.push('/report-queue')} />
      )}
      <MessagesButton />
      <RoundButton icon="settings" label="Settings" onPress={() => router.push('/settings')} />
    </>
  );
  return (
    <Page title="Profile" actions={actions} scrolls={false}>
      <ProfileBody id={me.id} isMine />
    </Page>
  );
}

export function PersonScreen({ id }: { id: string }) {
  const isMine = useMe().id === id;
  const name = useProfile(id).data?.displayName ?? '';
  const { openReport, reportSheet } = useReportSheet({ targetType: 'user', targetId: id }, name);
  const report = name !== '' && !isMine && <RoundButton icon="flag" label="Report" onPress={openReport} />;
  return (
    <Page hasBack actions={report} scrolls={false}>
      <ProfileBody id={id} isMine={isMine} />
      {reportSheet}
    </Page>
  );
}
