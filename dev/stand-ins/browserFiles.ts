import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import type { Files } from '@/services/files';
import type { FileSharing } from '@/services/fileSharing';

/** One IndexedDB record per file, keyed by its path, in the database `tendline` and the store `files`. */
export function createBrowserFiles(): Files {
  const store = createStore('tendline', 'files');

  async function getPathsBelow(directory: string): Promise<string[]> {
    return (await keys<string>(store)).filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    readText: async (path) => (await get<string>(path, store)) ?? null,
    writeText: (path, text) => set(path, text, store),
    removeFile: (path) => del(path, store),
    async listFiles(directory) {
      const paths = await getPathsBelow(directory);
      return paths.map((path) => path.slice(directory.length + 1)).filter((name) => !name.includes('/'));
    },
    removeDirectory: async (directory) => delMany(await getPathsBelow(directory), store),
  };
}

/** Downloads the file. */
export const browserFileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, bytes }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([Uint8Array.from(bytes)], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
