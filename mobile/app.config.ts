import type { ExpoConfig } from 'expo/config';

export default (): ExpoConfig => ({
  name: 'Local Gigs',
  slug: 'local-gigs',
  scheme: 'localgigs',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: ['expo-router'],
  experiments: { typedRoutes: true },
});
