import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';

import { nativeBiometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual<object>('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const { FACIAL_RECOGNITION, FINGERPRINT } = AuthenticationType;

test.each([
  ['Face ID', 'face', SecurityLevel.BIOMETRIC_STRONG, [FACIAL_RECOGNITION]],
  ['both sensors', 'fingerprint', SecurityLevel.BIOMETRIC_STRONG, [FACIAL_RECOGNITION, FINGERPRINT]],
  ['weak face unlock', null, SecurityLevel.BIOMETRIC_WEAK, [FACIAL_RECOGNITION]],
  ['only a passcode enrolled', null, SecurityLevel.SECRET, [FINGERPRINT]],
])('a device with %s has the type %s', async (_description, expectedType, level, types) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);
  jest.mocked(supportedAuthenticationTypesAsync).mockResolvedValue(types);

  expect(await nativeBiometrics.getBiometricType()).toBe(expectedType);
});

test.each([{ success: true }, { success: false, error: 'lockout' }] as const)(
  'resolves the result %j to its success',
  async (result) => {
    jest.mocked(authenticateAsync).mockResolvedValue(result);

    expect(await nativeBiometrics.authenticate('Unlock')).toBe(result.success);
  },
);

test("accepts neither weak biometrics nor the device's passcode", async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  await nativeBiometrics.authenticate('Unlock');

  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ biometricsSecurityLevel: 'strong', disableDeviceFallback: true }),
  );
});
