import type { Sql } from '@/ports/sql';

/** Asks SQLite for the tables, so that none added later is missed. */
export async function emptyAllTables(sql: Sql): Promise<void> {
  const tables = await sql.all<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  );
  for (const { name } of tables) await sql.run(`DELETE FROM ${name}`);
}
