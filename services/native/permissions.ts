import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { permissions as mediaPermissions } from 'react-native-webrtc';

import type { Permissions } from '../permissions';

export const nativePermissions: Permissions = {
  async requestPermission(name) {
    if (name === 'notifications') {
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted;
    }
    return Boolean(await mediaPermissions.request({ name }));
  },

  async hasPermission(name) {
    if (name === 'notifications') {
      const { granted } = await Notifications.getPermissionsAsync();
      return granted;
    }
    return (await mediaPermissions.query({ name })) === mediaPermissions.RESULT.GRANTED;
  },

  openSettings: () => Linking.openSettings(),
};
