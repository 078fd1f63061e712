import { isPoster } from '@contract/accounts';
import { Tabs } from 'expo-router/js-tabs';
import { TAB_BAR_HEIGHT, TabBarCover } from '@/design-system';
import { useMe } from '@/store/sessionStore';
import { TabBar } from './TabBar';

export function MainTabs() {
  const canPost = isPoster(useMe());
  return (
    <TabBarCover value={TAB_BAR_HEIGHT}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} canPost={canPost} />}
      >
        <Tabs.Screen name="index" />
        <Tabs.Protected guard={canPost}>
          <Tabs.Screen name="calendar" />
        </Tabs.Protected>
      </Tabs>
    </TabBarCover>
  );
}
