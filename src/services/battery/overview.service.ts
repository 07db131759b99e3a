import { listDevices, type StoredDevice } from '@/db/devices.repository';
import { newestRecords, spreadRecords } from '@/db/records.repository';
import { recentUsage } from '@/db/usage.repository';
import type { BatteryRecord } from '@/domain/battery/record';
import { countedSpans } from '@/domain/drain/summary';
import type { UsageSpan } from '@/domain/drain/usage';
import type { Needs } from '../context';

const RECENT_RECORDS = 3;
// About five points of a chart's width for each step.
const TREND_STEPS = 60;
// The longest period that the drain card offers.
const USAGE_DAYS = 30;

export interface BatteryOverview {
  device: StoredDevice;
  devices: StoredDevice[];
  latest: BatteryRecord;
  recent: BatteryRecord[];
  /** Records of the present battery, oldest first, thinned to what a chart can show. */
  trend: BatteryRecord[];
  usage: UsageSpan[];
}

/** What the Battery tab shows of the chosen device, or of the first. Null before any record. */
export function loadOverview(
  { db }: Needs<'db'>,
  chosenDeviceId: string | null,
): Promise<BatteryOverview | null> {
  return db.read(async (sql) => {
    const devices = await listDevices(sql);
    const device = devices.find(({ id }) => id === chosenDeviceId) ?? devices[0];
    if (!device) return null;

    const recent = await newestRecords(sql, device.id, RECENT_RECORDS);
    if (!recent[0]) return null;
    const since = device.batteryReplacedAt ?? 0;
    return {
      device,
      devices,
      latest: recent[0],
      recent,
      trend: await spreadRecords(sql, device.id, since, TREND_STEPS),
      usage: countedSpans(await recentUsage(sql, device.id, since, USAGE_DAYS)),
    };
  });
}
