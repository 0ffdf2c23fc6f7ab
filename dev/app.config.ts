import path from 'node:path';

import { getConfig, type ConfigContext, type ExpoConfig } from 'expo/config';

// The slug and application IDs must equal the root project's: Expo CLI derives from them the link that
// opens a development client built from the root.
export default function buildConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp: rootConfig } = getConfig(path.dirname(projectRoot), {
    skipPlugins: true,
    isPublicConfig: true,
  });
  return {
    ...rootConfig,
    platforms: ['ios', 'android', 'web'],
    icon: '../assets/images/icon.png',
    ios: { bundleIdentifier: rootConfig.ios?.bundleIdentifier },
    android: { package: rootConfig.android?.package },
    web: { output: 'single' },
    // Config plugins apply to native builds, which this project root never makes.
    plugins: [],
  };
}
