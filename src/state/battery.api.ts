import { editDevice, loadDevices, removeDevice } from '@/services/battery/devices.service';
import { loadOverview } from '@/services/battery/overview.service';
import { readPower } from '@/services/battery/power.service';
import { readThisPhone } from '@/services/battery/read-this-phone.service';
import { loadRecord, loadRecordPage, removeRecord } from '@/services/battery/records.service';
import { api, reads, readsPages, writes } from './api';

export const {
  useOverviewQuery,
  useRecordQuery,
  useRecordsInfiniteQuery,
  useDevicesQuery,
  usePowerQuery,
  useRemoveRecordMutation,
  useReadThisPhoneMutation,
  useEditDeviceMutation,
  useRemoveDeviceMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    overview: reads(build, loadOverview, 'Battery'),
    record: reads(build, loadRecord, 'Battery'),
    records: readsPages(build, loadRecordPage, 'Battery'),
    devices: reads(build, loadDevices, 'Battery'),
    power: reads(build, readPower),
    removeRecord: writes(build, removeRecord, 'Battery'),
    readThisPhone: writes(build, readThisPhone, 'Battery'),
    editDevice: writes(build, editDevice, 'Battery'),
    removeDevice: writes(build, removeDevice, 'Battery'),
  }),
});
