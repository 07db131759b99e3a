import { DatedTrend } from '@/components/chart/DatedTrend';
import { splitAtGaps } from '@/components/chart/geometry';
import { Panel } from '@/components/Panel';
import { signed } from '@/domain/format';
import type { StorageSnapshot } from '@/domain/storage-snapshot';
import { localNoon, NEXT_DAY_MS } from '@/domain/time';
import { useFormat } from '@/state/hooks';

export function StorageTrendCard({ trend }: { trend: StorageSnapshot[] }) {
  const format = useFormat();
  const points = trend.map(({ date, totalBytes, freeBytes }) => ({
    at: localNoon(date),
    value: totalBytes - freeBytes,
  }));
  const [first = 0, last = 0] = [points[0]?.value, points.at(-1)?.value];
  const change = { label: 'Change', value: signed(last - first, format.bytes) };

  return (
    <Panel title="Trend" subtitle="One reading for each day that you open the app">
      <DatedTrend
        name="Used storage"
        stretches={splitAtGaps(points, NEXT_DAY_MS)}

        minValueSpan={2e9}
        writeValue={format.bytes}
        figures={[
          { label: 'Used', value: format.bytes(last) },
          ...(points.length > 1 ? [change] : []),
        ]}
      />
    </Panel>
  );
}
