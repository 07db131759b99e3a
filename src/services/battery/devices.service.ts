import { deleteDevice, listDevices, updateDevice } from '@/db/devices.repository';
import { correctDesignCapacity } from '@/db/records.repository';
import type { Device } from '@/domain/battery/device';
import type { Needs } from '../context';

export interface DeviceEdit {
  device: Device;
  changes: Pick<Device, 'name' | 'isThisPhone' | 'designCapacityMah'>;
}

export function loadDevices({ db }: Needs<'db'>) {
  return db.read(listDevices);
}

/** A corrected design capacity reaches the device's records, so their health follows. */
export function editDevice({ db }: Needs<'db'>, { device, changes }: DeviceEdit): Promise<void> {
  const isCorrected = changes.designCapacityMah !== device.designCapacityMah;
  const designSource = isCorrected ? 'typed' : device.designSource;
  return db.write(async (sql) => {
    await updateDevice(sql, { ...device, ...changes, designSource });
    await correctDesignCapacity(sql, device.id, changes.designCapacityMah);
  });
}

export function removeDevice({ db }: Needs<'db'>, id: string): Promise<void> {
  return db.write((sql) => deleteDevice(sql, id));
}
