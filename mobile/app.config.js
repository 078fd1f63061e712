const { withEntitlementsPlist } = require('expo/config-plugins');
const typescript = require('tsx/cjs/api');
const { version } = require('./package.json');

const { dark } = typescript.require('../contract/palette.ts', __filename).PALETTES;

const LOCATION_REASON = 'Local Gigs uses your location to list the shows near you and to pin an address.';
const PHOTOS_REASON =
  'Local Gigs uses the photos and videos that you choose as flyers and as your profile picture.';

/** `false` leaves out a permission that a package would otherwise ask for. */
const permissionPlugins = [
  [
    'expo-location',
    {
      locationWhenInUsePermission: LOCATION_REASON,
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    'expo-image-picker',
    { photosPermission: PHOTOS_REASON, cameraPermission: false, microphonePermission: false },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
];

/** Google returns to an iOS app through its client id, reversed. Android needs no plugin. */
function googlePlugins(iosClientId) {
  if (!iosClientId) return [];
  return [
    [
      '@react-native-google-signin/google-signin',
      { iosUrlScheme: iosClientId.split('.').reverse().join('.') },
    ],
  ];
}

/** Reminders are local. The entitlement for remote push would only stop a free Apple team from signing. */
const withoutRemotePush = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

module.exports = () => {
  const { env } = process;
  if (env.APP_BUILD === 'production' && !env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error('A production build needs EXPO_PUBLIC_API_URL to be an https:// address');
  }
  const appId = env.APP_ID || 'org.localgigs.app';
  const mapsKeys = { ios: env.GOOGLE_MAPS_IOS_KEY, android: env.GOOGLE_MAPS_ANDROID_KEY };

  return {
    name: 'Local Gigs',
    slug: 'local-gigs',
    version,
    scheme: 'localgigs',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: { bundleIdentifier: appId, config: { usesNonExemptEncryption: false } },
    android: {
      package: appId,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: dark.page,
      },
      // Without it, Android 12 and later may hold a reminder back.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
        (name) => `android.permission.${name}`,
      ),
    },
    web: { output: 'single', favicon: './assets/favicon.png' },
    plugins: [
      // The first plugin in this list has the last word.
      withoutRemotePush,
      ['expo-router', { sitemap: false }],
      ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 120, backgroundColor: dark.page }],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: dark.accent }],
      ['react-native-maps', { iosGoogleMapsApiKey: mapsKeys.ios, androidGoogleMapsApiKey: mapsKeys.android }],
      ...permissionPlugins,
      ...googlePlugins(env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
    ],
    extra: { hasMapsKey: { ios: Boolean(mapsKeys.ios), android: Boolean(mapsKeys.android) } },
    experiments: { typedRoutes: true },
  };
};
