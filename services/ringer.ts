/** The looping ringtone and vibration of an incoming call. Both methods are idempotent. */
export interface Ringer {
  startRinging(): void;
  stopRinging(): void;
}
