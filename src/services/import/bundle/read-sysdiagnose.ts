import { ascending, descending, least } from 'd3-array';
import type { Findings } from '@/domain/import/findings';
import type { Member } from '@/domain/import/sysdiagnose/members';
import { addMember, NO_PARTS, type Parts } from '@/domain/import/sysdiagnose/parts';
import { sysdiagnoseFindings } from '@/domain/import/sysdiagnose/sysdiagnose';
import { ArchiveError } from '@/ports/archives';
import { metered, type Job } from './job';
import { LARGEST_SYSDIAGNOSE_MEMBER_BYTES, MOST_HISTORY_ROWS } from './limits';

const SEVERAL_NOTE = 'This archive holds several sysdiagnoses, and only one of them was read.';

export interface OpenMember extends Member {
  chunks: AsyncIterable<Uint8Array>;
}

export async function readSysdiagnose(
  job: Job,
  members: AsyncIterable<OpenMember>,
): Promise<Findings> {
  // Kept apart by folder, so that two sysdiagnoses in one archive are never mixed.
  const byFolder = new Map<string, Parts>();
  for await (const { folder, kind, chunks } of members) {
    const limited = metered(job, chunks, LARGEST_SYSDIAGNOSE_MEMBER_BYTES[kind]);
    const parts = await addMember(byFolder.get(folder) ?? NO_PARTS, kind, limited);
    if (parts.dailyRows.length + parts.designRows.length > MOST_HISTORY_ROWS) {
      throw new ArchiveError('memberTooLarge');
    }
    byFolder.set(folder, parts);
  }

  const chosen = least(byFolder, ([a], [b]) => outermostThenNewest(a, b));
  if (!chosen) throw new ArchiveError('unrelated');
  await job.pace();
  const found = sysdiagnoseFindings(...chosen);
  return byFolder.size > 1 ? { ...found, notes: [...found.notes, SEVERAL_NOTE] } : found;
}

/** A folder's name starts with its date, so the newest sorts last. */
function outermostThenNewest(a: string, b: string): number {
  return ascending(a.split('/').length, b.split('/').length) || descending(a, b);
}
