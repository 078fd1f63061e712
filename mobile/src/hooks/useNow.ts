import { useEffect } from 'react';
import { create } from 'zustand';
import { useOnForeground } from './useOnForeground';

const TICK_MS = 15_000;

/**
 * The time in milliseconds, from one clock that ticks for the whole app. With a selector, as in
 * `useNow((now) => now > start)`, a component renders again only when the answer changes.
 */
export const useNow = create<number>(() => Date.now());

const tick = () => useNow.setState(Date.now(), true);

/** Winds the clock. The root layout calls it once. */
export function useTickingClock(): void {
  useOnForeground(tick);
  useEffect(() => {
    tick();
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, []);
}
