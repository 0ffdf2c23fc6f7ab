import { createHash } from 'node:crypto';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { RateLimitError } from '../errors';

export const MAX_ATTEMPTS_PER_ADDRESS = 10;
export const MAX_ATTEMPTS_PER_ACCOUNT = 50;
const WINDOW_SEC = 15 * 60;

export interface LoginLimiter {
  /** Counts an attempt, or throws a RateLimitError. Counting first also bounds parallel attempts. */
  consumeAttempt(email: string, ipAddress: string): Promise<void>;
  resetAttempts(email: string, ipAddress: string): Promise<void>;
}

// Hashed because people sometimes type their password into the email field.
function createKey(...parts: string[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('base64url');
}

/**
 * Both limits are per account, because a whole facility shares one IP address. The lower one also names the
 * address, so that guesses from one place do not lock the account's owner out elsewhere.
 */
export function createLoginLimiter(pool: pg.Pool): LoginLimiter {
  const createLimiter = (keyPrefix: string, points: number) =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'login_attempts',
      tableCreated: true,
      duration: WINDOW_SEC,
      keyPrefix,
      points,
    });
  const addressLimiter = createLimiter('address', MAX_ATTEMPTS_PER_ADDRESS);
  const accountLimiter = createLimiter('account', MAX_ATTEMPTS_PER_ACCOUNT);

  return {
    async consumeAttempt(email, ipAddress) {
      try {
        await addressLimiter.consume(createKey(email, ipAddress));
        await accountLimiter.consume(createKey(email));
      } catch (error) {
        if (error instanceof RateLimiterRes) throw new RateLimitError(Math.ceil(error.msBeforeNext / 1000));
        throw error;
      }
    },
    async resetAttempts(email, ipAddress) {
      await addressLimiter.delete(createKey(email, ipAddress));
      await accountLimiter.delete(createKey(email));
    },
  };
}
