import type { Notice } from '@contract/notices';
import { useEffect, useEffectEvent } from 'react';
import type { ShowChange } from './changes';

interface LiveListener {
  /** Changes that came close together, oldest first. */
  onShows?: (changes: ShowChange[]) => unknown;
  onNotice?: (notice: Notice) => unknown;
  /** What was loaded before this moment may be out of date: the stream has just begun, or could not replay. */
  onMissed?: (cause: 'start' | 'reset') => unknown;
}

const listeners = new Set<() => LiveListener>();

function subscribe(current: () => LiveListener): () => void {
  listeners.add(current);
  return () => void listeners.delete(current);
}

export const listenLive = (listener: LiveListener): (() => void) => subscribe(() => listener);

export function useLiveEvents(listener: LiveListener): void {
  const current = useEffectEvent(() => listener);
  useEffect(() => subscribe(() => current()), []);
}

export function tellListeners(tell: (listener: LiveListener) => unknown): void {
  for (const current of [...listeners]) tell(current());
}
