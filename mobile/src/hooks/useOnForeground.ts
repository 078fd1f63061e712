import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs each time the user comes back to the app, but not at launch. */
export function useOnForeground(onReturn: () => unknown): void {
  const notify = useEffectEvent(onReturn);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') notify();
    });
    return () => subscription.remove();
  }, []);
}
