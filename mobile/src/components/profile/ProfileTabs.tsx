import { isPoster } from '@contract/accounts';
import { MAX_COUNTED } from '@contract/feed';
import { type ProfileDetail, SHOW_TABS, type ShowTab } from '@contract/social';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useTab } from '@/api/profileQueries';
import { VenueCalendar } from '@/components/calendar/VenueCalendar';
import { LoadedList } from '@/components/lists/LoadedList';
import { RemindersOffBanner } from '@/components/messages/RemindersOffBanner';
import { CountTabs, GUTTER, useBottomClearance } from '@/design-system';
import { useNow } from '@/hooks/useNow';
import { useLiveWatch } from '@/live';
import { BlankTab } from './BlankTab';
import { ProfileIntro } from './ProfileIntro';
import { gridLinesOf, ShowGridLine, ShowGridSkeleton } from './ShowGrid';

const TAB_LABELS = { posted: 'Posted', liked: 'Liked', attending: 'Attending' };
const CALENDAR_TAB = { value: 'calendar', label: 'Calendar' } as const;

interface Props {
  profile: ProfileDetail;
  isMine: boolean;
  onPull: () => unknown;
}

function TabShows({ profile, isMine, onPull, tab, header }: Props & { tab: ShowTab; header: ReactElement }) {
  const list = useTab(profile.id, tab);
  const now = useNow();
  return (
    <LoadedList
      source={list}
      data={gridLinesOf(list.data?.pages.flatMap((page) => page.shows) ?? [], now)}
      keyExtractor={({ left }) => left.id}
      renderItem={({ item }) => <ShowGridLine {...item} />}
      ListHeaderComponent={header}
      blank={<BlankTab tab={tab} isMine={isMine} />}
      skeleton={<ShowGridSkeleton />}
      onPull={onPull}
    />
  );
}

/** Visitors come to a venue for its calendar; the venue has its own in the tab bar. */
function firstTabOf({ profile, isMine }: Props) {
  if (profile.accountType === 'venue' && !isMine) return 'calendar';
  return isPoster(profile) ? 'posted' : 'attending';
}

export function ProfileTabs(props: Props) {
  const { profile, isMine } = props;
  useLiveWatch(isPoster(profile) ? profile.id : undefined);
  const clearance = useBottomClearance();
  const [chosen, choose] = useState<ShowTab | 'calendar'>();
  const tabs = [
    ...(profile.accountType === 'venue' ? [CALENDAR_TAB] : []),
    ...SHOW_TABS.map((value) => {
      const count = profile.counts[value];
      return { value, label: TAB_LABELS[value], count: count > MAX_COUNTED ? `${MAX_COUNTED}+` : count };
    }),
  ];
  const tab = tabs.find(({ value }) => value === chosen)?.value ?? firstTabOf(props);

  const header = (
    <View className="gap-4 pb-5 pt-3">
      <ProfileIntro profile={profile} isMine={isMine} />
      <CountTabs tabs={tabs} value={tab} onChange={choose} />
      {isMine && tab === 'attending' && profile.counts.attending > 0 && <RemindersOffBanner />}
    </View>
  );
  if (tab !== 'calendar') return <TabShows {...props} tab={tab} header={header} />;
  return (
    <ScrollView contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: clearance }}>
      {header}
      <VenueCalendar accountId={profile.id} />
    </ScrollView>
  );
}
