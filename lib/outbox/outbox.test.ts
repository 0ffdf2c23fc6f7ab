import { randomUUID } from 'node:crypto';

import { StorageError } from '@/lib/storage/StorageError';
import { buildNoteEntry, buildReadingEntry, MemoryStorage } from '@/test/outboxBuilders';

import { countUnsentItems } from './countItems';
import { openOutbox } from './outbox';

jest.mock('@/lib/reportError');

const FIRST_KEY = 'outbox/entries/1';

async function createOutbox() {
  const storage = new MemoryStorage();
  const options = { authorId: randomUUID(), createUuid: randomUUID };
  const reopen = () => openOutbox(storage, options);
  return { storage, reopen, outbox: await reopen() };
}

test('restores more than nine entries in capture order', async () => {
  const { outbox, reopen } = await createOutbox();
  const entries = await Promise.all(Array.from({ length: 12 }, () => outbox.addEntry(buildReadingEntry())));

  expect((await reopen()).getEntries()).toEqual(entries);
});

test('refuses an entry that the device cannot store', async () => {
  const { outbox, storage } = await createOutbox();
  storage.isFailing = true;

  await expect(outbox.addEntry(buildReadingEntry())).rejects.toBeInstanceOf(StorageError);
  expect(outbox.getEntries()).toEqual([]);
});

test('replaces a draft in its position', async () => {
  const { outbox } = await createOutbox();
  await outbox.addEntry(buildNoteEntry('encounter_draft', 1));
  const reading = await outbox.addEntry(buildReadingEntry());

  const draft = await outbox.addEntry(buildNoteEntry('encounter_draft', 2));

  expect(outbox.getEntries()).toEqual([draft, reading]);
});

test('does not restore a removed entry', async () => {
  const { outbox, reopen } = await createOutbox();
  const { id } = await outbox.addEntry(buildReadingEntry());

  await outbox.removeEntry(id);

  expect((await reopen()).getEntries()).toEqual([]);
});

test('closes the author’s earlier outbox', async () => {
  const { outbox, reopen } = await createOutbox();

  await reopen();

  await expect(outbox.addEntry(buildReadingEntry())).rejects.toBeInstanceOf(StorageError);
});

test('reports a stored entry as saved although a listener throws', async () => {
  const { outbox } = await createOutbox();
  outbox.subscribe(() => {
    throw new Error('Listener failure');
  });

  await expect(outbox.addEntry(buildReadingEntry())).resolves.toBeDefined();
});

describe('an unreadable entry', () => {
  async function openDamagedOutbox(damagedValue = '{"id":') {
    const { outbox, storage, reopen } = await createOutbox();
    await outbox.addEntry(buildReadingEntry());
    const intactValue = storage.items.get(FIRST_KEY) ?? '';
    storage.items.set(FIRST_KEY, damagedValue);
    return { outbox: await reopen(), storage, reopen, intactValue };
  }

  test.each(['{"id":', 'null', '{"id":"1"}'])('with value=%s counts as unsent', async (value) => {
    const { outbox } = await openDamagedOutbox(value);

    expect(countUnsentItems(outbox.getSnapshot())).toBe(1);
  });

  test('is not overwritten by the next entry, and does not hide it', async () => {
    const { outbox, reopen } = await openDamagedOutbox();

    const entry = await outbox.addEntry(buildReadingEntry());

    expect((await reopen()).getSnapshot()).toMatchObject({ entries: [entry], unreadableSequences: [1] });
  });

  test('becomes pending when a retry can read it', async () => {
    const { outbox, storage, intactValue } = await openDamagedOutbox();
    storage.items.set(FIRST_KEY, intactValue);

    await outbox.retryUnreadableEntries();

    expect(outbox.getSnapshot()).toMatchObject({ entries: [{ sequence: 1 }], unreadableSequences: [] });
  });

  test('is deleted on request', async () => {
    const { outbox, storage } = await openDamagedOutbox();

    await outbox.removeUnreadableEntries();

    expect(storage.items.size).toBe(0);
  });
});
