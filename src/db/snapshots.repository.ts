import type { StorageSnapshot } from '@/domain/storage-snapshot';
import type { Sql } from '@/ports/sql';
import { insertRows } from './rows';

/** A day keeps only its latest snapshot. */
export async function saveSnapshot(sql: Sql, snapshot: StorageSnapshot): Promise<void> {
  await sql.run('DELETE FROM storageSnapshot WHERE date = ?', [snapshot.date]);
  await insertRows(sql, 'storageSnapshot', [snapshot]);
}

/** Oldest first. Those restored from another phone are left out. */
export function snapshotsSince(sql: Sql, date: string): Promise<StorageSnapshot[]> {
  return sql.all('SELECT * FROM storageSnapshot WHERE date >= ? AND isOfThisPhone ORDER BY date', [
    date,
  ]);
}
