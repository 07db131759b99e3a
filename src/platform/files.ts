import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { nanoid } from 'nanoid/non-secure';
import type { FilePicker, Files } from '@/ports/files';

// iOS hands over copies: picked ones in tmp/<bundle id>-Inbox, shared ones in Documents/Inbox.
const IOS_COPY = /^file:.*\/Data\/Application\/[^/]+\/(tmp|Documents\/Inbox)\//;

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
    const folders = [Paths.cache, new Directory(Paths.document, 'Inbox')];
    const entries = folders.filter((folder) => folder.exists).flatMap((folder) => folder.list());
    // iOS keeps its app switcher pictures here, and lets no app delete them.
    for (const entry of entries) if (entry.name !== 'Snapshots') entry.delete();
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
