import type { Files, IncomingFile } from '@/ports/files';

/** The stand-in phone's cache: file contents by URI. */
export type Disk = Map<string, Uint8Array>;

let copies = 0;

/** Puts a copy of a file in the cache, as iOS does when a file is picked or shared. */
export function receiveFile(disk: Disk, name: string, content: Uint8Array | string): IncomingFile {
  copies += 1;
  const uri = `cache://incoming/${copies}`;
  disk.set(uri, typeof content === 'string' ? new TextEncoder().encode(content) : content);
  return { uri, name };
}

export function createFiles(disk: Disk): Files {
  return {
    async open(uri) {
      const bytes = disk.get(uri);
      if (!bytes) throw new Error('The file does not exist.');
      let offset = 0;
      return {
        sizeBytes: bytes.length,
        async read(maxBytes) {
          const chunk = bytes.subarray(offset, offset + maxBytes);
          offset += chunk.length;
          return chunk;
        },
        close: async () => {},
      };
    },
    async release(uri) {
      disk.delete(uri);
    },
    async clearCache() {
      disk.clear();
    },
  };
}
