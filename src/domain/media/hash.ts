import { median, range } from 'd3-array';
import type { Grey } from './grey';

const SIDE = 32;
const FREQUENCIES = 8;

// The constant wave is left out: it tells only that a sky is bright, which most photos share.
const WAVES = range(1, FREQUENCIES + 1).map((frequency) =>
  Int16Array.from(range(SIDE), (at) =>
    Math.round(64 * Math.cos((Math.PI * frequency * (at + 0.5)) / SIDE)),
  ),
);

/** The 64-bit DCT hash of a 32 × 32 picture, as 16 hex digits. Like pictures differ in few bits. */
export function pixelHash({ pixels }: Grey): string {
  const rows = range(SIDE).map((y) => pixels.subarray(y * SIDE, (y + 1) * SIDE));
  const strengths = WAVES.flatMap((across) => {
    const column = rows.map((row) => dot(row, across));
    return WAVES.map((down) => dot(column, down));
  });
  const middle = median(strengths) ?? 0;
  const bits = strengths.map((strength) => Number(strength > middle)).join('');
  return bits.replace(/.{4}/g, (nibble) => parseInt(nibble, 2).toString(16));
}

/** A hash as four 16-bit words. */
export function hashWords(hash: string): number[] {
  return [0, 4, 8, 12].map((start) => parseInt(hash.slice(start, start + 4), 16));
}

function dot(values: ArrayLike<number>, wave: Int16Array): number {
  let sum = 0;
  for (let at = 0; at < SIDE; at++) sum += values[at]! * wave[at]!;
  return sum;
}
