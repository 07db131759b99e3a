import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';
import { nanoid } from 'nanoid/non-secure';
import type { FilePicker, Files } from '@/ports/files';

// iOS hands over copies: picked ones in tmp/<bundle id>-Inbox, shared ones in Documents/Inbox.
const IOS_COPY = /^file:.*\/Data\/Application\/[^/]+\/(tmp|Documents\/Inbox)\//;

// What the adapters, expo-print and expo-audio write. The rest of the cache, such as fonts, is in use.
const OWN_CACHE_ENTRY = /^(import-|zip-|exports|media-previews|Print|Audio|ExpoAudio)/;

const cacheCopies = new Map<string, File>();

export const files: Files = {
  async open(uri) {
    const handle = await openSeekable(uri);
    return {
      sizeBytes: handle.size,
      read: (maxBytes) => handle.readBytes(maxBytes),
      close: async () => handle.close(),
    };
  },
  async release(uri) {
    const copy = IOS_COPY.test(uri) ? new File(uri) : cacheCopies.get(uri);
    cacheCopies.delete(uri);
    if (copy?.exists) copy.delete();
  },
  async clearCache() {
    const ours = Paths.cache.list().filter((entry) => OWN_CACHE_ENTRY.test(entry.name));
    // Unlike `delete`, this call does not hold the screen while a large folder goes.
    for (const { uri } of ours) await deleteAsync(uri, { idempotent: true });
  },
};

/** Some Android providers hand over a pipe, which has no size and reads as empty until copied. */
async function openSeekable(uri: string): Promise<FileHandle> {
  const file = cacheCopies.get(uri) ?? new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  if (handle.size || !file.uri.startsWith('content:')) return handle;

  handle.close();
  const copy = new File(Paths.cache, `import-${nanoid()}`);
  cacheCopies.set(uri, copy);
  await file.copy(copy);
  return copy.open(FileMode.ReadOnly);
}

export const picker: FilePicker = {
  async pick() {
    // `.synced` has no type. A copy would be made before the size could be checked.
    const options = { type: '*/*', multiple: true, copyToCacheDirectory: false };
    const { assets } = await getDocumentAsync(options);
    return assets?.map(({ uri, name }) => ({ uri, name })) ?? [];
  },
};
