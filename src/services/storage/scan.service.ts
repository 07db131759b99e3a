import { markScanIncomplete, saveScan } from '@/db/media-scan.repository';
import type { ScanRecord } from '@/domain/media/finding';
import type { MediaItem } from '@/domain/media/item';
import type { Group } from '@/domain/media/keeper';
import { FINDING_KINDS, METADATA_KINDS } from '@/domain/media/kinds';
import { placeFindings } from '@/domain/media/placement';
import type { Clock } from '@/ports/clock';
import type { MediaAccess, MediaLibrary } from '@/ports/media-library';
import { createPacer } from '../timing';
import { ScanCancelled, type ScanContext, type ScanProgress, type StorageDeps } from './context';
import { digestLikelyCopies, examinePhotos } from './examining';
import { findGroups } from './grouping';
import { loadItems, syncItems } from './listing';
import { countItems, replaceFindings } from './saving';

// Often enough for a bar to look alive, without a render for every photo.
const REPORT_EVERY_MS = 200;

interface ScanOptions {
  signal?: AbortSignal;
  onProgress?: (progress: ScanProgress) => void;
}

export type ScanOutcome = { status: 'done' } | { status: 'denied' } | { status: 'cancelled' };

type Extent = Pick<ScanRecord, 'isComplete' | 'isLimited'>;

/** Asks for access, scans and stores the result. Run one at a time. */
export async function scanLibrary(
  deps: StorageDeps,
  options: ScanOptions = {},
): Promise<ScanOutcome> {
  const access = await obtainAccess(deps.media);
  if (access === 'denied') return { status: 'denied' };
  try {
    await runScan(createContext(deps, options), access === 'limited');
    return { status: 'done' };
  } catch (error) {
    if (error instanceof ScanCancelled) return { status: 'cancelled' };
    throw error;
  }
}

async function obtainAccess(media: MediaLibrary): Promise<MediaAccess> {
  const access = await media.access();
  // With limited access, Android would open its photo picker at every request.
  return access === 'granted' || access === 'limited' ? access : media.requestAccess();
}

async function runScan(scan: ScanContext, isLimited: boolean): Promise<void> {
  scan.report('listing', 0, null);
  await scan.db.write(markScanIncomplete);
  await syncItems(scan);
  await readFiles(scan, { isComplete: false, isLimited });

  scan.report('grouping', 0, null);
  // Read again: the user may have deleted items or chosen keepers meanwhile.
  const items = (await loadItems(scan)).filter((item) => item.staleness === null);
  const groups = await findGroups(scan, items);
  await saveResult(scan, items, groups, { isComplete: true, isLimited });
}

/** The long part. What metadata alone finds is stored first, to be shown meanwhile. */
async function readFiles(scan: ScanContext, extent: Extent): Promise<void> {
  const items = await loadItems(scan);
  await saveResult(scan, items, [], extent);
  scan.report('examining', 0, null);
  try {
    await examinePhotos(scan, items);
    await digestLikelyCopies(scan, items);
  } finally {
    const record = await recordOf(scan, items, extent);
    await scan.db.write((sql) => saveScan(sql, record));
  }
}

async function saveResult(scan: ScanContext, items: MediaItem[], groups: Group[], extent: Extent) {
  const placements = await placeFindings(items, groups, scan.pace);
  const record = await recordOf(scan, items, extent);
  const kinds = extent.isComplete ? FINDING_KINDS : METADATA_KINDS;
  await scan.db.write(async (sql) => {
    await replaceFindings(sql, kinds, placements, scan.pace);
    await saveScan(sql, record);
  });
}

async function recordOf(scan: ScanContext, items: MediaItem[], extent: Extent) {
  // A pacer of its own, so that a cancelled scan can still say how far it got.
  const counts = await countItems(items, scan.unreadable, createPacer(scan.clock));
  return { scannedAt: scan.clock.now(), ...extent, ...counts };
}

function createContext({ db, media, clock }: StorageDeps, options: ScanOptions): ScanContext {
  const { signal, onProgress } = options;
  const giveWay = createPacer(clock);
  return {
    db,
    media,
    clock,
    signal,
    unreadable: new Set(),
    pace: () => (signal?.aborted ? Promise.reject(new ScanCancelled()) : giveWay()),
    report: createReporter(clock, onProgress),
  };
}

function createReporter(
  clock: Clock,
  onProgress: ScanOptions['onProgress'],
): ScanContext['report'] {
  let last: { phase: string; totalCount: number | null; atMs: number } | null = null;
  return (phase, doneCount, totalCount) => {
    const atMs = clock.steadyMs();
    const isSameStep = last?.phase === phase && last.totalCount === totalCount;
    if (last && isSameStep && atMs - last.atMs < REPORT_EVERY_MS) return;
    last = { phase, totalCount, atMs };
    onProgress?.({ phase, doneCount, totalCount, hasEarlyResults: phase !== 'listing' });
  };
}
