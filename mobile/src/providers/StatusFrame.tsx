import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '@/api/connection';
import { useIsDemo } from '@/api/healthQueries';
import { Icon, Text } from '@/design-system';

const BAR_HEIGHT = 26;

const OFFLINE = { label: 'Offline', icon: 'wifi-off', tone: 'warning' } as const;
const DEMO = { label: 'Demo · these listings are invented', icon: 'info', tone: 'violet' } as const;

function useStatus() {
  const isDemo = useIsDemo();
  if (!useIsOnline()) return OFFLINE;
  return isDemo ? DEMO : undefined;
}

/** Shows the Offline or Demo bar over every screen, and counts it into the safe area so that it covers nothing. */
export function StatusFrame({ children }: { children: ReactNode }) {
  const status = useStatus();
  const device = useSafeAreaInsets();
  const insets = useMemo(
    () => (status ? { ...device, top: device.top + BAR_HEIGHT } : device),
    [device, status],
  );
  return (
    <SafeAreaInsetsContext value={insets}>
      {children}
      {status && (
        <View
          role="status"
          aria-live="polite"
          className="absolute inset-x-0 top-0 flex-row items-center justify-center gap-2 bg-chip"
          style={{ height: insets.top, paddingTop: device.top }}
        >
          <Icon name={status.icon} size={13} tone={status.tone} />
          <Text variant="caption" weight="semibold" tone={status.tone} maxFontSizeMultiplier={1.4}>
            {status.label}
          </Text>
        </View>
      )}
    </SafeAreaInsetsContext>
  );
}
