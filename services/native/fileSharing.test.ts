import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { ANDROID_REMOVAL_DELAY_MS, createNativeFileSharing } from './fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF = { fileName: 'Visit note.pdf', mimeType: 'application/pdf', bytes: Uint8Array.of(37, 80, 68, 70) };

function getSharedCopy(): File {
  return new File(jest.mocked(shareAsync).mock.lastCall?.[0] ?? '');
}

beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('opens the share sheet with the bytes and their type', async () => {
  jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => undefined));

  void createNativeFileSharing().shareFile(PDF);

  expect(getSharedCopy().bytesSync()).toEqual(PDF.bytes);
  expect(shareAsync).toHaveBeenLastCalledWith(expect.any(String), { mimeType: 'application/pdf' });
});

test('replaces a path separator in the file name', async () => {
  await createNativeFileSharing().shareFile({ ...PDF, fileName: 'Note 1/11.pdf' });

  expect(getSharedCopy().name).toBe('Note 1-11.pdf');
});

test('removes the copy when the share sheet closes on iOS', async () => {
  await createNativeFileSharing().shareFile(PDF);

  expect(getSharedCopy().exists).toBe(false);
});

test('removes the copy when the share sheet fails', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No view controller'));

  await expect(createNativeFileSharing().shareFile(PDF)).rejects.toThrow('No view controller');

  expect(getSharedCopy().exists).toBe(false);
});

test.each([
  [ANDROID_REMOVAL_DELAY_MS - 1, true],
  [ANDROID_REMOVAL_DELAY_MS, false],
])('%i ms after a share on Android, the copy has exists=%s', async (elapsedMs, isExpected) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.useFakeTimers();
  await createNativeFileSharing().shareFile(PDF);

  jest.advanceTimersByTime(elapsedMs);

  expect(getSharedCopy().exists).toBe(isExpected);
});

test('removes at launch a copy that a terminated app left behind', () => {
  jest.mocked(shareAsync).mockReturnValueOnce(new Promise(() => undefined));
  void createNativeFileSharing().shareFile(PDF);

  createNativeFileSharing();

  expect(getSharedCopy().exists).toBe(false);
});
