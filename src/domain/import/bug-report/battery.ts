import { androidCycleCount, isBarelyUsed, isSameCapacity } from '@/domain/battery/android-values';
import { plausibleFigures, type BatteryFigures, type FigureName } from '@/domain/battery/figures';
import { capacitiesAgree } from '@/domain/battery/health';
import type { CapacityMethod } from '@/domain/battery/record';
import type { SamsungFigures } from './battery-sources';

type Wear =
  | { kind: 'reported'; fullMah: number }
  | { kind: 'derived'; fullMah: number | null; asocPct: number }
  | { kind: 'absent' | 'copied' | 'contradictory'; fullMah: null };

const NOTES: Record<Wear['kind'], string[]> = {
  reported: [],
  derived: ['The full charge capacity is worked out from the phone’s own health figure.'],
  absent: ['This report does not say how much the battery holds now, so it gives no health.'],
  copied: [
    'This phone does not measure its wear. It repeats the capacity that its battery had when new, so the report gives no health.',
  ],
  contradictory: ['The capacities in this report contradict each other, so it gives no health.'],
};

interface ChosenBattery {
  figures: BatteryFigures;
  capacityMethod: CapacityMethod;
  notes: string[];
}

/** Takes each figure from the first source whose value is not a placeholder. */
export function chooseBattery(sources: BatteryFigures[], samsung: SamsungFigures): ChosenBattery {
  const stated = (name: FigureName) => sources.flatMap((source) => source[name] ?? []);
  const first = (name: FigureName) => stated(name)[0] ?? null;

  const designMah = first('designCapacityMah');
  const cycles = stated('cycleCount').find((count) => count > 0) ?? first('cycleCount');
  const wear = chooseWear(stated('fullChargeCapacityMah'), {
    designMah,
    nominalMah: stated('designCapacityMah').concat(samsung.typicalCapacityMah ?? []),
    cycles,
    asocPct: samsung.asocPct,
  });
  const capacities = { designCapacityMah: designMah, fullChargeCapacityMah: wear.fullMah };

  return {
    figures: plausibleFigures({
      ...capacities,
      cycleCount: androidCycleCount(cycles, capacities),
      systemHealthPct: systemHealthPct(wear, first('systemHealthPct')),
      voltageMv: first('voltageMv'),
      temperatureC: first('temperatureC'),
    }),
    capacityMethod: wear.kind === 'derived' ? 'derived' : 'reported',
    notes: NOTES[wear.kind],
  };
}

interface Evidence {
  designMah: number | null;
  /** Every capacity that the report gives for a new battery. A phone may repeat any of them. */
  nominalMah: number[];
  asocPct: number | null;
  cycles: number | null;
}

/** Samsung's health figure outranks its full capacities, which can be fixed numbers. */
function chooseWear(statedMah: number[], evidence: Evidence): Wear {
  const { asocPct, designMah, cycles } = evidence;
  if (asocPct !== null && (asocPct < 100 || isBarelyUsed(cycles))) {
    const fullMah = designMah === null ? null : Math.round((designMah * asocPct) / 100);
    return { kind: 'derived', fullMah, asocPct };
  }
  const [firstMah] = statedMah;
  if (firstMah === undefined) return { kind: 'absent', fullMah: null };
  if (designMah === null) return { kind: 'reported', fullMah: firstMah };
  return wearAgainstDesign(statedMah, designMah, evidence);
}

function wearAgainstDesign(statedMah: number[], designMah: number, evidence: Evidence): Wear {
  const withDesign = (mah: number) => ({
    designCapacityMah: designMah,
    fullChargeCapacityMah: mah,
  });
  const possibleMah = statedMah.filter((mah) => capacitiesAgree(withDesign(mah)));
  const [bestMah] = possibleMah;
  if (bestMah === undefined) return { kind: 'contradictory', fullMah: null };

  const isNominal = (mah: number) => evidence.nominalMah.some((each) => isSameCapacity(each, mah));
  if (!isNominal(bestMah)) return { kind: 'reported', fullMah: bestMah };

  const wornMah = possibleMah.find((mah) => mah < designMah && !isNominal(mah));
  if (wornMah !== undefined) return { kind: 'reported', fullMah: wornMah };
  if (isBarelyUsed(evidence.cycles)) return { kind: 'reported', fullMah: bestMah };
  return { kind: 'copied', fullMah: null };
}

function systemHealthPct(wear: Wear, statedPct: number | null): number | null {
  if (wear.kind === 'derived') return wear.asocPct;
  const claimsNoWear = statedPct !== null && statedPct >= 100;
  return claimsNoWear && wear.fullMah === null ? null : statedPct;
}
