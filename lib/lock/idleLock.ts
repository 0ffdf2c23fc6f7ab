import { createEmitter } from '@/lib/createEmitter';
import { reportError } from '@/lib/reportError';
import { createTaskQueue } from '@/lib/storage/taskQueue';
import type { SecureStorage } from '@/services/secureStorage';

/** Until the organization's setting has been fetched once. */
export const DEFAULT_IDLE_LOCK_MINUTES = 5;
/** A network time correction can move the clock back by this much without locking. */
export const CLOCK_TOLERANCE_MS = 10_000;
// A restart can therefore lock this much early, but never late.
const ACTIVITY_SAVE_INTERVAL_MS = 10_000;

interface StoredLockState {
  /** Null while locked. */
  lastActivityAtMs: number | null;
  timeoutMinutes: number;
}

const getStorageKey = (userId: string) => `lock.${userId}`;

/** Without a stored state, the lock starts locked. */
export async function openIdleLock(secureStorage: SecureStorage, userId: string): Promise<IdleLock> {
  const json = await secureStorage.getItem(getStorageKey(userId));
  const storedState = json === null ? null : (JSON.parse(json) as StoredLockState);
  const enqueueWrite = createTaskQueue();

  const lock = new IdleLock(
    storedState ?? { lastActivityAtMs: null, timeoutMinutes: DEFAULT_IDLE_LOCK_MINUTES },
    (state) => {
      enqueueWrite(() => secureStorage.setItem(getStorageKey(userId), JSON.stringify(state))).catch(
        (error: unknown) => reportError('saveLockState', error),
      );
    },
  );
  lock.lockIfIdle();
  return lock;
}

/** One user's lock, as a store for useSyncExternalStore. It has no timer: its owner calls `lockIfIdle`. */
export class IdleLock {
  private monotonicActivityAtMs = performance.now();
  private savedActivityAtMs = 0;
  private callCount = 0;
  private isInBackground = false;
  private readonly emitter = createEmitter();

  constructor(
    private readonly state: StoredLockState,
    private readonly onSave: (state: StoredLockState) => void,
  ) {}

  isLocked = (): boolean => this.state.lastActivityAtMs === null;

  subscribe = this.emitter.subscribe;

  lock = (): void => {
    this.state.lastActivityAtMs = null;
    this.saveState();
    this.emitter.emit();
  };

  unlock = (): void => {
    this.restartIdleTime();
    this.saveState();
    this.emitter.emit();
  };

  /** Timers stop in the background, so a touch can come after the timeout. It then locks instead. */
  recordActivity = (): void => {
    this.lockIfIdle();
    if (!this.isLocked()) this.restartIdleTime();
  };

  lockIfIdle = (): void => {
    const { lastActivityAtMs, timeoutMinutes } = this.state;
    if (lastActivityAtMs === null) return;

    // The monotonic clock cannot be set, but it stops while the device sleeps and starts again with the app.
    const idleMs = Date.now() - lastActivityAtMs;
    const monotonicIdleMs = performance.now() - this.monotonicActivityAtMs;
    const wasClockSetBack = idleMs < monotonicIdleMs - CLOCK_TOLERANCE_MS;
    const isIdle = wasClockSetBack || idleMs >= timeoutMinutes * 60_000;

    // Each check during a call restarts the idle time. If it has run out in the background, the app was
    // suspended, and has not learned that the call has ended.
    const isCallRunning = this.callCount > 0 && !(isIdle && this.isInBackground);
    if (isCallRunning) this.restartIdleTime();
    else if (isIdle) this.lock();
  };

  /** First checks the time that has passed in the previous state. */
  setIsInBackground(isInBackground: boolean): void {
    this.lockIfIdle();
    this.isInBackground = isInBackground;
  }

  setTimeoutMinutes(timeoutMinutes: number): void {
    if (timeoutMinutes === this.state.timeoutMinutes) return;
    this.state.timeoutMinutes = timeoutMinutes;
    this.saveState();
  }

  /** Suspends the idle time. It starts from zero when the returned function is called. */
  startCall(): () => void {
    this.callCount += 1;
    return () => {
      this.recordActivity();
      this.callCount -= 1;
    };
  }

  private restartIdleTime() {
    const nowMs = Date.now();
    this.state.lastActivityAtMs = nowMs;
    this.monotonicActivityAtMs = performance.now();
    if (Math.abs(nowMs - this.savedActivityAtMs) >= ACTIVITY_SAVE_INTERVAL_MS) this.saveState();
  }

  private saveState() {
    this.savedActivityAtMs = this.state.lastActivityAtMs ?? 0;
    this.onSave({ ...this.state });
  }
}
