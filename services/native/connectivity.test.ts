import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createNativeConnectivity } from './connectivity';

// NetInfo's own JavaScript runs here, over jest-expo's mock of its native module.
jest.unmock('@react-native-community/netinfo');

const WIFI = { type: 'wifi', isConnected: true };
const NO_LINK = { type: 'none', isConnected: false };
const mockFetch = jest.fn();

async function startConnectivity(linkState: object = WIFI) {
  jest
    .mocked(NativeModules.RNCNetInfo as { getCurrentState(): Promise<object> })
    .getCurrentState.mockResolvedValue(linkState);
  const connectivity = createNativeConnectivity('https://api.example.test/');
  await jest.advanceTimersByTimeAsync(0);
  const listener = jest.fn();
  return { connectivity, listener, unsubscribe: connectivity.subscribe(listener) };
}

async function changeLink(linkState: object) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', linkState);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = mockFetch.mockReset().mockResolvedValue({ ok: true });
});

afterEach(() => jest.useRealTimers());

test("probes only the server's health route", async () => {
  await startConnectivity();

  const probedUrls = new Set(mockFetch.mock.calls.map(([url]) => url));
  expect(probedUrls).toEqual(new Set(['https://api.example.test/health']));
});

test('is disconnected at a launch without a link', async () => {
  const { connectivity } = await startConnectivity(NO_LINK);

  expect(await connectivity.isConnected()).toBe(false);
});

test('reports each loss and return of the link once', async () => {
  const { listener } = await startConnectivity();

  await changeLink(NO_LINK);
  await changeLink(WIFI);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('is disconnected on Wi-Fi where the probe times out', async () => {
  mockFetch.mockReturnValue(new Promise(() => undefined));
  const { connectivity } = await startConnectivity();

  await jest.advanceTimersByTimeAsync(8_000);

  expect(await connectivity.isConnected()).toBe(false);
});

test('notices within three seconds that the server is back', async () => {
  mockFetch.mockResolvedValue({ ok: false });
  const { listener } = await startConnectivity();

  mockFetch.mockResolvedValue({ ok: true });
  await jest.advanceTimersByTimeAsync(3_000);

  expect(listener.mock.calls).toEqual([[true]]);
});

test('stays disconnected when Android sees the internet but the server is unreachable', async () => {
  mockFetch.mockRejectedValue(new TypeError('Network request failed'));
  const { listener } = await startConnectivity();

  await changeLink({ ...WIFI, isInternetReachable: true });

  expect(listener).not.toHaveBeenCalled();
});

test('is connected when Android sees no internet but the server answers', async () => {
  const { connectivity } = await startConnectivity();

  await changeLink({ ...WIFI, isInternetReachable: false });

  expect(await connectivity.isConnected()).toBe(true);
});

test('stops calling a listener that unsubscribed', async () => {
  const { listener, unsubscribe } = await startConnectivity();

  unsubscribe();
  await changeLink(NO_LINK);

  expect(listener).not.toHaveBeenCalled();
});
