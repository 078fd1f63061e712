import { Platform, TurboModuleRegistry } from 'react-native';

const clientIds = () => ({
  webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
});

/** False without this platform's client ids, and in Expo Go, which lacks the native module. */
export function canUseGoogle(): boolean {
  const { webClientId, iosClientId } = clientIds();
  const isConfigured = webClientId && (Platform.OS !== 'ios' || iosClientId);
  return Boolean(isConfigured && TurboModuleRegistry.get('RNGoogleSignin'));
}

/** Shows Google's account chooser. Gives null if the user closes it. */
export async function askGoogleForIdToken(): Promise<string | null> {
  // The package throws as it loads if its native module is missing, so it is loaded only here.
  const { GoogleSignin } = await import('@react-native-google-signin/google-signin');
  GoogleSignin.configure(clientIds());
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  // Otherwise Android reuses the last account without asking.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  if (!response.data.idToken) throw new Error('Google gave no ID token; check the web client id');
  return response.data.idToken;
}
