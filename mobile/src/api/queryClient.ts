import { DAY_MS } from '@contract/time';
import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { hasFailureCode, isWorthRetrying } from './failures';

declare module '@tanstack/react-query' {
  interface Register {
    /** `offline` keeps the query's data on the phone between launches. */
    queryMeta: { offline?: boolean };
  }
}

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => subscription.remove();
});

const retryOnce = (failures: number, error: unknown) =>
  failures < 1 &&
  isWorthRetrying(error) &&
  !['offline', 'timeout'].some((code) => hasFailureCode(error, code));

// With `networkMode: 'always'` nothing waits for a connection: offline, a call fails at once and is never sent later.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 30_000,
      gcTime: DAY_MS,
      retry: retryOnce,
    },
    mutations: { networkMode: 'always' },
  },
});
