import { group, sort } from 'd3-array';
import { TEST_ITEMS, type ItemResult, type Report } from '@/domain/inspection/report';
import type { Sql, SqlValue } from '@/ports/sql';
import { insertRows } from './rows';

type SessionRow = Pick<Report, 'id' | 'startedAt' | 'state'> & {
  isOfThisPhone: number;
  autoInfo: string;
};

export async function insertReport(
  sql: Sql,
  { items, autoInfo, ...session }: Report,
): Promise<void> {
  await insertRows(sql, 'testSession', [{ ...session, autoInfo: JSON.stringify(autoInfo) }]);
  const rows = items.map((item) => ({ sessionId: session.id, ...item }));
  await insertRows(sql, 'testItemResult', rows);
}

/** Overwrites that item alone, and completes the session once no item is untested. */
export async function updateItem(sql: Sql, sessionId: string, entry: ItemResult): Promise<void> {
  await sql.run(
    'UPDATE testItemResult SET result = ?, note = ?, testedAt = ? WHERE sessionId = ? AND item = ?',
    [entry.result, entry.note, entry.testedAt, sessionId, entry.item],
  );
  await sql.run(
    `UPDATE testSession SET state = 'completed' WHERE id = ? AND NOT EXISTS (
       SELECT 1 FROM testItemResult WHERE sessionId = id AND result = 'untested'
     )`,
    [sessionId],
  );
}

export function deleteReport(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM testSession WHERE id = ?', [id]);
}

export async function findReport(sql: Sql, id: string): Promise<Report | null> {
  return (await selectReports(sql, 'WHERE id = ?', [id]))[0] ?? null;
}

export function newestReports(sql: Sql, limit: number, offset: number): Promise<Report[]> {
  return selectReports(sql, 'ORDER BY startedAt DESC LIMIT ? OFFSET ?', [limit, offset]);
}

/** This phone's unfinished reports, newest first. */
export function unfinishedReports(sql: Sql): Promise<Report[]> {
  return selectReports(sql, "WHERE state = 'inProgress' AND isOfThisPhone ORDER BY startedAt DESC");
}

async function selectReports(sql: Sql, clause: string, params?: SqlValue[]): Promise<Report[]> {
  const sessions = await sql.all<SessionRow>(`SELECT * FROM testSession ${clause}`, params);
  const items = await sql.all<ItemResult & { sessionId: string }>(
    `SELECT * FROM testItemResult WHERE sessionId IN (SELECT id FROM testSession ${clause})`,
    params,
  );
  const itemsBySession = group(items, (item) => item.sessionId);
  return sessions.map((session) => ({
    ...session,
    isOfThisPhone: Boolean(session.isOfThisPhone),
    autoInfo: JSON.parse(session.autoInfo),
    items: sort(itemsBySession.get(session.id) ?? [], ({ item }) => TEST_ITEMS.indexOf(item)),
  }));
}
