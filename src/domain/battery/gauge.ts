/** Android's `BatteryManager` values, in whatever units the maker chose. */
export interface RawGauge {
  currentNow: number;
  chargeCounter: number;
  voltage: number;
  temperature: number;
  cycleCount: number;
}
