import { open } from 'node:fs/promises';
import type { Files } from '@/ports/files';

/** Files on disk, for scripts. A URI is a path, and no file is the app's own copy. */
export const nodeFiles: Files = {
  async open(path) {
    const handle = await open(path);
    return {
      sizeBytes: (await handle.stat()).size,
      async read(maxBytes) {
        const { buffer, bytesRead } = await handle.read(new Uint8Array(maxBytes), 0, maxBytes);
        return buffer.subarray(0, bytesRead);
      },
      close: () => handle.close(),
    };
  },
  release: async () => {},
  clearCache: async () => {},
};
