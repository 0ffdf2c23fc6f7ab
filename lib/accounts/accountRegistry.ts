import pick from 'lodash/pick';

import { createEmitter } from '@/lib/createEmitter';
import { StorageError } from '@/lib/storage/StorageError';
import { createTaskQueue } from '@/lib/storage/taskQueue';
import type { SecureStorage } from '@/services/secureStorage';

import {
  loadAccounts,
  NO_ACCOUNTS,
  removeAccount,
  saveAccount,
  saveAccountIndex,
  type Account,
  type StoredAccounts,
} from './accountStorage';

/**
 * The stored accounts, as a store for useSyncExternalStore. A change applies in memory at once, and its
 * promise settles when it is on the device.
 */
export class AccountRegistry {
  private snapshot: StoredAccounts = NO_ACCOUNTS;
  private readonly emitter = createEmitter();
  private readonly enqueueTask = createTaskQueue();

  constructor(private readonly secureStorage: SecureStorage) {}

  getSnapshot = (): StoredAccounts => this.snapshot;

  subscribe = this.emitter.subscribe;

  async load(): Promise<void> {
    this.updateSnapshot(await loadAccounts(this.secureStorage));
  }

  findAccount(userId: string): Account | undefined {
    return this.snapshot.accounts.find((account) => account.userId === userId);
  }

  getAccount(userId: string): Account {
    const account = this.findAccount(userId);
    if (!account) throw new Error(`No account has userId=${userId}`);
    return account;
  }

  async addAccount(account: Account): Promise<void> {
    this.updateSnapshot({ accounts: [...this.snapshot.accounts, account] });
    await this.enqueueWrite(() => saveAccount(this.secureStorage, account));
    await this.saveIndex();
  }

  async updateAccount(userId: string, changes: Partial<Account>): Promise<void> {
    const updatedAccount = this.applyChanges(userId, changes);
    await this.enqueueWrite(() => saveAccount(this.secureStorage, updatedAccount));
  }

  /** For `changes` that must not apply in memory unless they are stored. */
  async updateAccountOrRollBack(userId: string, changes: Partial<Account>): Promise<void> {
    const previousValues = pick(this.getAccount(userId), Object.keys(changes));
    try {
      await this.updateAccount(userId, changes);
    } catch (error) {
      this.applyChanges(userId, previousValues);
      throw error;
    }
  }

  async removeAccount(userId: string): Promise<void> {
    this.updateSnapshot({ accounts: this.snapshot.accounts.filter((account) => account.userId !== userId) });
    await Promise.all([this.enqueueWrite(() => removeAccount(this.secureStorage, userId)), this.saveIndex()]);
  }

  setActiveUser(activeUserId: string | null): Promise<void> {
    this.updateSnapshot({ activeUserId });
    return this.saveIndex();
  }

  private applyChanges(userId: string, changes: Partial<Account>): Account {
    const updatedAccount = { ...this.getAccount(userId), ...changes };
    this.updateSnapshot({
      accounts: this.snapshot.accounts.map((account) =>
        account.userId === userId ? updatedAccount : account,
      ),
    });
    return updatedAccount;
  }

  private saveIndex() {
    return this.enqueueWrite(() => saveAccountIndex(this.snapshot));
  }

  private enqueueWrite(write: () => Promise<void>): Promise<void> {
    return this.enqueueTask(write).catch((cause: unknown) => {
      throw new StorageError('Could not store an account', { cause });
    });
  }

  private updateSnapshot(changes: Partial<StoredAccounts>) {
    this.snapshot = { ...this.snapshot, ...changes };
    this.emitter.emit();
  }
}
