import type { PushMessage } from './messages';

export const PUSH_PLATFORMS = ['ios', 'android'] as const;
export const PUSH_TIMEOUT_MS = 5000;

export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

export type PushResult =
  | { status: 'sent' }
  | { status: 'dead_token' }
  | { status: 'retryable'; reason: string; retryAfterMs?: number }
  | { status: 'rejected'; reason: string };

export interface PushProvider {
  /** Makes one attempt. It throws on a network failure or a timeout, which may be retried. */
  send(deviceToken: string, message: PushMessage): Promise<PushResult>;
  close?(): void;
}

/** Has a key only for each platform that is configured. */
export type PushProviders = Partial<Record<PushPlatform, PushProvider>>;
