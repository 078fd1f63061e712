import { router } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { RequestCount } from '@/components/calendar/RequestCount';
import {
  ACCENT_FILL,
  Icon,
  type IconName,
  joinClasses,
  POST_BUTTON_RISE,
  PRESSED,
  TAB_BAR_HEIGHT,
  Text,
} from '@/design-system';

interface TabProps extends Pick<BottomTabBarProps, 'state' | 'navigation'> {
  name: string;
  label: string;
  icon: IconName;
  badge?: ReactNode;
}

function Tab({ name, label, icon, badge, state, navigation }: TabProps) {
  const isCurrent = state.routes[state.index]?.name === name;
  const tone = isCurrent ? 'accent' : 'muted';
  const open = () => {
    // Lists listen for this, and scroll to the top when their own tab is pressed again.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!isCurrent) navigation.navigate(name);
  };
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-current={isCurrent ? 'page' : undefined}
      accessibilityState={{ selected: isCurrent }}
      onPress={open}
      className={joinClasses('flex-1 items-center justify-center gap-1', PRESSED)}
    >
      <View>
        <Icon name={icon} size={22} tone={tone} />
        {badge}
      </View>
      <Text variant="caption" weight="semibold" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Pressable>
  );
}

function PostButton() {
  return (
    <Pressable
      role="button"
      aria-label="Post"
      onPress={() => router.navigate('/post')}
      className="h-[70px] w-[70px] rounded-full border border-line bg-page p-1.5 active:bg-line"
      style={{ marginTop: -POST_BUTTON_RISE }}
    >
      <View className={joinClasses('flex-1 items-center justify-center rounded-full', ACCENT_FILL)}>
        <Icon name="plus" size={28} tone="onAccent" />
      </View>
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets, canPost }: BottomTabBarProps & { canPost: boolean }) {
  const tabs = { state, navigation };
  return (
    <View
      role="navigation"
      aria-label="Main"
      className="absolute inset-x-0 bottom-0 flex-row rounded-t-[20px] border border-b-0 border-line bg-raised/95 web:backdrop-blur-xl"
      style={{ height: TAB_BAR_HEIGHT + insets.bottom, paddingBottom: insets.bottom }}
    >
      <Tab {...tabs} name="index" label="Feed" icon="music" />
      <Tab {...tabs} name="map" label="Map" icon="map" />
      {canPost && <PostButton />}
      {canPost && <Tab {...tabs} name="calendar" label="Calendar" icon="calendar" badge={<RequestCount />} />}
      <Tab {...tabs} name="profile" label="Profile" icon="user" />
    </View>
  );
}
