import { listDevices, refreshDevices } from '@/db/devices.repository';
import { deleteRecord, findRecord, newestRecords } from '@/db/records.repository';
import { usageOfRecord } from '@/db/usage.repository';
import type { Device } from '@/domain/battery/device';
import type { BatteryRecord } from '@/domain/battery/record';
import type { UsageSpan } from '@/domain/drain/usage';
import type { Needs } from '../context';
import { PAGE_SIZE } from '../paging';

export interface RecordDetail {
  record: BatteryRecord;
  device: Device;
  usage: UsageSpan[];
}

export function loadRecordPage({ db }: Needs<'db'>, page: number, deviceId: string) {
  return db.read((sql) => newestRecords(sql, deviceId, PAGE_SIZE, page * PAGE_SIZE));
}

export function loadRecord({ db }: Needs<'db'>, id: string): Promise<RecordDetail | null> {
  return db.read(async (sql) => {
    const record = await findRecord(sql, id);
    const device = (await listDevices(sql)).find((saved) => saved.id === record?.deviceId);
    return record && device ? { record, device, usage: await usageOfRecord(sql, id) } : null;
  });
}

/** Its usage samples go with it, and its device too if that has no other record. */
export function removeRecord({ db }: Needs<'db'>, id: string): Promise<void> {
  return db.write(async (sql) => {
    await deleteRecord(sql, id);
    await refreshDevices(sql);
  });
}
