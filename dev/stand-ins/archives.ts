import { Gunzip, unzipSync } from 'fflate';
import { joinBytes } from '@/domain/bytes';
import {
  ArchiveError,
  type Archives,
  type OpenGzip,
  type OpenZip,
  type ZipMember,
} from '@/ports/archives';
import type { Disk } from './files';

// Small, since one step can inflate to a thousand times its size.
const PACKED_STEP_BYTES = 16 * 1024;
// Bit 0 of the flags in a zip's first header. fflate does not report it for each member.
const ZIP_FLAGS_OFFSET = 6;
const ENCRYPTED_FLAG = 1;

let openedZips = 0;

/** Archives in the stand-in phone's cache. Unlike a phone, it checks no checksums. */
export function createArchives(disk: Disk): Archives {
  const bytesAt = (uri: string) => {
    const bytes = disk.get(uri);
    if (!bytes) throw new Error('The file does not exist.');
    return bytes;
  };
  return {
    openGzip: async (uri) => openGzip(bytesAt(uri)),
    openZip: async (uri) => openZip(bytesAt(uri), disk),
  };
}

function openGzip(packed: Uint8Array): OpenGzip {
  let offset = 0;
  let inflated: Uint8Array = new Uint8Array();
  const gunzip = new Gunzip((chunk) => {
    inflated = joinBytes([inflated, chunk]);
  });
  return {
    async read(maxBytes) {
      while (inflated.length < maxBytes && offset < packed.length) {
        const step = packed.subarray(offset, offset + PACKED_STEP_BYTES);
        offset += step.length;
        orDamaged(() => gunzip.push(step, offset === packed.length));
      }
      const chunk = inflated.subarray(0, maxBytes);
      inflated = inflated.subarray(chunk.length);
      return chunk;
    },
    packedBytesRead: () => offset,
    close: async () => {},
  };
}

function openZip(packed: Uint8Array, disk: Disk): OpenZip {
  openedZips += 1;
  const folder = `cache://unpacked/${openedZips}/`;
  const members = listMembers(packed);
  return {
    members,
    async unpack(wanted) {
      const paths = new Set(wanted.map((member) => member.path));
      const files = orDamaged(() => unzipSync(packed, { filter: ({ name }) => paths.has(name) }));
      for (const [path, bytes] of Object.entries(files)) disk.set(folder + path, bytes);
    },
    uriOf: (member) => folder + member.path,
    async close() {
      for (const member of members) disk.delete(folder + member.path);
    },
  };
}

function listMembers(packed: Uint8Array): ZipMember[] {
  const isEncrypted = ((packed[ZIP_FLAGS_OFFSET] ?? 0) & ENCRYPTED_FLAG) !== 0;
  const members: ZipMember[] = [];
  const noteAndSkip = (file: { name: string; originalSize: number }) => {
    members.push({ path: file.name, sizeBytes: file.originalSize, isEncrypted });
    return false;
  };
  orDamaged(() => unzipSync(packed, { filter: noteAndSkip }));
  return members;
}

function orDamaged<Value>(work: () => Value): Value {
  try {
    return work();
  } catch {
    throw new ArchiveError('damaged');
  }
}
