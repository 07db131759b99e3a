import type { Findings } from '@/domain/import/findings';
import { identifyMember, type Member } from '@/domain/import/sysdiagnose/members';
import { ArchiveError, type OpenZip, type ZipMember } from '@/ports/archives';
import { fileChunks, type Job, type SizedFile } from './job';
import { LARGEST_SYSDIAGNOSE_MEMBER_BYTES } from './limits';
import { readSysdiagnose, type OpenMember } from './read-sysdiagnose';
import { readTarGz } from './read-tar-gz';
import { checkMembers, membersLike, unpackOne } from './zip-members';
import { readNamedReport, readRenamedReport } from './zipped-report';

/** Gives null if the zip does not hold what it reads. */
type ZipReader = (job: Job, zip: OpenZip) => Promise<Findings | null>;

// A renamed report is looked for last, since that unpacks members which may not be needed.
const READERS = [readRepacked, readNamedReport, readInnerZip, readInnerTarGz, readRenamedReport];
// Archives are followed only one level down.
const INNER_READERS = [readNamedReport, readRenamedReport];

export async function readZip(job: Job, file: SizedFile): Promise<Findings> {
  const found = await readWithFirstThatFits(job, file, READERS);
  if (!found) throw new ArchiveError('unrelated');
  return found;
}

async function readWithFirstThatFits(
  job: Job,
  file: SizedFile,
  readers: ZipReader[],
): Promise<Findings | null> {
  const zip = await job.archives.openZip(file.uri);
  try {
    checkMembers(zip.members);
    for (const read of readers) {
      await job.pace();
      const found = await read(job, zip);
      if (found) return found;
    }
    return null;
  } finally {
    await zip.close();
  }
}

/** A sysdiagnose that was unpacked and zipped again. */
async function readRepacked(job: Job, zip: OpenZip): Promise<Findings | null> {
  const wanted: (ZipMember & Member)[] = [];
  for (const zipMember of zip.members) {
    const member = identifyMember(zipMember.path);
    if (member) wanted.push({ ...zipMember, ...member });
    await job.pace();
  }
  if (wanted.length === 0) return null;
  if (wanted.some(({ kind, sizeBytes }) => sizeBytes > LARGEST_SYSDIAGNOSE_MEMBER_BYTES[kind])) {
    throw new ArchiveError('memberTooLarge');
  }
  await zip.unpack(wanted, job.signal);
  return readSysdiagnose(job, openEach(job, zip, wanted));
}

async function* openEach(
  job: Job,
  zip: OpenZip,
  members: (ZipMember & Member)[],
): AsyncGenerator<OpenMember> {
  for (const [index, member] of members.entries()) {
    yield { ...member, chunks: fileChunks(job, zip.uriOf(member)) };
    job.reportProgress(index + 1, members.length);
  }
}

/** Xiaomi packs the bug report's zip into another, among logs of its own. */
async function readInnerZip(job: Job, zip: OpenZip): Promise<Findings | null> {
  const [inner] = membersLike(zip, /(^|\/)(bugreport|dumpstate)[^/]*\.zip$/i);
  if (!inner) return null;
  return readWithFirstThatFits(job, await unpackOne(job, zip, inner), INNER_READERS);
}

/** A sysdiagnose that was zipped as it is, which Compress in the Files app does. */
async function readInnerTarGz(job: Job, zip: OpenZip): Promise<Findings | null> {
  const [inner] = membersLike(zip, /(^|\/)sysdiagnose[^/]*\.tar\.gz$/i);
  if (!inner) return null;
  return readTarGz(job, await unpackOne(job, zip, inner));
}
