import type { Sql } from '@/ports/sql';

type Work<Value> = (sql: Sql) => Promise<Value>;

/** The one connection, lent to one piece of work at a time so that transactions never mix. */
export interface Database {
  read<Value>(work: Work<Value>): Promise<Value>;
  /** Runs the work in a transaction: all of it is saved, or none. */
  write<Value>(work: Work<Value>): Promise<Value>;
}

// SQLite's own words for a file that is corrupt.
const DAMAGE = /database disk image is malformed|file is not a database/;

export function createDatabase(sql: Sql, onDamage = () => {}): Database {
  let last: Promise<unknown> = Promise.resolve();

  function enqueue<Value>(work: Work<Value>): Promise<Value> {
    const result = last.then(() => work(sql));
    last = result.catch((error) => {
      if (DAMAGE.test(String(error))) onDamage();
    });
    return result;
  }

  return { read: enqueue, write: (work) => enqueue(() => inTransaction(sql, work)) };
}

async function inTransaction<Value>(sql: Sql, work: Work<Value>): Promise<Value> {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    const value = await work(sql);
    await sql.exec('COMMIT');
    return value;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and then ROLLBACK itself fails.
    await sql.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
