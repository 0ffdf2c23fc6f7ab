import * as Linking from 'expo-linking';

import type { Dialer } from '../dialer';

export const nativeDialer: Dialer = {
  async dialNumber(phoneNumber) {
    await Linking.openURL(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`);
  },
};
