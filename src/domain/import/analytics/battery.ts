import { greatest, group, max, mean, min, sum } from 'd3-array';
import { plausibleFigures, type BatteryFigures, type FigureName } from '@/domain/battery/figures';
import { numberOrNull } from '@/domain/numbers';
import { SECOND_MS } from '@/domain/time';
import { EVENT_NAMES, type LogEvent } from './events';

// The system repeats an earlier reading under this pack number.
const CACHED_PACK_ID = 255;

interface PackReading extends BatteryFigures {
  fullChargeCapacityMah: number;
  packId: number | null;
  eventName: string;
}

/** The log's newest battery reading. A device with two packs reads as one battery. */
export function batteryFigures(events: LogEvent[]): BatteryFigures | null {
  const readings = events
    .filter((event) => event.name.startsWith(EVENT_NAMES.battery))
    .flatMap(packReading);

  const numbered = readings.filter(({ packId }) => packId !== null && packId !== CACHED_PACK_ID);
  const packs = [...group(numbered, (reading) => reading.packId).values()].flatMap(
    (ofPack) => greatest(ofPack, byPreference) ?? [],
  );
  if (packs.length > 1) return combine(packs);

  const best = greatest(readings, byPreference);
  return best ? combine([best]) : null;
}

function packReading({ name, message }: LogEvent): PackReading[] {
  const figures = plausibleFigures({
    measuredAt: Number(message.last_value_UpdateTime) * SECOND_MS,
    fullChargeCapacityMah: message.last_value_NominalChargeCapacity,
    cycleCount: message.last_value_CycleCount,
    systemHealthPct: message.last_value_MaximumCapacityPercent,
    voltageMinMv: message.last_value_MinimumPackVoltage,
    voltageMaxMv: message.last_value_MaximumPackVoltage,
    temperatureC: message.last_value_AverageTemperature,
    operatingHours: message.last_value_TotalOperatingTime,
  });
  const { fullChargeCapacityMah, cycleCount } = figures;
  if (fullChargeCapacityMah === null || cycleCount === null) return [];
  const packId = numberOrNull(message.BatteryPackID);
  return [{ ...figures, fullChargeCapacityMah, packId, eventName: name }];
}

function byPreference(a: PackReading, b: PackReading): number {
  const isLive = (reading: PackReading) => Number(reading.packId !== CACHED_PACK_ID);
  const isNewestForm = (reading: PackReading) => Number(reading.eventName.endsWith('Final_V2'));
  return (
    (a.measuredAt ?? 0) - (b.measuredAt ?? 0) ||
    isLive(a) - isLive(b) ||
    isNewestForm(a) - isNewestForm(b)
  );
}

function combine(packs: PackReading[]): BatteryFigures {
  const voltageMinMv = min(packs, (pack) => pack.voltageMinMv);
  const voltageMaxMv = max(packs, (pack) => pack.voltageMaxMv);
  return plausibleFigures({
    measuredAt: max(packs, (pack) => pack.measuredAt),
    fullChargeCapacityMah: sum(packs, (pack) => pack.fullChargeCapacityMah),
    cycleCount: weighByCapacity(packs, 'cycleCount'),
    systemHealthPct: weighByCapacity(packs, 'systemHealthPct'),
    voltageMv: voltageMinMv && voltageMaxMv ? (voltageMinMv + voltageMaxMv) / 2 : null,
    voltageMinMv,
    voltageMaxMv,
    temperatureC: mean(packs, (pack) => pack.temperatureC),
    operatingHours: max(packs, (pack) => pack.operatingHours),
  });
}

function weighByCapacity(packs: PackReading[], name: FigureName): number | null {
  const stating = packs.filter((pack) => pack[name] !== null);
  if (stating.length === 0) return null;
  const weighted = sum(stating, (pack) => Number(pack[name]) * pack.fullChargeCapacityMah);
  return Math.round(weighted / sum(stating, (pack) => pack.fullChargeCapacityMah));
}
