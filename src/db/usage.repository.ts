import type { UsageSample } from '@/domain/drain/usage';
import type { Sql } from '@/ports/sql';
import { insertRows } from './rows';

export function insertUsage(sql: Sql, samples: UsageSample[]): Promise<void> {
  return insertRows(sql, 'usageSample', samples);
}

export function usageOfRecord(sql: Sql, recordId: string): Promise<UsageSample[]> {
  return sql.all('SELECT * FROM usageSample WHERE recordId = ? ORDER BY day', [recordId]);
}

/** The samples of the latest `days` dates that have any, from records measured since then. */
export function recentUsage(
  sql: Sql,
  deviceId: string,
  since: number,
  days: number,
): Promise<UsageSample[]> {
  return sql.all(
    `SELECT * FROM usageSample
     WHERE deviceId = ?
       AND day IN (
         SELECT DISTINCT day FROM usageSample WHERE deviceId = ? ORDER BY day DESC LIMIT ?
       )
       AND (SELECT measuredAt FROM batteryRecord WHERE batteryRecord.id = recordId) >= ?`,
    [deviceId, deviceId, days, since],
  );
}
