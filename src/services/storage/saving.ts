import { deleteSomeFindings, dropFindingsOf, insertFindings } from '@/db/media-finding.repository';
import { readStaleKeys } from '@/db/media-item.repository';
import type { ScanRecord } from '@/domain/media/finding';
import type { MediaItem } from '@/domain/media/item';
import { isJudgedByPixels, type FindingKind } from '@/domain/media/kinds';
import type { Placement } from '@/domain/media/placement';
import type { Pace } from '@/domain/pace';
import type { Sql } from '@/ports/sql';
import { inPages, PAGE_SIZE } from './pages';

type Counts = Pick<ScanRecord, 'itemCount' | 'scannedCount' | 'skippedCount'>;

/** Replaces the stored findings of some kinds, and leaves those of the others. */
export async function replaceFindings(
  sql: Sql,
  kinds: readonly FindingKind[],
  placements: Placement[],
  pace: Pace,
): Promise<void> {
  for (const kind of kinds) {
    while ((await deleteSomeFindings(sql, kind, PAGE_SIZE)) > 0) await pace();
  }
  for (const page of inPages(placements)) {
    const ofKinds = page.filter(({ kind }) => kinds.includes(kind));
    await insertFindings(sql, ofKinds);
    await pace();
  }
  // The user may have deleted early findings while the scan went on.
  for (const keys of inPages(await readStaleKeys(sql))) {
    await dropFindingsOf(sql, keys);
    await pace();
  }
}

/** A photo that still waits to be decoded is neither scanned nor skipped. */
export async function countItems(
  items: MediaItem[],
  unreadable: Set<number>,
  pace: Pace,
): Promise<Counts> {
  let scannedCount = 0;
  let skippedCount = 0;
  for (const page of inPages(items)) {
    for (const item of page) {
      if (item.isCloudOnly || item.bytes === null || unreadable.has(item.key)) skippedCount++;
      else if (item.hash !== null || !isJudgedByPixels(item)) scannedCount++;
    }
    await pace();
  }
  return { itemCount: items.length, scannedCount, skippedCount };
}
