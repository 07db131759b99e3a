import { healthPct } from '@/domain/battery/health';
import type { BatteryRecord, RecordSource } from '@/domain/battery/record';
import { signed, type Format } from '@/domain/format';

export const SOURCE_LABELS: Record<RecordSource, string> = {
  analyticsLog: 'Analytics log',
  legacyLog: 'Analytics log (iOS 15 or earlier)',
  plainFile: 'JSON or text file',
  sysdiagnose: 'Sysdiagnose',
  sysdiagnoseHistory: 'A sysdiagnose’s daily history',
  bugReport: 'Bug report',
  thisPhone: 'This phone’s own gauge',
  typed: 'Typed by you',
};

/** One number of a record: what it is called, how it is written and where it came from. */
interface Measure {
  label: string;
  unit: 'health' | 'pct' | 'mah' | 'whole' | 'volts' | 'temperature' | 'hours';
  of(record: BatteryRecord): number | null;
  origin(record: BatteryRecord, format: Format): string;
}

function stated({ source }: BatteryRecord): string {
  if (source === 'typed') return 'Typed by you';
  return source === 'thisPhone' ? 'Read from this phone' : 'Stated in the file';
}

export const MEASURES = {
  health: {
    label: 'Health',
    unit: 'health',
    of: healthPct,
    origin: () => 'Full charge capacity ÷ design capacity',
  },
  systemHealth: {
    label: 'The system’s own health',
    unit: 'pct',
    of: (record) => record.systemHealthPct,
    origin: stated,
  },
  fullCapacity: {
    label: 'Full charge capacity',
    unit: 'mah',
    of: (record) => record.fullChargeCapacityMah,
    origin: (record) =>
      ({
        reported: stated(record),
        derived: 'Derived: design capacity × the system’s own health',
        estimated: 'Estimated: the charge counter ÷ the level',
      })[record.capacityMethod],
  },
  designCapacity: {
    label: 'Design capacity',
    unit: 'mah',
    of: (record) => record.designCapacityMah,
    origin: (record) =>
      ({
        file: 'Stated in the file',
        otherFile: 'Stated in an earlier file from this device',
        modelTable: 'From Cellgauge’s table of models',
        typed: 'Typed by you',
      })[record.designSource],
  },
  cycles: { label: 'Cycles', unit: 'whole', of: (record) => record.cycleCount, origin: stated },
  voltage: {
    label: 'Voltage',
    unit: 'volts',
    of: (record) => record.voltageMv,
    origin: (record, format) =>
      record.source === 'analyticsLog' && record.voltageMinMv !== null
        ? `The middle of its lifetime range, ${format.volts(record.voltageMinMv)} to ${format.volts(record.voltageMaxMv)}`
        : stated(record),
  },
  temperature: {
    label: 'Temperature',
    unit: 'temperature',
    of: (record) => record.temperatureC,
    origin: (record) =>
      record.source === 'analyticsLog' ? 'The average stated in the file' : stated(record),
  },
  operatingTime: {
    label: 'Operating time',
    unit: 'hours',
    of: (record) => record.operatingHours,
    origin: stated,
  },
} satisfies Record<string, Measure>;

/** A difference with its sign. Null if either side is unknown. */
export function writeChange(
  { unit }: Measure,
  from: number | null,
  to: number | null,
  format: Format,
): string | null {
  if (from === null || to === null) return null;
  if (format[unit](from) === format[unit](to)) return 'No change';
  return signed(to - from, unit === 'temperature' ? format.temperatureChange : format[unit]);
}
