import { sum } from 'd3-array';
import { Directory, File, Paths } from 'expo-file-system';
import { nanoid } from 'nanoid/non-secure';
import { cancel, listContents, unzip } from 'react-native-zip-archive';
import {
  ArchiveError,
  type Archives,
  type OpenGzip,
  type OpenZip,
  type ZipMember,
} from '@/ports/archives';
import { Gunzip } from '../../modules/gunzip';

const FILE_SCHEME = 'file://';
// The systems refuse writes some way before the free space that they report reaches zero.
const RESERVED_DISK_BYTES = 200e6;

export const archives: Archives = { openGzip, openZip };

async function openGzip(uri: string): Promise<OpenGzip> {
  const gunzip = Gunzip;
  if (!gunzip) throw new Error('This build lacks the Gunzip module.');
  const handle = await gunzip.open(uri);
  let packedBytes = 0;
  return {
    async read(maxBytes) {
      const chunk = await gunzip.read(handle, maxBytes).catch(throwDamaged);
      packedBytes = await gunzip.packedBytesRead(handle);
      return chunk;
    },
    packedBytesRead: () => packedBytes,
    close: () => gunzip.close(handle),
  };
}

async function openZip(uri: string): Promise<OpenZip> {
  const scratch = new Directory(Paths.cache, `zip-${nanoid()}`);
  const unpacked = new Directory(scratch, 'members');
  const close = async () => {
    if (scratch.exists) scratch.delete();
  };
  try {
    const zipPath = pathOf(uri.startsWith(FILE_SCHEME) ? uri : await copyInto(scratch, uri));
    // The error codes tell nothing more: on iOS a cut-off zip is "not found".
    const entries = await listContents(zipPath).catch(throwDamaged);
    return {
      members: entries.map(({ path, size, isEncrypted }) => ({
        path,
        sizeBytes: size,
        isEncrypted,
      })),
      unpack: (members, signal) => unpack(zipPath, members, unpacked, signal),
      uriOf: (member) => fileOf(member, unpacked).uri,
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}

/** The zip library cannot read a `content://` URI. */
async function copyInto(folder: Directory, uri: string): Promise<string> {
  const original = new File(uri);
  const copy = new File(folder, 'copy.zip');
  try {
    folder.create();
    await original.copy(copy);
  } catch (error) {
    throw hasRoomFor(original.size) ? error : new ArchiveError('diskFull');
  }
  return copy.uri;
}

async function unpack(
  zipPath: string,
  members: ZipMember[],
  folder: Directory,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) throw new Error('Cancelled');
  // Handed the signal, the library would reject while it still writes, and outlast the clean-up.
  const stop = () => void cancel();
  signal.addEventListener('abort', stop);
  try {
    await unzip(zipPath, pathOf(folder.uri), { entries: members.map((member) => member.path) });
  } catch {
    // A full disk and a broken member have the same error code.
    const neededBytes = sum(members, (member) => member.sizeBytes);
    throw new ArchiveError(hasRoomFor(neededBytes) ? 'damaged' : 'diskFull');
  } finally {
    signal.removeEventListener('abort', stop);
  }
  // The library skips a member that is a symbolic link, and says nothing.
  if (members.some((member) => !fileOf(member, folder).exists)) throwDamaged();
}

/** Encoded here, since `File` leaves `[` and `|` as they are and Android then rejects the URI. */
function fileOf(member: ZipMember, folder: Directory): File {
  const encodedPath = member.path.split('/').map(encodeURIComponent).join('/');
  return new File(`${folder.uri}/${encodedPath}`);
}

/** The zip library would drop the scheme but leave the percent-encoding. */
function pathOf(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}

function hasRoomFor(sizeBytes: number): boolean {
  return Paths.availableDiskSpace > sizeBytes + RESERVED_DISK_BYTES;
}

function throwDamaged(): never {
  throw new ArchiveError('damaged');
}
