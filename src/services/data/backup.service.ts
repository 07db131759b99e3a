import { sort } from 'd3-array';
import { listDevices, refreshDevices } from '@/db/devices.repository';
import { insertTables, readTable, readTables } from '@/db/tables.repository';
import { writeBackup, type Backup } from '@/domain/backup/file';
import { missingRows } from '@/domain/backup/merge';
import type { Tables } from '@/domain/backup/tables';
import { recordsCsv } from '@/domain/battery/records-csv';
import type { Units } from '@/domain/format';
import { localDay } from '@/domain/time';
import type { Needs } from '../context';
import type { ImportOutcome } from '../import/outcome';
import type { Asker } from '../import/questions';
import { createPacer } from '../timing';

type Context = Needs<'db' | 'clock' | 'phone'>;

export async function shareBackup(context: Context & Needs<'shareSheet'>, units: Units) {
  const { db, clock, phone, shareSheet } = context;
  const pace = createPacer(clock);
  const backup: Backup = {
    kind: 'backup',
    phoneModelId: phone.modelId,
    temperatureUnit: units.temperature,
    byteUnit: units.bytes,
    tables: withoutRunningSession(await db.read((sql) => readTables(sql, pace))),
  };
  await shareSheet.shareText({
    fileName: `cellgauge-backup-${localDay(clock.now())}.json`,
    mimeType: 'application/json',
    text: await writeBackup(backup, pace),
  });
}

/** Restored half-done, it would keep the finished session in a later backup out. */
function withoutRunningSession(tables: Tables): Tables {
  const chargeSession = tables.chargeSession.filter(({ state }) => state !== 'running');
  const ids = new Set(chargeSession.map(({ id }) => id));
  const chargeSample = tables.chargeSample.filter(({ sessionId }) => ids.has(sessionId));
  return { ...tables, chargeSession, chargeSample };
}

/** Adds what the backup has and this phone lacks, in one transaction. */
export async function restoreBackup(
  { db, clock, phone }: Context,
  backup: Backup,
  asker: Asker,
): Promise<ImportOutcome> {
  const isSameModel = backup.phoneModelId === phone.modelId;
  const isSamePhone = isSameModel && (await asker.confirm({ kind: 'samePhone' }));
  const pace = createPacer(clock);

  const added = await db.write(async (sql) => {
    const rows = missingRows(await readTables(sql, pace), backup.tables, isSamePhone);
    await insertTables(sql, rows);
    await refreshDevices(sql);
    return rows;
  });
  return {
    kind: 'restored',
    counts: {
      record: added.batteryRecord.length,
      'charging session': added.chargeSession.length,
      report: added.testSession.length,
      configuration: added.deviceConfig.length,
    },
    settings: { temperatureUnit: backup.temperatureUnit, byteUnit: backup.byteUnit },
  };
}

export async function shareRecordsCsv({
  db,
  clock,
  shareSheet,
}: Needs<'db' | 'clock' | 'shareSheet'>) {
  const pace = createPacer(clock);
  const records = await db.read((sql) => readTable(sql, 'batteryRecord', pace));
  const oldestFirst = sort(records, (record) => record.measuredAt);
  const deviceNames = new Map((await db.read(listDevices)).map(({ id, name }) => [id, name]));
  await shareSheet.shareText({
    fileName: `cellgauge-records-${localDay(clock.now())}.csv`,
    mimeType: 'text/csv',
    text: await recordsCsv(oldestFirst, deviceNames, pace),
  });
}
