import type { Candidate } from '@/domain/media/deletion';
import type { MediaFinding } from '@/domain/media/finding';
import type { FindingKind, GroupKind } from '@/domain/media/kinds';
import type { Placement } from '@/domain/media/placement';
import type { Sql } from '@/ports/sql';
import { firstRow, insertRows } from './rows';

type Flag = 'isFavourite' | 'isKeeper' | 'isProtected' | 'wasKept';
type FindingRow = Omit<MediaFinding, Flag> & Record<Flag, number>;

interface CandidateRow {
  id: string;
  modifiedAt: number | null;
  isFavourite: number;
  bytes: number | null;
  keeperId: string | null;
  keeperModifiedAt: number | null;
  keeperIsFavourite: number | null;
}

export interface Membership {
  kind: GroupKind;
  itemKey: number;
  keeperKey: number;
}

const LIST = '(SELECT value FROM json_each(?))';

export function insertFindings(sql: Sql, placements: Placement[]): Promise<void> {
  return insertRows(sql, 'mediaFinding', placements);
}

/** Deletes up to `limit` findings of a kind, and returns how many it did. */
export async function deleteSomeFindings(sql: Sql, kind: FindingKind, limit: number) {
  const deleted = await sql.all(
    `DELETE FROM mediaFinding
     WHERE position IN (SELECT position FROM mediaFinding WHERE kind = ? LIMIT ?)
     RETURNING position`,
    [kind, limit],
  );
  return deleted.length;
}

/** Drops the items' findings, the groups that they keep, and any group that is left with one. */
export async function dropFindingsOf(sql: Sql, itemKeys: number[]): Promise<void> {
  const keys = JSON.stringify(itemKeys);
  const dropped = await sql.all<Pick<Placement, 'keeperKey'>>(
    `DELETE FROM mediaFinding WHERE itemKey IN ${LIST} OR keeperKey IN ${LIST} RETURNING keeperKey`,
    [keys, keys],
  );
  await sql.run(
    `DELETE FROM mediaFinding WHERE position IN (
       SELECT min(position) FROM mediaFinding WHERE keeperKey IN ${LIST}
       GROUP BY keeperKey, kind HAVING count(*) = 1)`,
    [JSON.stringify(dropped.map((row) => row.keeperKey))],
  );
}

export function markKeepersOf(sql: Sql, itemKeys: number[]): Promise<void> {
  return sql.run(
    `UPDATE mediaItem SET wasKept = 1
     WHERE key IN (SELECT keeperKey FROM mediaFinding WHERE itemKey IN ${LIST})`,
    [JSON.stringify(itemKeys)],
  );
}

/** In the order in which they are shown. */
export async function readFindingPage(
  sql: Sql,
  kind: FindingKind,
  offset: number,
  limit: number,
): Promise<MediaFinding[]> {
  const rows = await sql.all<FindingRow>(
    `SELECT id AS assetId, kind, groupKey, month, bytes, type, fileName, takenAt, widthPx, heightPx,
       durationMs, isFavourite, wasKept, keeperKey IS key AS isKeeper,
       EXISTS (SELECT 1 FROM mediaFinding AS member WHERE member.keeperKey = key) AS isProtected
     FROM (SELECT position FROM mediaFinding WHERE kind = ? ORDER BY position LIMIT ? OFFSET ?)
     CROSS JOIN mediaFinding USING (position)
     CROSS JOIN mediaItem ON key = itemKey
     ORDER BY position`,
    [kind, limit, offset],
  );
  return rows.map((row) => ({
    ...row,
    isFavourite: row.isFavourite === 1,
    isKeeper: row.isKeeper === 1,
    isProtected: row.isProtected === 1,
    wasKept: row.wasKept === 1,
  }));
}

/** Those of the items that are findings, each with the keepers of its groups. */
export async function readCandidates(sql: Sql, ids: string[]): Promise<Candidate[]> {
  const rows = await sql.all<CandidateRow>(
    `SELECT item.id, item.modifiedAt, item.isFavourite, item.bytes, keeper.id AS keeperId,
       keeper.modifiedAt AS keeperModifiedAt, keeper.isFavourite AS keeperIsFavourite
     FROM mediaItem AS item
     JOIN mediaFinding ON itemKey = item.key
     LEFT JOIN mediaItem AS keeper ON keeper.key = keeperKey
     WHERE item.id IN ${LIST}`,
    [JSON.stringify(ids)],
  );
  const byId = new Map<string, Candidate>();
  for (const { id, modifiedAt, bytes, ...row } of rows) {
    const keepers = byId.get(id)?.keepers ?? [];
    if (row.keeperId !== null) {
      const isFavourite = row.keeperIsFavourite === 1;
      keepers.push({ id: row.keeperId, modifiedAt: row.keeperModifiedAt, isFavourite });
    }
    byId.set(id, { id, modifiedAt, bytes, isFavourite: row.isFavourite === 1, keepers });
  }
  return [...byId.values()];
}

export function readMembership(sql: Sql, kind: GroupKind, id: string): Promise<Membership | null> {
  return firstRow<Membership>(
    sql,
    `SELECT kind, itemKey, keeperKey FROM mediaItem CROSS JOIN mediaFinding ON itemKey = key
     WHERE id = ? AND kind = ? AND keeperKey IS NOT NULL`,
    [id, kind],
  );
}

export async function readMemberKeys(sql: Sql, { kind, keeperKey }: Membership): Promise<number[]> {
  const rows = await sql.all<Pick<Placement, 'itemKey'>>(
    'SELECT itemKey FROM mediaFinding WHERE keeperKey = ? AND kind = ?',
    [keeperKey, kind],
  );
  return rows.map((row) => row.itemKey);
}

/** Makes a member the keeper of its group. */
export function promoteMember(sql: Sql, { kind, itemKey, keeperKey }: Membership): Promise<void> {
  const statement = 'UPDATE mediaFinding SET keeperKey = ? WHERE keeperKey = ? AND kind = ?';
  return sql.run(statement, [itemKey, keeperKey, kind]);
}

export function removeMembers(sql: Sql, kind: GroupKind, itemKeys: number[]): Promise<void> {
  const statement = `DELETE FROM mediaFinding WHERE itemKey IN ${LIST} AND kind = ?`;
  return sql.run(statement, [JSON.stringify(itemKeys), kind]);
}

/** Puts one item in another's place in its group, also as its keeper. */
export async function swapMember(sql: Sql, kind: GroupKind, fromKey: number, toKey: number) {
  const statement = 'UPDATE mediaFinding SET itemKey = ? WHERE itemKey = ? AND kind = ?';
  await sql.run(statement, [toKey, fromKey, kind]);
  await promoteMember(sql, { kind, itemKey: toKey, keeperKey: fromKey });
}
