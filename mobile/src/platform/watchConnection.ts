import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// NetInfo would otherwise poll a Google address, and only our own server matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchConnection(report: (isOnline: boolean) => void): () => void {
  const stop = NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));
  // iOS tells a sleeping app of no change, so one that slept in a tunnel would wake up still offline.
  const waking = AppState.addEventListener('change', (state) => state === 'active' && void NetInfo.refresh());
  return () => {
    stop();
    waking.remove();
  };
}
