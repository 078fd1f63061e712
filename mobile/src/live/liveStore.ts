import { useEffect } from 'react';
import { create } from 'zustand';

interface LiveState {
  /** It is `live` from when the server has replayed what was missed, and `reconnecting` after a failure. */
  status: 'idle' | 'live' | 'reconnecting';
  /** Every change after this event id has been heard, or will be. */
  unbrokenSince: number;
  /** The ids that each watcher has asked for. */
  watches: string[][];
}

export const useLiveStore = create<LiveState>(() => ({ status: 'idle', unbrokenSince: 0, watches: [] }));

/** Brings the changes to these shows, or to these accounts' shows, also from outside the feed's area. */
export function useLiveWatch(...ids: (string | undefined)[]): void {
  const joined = ids.filter(Boolean).join();
  useEffect(() => {
    if (!joined) return undefined;
    const watch = joined.split(',');
    useLiveStore.setState(({ watches }) => ({ watches: [watch, ...watches] }));
    return () =>
      useLiveStore.setState(({ watches }) => ({ watches: watches.filter((other) => other !== watch) }));
  }, [joined]);
}
