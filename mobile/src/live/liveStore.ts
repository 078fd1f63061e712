import { useEffect } from 'react';
import { create } from 'zustand';

interface LiveState {
  /** It is `live` from when the server has replayed what was missed, and `reconnecting` after a failure. */
  status: 'idle' | 'live' | 'reconnecting';
  /** Every change after this event id has been heard, or will be. */
  unbrokenSince: number;
  /** One entry for each screen that watches, oldest first. */
  watches: { id: string }[];
}

export const useLiveStore = create<LiveState>(() => ({ status: 'idle', unbrokenSince: 0, watches: [] }));

/** Brings the changes to a show, or to an account's shows, also from outside the feed's area. */
export function useLiveWatch(id: string | undefined): void {
  useEffect(() => {
    if (!id) return undefined;
    const watch = { id };
    useLiveStore.setState(({ watches }) => ({ watches: [...watches, watch] }));
    return () =>
      useLiveStore.setState(({ watches }) => ({ watches: watches.filter((other) => other !== watch) }));
  }, [id]);
}
