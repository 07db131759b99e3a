import { nanoid } from 'nanoid/non-secure';
import { insertDevice, listDevices, refreshDevices } from '@/db/devices.repository';
import { historyDays, insertRecords } from '@/db/records.repository';
import { insertUsage, usageOfRecord } from '@/db/usage.repository';
import type { Device } from '@/domain/battery/device';
import type { DeviceChoice } from '@/domain/battery/device-choices';
import type { BatteryRecord } from '@/domain/battery/record';
import { spanKey } from '@/domain/drain/usage';
import { allUsage, type DatedFindings } from '@/domain/import/findings';
import { recordsFrom, samplesFrom, type Origin } from '@/domain/import/records-from';
import { unusedName } from '@/domain/names';
import { utcDay } from '@/domain/time';
import type { Sql } from '@/ports/sql';

/** Stores a reading with its drain and new history days. Call it inside a transaction. */
export async function storeReading(
  sql: Sql,
  found: DatedFindings,
  owner: DeviceChoice,
  origin: Origin,
) {
  const device = await ensureDevice(sql, owner);
  const { record, history } = recordsFrom(found, device, origin);
  const filledDays = await historyDays(sql, device.id);
  const newHistory = history.filter(({ measuredAt }) => !filledDays.has(utcDay(measuredAt)));

  await insertRecords(sql, [record, ...newHistory]);
  await insertUsage(sql, samplesFrom(allUsage(found), record));
  await refreshDevices(sql);
  return { deviceId: device.id, historyDays: newHistory.length };
}

/** The drain that a file has and the saved record of the same moment lacks. */
export async function drainNewTo(sql: Sql, twin: BatteryRecord, found: DatedFindings) {
  const known = new Set((await usageOfRecord(sql, twin.id)).map(spanKey));
  return allUsage(found).filter((span) => !known.has(spanKey(span)));
}

async function ensureDevice(sql: Sql, choice: DeviceChoice): Promise<Device> {
  if (choice.id !== null) return { ...choice, id: choice.id };
  const names = (await listDevices(sql)).map((saved) => saved.name);
  const device = { ...choice, id: nanoid(), name: unusedName(choice.name, names) };
  await insertDevice(sql, device);
  return device;
}
