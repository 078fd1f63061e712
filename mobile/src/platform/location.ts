import type { Coordinates } from '@contract/geo';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

/** After `denied` the app may ask again. After `blocked` only the system's settings can allow it. */
export type NoPosition = 'denied' | 'blocked' | 'unavailable';

const FIX_WAIT_MS = 10_000;
const LAST_FIX_AGE_MS = 5 * 60_000;
// Only a browser reads `maximumAge`. Without it, it hands back its first fix for ever.
const FIX_OPTIONS = { accuracy: Location.Accuracy.Balanced, maximumAge: 0 };

async function currentFix(mayAsk: boolean) {
  // Closing Android's "turn on location" dialog brings the app to the foreground, which must not open it again.
  const options = { ...FIX_OPTIONS, mayShowUserSettingsDialog: mayAsk };
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tooLate = new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), FIX_WAIT_MS)));
  const fix = await Promise.race([Location.getCurrentPositionAsync(options).catch(() => null), tooLate]);
  clearTimeout(timer);
  return fix ?? Location.getLastKnownPositionAsync({ maxAge: LAST_FIX_AGE_MS });
}

export async function readPosition({ mayAsk }: { mayAsk: boolean }): Promise<Coordinates | NoPosition> {
  try {
    const { granted, canAskAgain } = await (mayAsk
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    // A browser never asks twice, whatever it reports.
    if (!granted) return canAskAgain && Platform.OS !== 'web' ? 'denied' : 'blocked';
    const fix = await currentFix(mayAsk);
    return fix ? { lat: fix.coords.latitude, lng: fix.coords.longitude } : 'unavailable';
  } catch {
    return 'unavailable';
  }
}

/** A page cannot open its browser's settings. */
export const openLocationSettings = Platform.OS === 'web' ? undefined : () => Linking.openSettings();
