import type { Fingerprint } from '@/domain/media/fingerprint';
import type { Sql } from '@/ports/sql';
import { firstRow, insertRows } from './rows';

export type Picture = Fingerprint & { itemKey: number };

export interface Pair {
  lowKey: number;
  highKey: number;
}

export type Comparison = Pair & { likeness: number; isLink: boolean };

export function insertPictures(sql: Sql, pictures: Picture[]): Promise<void> {
  return insertRows(sql, 'mediaPicture', pictures);
}

export function insertComparisons(sql: Sql, comparisons: Comparison[]): Promise<void> {
  return insertRows(sql, 'mediaComparison', comparisons);
}

export async function readSketch(sql: Sql, itemKey: number): Promise<Uint8Array | null> {
  const row = await firstRow<Pick<Picture, 'sketch'>>(
    sql,
    'SELECT sketch FROM mediaPicture WHERE itemKey = ?',
    [itemKey],
  );
  return row?.sketch ?? null;
}

export async function readLikeness(sql: Sql, { lowKey, highKey }: Pair): Promise<number | null> {
  const row = await firstRow<Pick<Comparison, 'likeness'>>(
    sql,
    'SELECT likeness FROM mediaComparison WHERE lowKey = ? AND highKey = ?',
    [lowKey, highKey],
  );
  return row?.likeness ?? null;
}

export function readLinkPage(sql: Sql, after: Pair | undefined, limit: number): Promise<Pair[]> {
  return sql.all<Pair>(
    `SELECT lowKey, highKey FROM mediaComparison WHERE isLink AND (lowKey, highKey) > (?, ?)
     ORDER BY lowKey, highKey LIMIT ?`,
    [after?.lowKey ?? 0, after?.highKey ?? 0, limit],
  );
}
