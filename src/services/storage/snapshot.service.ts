import { nanoid } from 'nanoid/non-secure';
import { readScan } from '@/db/media-scan.repository';
import { saveSnapshot, snapshotsSince } from '@/db/snapshots.repository';
import type { StorageSnapshot } from '@/domain/storage-snapshot';
import { DAY_MS, localDay } from '@/domain/time';
import type { Needs } from '../context';
import { answerWithin, createPacer, READING_LIMIT_MS } from '../timing';
import { measureUsage } from './library-usage';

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
  const pace = createPacer(clock);
  const usage = await db.read(async (sql) => measureUsage(sql, await readScan(sql), pace));
  return { id: nanoid(), date: localDay(clock.now()), ...disk, ...usage };
}
