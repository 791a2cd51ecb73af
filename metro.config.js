const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const { parseApiUrl } = require('./src/device/parseApiUrl');

// Fails a release build here, instead of when the app first starts.
if (process.env.NODE_ENV === 'production') {
  parseApiUrl(process.env.EXPO_PUBLIC_API_URL);
}

// Sentry's session replay for browsers cannot run on a phone, but is bundled by default.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// A release inlines these values, but Metro's transform cache key does not include them.
const publicVariables = Object.entries(process.env).filter(([name]) =>
  name.startsWith('EXPO_PUBLIC_'),
);
config.cacheVersion = JSON.stringify(publicVariables.sort());

module.exports = config;
