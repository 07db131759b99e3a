import { readUsedBytes } from '@/db/media-scan.repository';
import type { LibraryUsage, ScanRecord } from '@/domain/media/finding';
import type { Pace } from '@/domain/pace';
import type { Sql } from '@/ports/sql';

export async function measureUsage(
  sql: Sql,
  scan: ScanRecord | null,
  pace: Pace,
): Promise<LibraryUsage> {
  // A few chosen photos say nothing about the size of the library.
  if (!scan || scan.isLimited) return { photosBytes: null, videosBytes: null };
  const photosBytes = await readUsedBytes(sql, 'photo');
  await pace();
  return { photosBytes, videosBytes: await readUsedBytes(sql, 'video') };
}
