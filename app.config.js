const { version } = require('./package.json');

const IS_DEVELOPMENT = process.env.APP_VARIANT === 'development';
const APPLICATION_ID = IS_DEVELOPMENT ? 'nz.fantail.app.dev' : 'nz.fantail.app';

const BRAND_COLOR = '#1769AA';
const DARK_BRAND_COLOR = '#0E3F6B';

const CALENDAR_USAGE = 'Fantail adds your booked days to your calendar when you ask it to.';

// Requested by the project template or by a library, for features that the app does not call.
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

module.exports = {
  name: IS_DEVELOPMENT ? 'Fantail Dev' : 'Fantail',
  slug: 'fantail',
  scheme: 'fantail',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['android.permission.CAMERA', 'android.permission.POST_NOTIFICATIONS'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    ['./plugins/withAccentColor', { darkColor: '#7DBDF2' }],
    './plugins/withNotifee',
    [
      '@sentry/react-native/expo',
      { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
    ],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: CALENDAR_USAGE,
        calendarPermission: CALENDAR_USAGE,
        remindersPermission: false,
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: IS_DEVELOPMENT }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Fantail uses the camera for your profile photo and your documents.',
        photosPermission: 'Fantail uses the photos you choose for your profile and your documents.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Fantail uses your location to find your suburb, so it can match relievers with nearby jobs.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: DARK_BRAND_COLOR },
      },
    ],
  ],
};
