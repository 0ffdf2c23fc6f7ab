import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.tendline.app';
const BACKGROUND_COLOR = '#FAFFFE';
const MICROPHONE_PERMISSION =
  'Tendline uses the microphone so that the care team can hear you during a visit.';
const FACE_ID_PERMISSION = 'Tendline uses Face ID so that you can unlock the app without typing your PIN.';

const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

const config: ExpoConfig = {
  name: 'Tendline',
  slug: 'tendline',
  scheme: 'tendline',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'light',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      // Keeps a visit's audio running while the user is in another app.
      UIBackgroundModes: ['audio'],
      // A development client reaches Metro and the development server over HTTP on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopmentBuild },
      NSLocalNetworkUsageDescription:
        'Tendline uses the local network to connect a video visit directly when both devices are on it.',
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    // Without this Firebase file the app builds and runs, but gets no push token on Android.
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: '#DCFCE7',
    },
    // From Android 12, routing a visit to a Bluetooth headset requires this permission.
    permissions: ['android.permission.BLUETOOTH_CONNECT'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      // expo-screen-capture declares this to detect screenshots, which the app blocks instead.
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // The manifest of Android's debug variant overrides this, so a development client still allows HTTP.
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    [
      '@config-plugins/react-native-webrtc',
      {
        cameraPermission: 'Tendline uses the camera so that the care team can see you during a video visit.',
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
    ['expo-audio', { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: false }],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: '#15803D',
        sounds: ['./assets/sounds/ringtone.wav'],
        defaultChannel: 'updates',
        mode: isDevelopmentBuild ? 'development' : 'production',
      },
    ],
    // Both plugins write the same Info.plist key.
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 120, backgroundColor: BACKGROUND_COLOR },
    ],
    '@react-native-community/datetimepicker',
    'expo-asset',
    'expo-font',
    // Uploads source maps during a release build, and fails that build without a token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default config;
