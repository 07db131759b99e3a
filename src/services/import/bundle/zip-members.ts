import { sort, sum } from 'd3-array';
import { ArchiveError, type OpenZip, type ZipMember } from '@/ports/archives';
import type { Job, SizedFile } from './job';
import { isUnsafePath, LARGEST_MEMBER_BYTES, LARGEST_UNPACKED_BYTES } from './limits';

/** Refuses a zip by its directory alone, before anything is unpacked. */
export function checkMembers(members: ZipMember[]): void {
  if (members.some((member) => isUnsafePath(member.path))) throw new ArchiveError('unsafePath');
  if (members.some((member) => member.isEncrypted)) throw new ArchiveError('encrypted');
  const unpackedBytes = sum(members, (member) => member.sizeBytes);
  if (unpackedBytes > LARGEST_UNPACKED_BYTES) throw new ArchiveError('tooLargeUnpacked');
}

/** The members whose path matches, largest first, without the `._` twins that a Mac adds. */
export function membersLike(zip: OpenZip, pattern: RegExp): ZipMember[] {
  const matches = zip.members.filter(({ path }) => pattern.test(path) && !isMacTwin(path));
  return sort(matches, (member) => -member.sizeBytes);
}

function isMacTwin(path: string): boolean {
  return `/${path}`.includes('/._');
}

export async function unpackOne(job: Job, zip: OpenZip, member: ZipMember): Promise<SizedFile> {
  if (member.sizeBytes > LARGEST_MEMBER_BYTES) throw new ArchiveError('memberTooLarge');
  await zip.unpack([member], job.signal);
  return { uri: zip.uriOf(member), sizeBytes: member.sizeBytes };
}
