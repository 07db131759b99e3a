import { DatabaseSync } from '@photostructure/sqlite';
import type { Sql, SqlValue } from '@/ports/sql';

/** Real SQLite for tests and scripts. The package is `node:sqlite`, which Node 20 lacks. */
export function openNodeSql(path = ':memory:'): Sql {
  // A phone's connection starts with foreign keys off too.
  const database = new DatabaseSync(path, { enableForeignKeyConstraints: false });
  return {
    async exec(statements) {
      database.exec(statements);
    },
    async run(statement, params = []) {
      database.prepare(statement).run(...params);
    },
    async all<Row>(statement: string, params: SqlValue[] = []) {
      const rows: object[] = database.prepare(statement).all(...params);
      // Its rows have no prototype, where a phone's are plain objects.
      return rows.map((row) => ({ ...row }) as Row);
    },
  };
}
