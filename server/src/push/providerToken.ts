import type { Clock } from '../clock';

interface IssuedToken {
  value: string;
  renewAtMs: number;
}

/** Reuses a provider's bearer token until it is due for renewal. Concurrent callers share one renewal. */
export function createTokenCache(clock: Clock, issueToken: () => Promise<IssuedToken>) {
  let token: IssuedToken | null = null;
  let renewal: Promise<IssuedToken> | null = null;
  return {
    async getToken(): Promise<string> {
      if (token === null || token.renewAtMs <= clock.now().getTime()) {
        renewal ??= issueToken().finally(() => (renewal = null));
        token = await renewal;
      }
      return token.value;
    },
    invalidateToken(value: string): void {
      if (token?.value === value) token = null;
    },
  };
}
