import { MAX_WATCHED } from '@contract/live';
import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { isOnline } from '@/api/connection';
import { reloadFailed } from '@/api/reload';
import { useFilterStore } from '@/store/filterStore';
import { useOriginStore } from '@/store/originStore';
import { useSessionStore } from '@/store/sessionStore';
import { LiveConnection, type StreamScope } from './connection';
import { useLiveStore } from './liveStore';
import { forgetShowNews } from './showNews';

let current: LiveConnection | undefined;

function scopeWanted(): StreamScope | undefined {
  const { origin } = useOriginStore.getState();
  if (!origin || !isOnline() || AppState.currentState === 'background') return undefined;
  // Short lists come first, so that a long one never crowds out the show on screen.
  const watched = new Set([...useLiveStore.getState().watches].sort((a, b) => a.length - b.length).flat());
  return {
    area: { lat: origin.lat, lng: origin.lng, km: useFilterStore.getState().choices.km },
    watch: [...watched].slice(0, MAX_WATCHED),
  };
}

/** Holds the app's one stream. It is mounted once, for as long as someone is signed in. */
export function useLiveConnection(): void {
  const token = useSessionStore((state) => state.token);
  useEffect(() => {
    if (!token) return undefined;
    const connection = new LiveConnection(token);
    current = connection;
    const steer = () => {
      const scope = scopeWanted();
      if (scope) connection.follow(scope);
      else connection.pause();
    };
    // Heard from the stores, a new scope takes hold before any screen loads with it, so nothing falls between.
    const appState = AppState.addEventListener('change', steer);
    const stops = [
      () => appState.remove(),
      onlineManager.subscribe(steer),
      useOriginStore.subscribe(steer),
      useFilterStore.subscribe(steer),
      useLiveStore.subscribe((state, before) => state.watches !== before.watches && steer()),
      // The stream is the first to find that a server which was down is back.
      useLiveStore.subscribe(
        ({ status }, before) => status === 'live' && before.status !== 'live' && reloadFailed(),
      ),
    ];
    steer();
    return () => {
      for (const stop of stops) stop();
      connection.pause();
      forgetShowNews();
    };
  }, [token]);
}

export const reconnectNow = (): void => current?.hurry();
