import {
  loadConfigs,
  removeConfig,
  renameConfig,
  shareConfig,
} from '@/services/configs/configs.service';
import { api, reads, shares, writes } from './api';

export const {
  useConfigsQuery,
  useRenameConfigMutation,
  useRemoveConfigMutation,
  useShareConfigMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    configs: reads(build, loadConfigs, 'Configs'),
    renameConfig: writes(build, renameConfig, 'Configs'),
    removeConfig: writes(build, removeConfig, 'Configs'),
    shareConfig: shares(build, shareConfig),
  }),
});
