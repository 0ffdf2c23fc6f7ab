const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const repositoryRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryRoot];

// An export inlines EXPO_PUBLIC_ values into transformed modules, but they are not part of Metro's cache key.
config.cacheVersion = JSON.stringify([
  process.env.EXPO_PUBLIC_API_URL,
  process.env.EXPO_PUBLIC_API_PORT,
  process.env.EXPO_PUBLIC_HAS_FAULT_PROXY,
]);

module.exports = config;
