import { range } from 'd3-array';
import { saveSnapshot } from '@/db/snapshots.repository';
import type { DiskSpace } from '@/domain/monitor/readings';
import { DAY_MS, localDay } from '@/domain/time';
import type { Sql } from '@/ports/sql';
import { analyticsHistory } from '../generate/analytics-log';
import { storeCharge } from '../generate/charge';
import type { StandIns } from '../stand-ins';

const DAYS = 14;

/** Two weeks of use. The logs go through the real importer, as if they had been shared to the app. */
export async function loadHistory({ ports, shareToApp }: StandIns) {
  // No transaction: this is the app's own connection, and the app may be in the middle of one.
  await storePast(await ports.databaseFile.open(), ports.monitor.settings.disk);
  shareToApp(analyticsHistory(DAYS, Date.now()));
}

async function storePast(sql: Sql, { totalBytes, freeBytes }: DiskSpace) {
  const daysAgo = (days: number) => Date.now() - days * DAY_MS;

  for (const days of range(1, DAYS)) {
    const date = localDay(daysAgo(days));
    const sinceUsedBytes = Math.round((days + Math.sin(days)) * 2.4e8);
    const space = { totalBytes, freeBytes: freeBytes + sinceUsedBytes };
    await saveSnapshot(sql, { id: date, date, ...space, photosBytes: null, videosBytes: null });
  }

  await storeCharge(sql, {
    startedAt: daysAgo(9),
    chargerName: 'Car',
    pctPerMin: 0.45,
    minutes: 45,
  });
  await storeCharge(sql, {
    startedAt: daysAgo(3),
    chargerName: '20 W plug',
    pctPerMin: 1.7,
    minutes: 30,
  });
}
