import { sort } from 'd3-array';
import { openDatabase } from '@/db/open';
import type { FindingKind } from '@/domain/media/kinds';
import { systemClock } from '@/platform/clock';
import type { StorageDeps } from '@/services/storage/context';
import { readFindings } from '@/services/storage/results.service';
import { scanLibrary } from '@/services/storage/scan.service';
import { openNodeSql } from '@dev/node/sql';
import { createMediaLibrary } from '@dev/stand-ins/media-library';
import type { SampleItem } from '@dev/stand-ins/media/samples';

export const NOW = Date.UTC(2026, 5, 15);

/** For tests of the storage services: these items, or the sample library, over real SQLite. */
export async function openPhone(items?: SampleItem[], confirmDelete = () => true) {
  return {
    db: await openDatabase(openNodeSql()),
    media: createMediaLibrary({ now: NOW, items, confirmDelete }),
    clock: systemClock,
  };
}

export async function scannedPhone(...given: Parameters<typeof openPhone>) {
  const phone = await openPhone(...given);
  await scanLibrary(phone);
  return phone;
}

export async function findingsOf(phone: StorageDeps, kind: FindingKind) {
  return (await readGroups(phone, kind)).flat();
}

/** The ids of each group, keeper first. */
export async function groupsOf(phone: StorageDeps, kind: FindingKind): Promise<string[][]> {
  return (await readGroups(phone, kind)).map((findings) =>
    sort(findings, (finding) => !finding.isKeeper).map((finding) => finding.assetId),
  );
}

async function readGroups(phone: StorageDeps, kind: FindingKind) {
  const months = await readFindings(phone, kind);
  return months.flatMap((month) => month.groups.map((group) => group.findings));
}
