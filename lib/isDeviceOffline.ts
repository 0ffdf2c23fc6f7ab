import NetInfo from '@react-native-community/netinfo';

// Only the link state is read, so NetInfo has no reason to probe its third-party reachability URL.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** True only when the system reports no network at all, so that a request could not leave the device. */
export async function isDeviceOffline(): Promise<boolean> {
  return (await NetInfo.refresh()).isConnected === false;
}
