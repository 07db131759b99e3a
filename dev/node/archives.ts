import { createReadStream, createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { getFileNameLowLevel, openPromise, type Entry, type ZipFile } from 'yauzl';
import {
  ArchiveError,
  type Archives,
  type OpenGzip,
  type OpenZip,
  type ZipMember,
} from '@/ports/archives';
import { CHUNK_BYTES } from '@/services/import/chunks';

/** Archives on disk, for scripts. A URI is a path. */
export const nodeArchives: Archives = { openGzip, openZip };

async function openGzip(path: string): Promise<OpenGzip> {
  const file = createReadStream(path, { highWaterMark: CHUNK_BYTES });
  const gunzip = file.pipe(createGunzip({ chunkSize: CHUNK_BYTES }));
  file.on('error', (error) => gunzip.destroy(error));
  const chunks: AsyncIterator<Uint8Array> = gunzip[Symbol.asyncIterator]();
  let inflated: Uint8Array = new Uint8Array();
  return {
    async read(maxBytes) {
      if (inflated.length === 0) {
        const next = await chunks.next().catch(throwAsArchiveError);
        if (!next.done) inflated = next.value;
      }
      const chunk = inflated.subarray(0, maxBytes);
      inflated = inflated.subarray(chunk.length);
      return chunk;
    },
    packedBytesRead: () => gunzip.bytesWritten,
    async close() {
      file.destroy();
      gunzip.destroy();
    },
  };
}

async function openZip(path: string): Promise<OpenZip> {
  // Left to decode names, yauzl would refuse unsafe ones before the app's own check sees them.
  const options = { autoClose: false, decodeStrings: false };
  const zip = await openPromise(path, options).catch(throwAsArchiveError);
  const entries = await entriesByPath(zip);
  const folder = await mkdtemp(join(tmpdir(), 'cellgauge-zip-'));

  const entryOf = (member: ZipMember) => {
    const entry = entries.get(member.path);
    if (!entry) throw new Error('The zip has no such member.');
    return entry;
  };
  // Named by place and not by path, since Windows allows no colon in a name.
  const uriOf = (member: ZipMember) => {
    return join(folder, String(entryOf(member).relativeOffsetOfLocalHeader));
  };

  return {
    members: [...entries].map(([memberPath, entry]) => ({
      path: memberPath,
      sizeBytes: entry.uncompressedSize,
      isEncrypted: entry.isEncrypted(),
    })),
    async unpack(members, signal) {
      for (const member of members) {
        const source = await zip.openReadStreamPromise(entryOf(member)).catch(throwAsArchiveError);
        const target = createWriteStream(uriOf(member), { highWaterMark: CHUNK_BYTES });
        await pipeline(source, target, { signal }).catch(throwAsArchiveError);
      }
    },
    uriOf,
    async close() {
      zip.close();
      await rm(folder, { recursive: true });
    },
  };
}

async function entriesByPath(zip: ZipFile): Promise<Map<string, Entry>> {
  const entries = new Map<string, Entry>();
  try {
    for await (const entry of zip.eachEntry()) entries.set(pathOf(entry), entry);
  } catch (error) {
    zip.close();
    throwAsArchiveError(error);
  }
  return entries;
}

function pathOf({ generalPurposeBitFlag, fileNameRaw, extraFields }: Entry): string {
  return getFileNameLowLevel(generalPurposeBitFlag, fileNameRaw, extraFields, false);
}

function throwAsArchiveError(error: unknown): never {
  const isDiskFull = error instanceof Error && 'code' in error && error.code === 'ENOSPC';
  throw new ArchiveError(isDiskFull ? 'diskFull' : 'damaged');
}
