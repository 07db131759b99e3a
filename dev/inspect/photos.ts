import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'papaparse';
import { openDatabase } from '@/db/open';
import type { FindingKind } from '@/domain/media/kinds';
import { systemClock } from '@/platform/clock';
import type { StorageDeps } from '@/services/storage/context';
import { readFindings } from '@/services/storage/results.service';
import { scanLibrary } from '@/services/storage/scan.service';
import { openFolderLibrary } from '../node/media-library';
import { openNodeSql } from '../node/sql';

/** Runs the app's own scan over `images/` and `taken-at.tsv` in a folder. */
export async function inspectPhotos(dir: string) {
  const deps = {
    db: await openDatabase(openNodeSql()),
    media: await openFolderLibrary(join(dir, 'images'), await readDates(dir)),
    clock: systemClock,
  };
  await scanLibrary(deps);
  return {
    duplicates: await namesByGroup(deps, 'duplicatePhoto'),
    similar: await namesByGroup(deps, 'similarPhoto'),
    blurry: (await namesByGroup(deps, 'blurry')).flat(),
  };
}

async function readDates(dir: string): Promise<Map<string, number>> {
  const text = await readFile(join(dir, 'taken-at.tsv'), 'utf8');
  const table = parse<{ file: string; takenAt: string }>(text, { header: true, delimiter: '\t' });
  const dates = table.data.map((row) => [row.file, Date.parse(row.takenAt)] as const);
  return new Map(dates.filter(([, takenAt]) => Number.isFinite(takenAt)));
}

async function namesByGroup(deps: StorageDeps, kind: FindingKind): Promise<string[][]> {
  const groups = (await readFindings(deps, kind)).flatMap((month) => month.groups);
  return groups.map((group) => group.findings.map((finding) => finding.assetId));
}
