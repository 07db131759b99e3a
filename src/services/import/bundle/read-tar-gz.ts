import type { Findings } from '@/domain/import/findings';
import { identifyMember } from '@/domain/import/sysdiagnose/members';
import { ArchiveError } from '@/ports/archives';
import { chunksOf } from '../chunks';
import type { Job, SizedFile } from './job';
import { isUnsafePath, LARGEST_PACKED_BYTES, LARGEST_UNPACKED_BYTES } from './limits';
import { readSysdiagnose, type OpenMember } from './read-sysdiagnose';
import { tarMembers } from './tar';

/** Streams a sysdiagnose to its very end, where a cut shows. Nothing is written to the disk. */
export function readTarGz(job: Job, file: SizedFile): Promise<Findings> {
  return readSysdiagnose(job, wantedMembers(job, file));
}

async function* wantedMembers(job: Job, file: SizedFile): AsyncGenerator<OpenMember> {
  for await (const { path, open } of tarMembers(inflate(job, file))) {
    if (isUnsafePath(path)) throw new ArchiveError('unsafePath');
    const member = identifyMember(path);
    if (member) yield { ...member, chunks: open() };
    await job.pace();
  }
}

async function* inflate(job: Job, file: SizedFile): AsyncGenerator<Uint8Array> {
  const gzip = await job.archives.openGzip(file.uri);
  const onRead = (unpackedBytes: number) => {
    if (gzip.packedBytesRead() > LARGEST_PACKED_BYTES) throw new ArchiveError('tooLargePacked');
    if (unpackedBytes > LARGEST_UNPACKED_BYTES) throw new ArchiveError('tooLargeUnpacked');
    job.reportProgress(gzip.packedBytesRead(), file.sizeBytes);
  };
  yield* chunksOf(gzip, job.signal, onRead);
}
