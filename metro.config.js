const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const { parseApiUrl } = require('./src/device/parseApiUrl');

// Fails a release build here, instead of when the app first starts.
if (process.env.NODE_ENV === 'production') {
  parseApiUrl(process.env.EXPO_PUBLIC_API_URL);
}

// Sentry's session replay for browsers cannot run on a phone, but is bundled by default.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
