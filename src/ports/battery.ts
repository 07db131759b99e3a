import type { RawGauge } from '@/domain/battery/gauge';
import type { Power } from '@/domain/battery/power';

export interface BatterySource {
  power(): Promise<Power>;
  /** Android's fuel gauge, as the maker wrote it. Null on iOS. */
  gauge(): Promise<RawGauge | null>;
  /** Reports plugging and unplugging. Returns a function that stops the reports. */
  onPlugChange(listener: () => void): () => void;
}
