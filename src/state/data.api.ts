import { shareBackup, shareRecordsCsv } from '@/services/data/backup.service';
import { clearAllData } from '@/services/data/clear-all.service';
import { acts, ALL_DATA, api, shares, writes } from './api';

export const {
  usePickFilesMutation,
  useShareBackupMutation,
  useShareRecordsCsvMutation,
  useClearAllDataMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    pickFiles: acts(build, ({ picker }) => picker.pick(), 'The file picker could not be opened.'),
    shareBackup: shares(build, shareBackup),
    shareRecordsCsv: shares(build, shareRecordsCsv),
    clearAllData: writes(build, clearAllData, ...ALL_DATA),
  }),
});
