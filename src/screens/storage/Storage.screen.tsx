import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { useIsVisible } from '@/components/use-is-visible';
import { useScanSummaryQuery, useStorageQuery } from '@/state/storage.api';
import { CapacityCard } from './components/CapacityCard';
import { KindTiles } from './components/KindTiles';
import { ScanCard } from './components/ScanCard';
import { StorageTrendCard } from './components/StorageTrendCard';

export function StorageScreen() {
  const storageQuery = useStorageQuery(undefined, {
    skip: !useIsVisible(),
    refetchOnMountOrArgChange: true,
  });
  return (
    <Page>
      <Loaded query={storageQuery}>
        {(space) => <CapacityCard snapshot={space?.now ?? null} />}
      </Loaded>
      <Loaded query={useScanSummaryQuery()}>
        {(summary) => (
          <>
            <ScanCard summary={summary} />
            {summary && <KindTiles summary={summary} />}
          </>
        )}
      </Loaded>
      {storageQuery.data && <StorageTrendCard trend={storageQuery.data.trend} />}
    </Page>
  );
}
