import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_API_PORT = '4000';

function getDevelopmentHostname(): string {
  if (Platform.OS === 'web') return location.hostname;
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error("Metro's manifest has no hostUri. Set EXPO_PUBLIC_API_URL.");
  return new URL(`http://${hostUri}`).hostname;
}

/** By default, the server is on the computer that served the bundle. */
export function getApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT || DEFAULT_API_PORT;
  return process.env.EXPO_PUBLIC_API_URL || `http://${getDevelopmentHostname()}:${port}`;
}
