import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';

import { translate } from '@/lib/i18n';

import type { Biometrics } from '../biometrics';

export const nativeBiometrics: Biometrics = {
  async getBiometricType() {
    if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;
    // This lists hardware. Where Android has both, its face unlock is usually too weak to be offered.
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FINGERPRINT) ? 'fingerprint' : 'face';
  },

  async authenticate(promptMessage) {
    const { success } = await authenticateAsync({
      promptMessage,
      cancelLabel: translate('common.cancel'),
      biometricsSecurityLevel: 'strong',
      // Everyone who shares a tablet knows its passcode. An empty label hides iOS's fallback button.
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return success;
  },
};
