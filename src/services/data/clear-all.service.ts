import { emptyAllTables } from '@/db/tables.repository';
import type { Needs } from '../context';

export async function clearAllData(context: Needs<'db' | 'keyValue' | 'files' | 'databaseFile'>) {
  await context.db.write(emptyAllTables);
  context.keyValue.clear();
  const leftovers = await Promise.allSettled([
    // Deleted rows stay readable in the file's free pages until it is rebuilt.
    context.db.read((sql) => sql.exec('VACUUM')),
    context.files.clearCache(),
    context.databaseFile.deleteSetAside(),
  ]);
  return { isComplete: leftovers.every(({ status }) => status === 'fulfilled') };
}
