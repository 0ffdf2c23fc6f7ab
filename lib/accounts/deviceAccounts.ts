import isMatch from 'lodash/isMatch';
import without from 'lodash/without';

import type { User } from '@/lib/api/types';
import { removeUserCache } from '@/lib/cache/userCache';
import { createEmitter } from '@/lib/createEmitter';
import { reportError } from '@/lib/reportError';
import type { Services } from '@/services';

import { AccountDataPool } from './accountData';
import { AccountRegistry } from './accountRegistry';
import type { Account } from './accountStorage';
import { createTaskRunner, getAccountTasks } from './accountTasks';

export const SIGNED_OUT_RETENTION_MS = 30 * 24 * 3_600_000;
// Bounds the keychain value. An older token is left to expire on the server.
const MAX_TOKENS_TO_REVOKE = 10;

export type SignOutReason = 'requested' | 'expired';

type AccountServices = Pick<Services, 'apiUrl' | 'connectivity' | 'cryptography' | 'files' | 'secureStorage'>;

// A full disk must not keep a nurse from signing in or handing over. The change then lasts until a restart.
function reportSaveFailure(error: unknown): void {
  reportError('saveAccount', error);
}

function addTokenToRevoke({ tokensToRevoke }: Account, token: string | null): string[] {
  return token === null ? tokensToRevoke : [...tokensToRevoke, token].slice(-MAX_TOKENS_TO_REVOKE);
}

/** Everyone who has signed in on this device. At most one is active, and all who hold a token upload. */
export class DeviceAccounts {
  readonly registry: AccountRegistry;
  readonly data: AccountDataPool;
  private readonly sessionEnds = createEmitter<{ userId: string; reason: SignOutReason }>();

  constructor(private readonly services: AccountServices) {
    this.registry = new AccountRegistry(services.secureStorage);
    this.data = new AccountDataPool(services);
  }

  /** Resolves once the accounts are known. Their outboxes open in the background, the active user's first. */
  async load(): Promise<void> {
    await this.registry.load();
    const { accounts, activeUserId } = this.registry.getSnapshot();
    const userIds = accounts.map(({ userId }) => userId);
    for (const userId of activeUserId ? [activeUserId, ...without(userIds, activeUserId)] : userIds) {
      this.restoreAccount(userId).catch((error: unknown) => reportError('restoreAccount', error));
    }
  }

  /** Runs every account's uploads and pending requests, until the returned function is called. */
  startBackgroundWork(): () => void {
    const runTasks = createTaskRunner();
    const updateTasks = () => runTasks(this.getTasks());
    const unsubscribes = [this.registry.subscribe(updateTasks), this.data.subscribe(updateTasks)];
    updateTasks();
    return () => {
      unsubscribes.forEach((unsubscribe) => unsubscribe());
      runTasks([]);
    };
  }

  subscribeToSessionEnds = this.sessionEnds.subscribe;

  /** Makes `user` active with a new `token`. They keep their PIN, and their previous token is revoked. */
  async signIn({ id: userId, name, credential, email }: User, token: string): Promise<void> {
    const { registry } = this;
    const account = registry.findAccount(userId);
    const fields = { name, credential, email, token, signedOutAtMs: null, failedPinCount: 0 };
    const biometricUsers = registry
      .getSnapshot()
      .accounts.filter((other) => other.isBiometricsEnabled && other.userId !== userId);

    await Promise.all([
      registry.setActiveUser(userId),
      account
        ? registry.updateAccount(userId, {
            ...fields,
            tokensToRevoke: addTokenToRevoke(account, account.token),
          })
        : registry.addAccount({
            ...fields,
            userId,
            tokensToRevoke: [],
            pinVerifier: null,
            isBiometricsEnabled: false,
          }),
      ...biometricUsers.map((other) => registry.updateAccount(other.userId, { isBiometricsEnabled: false })),
    ]).catch(reportSaveFailure);
  }

  /** The lock screen shows the stored name, and checks a password against the stored email. */
  async updateProfile({ id: userId, name, credential, email }: User): Promise<void> {
    const profile = { name, credential, email };
    if (isMatch(this.registry.getAccount(userId), profile)) return;
    await this.registry.updateAccount(userId, profile).catch(reportSaveFailure);
  }

  /** The caller has checked the user's PIN. */
  switchUser(userId: string): Promise<void> {
    return this.registry.setActiveUser(userId).catch(reportSaveFailure);
  }

  /** Needs no connection: the token is given up at once, and revoked when the server can be reached. */
  signOut(userId: string): Promise<void> {
    return this.endSession(this.registry.getAccount(userId), 'requested');
  }

  /** Handles a 401. A late one, for a token that the account no longer holds, changes nothing. */
  async expireToken(token: string): Promise<void> {
    const account = this.registry.getSnapshot().accounts.find((other) => other.token === token);
    if (account) await this.endSession(account, 'expired');
  }

  private async endSession(account: Account, reason: SignOutReason) {
    const { registry } = this;
    const { userId, token } = account;
    // A token that drew a 401 is revoked too: if the 401 was wrong, its session would still count as reachable.
    const changes = {
      token: null,
      tokensToRevoke: addTokenToRevoke(account, token),
      signedOutAtMs: Date.now(),
    };
    const writes = [registry.updateAccount(userId, changes)];
    if (registry.getSnapshot().activeUserId === userId) writes.push(registry.setActiveUser(null));
    this.sessionEnds.emit({ userId, reason });

    await Promise.all(writes).catch(reportSaveFailure);
    await this.removeCharts(userId).catch((error: unknown) => reportError('removeCharts', error));
  }

  private async removeCharts(userId: string) {
    await removeUserCache(this.services, userId);
    await (await this.data.openData(userId)).outbox.removeUploadedReadings();
  }

  private async restoreAccount(userId: string) {
    const { outbox } = await this.data.openData(userId);
    const { signedOutAtMs } = this.registry.getAccount(userId);
    if (signedOutAtMs === null) return;

    if (Date.now() - signedOutAtMs > SIGNED_OUT_RETENTION_MS && outbox.getEntries().length === 0) {
      await this.registry.removeAccount(userId);
    }
    // The app may have ended between the sign-out and this removal.
    await this.removeCharts(userId);
  }

  private getTasks() {
    const { accounts, activeUserId } = this.registry.getSnapshot();
    return accounts.flatMap((account) =>
      getAccountTasks({
        services: this.services,
        account,
        isActive: account.userId === activeUserId,
        outbox: this.data.findOutbox(account.userId),
        onUnauthenticated: (token) => void this.expireToken(token),
        onRevoked: (token) => this.forgetRevokedToken(account.userId, token),
      }),
    );
  }

  private forgetRevokedToken(userId: string, token: string) {
    const tokensToRevoke = without(this.registry.getAccount(userId).tokensToRevoke, token);
    this.registry.updateAccount(userId, { tokensToRevoke }).catch(reportSaveFailure);
  }
}
