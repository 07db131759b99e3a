import type { StorageSnapshot } from '@/domain/storage-snapshot';
import type { Sql } from '@/ports/sql';
import { insertRows } from './rows';

/** A day keeps only its latest snapshot. */
export async function saveSnapshot(sql: Sql, snapshot: StorageSnapshot): Promise<void> {
  await sql.run('DELETE FROM storageSnapshot WHERE date = ?', [snapshot.date]);
  await insertRows(sql, 'storageSnapshot', [snapshot]);
}

/** Oldest first. Those restored from a phone with another size of storage are left out. */
export function snapshotsSince(
  sql: Sql,
  date: string,
  totalBytes: number,
): Promise<StorageSnapshot[]> {
  return sql.all(
    'SELECT * FROM storageSnapshot WHERE date >= ? AND totalBytes BETWEEN ? AND ? ORDER BY date',
    // A system update can resize the data partition a little.
    [date, 0.9 * totalBytes, 1.1 * totalBytes],
  );
}
