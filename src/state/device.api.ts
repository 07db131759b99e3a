import { readDeviceState } from '@/services/monitor/snapshot.service';
import { api, reads } from './api';

export const { useDeviceStateQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    deviceState: reads(build, readDeviceState),
  }),
});
