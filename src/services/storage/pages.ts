import type { Pace } from '@/domain/pace';
import { range } from 'd3-array';

// Without a JIT, this many rows are read or written in a few milliseconds.
export const PAGE_SIZE = 200;

export function inPages<Value>(values: Value[], size = PAGE_SIZE): Value[][] {
  return range(0, values.length, size).map((start) => values.slice(start, start + size));
}

/** Reads until a page is empty. `readPage` is given all that has been read so far. */
export async function readAllPages<Row>(
  pace: Pace,
  readPage: (soFar: Row[]) => Promise<Row[]>,
): Promise<Row[]> {
  const rows: Row[] = [];
  for (let page = await readPage(rows); page.length > 0; page = await readPage(rows)) {
    rows.push(...page);
    await pace();
  }
  return rows;
}
