const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, plus the debug ID that pairs a bundle with its source map.
module.exports = getSentryExpoConfig(__dirname);
