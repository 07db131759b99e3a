import { nanoid } from 'nanoid/non-secure';
import { readScan, readUsage } from '@/db/media-scan.repository';
import { saveSnapshot, snapshotsSince } from '@/db/snapshots.repository';
import type { StorageSnapshot } from '@/domain/storage-snapshot';
import { DAY_MS, localDay } from '@/domain/time';
import type { Sql } from '@/ports/sql';
import type { Needs } from '../context';
import { answerWithin, READING_LIMIT_MS } from '../timing';

type Context = Needs<'db' | 'monitor' | 'clock'>;

const TREND_DAYS = 90;

/** Run whenever the app comes to the front. It needs no permission. */
export async function recordSnapshot(context: Context): Promise<void> {
  const snapshot = await measure(context);
  if (snapshot) await context.db.write((sql) => saveSnapshot(sql, snapshot));
}

/** Storage as it is now, and the trend that ends in it. It writes nothing, so it works on a full phone. */
export async function loadStorage(context: Context) {
  const now = await measure(context);
  if (!now) return null;
  const since = localDay(context.clock.now() - TREND_DAYS * DAY_MS);
  const saved = await context.db.read((sql) => snapshotsSince(sql, since));
  return { now, trend: [...saved.filter(({ date }) => date < now.date), now] };
}

async function measure({ db, monitor, clock }: Context): Promise<StorageSnapshot | null> {
  const disk = await answerWithin(clock, READING_LIMIT_MS, () => monitor.diskSpace());
  if (!disk) return null;
  return { id: nanoid(), date: localDay(clock.now()), ...disk, ...(await db.read(libraryBytes)) };
}

async function libraryBytes(sql: Sql) {
  const scan = await readScan(sql);
  if (!scan || scan.isLimited) return { photosBytes: null, videosBytes: null };
  const [photos, videos] = [await readUsage(sql, 'photo'), await readUsage(sql, 'video')];
  return { photosBytes: photos.bytes, videosBytes: videos.bytes };
}
