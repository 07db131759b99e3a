import { instantCell, textCell, writeCsv } from '@/domain/csv';
import { healthPct } from './health';
import type { BatteryRecord } from './record';

const PLAIN_COLUMNS = [
  'designCapacityMah',
  'fullChargeCapacityMah',
  'cycleCount',
  'systemHealthPct',
  'voltageMv',
  'voltageMinMv',
  'voltageMaxMv',
  'temperatureC',
  'operatingHours',
  'designSource',
  'capacityMethod',
  'source',
] as const;

export function recordsCsv(records: (BatteryRecord & { deviceName: string })[]): string {
  return writeCsv(
    ['device', 'measuredAt', 'healthPct', ...PLAIN_COLUMNS, 'sourceFileName', 'importedAt'],
    records.map((record) => [
      textCell(record.deviceName),
      instantCell(record.measuredAt),
      healthPct(record),
      ...PLAIN_COLUMNS.map((column) => record[column]),
      textCell(record.sourceFileName),
      instantCell(record.importedAt),
    ]),
  );
}
