import { openNodeSql } from '@dev/node/sql';
import { createDatabase } from './database';

async function notebook() {
  const sql = openNodeSql();
  await sql.exec('CREATE TABLE note (text TEXT)');
  return createDatabase(sql);
}

const notes = (sql) => sql.all('SELECT text FROM note');

async function writeThenFail(sql) {
  await sql.run("INSERT INTO note VALUES ('half')");
  throw new Error('disk full');
}

test('a write that fails leaves nothing behind', async () => {
  const db = await notebook();
  await expect(db.write(writeThenFail)).rejects.toThrow('disk full');
  expect(await db.read(notes)).toEqual([]);
});

test('a write queued beside a failing one is kept', async () => {
  const db = await notebook();
  await Promise.allSettled([
    db.write(writeThenFail),
    db.write((sql) => sql.run("INSERT INTO note VALUES ('whole')")),
  ]);
  expect(await db.read(notes)).toEqual([{ text: 'whole' }]);
});
