export interface PushToken {
  platform: 'ios' | 'android';
  token: string;
}

/** A tap on a notification (`open`) or on one of its action buttons. */
export interface PushResponse {
  action: 'open' | 'accept' | 'decline';
  callRequestId: string;
}

type Unsubscribe = () => void;

export interface PushNotifications {
  /** Registers the channels and the call category. Android 13 shows its permission prompt only after this. */
  configureNotifications(): Promise<void>;
  /** Resolves to null in a build without push credentials. */
  getPushToken(): Promise<PushToken | null>;
  subscribeToTokenChanges(listener: (token: PushToken) => void): Unsubscribe;
  /** Also delivers, once, the response that launched the app. */
  subscribeToResponses(listener: (response: PushResponse) => void): Unsubscribe;
  dismissCallNotifications(callRequestId: string): Promise<void>;
}
