import { TABLE_NAMES, type TableName, type Tables } from '@/domain/backup/tables';
import type { Pace } from '@/domain/pace';
import type { Sql, SqlValue } from '@/ports/sql';
import { insertRows } from './rows';

type AnyRow = Record<string, SqlValue>;

// Few enough that turning one reply into objects does not hold up the screen.
const ROWS_PER_READ = 500;

/** Everything that a backup holds. The photo scan is not in it: it is a cache of this phone's library. */
export async function readTables(sql: Sql, pace: Pace): Promise<Tables> {
  const tables: Record<string, AnyRow[]> = {};
  for (const name of TABLE_NAMES) tables[name] = await readTable(sql, name, pace);
  return tables as Tables;
}

export async function readTable<Name extends TableName>(sql: Sql, name: Name, pace: Pace) {
  const rows: AnyRow[] = [];
  let lastPosition = 0;
  for (;;) {
    const page = await sql.all<AnyRow & { position: number }>(
      `SELECT rowid AS position, * FROM ${name} WHERE rowid > ? ORDER BY rowid LIMIT ?`,
      [lastPosition, ROWS_PER_READ],
    );
    for (const { position, ...row } of page) {
      rows.push(row);
      lastPosition = position;
    }
    if (page.length < ROWS_PER_READ) return rows as Tables[Name];
    await pace();
  }
}

export async function insertTables(sql: Sql, tables: Tables): Promise<void> {
  for (const name of TABLE_NAMES) await insertRows<AnyRow>(sql, name, tables[name]);
}

/** Asks SQLite for the tables, so that none added later is missed. */
export async function emptyAllTables(sql: Sql): Promise<void> {
  const tables = await sql.all<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  for (const { name } of tables) await sql.run(`DELETE FROM ${name}`);
}
