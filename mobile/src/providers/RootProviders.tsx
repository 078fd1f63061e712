import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { offlineCache } from '@/api/offlineCache';
import { queryClient } from '@/api/queryClient';
import { ConfirmationOutlet, ThemeScope, ToastOutlet } from '@/design-system';
import { useTickingClock } from '@/hooks/useNow';
import { useSessionStore } from '@/store/sessionStore';
import { StatusFrame } from './StatusFrame';
import { SignedInServices } from './SignedInServices';
import { SystemTheme } from './SystemTheme';
import { useLaunch } from './useLaunch';

export function RootProviders({ children }: { children: ReactNode }) {
  const hasLaunched = useLaunch();
  const accountId = useSessionStore((state) => state.me?.id);
  useTickingClock();
  if (!hasLaunched) return null;
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={offlineCache}>
      <SystemTheme>
        <ThemeScope>
          <View className="flex-1 bg-page">
            <View className="w-full max-w-xl flex-1 self-center">
              <StatusFrame>
                {children}
                <ToastOutlet />
              </StatusFrame>
            </View>
          </View>
          {accountId !== undefined && <SignedInServices key={accountId} />}
          <ConfirmationOutlet />
        </ThemeScope>
      </SystemTheme>
    </PersistQueryClientProvider>
  );
}
