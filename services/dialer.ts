export interface Dialer {
  /** Opens the telephone app with `phoneNumber`. Rejects on a device without one, such as a Wi-Fi tablet. */
  dialNumber(phoneNumber: string): Promise<void>;
}
