import { plausible, plausibleFigures, type BatteryFigures } from '@/domain/battery/figures';
import { SECOND_MS } from '@/domain/time';
import {
  firstLine,
  integerOf,
  nestedValue,
  nodesNamed,
  ownValue,
  withoutInnerDictionaries,
} from './ioreg';

/** What `IOService.txt` says about the battery, the most trusted place first. */
export async function readRegistry(blocks: AsyncIterable<string>): Promise<BatteryFigures[]> {
  const nodes = await nodesNamed(['AppleSmartBattery', 'IOPMPowerSource'], blocks);
  // Whole words, since the battery's manager and its clients have names that start the same.
  const titled = (word: RegExp) => nodes.filter((node) => word.test(firstLine(node)));
  const packs = titled(/\bAppleSmartBatteryPack\b/);
  const candidates = [...titled(/\bAppleSmartBattery\b/), ...titled(/\bIOPMPowerSource\b/)];
  const battery = candidates.find((node) => !packs.includes(node)) ?? '';

  const sources = [ownFigures(battery), batteryData(battery)];
  // One pack among several holds only a part of the capacity.
  return packs.length === 1 ? [...sources, ...packs.map(batteryData)] : sources;
}

function ownFigures(node: string): BatteryFigures {
  const field = (key: string) => integerOf(ownValue(node, key));
  const updatedSeconds = field('UpdateTime');
  return plausibleFigures({
    ...gaugeFigures(field),
    measuredAt: updatedSeconds === null ? null : updatedSeconds * SECOND_MS,
    operatingHours: operatingHoursIn(ownValue(node, 'LifetimeData')),
  });
}

function batteryData(node: string): BatteryFigures {
  const dictionary = ownValue(node, 'BatteryData');
  const outer = withoutInnerDictionaries(dictionary);
  return plausibleFigures({
    ...gaugeFigures((key) => integerOf(nestedValue(outer, key))),
    operatingHours: operatingHoursIn(dictionary),
  });
}

function operatingHoursIn(dictionary: string): number | null {
  return integerOf(nestedValue(dictionary, 'TotalOperatingTime'));
}

/**
 * The gauge's figures, which have the same names in the registry and in the history tables.
 * `MaxCapacity` and `FullChargeCapacity` are left alone: they can be 100, a scale and not health.
 */
export function gaugeFigures(field: (key: string) => number | null): BatteryFigures {
  const fullMah = (key: string) => plausible('fullChargeCapacityMah', field(key));
  const hundredthsC = field('Temperature');
  return plausibleFigures({
    designCapacityMah: field('DesignCapacity'),
    fullChargeCapacityMah: fullMah('NominalChargeCapacity') ?? fullMah('AppleRawMaxCapacity'),
    cycleCount: field('CycleCount'),
    voltageMv: field('Voltage'),
    temperatureC: hundredthsC === null ? null : hundredthsC / 100,
  });
}

/** The figure that Settings shows as Maximum Capacity, from `BatteryHealth.log`. */
export function readSystemHealthPct(log: string): number | null {
  const digits = /"Maximum Capacity Percent" = (\d+);/.exec(log)?.[1];
  return plausible('systemHealthPct', integerOf(digits ?? ''));
}
