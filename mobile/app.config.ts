import type { ExpoConfig } from 'expo/config';

/** The Wear OS app must use the same id and signing certificate. */
const APPLICATION_ID = 'app.nearpost';
const CHROME_COLOR = '#0E1512';
const PRIMARY_COLOR = '#0B5C42';

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Nearpost',
  slug: 'nearpost',
  version: '1.0.0',
  scheme: 'nearpost',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: PRIMARY_COLOR,
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    // Heart rate and GPS samples must stay out of the cloud backup.
    allowBackup: false,
    // Expo's template and libraries declare these, but the system photo picker and share sheet need none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: CHROME_COLOR },
  },
  plugins: [
    'expo-font',
    'expo-sqlite',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    // The text is English, so Android must not mirror the layout for a right-to-left device language.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: CHROME_COLOR }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Nearpost uses your location to show the matches near you and how far away they are.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never requested, but the App Store rejects a build without it, because expo-location links CoreMotion.
        motionUsagePermission: 'Nearpost does not read your phone’s motion activity.',
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Nearpost uses the photo you choose as your picture or your team’s logo.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
  experiments: { reactCompiler: true },
  extra: { hasGoogleMapsApiKey: Boolean(androidGoogleMapsApiKey) },
};

export default config;
