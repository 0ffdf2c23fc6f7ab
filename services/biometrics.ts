export type BiometricType = 'face' | 'fingerprint';

/** Biometrics belong to the device, not to an account: everyone enrolled on the device passes. */
export interface Biometrics {
  /** Resolves to null unless strong biometrics are enrolled. */
  getBiometricType(): Promise<BiometricType | null>;
  /** Resolves to false after Cancel, a mismatch or a lockout. The device's passcode is not accepted. */
  authenticate(promptMessage: string): Promise<boolean>;
}
