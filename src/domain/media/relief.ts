import { range } from 'd3-array';
import { BIT_COUNTS } from './bits';
import type { Grey } from './grey';

/** A row's pixels are compared this many at a time, as the bits of one word. */
export const WINDOW_PX = 16;
// A pixel within a grey level of its surroundings is noise.
const FLAT_LEVELS = 1;

const MARKED = 1;
const LIGHTER = 2;
const PIXELS_PER_BYTE = 4;

/**
 * Where a picture is lighter or darker than its surroundings, which exposure and filters leave
 * alone. Each word holds the 16 pixels of a row that end at one column: see `windowStart`.
 */
export interface Relief {
  side: number;
  marked: Uint16Array;
  lighter: Uint16Array;
}

export function packedReliefBytes(side: number): number {
  return (side * side) / PIXELS_PER_BYTE;
}

/** Two bits a pixel: whether it stands out from the square around it, and which way. */
export function packRelief(picture: Grey, radiusPx: number): Uint8Array {
  const { side, pixels } = picture;
  const totals = runningTotals(picture);
  const packed = new Uint8Array(packedReliefBytes(side));
  // Near an edge the square shrinks on both sides. Off centre, it would mark a sky's smooth fade.
  const radii = range(side).map((at) => Math.min(radiusPx, at, side - 1 - at));
  for (let y = 0, at = 0; y < side; y++) {
    const top = y - radii[y]!;
    const bottom = y + radii[y]! + 1;
    const above = totals[top]!;
    const below = totals[bottom]!;
    for (let x = 0; x < side; x++, at++) {
      const left = x - radii[x]!;
      const right = x + radii[x]! + 1;
      const area = (right - left) * (bottom - top);
      const around = below[right]! - below[left]! - above[right]! + above[left]!;
      const excess = pixels[at]! * area - around;
      if (excess > FLAT_LEVELS * area) packed[at >> 2]! |= (MARKED | LIGHTER) << (2 * (at & 3));
      else if (excess < -FLAT_LEVELS * area) packed[at >> 2]! |= MARKED << (2 * (at & 3));
    }
  }
  return packed;
}

export function markedShare(packed: Uint8Array): number {
  let marked = 0;
  for (let at = 0; at < packed.length; at++) marked += BIT_COUNTS[packed[at]! & 0b01010101]!;
  return marked / (packed.length * PIXELS_PER_BYTE);
}

export function unpackRelief(packed: Uint8Array, side: number): Relief {
  const columns = side + WINDOW_PX - 1;
  const marked = new Uint16Array(columns * side);
  const lighter = new Uint16Array(columns * side);
  for (let y = 0; y < side; y++) {
    let markedWindow = 0;
    let lighterWindow = 0;
    for (let x = 0, at = y * side; x < columns; x++, at++) {
      const code = x < side ? packed[at >> 2]! >> (2 * (at & 3)) : 0;
      markedWindow = ((markedWindow << 1) | (code & MARKED)) & 0xffff;
      lighterWindow = ((lighterWindow << 1) | ((code & LIGHTER) >> 1)) & 0xffff;
      marked[x * side + y] = markedWindow;
      lighter[x * side + y] = lighterWindow;
    }
  }
  return { side, marked, lighter };
}

/** The index of the top row's window that begins at a column. The rows below follow it. */
export function windowStart({ side }: Relief, left: number): number {
  return (left + WINDOW_PX - 1) * side;
}

/** `totals[y][x]` is the sum of all pixels above row y and left of column x. */
function runningTotals({ side, pixels }: Grey): Int32Array[] {
  const totals = [new Int32Array(side + 1)];
  for (let y = 0; y < side; y++) {
    const above = totals[y]!;
    const row = new Int32Array(side + 1);
    let rowSum = 0;
    for (let x = 0; x < side; x++) {
      rowSum += pixels[y * side + x]!;
      row[x + 1] = above[x + 1]! + rowSum;
    }
    totals.push(row);
  }
  return totals;
}
