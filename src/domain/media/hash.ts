import { range } from 'd3-array';
import type { Grey } from './grey';

const SIDE = 32;
const FREQUENCIES = 8;

// Each wave fades towards the edges, which a crop changes most.
const WAVES = range(FREQUENCIES).map((frequency) =>
  range(SIDE).map((at) => {
    const angle = (Math.PI * (at + 0.5)) / SIDE;
    return Math.round(32 * Math.cos(frequency * angle) * Math.sqrt(Math.sin(angle)));
  }),
);
const STRENGTHS_OF_A_FLAT_PICTURE = waveStrengths(new Uint8Array(SIDE * SIDE).fill(1));

/** The 64-bit DCT hash of a 32 × 32 picture, as 16 hex digits. Like pictures differ in few bits. */
export function pixelHash({ pixels }: Grey): string {
  const strengths = waveStrengths(pixels);
  const brightness = strengths[0]! / STRENGTHS_OF_A_FLAT_PICTURE[0]!;
  const bits = strengths.map((strength, wave) =>
    strength > brightness * STRENGTHS_OF_A_FLAT_PICTURE[wave]! + 1 ? '1' : '0',
  );
  return bits.join('').replace(/.{4}/g, (nibble) => parseInt(nibble, 2).toString(16));
}

/** A hash as four 16-bit words. */
export function hashWords(hash: string): number[] {
  return [0, 4, 8, 12].map((start) => parseInt(hash.slice(start, start + 4), 16));
}

function waveStrengths(pixels: Uint8Array): number[] {
  const rows = range(SIDE).map((y) => pixels.subarray(y * SIDE, (y + 1) * SIDE));
  return WAVES.flatMap((across) => {
    const column = rows.map((row) => dot(row, across));
    return WAVES.map((down) => dot(column, down));
  });
}

function dot(values: ArrayLike<number>, wave: number[]): number {
  let sum = 0;
  for (let at = 0; at < SIDE; at++) sum += values[at]! * wave[at]!;
  return sum;
}
