import type { KeeperChoices, MeasuredItem, MediaItem, Staleness } from '@/domain/media/item';
import type { Sql } from '@/ports/sql';
import { dropFindingsOf, markKeepersOf } from './media-finding.repository';
import { insertRows } from './rows';

type Flag = 'isFavourite' | 'isScreenCapture' | 'isCloudOnly' | 'hasSketch' | 'wasKept';
type ItemRow = Omit<MediaItem, Flag> & Record<Flag, number>;

/** Newest first, and items without a date last. */
export async function readItemPage(sql: Sql, offset: number, limit: number): Promise<MediaItem[]> {
  // The inner query skips along the index alone, so a late page costs no more than an early one.
  const rows = await sql.all<ItemRow>(
    `SELECT mediaItem.*, hash, sharpness, sketch IS NOT NULL AS hasSketch
     FROM (SELECT key FROM mediaItem ORDER BY takenAt DESC, key DESC LIMIT ? OFFSET ?)
     CROSS JOIN mediaItem USING (key)
     LEFT JOIN mediaPicture ON itemKey = key
     ORDER BY takenAt DESC, key DESC`,
    [limit, offset],
  );
  return rows.map((row) => ({
    ...row,
    isFavourite: row.isFavourite === 1,
    isScreenCapture: row.isScreenCapture === 1,
    isCloudOnly: row.isCloudOnly === 1,
    hasSketch: row.hasSketch === 1,
    wasKept: row.wasKept === 1,
  }));
}

export function insertItems(sql: Sql, items: (MeasuredItem & KeeperChoices)[]) {
  return insertRows(sql, 'mediaItem', items);
}

/** Forgets items with all that was learnt about them. */
export async function removeItems(sql: Sql, keys: number[]): Promise<void> {
  if (keys.length === 0) return;
  await dropFindingsOf(sql, keys);
  await sql.run('DELETE FROM mediaItem WHERE key IN (SELECT value FROM json_each(?))', [
    JSON.stringify(keys),
  ]);
}

export function saveFavourite(sql: Sql, id: string, isFavourite: boolean): Promise<void> {
  return sql.run('UPDATE mediaItem SET isFavourite = ? WHERE id = ?', [Number(isFavourite), id]);
}

export function saveDigest(sql: Sql, key: number, digest: string): Promise<void> {
  return sql.run('UPDATE mediaItem SET digest = ? WHERE key = ?', [digest, key]);
}

export function rankFirstAmongSimilar(sql: Sql, key: number): Promise<void> {
  return sql.run(
    `UPDATE mediaItem SET rankAmongSimilar = (SELECT max(rankAmongSimilar) + 1 FROM mediaItem)
     WHERE key = ?`,
    [key],
  );
}

/** The copy also takes over its former keeper's standing among similar photos. */
export function rankFirstAmongCopies(sql: Sql, key: number, formerKey: number): Promise<void> {
  return sql.run(
    `UPDATE mediaItem SET (rankAmongCopies, rankAmongSimilar) =
       (SELECT rankAmongCopies + 1, rankAmongSimilar FROM mediaItem WHERE key = ?)
     WHERE key = ?`,
    [formerKey, key],
  );
}

/** Drops the items' findings. Their rows stay until the next scan, as one may be using them. */
export async function markStale(sql: Sql, ids: string[], staleness: Staleness): Promise<void> {
  const rows = await sql.all<{ key: number }>(
    `UPDATE mediaItem SET staleness = ? WHERE id IN (SELECT value FROM json_each(?))
     RETURNING key`,
    [staleness, JSON.stringify(ids)],
  );
  const keys = rows.map((row) => row.key);
  if (staleness === 'gone') await markKeepersOf(sql, keys);
  await dropFindingsOf(sql, keys);
}

export async function readStaleKeys(sql: Sql): Promise<number[]> {
  const rows = await sql.all<{ key: number }>(
    'SELECT key FROM mediaItem WHERE staleness IS NOT NULL',
  );
  return rows.map((row) => row.key);
}
