/** The looping ringtone and vibration of an incoming call, in the foreground only. Both methods are idempotent. */
export interface Ringer {
  startRinging(): void;
  stopRinging(): void;
}
