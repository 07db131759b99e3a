import type { GroupKind } from '@/domain/media/kinds';
import { deleteFindings } from '@/services/storage/delete.service';
import { changeKeeper } from '@/services/storage/keeper.service';
import { readFindings, readScanSummary } from '@/services/storage/results.service';
import { loadStorage } from '@/services/storage/snapshot.service';
import { acts, api, reads, writes } from './api';

const DELETE_FAILED = 'The deletion did not finish. Scan again to see what is left.';

export const {
  useStorageQuery,
  useScanSummaryQuery,
  useFindingsQuery,
  useChangeKeeperMutation,
  useDeleteFindingsMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    storage: reads(build, loadStorage, 'Storage'),
    scanSummary: reads(build, readScanSummary, 'Storage'),
    findings: reads(build, readFindings, 'Storage'),
    changeKeeper: writes(
      build,
      (context, { kind, assetId }: { kind: GroupKind; assetId: string }) =>
        changeKeeper(context, kind, assetId),
      'Storage',
    ),
    deleteFindings: acts(build, deleteFindings, DELETE_FAILED, 'Storage'),
  }),
});
