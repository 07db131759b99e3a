import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DatabaseFile } from '@/ports/sql';
import { DeviceProbes } from '../../modules/device-probes';
import { openSqlite } from './sqlite';

const NAME = 'cellgauge.db';

// Where expo-sqlite and MMKV keep their files on both systems.
const databaseFolder = new Directory(Paths.document, 'SQLite');
const settingsFolder = new Directory(Paths.document, 'mmkv');
const setAsideFolder = new Directory(databaseFolder, 'set-aside');

let connection: Awaited<ReturnType<typeof openSqlite>> | null = null;

export const databaseFile: DatabaseFile = {
  async open() {
    connection ??= await openSqlite(NAME);
    // iCloud backs up Documents. Android's backup is switched off in the manifest.
    await Promise.allSettled(
      [databaseFolder, settingsFolder].map(({ uri }) => DeviceProbes?.excludeFromBackup?.(uri)),
    );
    return connection;
  },
  share: () => shareAsync(new File(databaseFolder, NAME).uri),
  async setAside() {
    await connection?.close();
    connection = null;
    const target = new Directory(setAsideFolder, String(Date.now()));
    target.create({ intermediates: true });
    // A journal left behind would be played into the new database.
    const parts = databaseFolder.list().filter((entry) => entry.name.startsWith(NAME));
    for (const part of parts) await part.move(target);
  },
  async deleteSetAside() {
    if (setAsideFolder.exists) setAsideFolder.delete();
  },
};
