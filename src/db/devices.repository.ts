import { CYCLE_NOISE } from '@/domain/battery/continuity';
import type { Device } from '@/domain/battery/device';
import type { Sql } from '@/ports/sql';
import { insertRows } from './rows';

export interface StoredDevice extends Device {
  /** The date of the first record after the latest fall in cycles. Trends start there. */
  batteryReplacedAt: number | null;
}

/** This phone comes first. */
export async function listDevices(sql: Sql): Promise<StoredDevice[]> {
  const rows = await sql.all<Omit<StoredDevice, 'isThisPhone'> & { isThisPhone: number }>(
    'SELECT * FROM device ORDER BY isThisPhone DESC, name',
  );
  return rows.map((row) => ({ ...row, isThisPhone: row.isThisPhone === 1 }));
}

export async function findThisPhone(sql: Sql): Promise<StoredDevice | null> {
  return (await listDevices(sql)).find((device) => device.isThisPhone) ?? null;
}

export function insertDevice(sql: Sql, device: Device): Promise<void> {
  return insertRows(sql, 'device', [device]);
}

export async function updateDevice(sql: Sql, device: Device): Promise<void> {
  const { id, name, isThisPhone, designCapacityMah, designSource } = device;
  if (isThisPhone) await sql.run('UPDATE device SET isThisPhone = 0');
  await sql.run(
    `UPDATE device SET name = ?, isThisPhone = ?, designCapacityMah = ?, designSource = ?
     WHERE id = ?`,
    [name, Number(isThisPhone), designCapacityMah, designSource, id],
  );
}

export function deleteDevice(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM device WHERE id = ?', [id]);
}

/**
 * Call after records are added or deleted. Drops devices that have none left, and finds each
 * battery replacement anew, so that the order of imports makes no difference.
 */
export async function refreshDevices(sql: Sql): Promise<void> {
  await sql.run(
    'DELETE FROM device WHERE NOT EXISTS (SELECT 1 FROM batteryRecord WHERE deviceId = device.id)',
  );
  await sql.run(
    `UPDATE device SET batteryReplacedAt = (
       SELECT max(measuredAt) FROM (
         SELECT measuredAt, cycleCount,
                lag(cycleCount) OVER (ORDER BY measuredAt, importedAt) AS cyclesBefore
         FROM batteryRecord WHERE deviceId = device.id AND cycleCount IS NOT NULL
       ) WHERE cycleCount < cyclesBefore - ?
     )`,
    [CYCLE_NOISE],
  );
}
