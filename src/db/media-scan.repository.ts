import type { ScanRecord } from '@/domain/media/finding';
import type { MediaType } from '@/domain/media/item';
import type { Sql } from '@/ports/sql';
import { firstRow, insertRows } from './rows';

export async function saveScan(sql: Sql, scan: ScanRecord): Promise<void> {
  await sql.run('DELETE FROM mediaScan');
  await insertRows(sql, 'mediaScan', [scan]);
}

/** From its first step on, a scan can dissolve groups that only its last step forms again. */
export function markScanIncomplete(sql: Sql): Promise<void> {
  return sql.run('UPDATE mediaScan SET isComplete = 0');
}

export async function readScan(sql: Sql): Promise<ScanRecord | null> {
  const row = await firstRow<Record<keyof ScanRecord, number>>(sql, 'SELECT * FROM mediaScan');
  return row && { ...row, isComplete: row.isComplete === 1, isLimited: row.isLimited === 1 };
}

/** The space taken on the phone itself. Null when there are items and no size is known. */
export async function readUsedBytes(sql: Sql, type: MediaType): Promise<number | null> {
  const row = await firstRow<{ bytes: number | null }>(
    sql,
    `SELECT iif(count(*) = 0, 0, sum(bytes)) AS bytes
     FROM mediaItem WHERE type = ? AND NOT isCloudOnly AND staleness IS NOT 'gone'`,
    [type],
  );
  return row?.bytes ?? null;
}
