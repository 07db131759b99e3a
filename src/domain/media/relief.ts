import { range } from 'd3-array';
import { BIT_COUNTS } from './bits';
import type { Grey } from './grey';

/** A row's pixels are compared this many at a time, as the bits of one word. */
export const WINDOW_PX = 16;
// A pixel within a grey level of its surroundings is noise.
const FLAT_LEVELS = 1;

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

/**
 * Two words for each 16 pixels of a row: which of them stand out from the square around them, and
 * which of those are lighter.
 */
export function packRelief(picture: Grey, radiusPx: number): Uint8Array {
  const { side, pixels } = picture;
  const totals = runningTotals(picture);
  // Near an edge the square shrinks on both sides. Off centre, it would mark a sky's smooth fade.
  const radii = range(side).map((at) => Math.min(radiusPx, at, side - 1 - at));
  const words: number[] = [];
  radii.forEach((radiusY, y) => {
    const above = totals[y - radiusY]!;
    const below = totals[y + radiusY + 1]!;
    let marked = 0;
    let lighter = 0;
    for (let x = 0, at = y * side; x < side; x++, at++) {
      const radiusX = radii[x]!;
      const left = x - radiusX;
      const right = x + radiusX + 1;
      const area = (right - left) * (2 * radiusY + 1);
      const around = below[right]! - below[left]! - above[right]! + above[left]!;
      const excess = pixels[at]! * area - around;
      const noise = FLAT_LEVELS * area;
      marked = (marked << 1) | (excess > noise || excess < -noise ? 1 : 0);
      lighter = (lighter << 1) | (excess > noise ? 1 : 0);
      if ((x + 1) % WINDOW_PX === 0) words.push(marked & 0xffff, lighter & 0xffff);
    }
  });
  return new Uint8Array(new Uint16Array(words).buffer);
}

export function markedShare(packed: Uint8Array): number {
  const words = wordsOf(packed);
  let marked = 0;
  for (let at = 0; at < words.length; at += 2) marked += BIT_COUNTS[words[at]!]!;
  return marked / (packed.length * PIXELS_PER_BYTE);
}

export function unpackRelief(packed: Uint8Array, side: number): Relief {
  const words = wordsOf(packed);
  return { side, marked: windowsOf(words, side), lighter: windowsOf(words.subarray(1), side) };
}

function wordsOf(packed: Uint8Array): Uint16Array {
  // The copy starts at an even byte, which a value from the database need not.
  return new Uint16Array(new Uint8Array(packed).buffer);
}

/** Reads every second word, and slides a window from each into the next one of its row. */
function windowsOf(words: Uint16Array, side: number): Uint16Array {
  const wordsPerRow = side / WINDOW_PX;
  const windows = new Uint16Array((side + WINDOW_PX) * side);
  for (let y = 0; y < side; y++) {
    let lastTwoWords = 0;
    for (let word = 0, at = y; word <= wordsPerRow; word++) {
      const next = word < wordsPerRow ? words[2 * (y * wordsPerRow + word)]! : 0;
      lastTwoWords = (lastTwoWords << WINDOW_PX) | next;
      for (let shift = WINDOW_PX - 1; shift >= 0; shift--, at += side) {
        windows[at] = lastTwoWords >> shift;
      }
    }
  }
  return windows;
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
