import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '@/api/connection';
import { Icon, Text } from '@/design-system';

const BAR_HEIGHT = 28;

/** Shows the Offline bar over every screen, and counts it into the safe area so that it covers nothing. */
export function OfflineFrame({ children }: { children: ReactNode }) {
  const isOnline = useIsOnline();
  const device = useSafeAreaInsets();
  const insets = useMemo(
    () => (isOnline ? device : { ...device, top: device.top + BAR_HEIGHT }),
    [device, isOnline],
  );
  return (
    <SafeAreaInsetsContext value={insets}>
      {children}
      {!isOnline && (
        <View
          role="status"
          aria-live="polite"
          className="absolute inset-x-0 top-0 flex-row items-center justify-center gap-2 bg-chip"
          style={{ height: insets.top, paddingTop: device.top }}
        >
          <Icon name="wifi-off" size={13} tone="warning" />
          <Text variant="label" weight="semibold" tone="warning" maxFontSizeMultiplier={1.4}>
            Offline
          </Text>
        </View>
      )}
    </SafeAreaInsetsContext>
  );
}
