import { readDeviceState } from '@/services/monitor/snapshot.service';
import { acts, api, reads } from './api';

export const { useDeviceStateQuery, useOpenSettingsMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    deviceState: reads(build, readDeviceState),
    openSettings: acts(
      build,
      ({ system }) => system.openSettings(),
      'Open the Settings app, and look for Cellgauge.',
    ),
  }),
});
