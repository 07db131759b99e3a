import { copyFileSync, mkdtempSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openNodeSql } from '@dev/node/sql';
import { createServices } from './phone';

// Released formats. These files never change: a new format gets new files beside them.
const DATABASE = join(__dirname, 'fixtures/database-6.sqlite');
export const BACKUP = {
  name: 'backup-1.json',
  content: readFileSync(join(__dirname, 'fixtures/backup-1.json'), 'utf8'),
};

export function copyOfDatabase() {
  const path = join(mkdtempSync(join(tmpdir(), 'cellgauge-')), 'data.db');
  copyFileSync(DATABASE, path);
  return path;
}

/** A phone that has used every feature. */
export async function usedPhone() {
  const sql = openNodeSql(copyOfDatabase());
  await sql.exec('PRAGMA synchronous = OFF');
  return createServices({ sql });
}

export async function everyRow({ sql, rows }) {
  const tables = await sql.all("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return Object.fromEntries(
    await Promise.all(tables.map(async ({ name }) => [name, await rows(name)])),
  );
}
