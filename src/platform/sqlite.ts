import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from '@/ports/sql';

export async function openSqlite(name: string): Promise<Sql & { close(): Promise<void> }> {
  const database = await openDatabaseAsync(name);
  return {
    exec: (statements) => database.execAsync(statements),
    async run(statement, params = []) {
      await database.runAsync(statement, params);
    },
    all: (statement, params = []) => database.getAllAsync(statement, params),
    close: () => database.closeAsync(),
  };
}
