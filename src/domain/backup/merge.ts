import { unusedName } from '@/domain/names';
import type { Tables } from './tables';

type RecordRow = Tables['batteryRecord'][number];

/**
 * The rows of a backup that this phone lacks, ready to insert. Nothing that is here changes.
 * `isSamePhone` says whether the phone that made the backup is the one that restores it.
 */
export function missingRows(here: Tables, backup: Tables, isSamePhone: boolean): Tables {
  const { deviceIdHere, recordIdHere } = matchUp(here, backup, isSamePhone);
  const mayClaimThisPhone = isSamePhone && !here.device.some((device) => device.isThisPhone);
  const namesHere = here.device.map((device) => device.name);

  const device = backup.device.map((row) => ({
    ...row,
    id: deviceIdHere(row.id),
    name: unusedName(row.name, namesHere),
    isThisPhone: mayClaimThisPhone ? row.isThisPhone : 0,
  }));
  const batteryRecord = backup.batteryRecord.map((row) => ({
    ...row,
    id: recordIdHere(row.id),
    deviceId: deviceIdHere(row.deviceId),
  }));
  const usageSample = backup.usageSample.map((row) => ({
    ...row,
    recordId: recordIdHere(row.recordId),
    deviceId: deviceIdHere(row.deviceId),
  }));
  const chargeSession = backup.chargeSession.map((row) => ({
    ...row,
    referenceRecordId: row.referenceRecordId && recordIdHere(row.referenceRecordId),
  }));
  const asOwnedHere = <Row extends { isOfThisPhone: number }>(rows: Row[]): Row[] =>
    isSamePhone ? rows : rows.map((row) => ({ ...row, isOfThisPhone: 0 }));
  const unseenUsage = notIn(here.usageSample, usageSample, 'id');

  return {
    device: notIn(here.device, device, 'id'),
    batteryRecord: notIn(here.batteryRecord, batteryRecord, 'id'),
    usageSample: notIn(here.usageSample, unseenUsage, 'recordId', 'scenario', 'startAt'),
    chargeSession: notIn(here.chargeSession, asOwnedHere(chargeSession), 'id'),
    chargeSample: notIn(here.chargeSample, backup.chargeSample, 'id'),
    testSession: notIn(here.testSession, asOwnedHere(backup.testSession), 'id'),
    testItemResult: notIn(here.testItemResult, backup.testItemResult, 'sessionId', 'item'),
    storageSnapshot: notIn(here.storageSnapshot, asOwnedHere(backup.storageSnapshot), 'date'),
    deviceConfig: notIn(here.deviceConfig, backup.deviceConfig, 'entries'),
  };
}

/** One row for each key that is not here yet. */
function notIn<Row>(here: Row[], incoming: Row[], ...columns: (keyof Row)[]): Row[] {
  const keyOf = (row: Row) => columns.map((column) => row[column]).join(' ');
  const byKey = new Map(incoming.map((row) => [keyOf(row), row]));
  for (const row of here) byKey.delete(keyOf(row));
  return [...byKey.values()];
}

/** The same file imported on two phones has two ids. Its figures show that it is one reading. */
function matchUp(here: Tables, backup: Tables, isSamePhone: boolean) {
  const readingOf = ({ measuredAt, source, fullChargeCapacityMah, cycleCount }: RecordRow) =>
    `${measuredAt} ${source} ${fullChargeCapacityMah} ${cycleCount}`;
  const byId = new Map(here.batteryRecord.map((row) => [row.id, row]));
  const byReading = new Map(here.batteryRecord.map((row) => [readingOf(row), row]));
  const deviceIds = new Map<string, string>();
  const recordIds = new Map<string, string>();

  const [phoneHere, phoneThere] = [here, backup].map((tables) =>
    tables.device.find((row) => row.isThisPhone),
  );
  if (isSamePhone && phoneHere && phoneThere) deviceIds.set(phoneThere.id, phoneHere.id);

  for (const row of backup.batteryRecord) {
    const twin = byId.get(row.id) ?? byReading.get(readingOf(row));
    if (!twin) continue;
    recordIds.set(row.id, twin.id);
    deviceIds.set(row.deviceId, twin.deviceId);
  }

  return {
    deviceIdHere: (id: string) => deviceIds.get(id) ?? id,
    recordIdHere: (id: string) => recordIds.get(id) ?? id,
  };
}
