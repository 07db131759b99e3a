/** A square picture, a byte a pixel, row by row. */
export interface Grey {
  side: number;
  pixels: Uint8Array;
}

const EVEN_BYTES = 0x00ff00ff;
const ROUNDING = 0x00020002;

/**
 * Averages each 2 × 2 square. Without a JIT each read is costly, so one read takes four pixels, and
 * the two halves of one number add up two squares at once.
 */
export function halve({ side, pixels }: Grey): Grey {
  // The copy starts at a multiple of four bytes, which the original need not.
  const fours = new Int32Array(new Uint8Array(pixels).buffer);
  const foursPerRow = side / 4;
  const pairs = new Uint16Array(fours.length / 2);
  for (let rowStart = 0, next = 0; rowStart < fours.length; rowStart += 2 * foursPerRow) {
    const rowEnd = rowStart + foursPerRow;
    for (let at = rowStart; at < rowEnd; at++) {
      const upper = fours[at]!;
      const lower = fours[at + foursPerRow]!;
      const lefts = (upper & EVEN_BYTES) + (lower & EVEN_BYTES);
      const rights = ((upper >> 8) & EVEN_BYTES) + ((lower >> 8) & EVEN_BYTES);
      const means = ((lefts + rights + ROUNDING) >> 2) & EVEN_BYTES;
      pairs[next++] = means | (means >> 8);
    }
  }
  return { side: side / 2, pixels: new Uint8Array(pairs.buffer) };
}
