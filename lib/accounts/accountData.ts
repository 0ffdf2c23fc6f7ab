import { createEmitter } from '@/lib/createEmitter';
import { countUnsentItems } from '@/lib/outbox/countItems';
import { openOutbox } from '@/lib/outbox/outbox';
import type { Outbox } from '@/lib/outbox/types';
import { openUserStorage, type UserStorage } from '@/lib/storage/userStorage';
import type { Services } from '@/services';

export interface AccountData {
  storage: UserStorage;
  outbox: Outbox;
}

/** Opens each user's storage and outbox once, and counts their unsent items for useSyncExternalStore. */
export class AccountDataPool {
  private readonly openings = new Map<string, Promise<AccountData>>();
  private readonly outboxes = new Map<string, Outbox>();
  private readonly emitter = createEmitter();
  private unsentCounts: Partial<Record<string, number>> = {};

  constructor(private readonly services: Pick<Services, 'cryptography' | 'secureStorage'>) {}

  /** By user ID. A user whose outbox has not opened has no entry. */
  getUnsentCounts = () => this.unsentCounts;

  subscribe = this.emitter.subscribe;

  findOutbox(userId: string): Outbox | undefined {
    return this.outboxes.get(userId);
  }

  openData(userId: string): Promise<AccountData> {
    const opening =
      this.openings.get(userId) ??
      this.loadData(userId).catch((error: unknown) => {
        this.openings.delete(userId);
        throw error;
      });
    this.openings.set(userId, opening);
    return opening;
  }

  private async loadData(userId: string): Promise<AccountData> {
    const storage = await openUserStorage(this.services, userId);
    const { cryptography } = this.services;
    const outbox = await openOutbox(storage, {
      authorId: userId,
      createUuid: () => cryptography.createUuid(),
    });
    this.outboxes.set(userId, outbox);

    const updateCount = () => {
      const count = countUnsentItems(outbox.getSnapshot());
      if (count === this.unsentCounts[userId]) return;
      this.unsentCounts = { ...this.unsentCounts, [userId]: count };
      this.emitter.emit();
    };
    outbox.subscribe(updateCount);
    updateCount();
    return { storage, outbox };
  }
}
