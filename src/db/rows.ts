import type { Sql, SqlValue } from '@/ports/sql';

// Few calls cross to native code, and a statement stays far below SQLite's 32,766 parameters.
const ROWS_PER_INSERT = 200;

export async function firstRow<Row>(
  sql: Sql,
  statement: string,
  params?: SqlValue[],
): Promise<Row | null> {
  const rows = await sql.all<Row>(statement, params);
  return rows[0] ?? null;
}

/** Inserts objects whose keys are the table's column names. Booleans are stored as 0 and 1. */
export async function insertRows<Row extends Record<keyof Row, SqlValue | boolean>>(
  sql: Sql,
  table: string,
  rows: Row[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Row)[];
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const batch = rows.slice(start, start + ROWS_PER_INSERT);
    await sql.run(
      `INSERT INTO ${table} (${columns.join(', ')})
       VALUES ${batch.map(() => placeholders).join(', ')}`,
      batch.flatMap((row) => columns.map((column) => toSqlValue(row[column]))),
    );
  }
}

function toSqlValue(value: SqlValue | boolean): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value;
}

export function updateRow<Changes extends Record<keyof Changes, SqlValue>>(
  sql: Sql,
  table: string,
  id: string,
  changes: Changes,
): Promise<void> {
  const columns = Object.keys(changes) as (keyof Changes & string)[];
  return sql.run(
    `UPDATE ${table} SET ${columns.map((column) => `${column} = ?`).join(', ')} WHERE id = ?`,
    [...columns.map((column) => changes[column]), id],
  );
}
