import type { FigureName } from '@/domain/battery/figures';
import { looseKey } from '../json';
import { isUnitOf } from './quantity';

/** The keys that each figure goes by, most trusted first. */
const KEYS: Record<FigureName, string[]> = {
  measuredAt: ['measured at', 'timestamp', 'date time', 'date', 'update time'],
  designCapacityMah: ['design capacity', 'designed capacity', 'original capacity'],
  fullChargeCapacityMah: [
    'nominal charge capacity',
    'full charge capacity',
    'full charged capacity',
    'full capacity',
    'reported capacity',
    'apple raw max capacity',
    'maximum capacity',
    'max capacity',
  ],
  cycleCount: ['cycle count', 'charge cycles', 'cycles'],
  systemHealthPct: ['maximum capacity percent', 'system health'],
  voltageMv: ['voltage', 'mid voltage'],
  voltageMinMv: ['minimum pack voltage', 'minimum voltage', 'min voltage', 'voltage min'],
  voltageMaxMv: ['maximum pack voltage', 'maximum voltage', 'max voltage', 'voltage max'],
  temperatureC: ['average temperature', 'temperature', 'temp'],
  operatingHours: ['total operating time', 'operating hours', 'operating time'],
};

const KNOWN_KEYS = (Object.keys(KEYS) as FigureName[]).flatMap((name) =>
  KEYS[name].map((key, rank) => ({ name, rank, spelling: looseKey(key) })),
);

export interface KeyMeaning {
  name: FigureName;
  /** Lower is more trusted. */
  rank: number;
  /** A unit at the end of the key, as in `Voltage (V)`, or else empty. */
  unit: string;
}

/** Whole keys only: `CycleCountLastQmax` is another number than `CycleCount`. */
export function keyMeaning(key: string): KeyMeaning | null {
  const bare = looseKey(key.replace(/[µμ]/, 'u')).replace(/^(lastvalue|battery)/, '');
  for (const { name, rank, spelling } of KNOWN_KEYS) {
    if (!bare.startsWith(spelling)) continue;
    const unit = bare.slice(spelling.length);
    if (unit === '' || (name !== 'measuredAt' && isUnitOf(name, unit))) return { name, rank, unit };
  }
  return null;
}
