import { numberOrNull, roundTo } from '@/domain/numbers';

/** What a source can say about a battery at one moment. Null is "not stated". */
export interface BatteryFigures {
  /** Milliseconds since 1970, like every instant in the app. */
  measuredAt: number | null;
  designCapacityMah: number | null;
  fullChargeCapacityMah: number | null;
  cycleCount: number | null;
  systemHealthPct: number | null;
  voltageMv: number | null;
  voltageMinMv: number | null;
  voltageMaxMv: number | null;
  temperatureC: number | null;
  operatingHours: number | null;
}

export type FigureName = keyof BatteryFigures;

// From a worn watch to the largest tablet.
const CAPACITY = { min: 50, max: 30_000, decimals: 0 };
// From one drained cell to two full cells in series.
const VOLTAGE = { min: 2_000, max: 10_000, decimals: 0 };

export const FIGURE_LIMITS: Record<FigureName, { min: number; max: number; decimals: number }> = {
  measuredAt: { min: Date.UTC(2007, 0), max: Date.UTC(2100, 0), decimals: 0 },
  designCapacityMah: CAPACITY,
  fullChargeCapacityMah: CAPACITY,
  cycleCount: { min: 0, max: 20_000, decimals: 0 },
  systemHealthPct: { min: 1, max: 150, decimals: 1 },
  voltageMv: VOLTAGE,
  voltageMinMv: VOLTAGE,
  voltageMaxMv: VOLTAGE,
  temperatureC: { min: -40, max: 80, decimals: 2 },
  operatingHours: { min: 0, max: 200_000, decimals: 1 },
};

/** The value, if a real battery could have it. Placeholders and damaged digits become null. */
export function plausible(name: FigureName, raw: unknown): number | null {
  const value = numberOrNull(raw);
  const { min, max, decimals } = FIGURE_LIMITS[name];
  return value !== null && value >= min && value <= max ? roundTo(value, decimals) : null;
}

export function plausibleFigures(raw: Partial<Record<FigureName, unknown>>): BatteryFigures {
  const figure = (name: FigureName) => plausible(name, raw[name]);
  return {
    measuredAt: figure('measuredAt'),
    designCapacityMah: figure('designCapacityMah'),
    fullChargeCapacityMah: figure('fullChargeCapacityMah'),
    cycleCount: figure('cycleCount'),
    systemHealthPct: figure('systemHealthPct'),
    voltageMv: figure('voltageMv'),
    voltageMinMv: figure('voltageMinMv'),
    voltageMaxMv: figure('voltageMaxMv'),
    temperatureC: figure('temperatureC'),
    operatingHours: figure('operatingHours'),
  };
}
