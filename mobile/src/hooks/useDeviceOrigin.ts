import { haversineKm } from '@contract/geo';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchTownAt } from '@/api/placeCalls';
import { type NoPosition, readPosition } from '@/platform/location';
import { type Origin, originAt, setOrigin, useOriginStore } from '@/store/originStore';
import { useOnForeground } from './useOnForeground';

// A new origin loads the feed afresh, which a walk across the street does not warrant.
const NOTICEABLE_MOVE_KM = 0.5;

/** A fix can take seconds, and a city that was chosen in the meantime stays. */
function replaceOrigin(before: Origin | null, next: Origin) {
  if (useOriginStore.getState().origin === before) setOrigin(next);
}

async function followDevice({ mayAsk }: { mayAsk: boolean }): Promise<NoPosition | null> {
  const { origin } = useOriginStore.getState();
  const position = await readPosition({ mayAsk });
  if (typeof position === 'string') return position;
  const hasMoved = origin?.mode !== 'device' || haversineKm(origin, position) > NOTICEABLE_MOVE_KM;
  if (hasMoved) replaceOrigin(origin, { mode: 'device', label: 'Near me', ...position });
  return null;
}

/** "Near me": asks for the permission if it is missing, and moves the origin to the phone. */
export function useNearMe(onFound?: () => void) {
  const { mutate, isPending, data } = useMutation({ mutationFn: followDevice });
  return {
    locate: () => mutate({ mayAsk: true }, { onSuccess: (problem) => problem ?? onFound?.() }),
    isLocating: isPending,
    problem: data ?? null,
  };
}

async function refreshDeviceOrigin() {
  const { origin } = useOriginStore.getState();
  if (origin?.mode !== 'device') return;
  const problem = await followDevice({ mayAsk: false });
  if (problem === null || problem === 'unavailable') return;
  // With the permission gone, "Near me" would no longer be true.
  const town = await fetchTownAt(origin).catch(() => null);
  if (town) replaceOrigin(origin, originAt(town));
}

export function useDeviceOriginRefresh(): void {
  useOnForeground(refreshDeviceOrigin);
  useEffect(() => void refreshDeviceOrigin(), []);
}
