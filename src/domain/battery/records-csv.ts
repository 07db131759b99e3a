import { csvFile, csvLine, instantCell, textCell } from '@/domain/csv';
import type { Pace } from '@/domain/pace';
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

export async function recordsCsv(
  records: BatteryRecord[],
  deviceNames: Map<string, string>,
  pace: Pace,
) {
  const lines = [
    csvLine([
      'device',
      'measuredAt',
      'healthPct',
      ...PLAIN_COLUMNS,
      'sourceFileName',
      'importedAt',
    ]),
  ];
  for (const record of records) {
    lines.push(
      csvLine([
        textCell(deviceNames.get(record.deviceId) ?? ''),
        instantCell(record.measuredAt),
        healthPct(record),
        ...PLAIN_COLUMNS.map((column) => record[column]),
        textCell(record.sourceFileName),
        instantCell(record.importedAt),
      ]),
    );
    await pace();
  }
  return csvFile(lines);
}
