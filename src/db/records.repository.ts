import type { Neighbours } from '@/domain/battery/continuity';
import type { BatteryRecord } from '@/domain/battery/record';
import type { Sql } from '@/ports/sql';
import { firstRow, insertRows } from './rows';

const NEWEST_FIRST = 'ORDER BY measuredAt DESC, importedAt DESC';

export function insertRecords(sql: Sql, records: BatteryRecord[]): Promise<void> {
  return insertRows(sql, 'batteryRecord', records);
}

export function deleteRecord(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM batteryRecord WHERE id = ?', [id]);
}

export function findRecord(sql: Sql, id: string): Promise<BatteryRecord | null> {
  return firstRow(sql, 'SELECT * FROM batteryRecord WHERE id = ?', [id]);
}

export function findRecordAt(
  sql: Sql,
  deviceId: string,
  at: number,
): Promise<BatteryRecord | null> {
  return firstRow(sql, 'SELECT * FROM batteryRecord WHERE deviceId = ? AND measuredAt = ?', [
    deviceId,
    at,
  ]);
}

export function newestRecords(
  sql: Sql,
  deviceId: string,
  limit: number,
  offset = 0,
): Promise<BatteryRecord[]> {
  return sql.all(
    `SELECT * FROM batteryRecord WHERE deviceId = ? ${NEWEST_FIRST} LIMIT ? OFFSET ?`,
    [deviceId, limit, offset],
  );
}

/** The nearest records on each side. Those with a cycle count are preferred. */
export async function neighboursAt(sql: Sql, deviceId: string, at: number): Promise<Neighbours> {
  const nearest = (side: '<=' | '>') =>
    firstRow<BatteryRecord>(
      sql,
      `SELECT * FROM batteryRecord WHERE deviceId = ? AND measuredAt ${side} ?
       ORDER BY cycleCount IS NULL, abs(measuredAt - ?) LIMIT 1`,
      [deviceId, at, at],
    );
  return { before: await nearest('<='), after: await nearest('>') };
}

export async function devicesWithSignature(sql: Sql, signature: string): Promise<string[]> {
  const rows = await sql.all<{ deviceId: string }>(
    'SELECT DISTINCT deviceId FROM batteryRecord WHERE signature = ?',
    [signature],
  );
  return rows.map((row) => row.deviceId);
}

/** The UTC dates that a bundle's history has already filled. */
export async function historyDays(sql: Sql, deviceId: string): Promise<Set<string>> {
  const rows = await sql.all<{ day: string }>(
    `SELECT date(measuredAt / 1000, 'unixepoch') AS day FROM batteryRecord
     WHERE deviceId = ? AND source = 'sysdiagnoseHistory'`,
    [deviceId],
  );
  return new Set(rows.map((row) => row.day));
}

/**
 * Records spread evenly from `since` to the newest, oldest first: the last one before each of
 * `steps` + 1 marks. Each is one index look-up, so ten years cost as little as a month.
 */
export function spreadRecords(
  sql: Sql,
  deviceId: string,
  since: number,
  steps: number,
): Promise<BatteryRecord[]> {
  return sql.all(
    `WITH RECURSIVE
       asked(device, since, steps) AS (VALUES (?, ?, ?)),
       span(first, last) AS MATERIALIZED (
         SELECT (SELECT min(measuredAt) FROM batteryRecord
                 WHERE deviceId = device AND measuredAt >= since),
                (SELECT max(measuredAt) FROM batteryRecord WHERE deviceId = device)
         FROM asked
       ),
       mark(step) AS (VALUES (0) UNION ALL SELECT step + 1 FROM mark, asked WHERE step < steps)
     SELECT * FROM batteryRecord WHERE rowid IN (
       SELECT (SELECT rowid FROM batteryRecord
               WHERE deviceId = device AND measuredAt <= first + (last - first) * step / steps
               ${NEWEST_FIRST} LIMIT 1)
       FROM mark, span, asked
     ) ORDER BY measuredAt`,
    [deviceId, since, steps],
  );
}

/** A design capacity that a record's own file stated is left as it is. */
export function correctDesignCapacity(sql: Sql, deviceId: string, mah: number): Promise<void> {
  return sql.run(
    `UPDATE batteryRecord SET
       designCapacityMah = ?,
       designSource = 'typed',
       fullChargeCapacityMah = CASE capacityMethod
         WHEN 'derived' THEN round(? * systemHealthPct / 100) ELSE fullChargeCapacityMah END
     WHERE deviceId = ? AND designSource != 'file' AND designCapacityMah != ?`,
    [mah, mah, deviceId, mah],
  );
}

export function latestOfThisPhone(sql: Sql): Promise<BatteryRecord | null> {
  return firstRow(
    sql,
    `SELECT * FROM batteryRecord WHERE deviceId = (SELECT id FROM device WHERE isThisPhone)
     ${NEWEST_FIRST} LIMIT 1`,
  );
}
