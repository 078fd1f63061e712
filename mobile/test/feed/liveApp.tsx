import { setTimeout as sleep } from 'node:timers/promises';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { queryClient } from '@/api/queryClient';
import { useLiveConnection, useLiveStore } from '@/live';
import { setOrigin } from '@/store/originStore';
import { startSession } from '@/store/sessionStore';
import { NASHVILLE, setOnline } from '../support/app';
import { reloadStores } from '../support/stores';

const sent = jest.spyOn(XMLHttpRequest.prototype, 'send');

/** Every request for the stream in this test, oldest first. */
export const streams = () => sent.mock.contexts;
export const openStreams = () =>
  streams().filter(({ readyState, controller }) => readyState !== 4 && !controller.signal.aborted);

/** Waits in real time, also while the app's own timers are stopped. */
export async function until(check) {
  for (let tries = 1000; ; tries--) {
    try {
      return await check();
    } catch (error) {
      if (tries === 0) throw error;
      await sleep(15);
      if (setTimeout.clock) jest.advanceTimersByTime(1);
    }
  }
}

export const untilStatus = (status) => until(() => expect(useLiveStore.getState().status).toBe(status));

const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;

/** The app's stream and one hook, signed in, without the screens. */
export async function runLive(account, useSubject, origin = NASHVILLE) {
  await reloadStores();
  await setOnline(true);
  await startSession(account);
  setOrigin({ mode: 'city', label: 'Here', ...origin });
  const useBoth = () => {
    useLiveConnection();
    return useSubject();
  };
  return renderHook(useBoth, { wrapper });
}
