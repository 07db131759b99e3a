import { greatest, sort } from 'd3-array';
import { parseISO } from 'date-fns/parseISO';
import { parse } from 'papaparse';
import { plausible, type BatteryFigures } from '@/domain/battery/figures';
import { capacitiesAgree } from '@/domain/battery/health';
import type { Reading } from '@/domain/battery/record';
import { utcDay } from '@/domain/time';
import { gaugeFigures } from './battery';
import { firstLine } from './ioreg';

/** A row of one of the tables in `logs/BatteryBDC`. */
export type Row = BatteryFigures & { measuredAt: number };

// Several rows of the widest table, in case the very last is only half written.
const TABLE_TAIL_CHARS = 1500;
const UTC_TIME = /^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d$/;

/** Columns vary with the system version, so they are found by name. */
export function readRows(csv: string): Row[] {
  const [header = [], ...lines] = parse<string[]>(csv, { delimiter: ',' }).data;
  const columns = new Map(header.map((name, at) => [name.trim(), at]));
  const wholeLines = lines.filter((cells) => cells.length >= header.length);
  return wholeLines.flatMap((cells) => rowOf(cells, columns) ?? []);
}

/** The end of a table that is too long to be worth reading whole. */
export function readLastRows(csv: string): Row[] {
  const tailStart = csv.indexOf('\n', Math.max(0, csv.length - TABLE_TAIL_CHARS));
  if (tailStart === -1) return [];
  return readRows(firstLine(csv) + csv.slice(tailStart));
}

function rowOf(cells: string[], columns: Map<string, number>): Row | null {
  const cell = (name: string) => cells[columns.get(name) ?? cells.length]?.trim() ?? '';
  const field = (name: string) => (cell(name) === '' ? null : Number(cell(name)));
  if (!UTC_TIME.test(cell('TimeStamp'))) return null;
  const measuredAt = plausible('measuredAt', parseISO(`${cell('TimeStamp')}Z`).getTime());
  if (measuredAt === null) return null;
  const systemHealthPct = plausible('systemHealthPct', field('MaxCapacityPercent'));
  return { ...gaugeFigures(field), measuredAt, systemHealthPct };
}

export function newestRow(rows: Row[]): Row | null {
  return greatest(rows, (row) => row.measuredAt) ?? null;
}

/** One reading for each UTC date, from that date's last row, oldest first. */
export function dailyReadings(
  tables: { dailyRows: Row[]; designRows: Row[] },
  presentDesignMah: number | null,
): Reading[] {
  const byDay = new Map<string, Reading>();
  for (const row of sort(tables.dailyRows, (daily) => daily.measuredAt)) {
    const { measuredAt, fullChargeCapacityMah } = row;
    if (fullChargeCapacityMah === null) continue;
    const fitted = newestRow(tables.designRows.filter((once) => once.measuredAt <= measuredAt));
    const designCapacityMah = fitted?.designCapacityMah ?? presentDesignMah;
    const reading = { ...row, designCapacityMah, fullChargeCapacityMah };
    if (!contradictsItself(reading)) byDay.set(utcDay(measuredAt), reading);
  }
  return [...byDay.values()];
}

export function contradictsItself(figures: BatteryFigures): boolean {
  const { designCapacityMah, fullChargeCapacityMah } = figures;
  if (designCapacityMah === null || fullChargeCapacityMah === null) return false;
  return !capacitiesAgree({ designCapacityMah, fullChargeCapacityMah });
}
