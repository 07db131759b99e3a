import {
  androidCapacityMah,
  androidCycleCount,
  androidTemperatureC,
  androidVoltageMv,
  isBarelyUsed,
} from './android-values';
import { plausibleFigures, type BatteryFigures } from './figures';

/** Android's `BatteryManager` values, in whatever units the maker chose. */
export interface RawGauge {
  currentNow: number;
  chargeCounter: number;
  voltage: number;
  temperature: number;
  cycleCount: number;
}

/** The level is a whole percent, so below this its rounding alone moves the estimate by over 2%. */
export const MIN_ESTIMATE_LEVEL_PCT = 50;
// A counter for one of two cells gives about half, and a mistyped design capacity anything.
const BELIEVABLE_HEALTH = { lowest: 0.55, highest: 1.12 };
// No phone's battery takes more, so a larger number is in µA.
const HIGHEST_CURRENT_MA = 15_000;

export type GaugeReading =
  | { kind: 'figures'; figures: BatteryFigures }
  | { kind: 'unsupported' | 'levelTooLow' | 'notMeasured' | 'mismatch' };

/** The current into a charging battery. Some makers invert its sign, and some give mA for µA. */
export function chargingCurrentMa({ currentNow }: RawGauge): number | null {
  const size = Math.abs(currentNow);
  const currentMa = size > HIGHEST_CURRENT_MA ? size / 1000 : size;
  return currentMa > 0 && currentMa <= HIGHEST_CURRENT_MA ? currentMa : null;
}

export function isTooLowToEstimate(levelPct: number | null): boolean {
  return levelPct !== null && levelPct < MIN_ESTIMATE_LEVEL_PCT;
}

/** Estimates the full capacity as the charge now held over the level now shown. */
export function readGauge(
  raw: RawGauge | null,
  levelPct: number | null,
  designCapacityMah: number,
): GaugeReading {
  if (isTooLowToEstimate(levelPct)) return { kind: 'levelTooLow' };
  const heldMah = androidCapacityMah(raw?.chargeCounter ?? null);
  if (!raw || heldMah === null || levelPct === null) return { kind: 'unsupported' };

  const fullChargeCapacityMah = Math.round((heldMah * 100) / levelPct);
  const health = fullChargeCapacityMah / designCapacityMah;
  if (health < BELIEVABLE_HEALTH.lowest || health > BELIEVABLE_HEALTH.highest) {
    return { kind: 'mismatch' };
  }

  // Some counters are just the level times the design capacity, which would read as a false 100%.
  const cycleCount = androidCycleCount(raw.cycleCount, {
    designCapacityMah,
    fullChargeCapacityMah,
  });
  const repeatsDesign = Math.abs(health - 1) <= 1 / levelPct;
  if (repeatsDesign && !isBarelyUsed(cycleCount)) return { kind: 'notMeasured' };

  const figures = plausibleFigures({
    fullChargeCapacityMah,
    cycleCount,
    voltageMv: androidVoltageMv(raw.voltage),
    temperatureC: androidTemperatureC(raw.temperature),
  });
  return { kind: 'figures', figures };
}
