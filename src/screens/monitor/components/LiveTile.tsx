import type { LucideIcon } from 'lucide-react-native';
import { splitAtGaps, type TimePoint } from '@/components/chart/geometry';
import { TimePlot } from '@/components/chart/TimePlot';
import { Tile } from '@/components/Tile';
import { REFRESH_MS } from '@/services/monitor/watch.service';

const SPARKLINE_HEIGHT = 40;
const MISSED_ROUND_MS = 1.9 * REFRESH_MS;

interface LiveTileProps<Reading> {
  icon: LucideIcon;
  title: string;
  /** Undefined until the source first answers, and null when it has no value. */
  reading: Reading | null | undefined;
  describe(reading: Reading): [value: string, caption: string];
  trail?: { points: TimePoint[]; minValueSpan: number };
}

export function LiveTile<Reading>({
  icon,
  title,
  reading,
  describe,
  trail,
}: LiveTileProps<Reading>) {
  if (reading === null) return <Tile icon={icon} title={title} value={null} />;

  const [value, caption] = reading === undefined ? ['…', 'Measuring'] : describe(reading);
  return (
    <Tile icon={icon} title={title} value={value} caption={caption}>
      {trail && (
        <TimePlot
          stretches={splitAtGaps(trail.points, MISSED_ROUND_MS).filter((line) => line.length > 1)}
          minValueSpan={trail.minValueSpan}
          height={SPARKLINE_HEIGHT}
        />
      )}
    </Tile>
  );
}
