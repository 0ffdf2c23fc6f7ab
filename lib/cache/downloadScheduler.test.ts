import { ApiError } from '@/lib/api/ApiError';

import { startDownloadScheduler, type DownloadPass } from './downloadScheduler';

const runPass = jest.fn<Promise<void>, [DownloadPass]>();
const getLastPass = () => runPass.mock.lastCall?.[0];

beforeEach(() => {
  jest.useFakeTimers();
  runPass.mockReset().mockResolvedValue();
});
afterEach(() => jest.useRealTimers());

async function startAndRunFirstPass() {
  const scheduler = startDownloadScheduler(runPass);
  await jest.advanceTimersByTimeAsync(1_000);
  return scheduler;
}

test('begins with a full pass', async () => {
  await startAndRunFirstPass();

  expect(getLastPass()).toMatchObject({ isFull: true });
});

test('repeats the full pass every five minutes', async () => {
  await startAndRunFirstPass();

  await jest.advanceTimersByTimeAsync(10 * 60_000);

  expect(runPass).toHaveBeenCalledTimes(3);
});

test('merges the changes of 30 s into one pass', async () => {
  const scheduler = await startAndRunFirstPass();

  scheduler.requestPatientPass('first');
  await jest.advanceTimersByTimeAsync(29_000);
  scheduler.requestPatientPass('second');
  await jest.advanceTimersByTimeAsync(1_000);

  expect(getLastPass()).toMatchObject({ isFull: false, changedPatientIds: new Set(['first', 'second']) });
});

test('after a failure, the next trigger runs a full pass without the interval', async () => {
  runPass.mockRejectedValueOnce(new ApiError('network_error', null));
  const scheduler = await startAndRunFirstPass();

  scheduler.requestPatientPass('first');
  await jest.advanceTimersByTimeAsync(1_000);

  expect(runPass.mock.calls.map(([pass]) => pass.isFull)).toEqual([true, true]);
});

test('starts no pass while one runs', async () => {
  runPass.mockReturnValue(new Promise(jest.fn()));
  const scheduler = await startAndRunFirstPass();

  scheduler.requestFullPass();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(runPass).toHaveBeenCalledTimes(1);
});

test('stopping aborts the pass and leaves no timer', async () => {
  const scheduler = await startAndRunFirstPass();
  scheduler.requestFullPass();

  scheduler.stop();

  expect(getLastPass()?.signal.aborted).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
});
