import { useAppSelector } from '@/state/hooks';
import { useScanSummaryQuery } from '@/state/storage.api';

/** False until a scan has run to its end: before that, an item may be a copy that is not yet grouped. */
export function useAreKeepersKnown(): boolean {
  const isScanning = useAppSelector((state) => state.scan.progress !== null);
  const { data: summary } = useScanSummaryQuery();
  return !isScanning && summary?.isComplete === true;
}
