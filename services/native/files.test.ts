import { File } from 'expo-file-system';

import { nativeFiles as files } from './files';

// expo-file-system's own JavaScript runs here, over the in-memory native module that it ships for Jest.
afterEach(async () => {
  jest.restoreAllMocks();
  await files.removeDirectory('cache');
});

test('reads what it wrote into a new directory', async () => {
  await files.writeText('cache/user-1/chart', 'SpO₂ 82 %');

  expect(await files.readText('cache/user-1/chart')).toBe('SpO₂ 82 %');
});

test('reads a missing file as null', async () => {
  expect(await files.readText('cache/missing')).toBeNull();
});

test('keeps the last of two overlapping writes', async () => {
  await Promise.all([files.writeText('cache/chart', 'first'), files.writeText('cache/chart', 'second')]);

  expect(await files.readText('cache/chart')).toBe('second');
});

test('rejects and keeps the previous content when the disk fills during a write', async () => {
  await files.writeText('cache/chart', 'previous');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
    this.write('half');
    throw new Error('ENOSPC');
  });

  await expect(files.writeText('cache/chart', 'half of this')).rejects.toThrow('ENOSPC');

  expect(await files.readText('cache/chart')).toBe('previous');
});

test('lists the names of the files directly in a directory', async () => {
  await files.writeText('cache/chart 1', '');
  await files.writeText('cache/user-1/chart-2', '');

  expect(await files.listFiles('cache')).toEqual(['chart 1']);
});

test('lists a missing directory as empty', async () => {
  expect(await files.listFiles('cache/missing')).toEqual([]);
});

test('removes a file twice without an error', async () => {
  await files.writeText('cache/chart', '');

  await files.removeFile('cache/chart');
  await files.removeFile('cache/chart');

  expect(await files.readText('cache/chart')).toBeNull();
});

test('removes one directory and keeps its sibling', async () => {
  await files.writeText('cache/user-1/chart', 'first');
  await files.writeText('cache/user-10/chart', 'second');

  await files.removeDirectory('cache/user-1');

  expect(await files.readText('cache/user-1/chart')).toBeNull();
  expect(await files.readText('cache/user-10/chart')).toBe('second');
});
