import { clearAllData } from '@/services/data/clear-all.service';
import { acts, ALL_DATA, api, writes } from './api';

export const { usePickFilesMutation, useClearAllDataMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    pickFiles: acts(build, ({ picker }) => picker.pick(), 'The file picker could not be opened.'),
    clearAllData: writes(build, clearAllData, ...ALL_DATA),
  }),
});
