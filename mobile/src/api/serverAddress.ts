import { Platform } from 'react-native';

/** The web app comes from the server that it calls. A phone is told the address when the app is built. */
export function serverOrigin(): string {
  if (Platform.OS === 'web') return window.location.origin;
  const address = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '');
  // A released app never sends a password over plain http: it reports that it has no server.
  return __DEV__ || address.startsWith('https://') ? address : '';
}

/** Completes a path such as `/media/a.jpg`, and leaves a full address as it is. */
export const serverUrl = (path: string): string => (path.startsWith('/') ? serverOrigin() + path : path);
