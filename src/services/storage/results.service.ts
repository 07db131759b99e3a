import { readFindingPage } from '@/db/media-finding.repository';
import { readScan } from '@/db/media-scan.repository';
import {
  appendByMonth,
  type FindingMonth,
  type MediaFinding,
  type ScanSummary,
} from '@/domain/media/finding';
import { FINDING_KINDS, type FindingKind } from '@/domain/media/kinds';
import { createSpaceTally, isFreeable } from '@/domain/media/selection';
import type { Pace } from '@/domain/pace';
import type { Sql } from '@/ports/sql';
import { createPacer } from '../timing';
import type { StorageDeps } from './context';
import { measureUsage } from './library-usage';
import { PAGE_SIZE } from './pages';

/** Null before the first scan. It needs no permission. */
export function readScanSummary({ db, clock }: StorageDeps): Promise<ScanSummary | null> {
  const pace = createPacer(clock);
  return db.read(async (sql) => {
    const scan = await readScan(sql);
    if (!scan) return null;
    const usage = await measureUsage(sql, scan, pace);
    return { ...scan, ...usage, ...(await tallyFindings(sql, pace)) };
  });
}

/** Newest month first. */
export async function readFindings(
  { db, clock }: StorageDeps,
  kind: FindingKind,
): Promise<FindingMonth[]> {
  const months: FindingMonth[] = [];
  const append = (finding: MediaFinding) => appendByMonth(months, finding);
  await db.read((sql) => forEachFinding(sql, kind, createPacer(clock), append));
  return months;
}

async function tallyFindings(sql: Sql, pace: Pace) {
  const kinds = {} as ScanSummary['kinds'];
  const ofAllKinds = createSpaceTally();
  for (const kind of FINDING_KINDS) {
    const ofKind = createSpaceTally();
    let foundCount = 0;
    await forEachFinding(sql, kind, pace, (finding) => {
      foundCount++;
      if (!isFreeable(finding)) return;
      ofKind.add(finding);
      ofAllKinds.add(finding);
    });
    kinds[kind] = { foundCount, freeable: ofKind.total() };
  }
  return { kinds, freeable: ofAllKinds.total() };
}

async function forEachFinding(
  sql: Sql,
  kind: FindingKind,
  pace: Pace,
  visit: (finding: MediaFinding) => void,
): Promise<void> {
  for (let offset = 0; ; offset += PAGE_SIZE) {
    await pace();
    const page = await readFindingPage(sql, kind, offset, PAGE_SIZE);
    page.forEach(visit);
    if (page.length < PAGE_SIZE) return;
  }
}
