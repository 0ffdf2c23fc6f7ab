import { randomUUID } from 'node:crypto';

import { FakeConnectivity } from '@/test/fakeDeviceServices';
import { ManualNetwork, type HeldRequest } from '@/test/ManualNetwork';
import { buildNoteEntry, buildReadingEntry, MemoryStorage } from '@/test/outboxBuilders';

import { flushPatientEntries } from './flushPatientEntries';
import { openOutbox } from './outbox';
import type { NewOutboxEntry } from './types';
import { startUploader } from './uploader';

jest.mock('@/lib/reportError');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Ends with the request for the first of `entries` unanswered. */
async function startUpload(entries: NewOutboxEntry[] = [buildReadingEntry()]) {
  const storage = new MemoryStorage();
  const network = new ManualNetwork();
  const connectivity = new FakeConnectivity();
  const options = { authorId: randomUUID(), createUuid: randomUUID };
  const reopen = () => openOutbox(storage, options);
  const outbox = await reopen();
  const stop = startUploader(outbox, network.createApi('token'), connectivity);
  for (const entry of entries) await outbox.addEntry(entry);
  await jest.advanceTimersByTimeAsync(0);

  async function respondToRequest(respond: (request: HeldRequest) => void) {
    respond(network.takeRequest());
    await jest.advanceTimersByTimeAsync(0);
  }
  return { outbox, storage, network, connectivity, stop, reopen, respondToRequest };
}

const succeed = (request: HeldRequest) => request.succeed();
const disconnect = (request: HeldRequest) => request.disconnect();

test.each([
  [401, 'unauthenticated'],
  [403, 'organization_suspended'],
  [429, 'rate_limited'],
  [500, 'internal_error'],
] as const)(
  'keeps the entry pending and sends no later one after status=%i code=%s',
  async (status, code) => {
    const { outbox, network, respondToRequest } = await startUpload([
      buildReadingEntry(),
      buildReadingEntry(),
    ]);

    await respondToRequest((request) => request.fail(status, code));

    expect(outbox.getEntries()[0]?.state).toEqual({ status: 'pending' });
    expect(network.heldRequests).toEqual([]);
  },
);

test('keeps a rejected entry with its reason across a restart, and uploads the next', async () => {
  const { reopen, respondToRequest } = await startUpload([buildReadingEntry(), buildReadingEntry()]);

  await respondToRequest((request) => request.fail(404, 'not_found'));
  await respondToRequest(succeed);

  expect((await reopen()).getEntries()).toMatchObject([{ sequence: 1, state: { code: 'not_found' } }]);
});

describe('after five internal errors for one entry', () => {
  /** Ends with the uploader's check of the server unanswered. */
  async function failFiveTimes() {
    const upload = await startUpload([buildReadingEntry(), buildReadingEntry()]);
    for (let attempt = 1; attempt <= 5; attempt += 1) {
      if (attempt > 1) await jest.advanceTimersToNextTimerAsync();
      await upload.respondToRequest((request) => request.fail(500, 'internal_error'));
    }
    return upload;
  }

  test('rejects it and uploads the next, if the server answers other requests', async () => {
    const { outbox, respondToRequest } = await failFiveTimes();

    await respondToRequest(succeed);
    await respondToRequest(succeed);

    expect(outbox.getEntries()).toMatchObject([{ sequence: 1, state: { status: 'rejected' } }]);
  });

  test('keeps it pending, if the server fails other requests too', async () => {
    const { outbox, respondToRequest } = await failFiveTimes();

    await respondToRequest((request) => request.fail(500, 'internal_error'));

    expect(outbox.getEntries()[0]?.state).toEqual({ status: 'pending' });
  });
});

test('keeps a reading pending when a successful response does not name it', async () => {
  const { outbox, respondToRequest } = await startUpload();

  await respondToRequest((request) => {
    delete request.body.id;
    request.succeed();
  });

  expect(outbox.getEntries()).toMatchObject([{ state: { status: 'pending' } }]);
});

test('returns to the shortest retry delay after a flush', async () => {
  const { outbox, network, respondToRequest } = await startUpload();
  await respondToRequest(disconnect);
  void outbox.flush();
  await jest.advanceTimersByTimeAsync(0);
  await respondToRequest(disconnect);

  await jest.advanceTimersByTimeAsync(2_000);

  expect(network.heldRequests).toHaveLength(1);
});

test('uploads the content that replaces a rejected draft', async () => {
  const { outbox, network, respondToRequest } = await startUpload([buildNoteEntry('encounter_draft', 1)]);
  await respondToRequest((request) => request.fail(409, 'revision_conflict'));

  await outbox.addEntry(buildNoteEntry('encounter_draft', 2));
  await jest.advanceTimersByTimeAsync(0);

  expect(network.takeRequest().body.edit?.sequence).toBe(2);
});

test('doubles the retry delay up to a minute', async () => {
  const { respondToRequest } = await startUpload();
  const random = jest.spyOn(Math, 'random').mockReturnValue(1);
  const delaysSec: number[] = [];

  for (let attempt = 0; attempt < 7; attempt += 1) {
    await respondToRequest(disconnect);
    const failedAtMs = Date.now();
    await jest.advanceTimersToNextTimerAsync();
    delaysSec.push((Date.now() - failedAtMs) / 1000);
  }

  random.mockRestore();
  expect(delaysSec).toEqual([2, 4, 8, 16, 32, 60, 60]);
});

test('retries at once when the connection returns during a request that then fails', async () => {
  const { network, connectivity, respondToRequest } = await startUpload();
  connectivity.setIsConnected(false);
  connectivity.setIsConnected(true);

  await respondToRequest(disconnect);

  expect(network.heldRequests).toHaveLength(1);
});

test('sends the device’s time with each attempt', async () => {
  const { network, respondToRequest } = await startUpload();
  await respondToRequest(disconnect);

  await jest.advanceTimersToNextTimerAsync();

  expect(network.takeRequest().body.sentAt).toBe(new Date().toISOString());
});

test.each([
  [1_999, false],
  [2_000, true],
])('after a request has taken %i ms, isDelayed is %s', async (durationMs, expected) => {
  const { outbox } = await startUpload();

  await jest.advanceTimersByTimeAsync(durationMs);

  expect(outbox.getSnapshot().isDelayed).toBe(expected);
});

test('notifies listeners once a second while a backlog uploads', async () => {
  const { outbox, respondToRequest } = await startUpload(
    Array.from({ length: 20 }, () => buildReadingEntry()),
  );
  const notifiedCounts: number[] = [];
  outbox.subscribe(() => notifiedCounts.push(outbox.getEntries().length));

  for (let count = 0; count < 5; count += 1) await respondToRequest(succeed);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(notifiedCounts).toEqual([19, 15]);
});

describe('a stopped uploader', () => {
  test('does not store a late acknowledgement', async () => {
    const { storage, stop, respondToRequest } = await startUpload();
    const storedItems = new Map(storage.items);
    stop();

    await respondToRequest(succeed);

    expect(storage.items).toEqual(storedItems);
  });

  test('does not go on to create the encounter of a draft', async () => {
    const { network, stop, respondToRequest } = await startUpload([buildNoteEntry('encounter_draft')]);
    stop();

    await respondToRequest((request) => request.fail(404, 'not_found'));

    expect(network.heldRequests).toEqual([]);
  });
});

describe('an uploaded reading', () => {
  test.each([
    [24, 1],
    [25, 0],
  ])('after %i hours has %i copies on the device', async (hourCount, expectedCount) => {
    const { storage, reopen, respondToRequest } = await startUpload();
    await respondToRequest(succeed);
    jest.advanceTimersByTime(hourCount * 3_600_000);

    const { uploadedReadings } = (await reopen()).getSnapshot();

    expect([uploadedReadings.length, storage.items.size]).toEqual([expectedCount, expectedCount]);
  });

  test('is in every snapshot, first as an entry and then as a copy', async () => {
    const { outbox, respondToRequest } = await startUpload();
    const counts = new Set<number>();
    outbox.subscribe(() =>
      counts.add(outbox.getEntries().length + outbox.getSnapshot().uploadedReadings.length),
    );

    await respondToRequest(succeed);

    expect([...counts]).toEqual([1]);
  });
});

describe('flushPatientEntries', () => {
  const reading = buildReadingEntry();
  const patientId = reading.patient.id;

  test.each([
    ['does not wait for another patient’s reading', buildReadingEntry({ patientId: randomUUID() }), 0],
    ['waits 800 ms for a reading that gets no answer', reading, 800],
    ['waits 800 ms for a draft that gets no answer', buildNoteEntry('encounter_draft'), 800],
  ])('%s', async (_title, entry, expectedDurationMs) => {
    const { outbox } = await startUpload([entry]);
    const startMs = Date.now();

    const duration = flushPatientEntries(outbox, patientId).then(() => Date.now() - startMs);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(await duration).toBe(expectedDurationMs);
  });
});
