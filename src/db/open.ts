import type { Sql } from '@/ports/sql';
import { createDatabase, type Database } from './database';
import { MIGRATIONS } from './migrations';
import { firstRow } from './rows';

export class NewerDatabaseError extends Error {}

/** Brings the schema up to date. A database that it cannot use is left exactly as it was. */
export async function openDatabase(sql: Sql, onDamage?: () => void): Promise<Database> {
  const row = await firstRow<{ user_version: number }>(sql, 'PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(`Format version ${version}`);

  await sql.exec('PRAGMA foreign_keys = ON');
  const db = createDatabase(sql, onDamage);
  if (version < MIGRATIONS.length) {
    await db.write(async () => {
      for (const migration of MIGRATIONS.slice(version)) await sql.exec(migration);
      await sql.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
  return db;
}
