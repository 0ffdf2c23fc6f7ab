import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from '../files';

// The system may empty the cache directory at any time, and these files must be there offline.
const getFile = (path: string) => new File(Paths.document, 'files', path);
const getDirectory = (path: string) => new Directory(Paths.document, 'files', path);
const getTemporaryFile = () => new File(Paths.document, 'write.tmp');

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

// Every call is synchronous, so operations never interleave and one temporary file serves all writes.
export const nativeFiles: Files = {
  async readText(path) {
    const file = getFile(path);
    return file.exists ? file.textSync() : null;
  },

  async writeText(path, text) {
    const file = getFile(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    try {
      getTemporaryFile().write(text);
      getTemporaryFile().moveSync(file, { overwrite: true });
    } finally {
      deleteIfExists(getTemporaryFile());
    }
  },

  removeFile: async (path) => deleteIfExists(getFile(path)),

  async listFiles(path) {
    const directory = getDirectory(path);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map((file) => file.name);
  },

  removeDirectory: async (path) => deleteIfExists(getDirectory(path)),
};
