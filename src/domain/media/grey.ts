/** A square picture, a byte a pixel, row by row. */
export interface Grey {
  side: number;
  pixels: Uint8Array;
}

/** Averages each 2 × 2 square. */
export function halve({ side, pixels }: Grey): Grey {
  // Without a JIT each read is costly, so one takes two pixels. The copy aligns them.
  const pairs = new Uint16Array(new Uint8Array(pixels).buffer);
  const halfSide = side / 2;
  const halved = new Uint8Array(halfSide * halfSide);
  for (let y = 0, next = 0; y < halfSide; y++) {
    const rowEnd = y * side + halfSide;
    for (let at = y * side; at < rowEnd; at++) {
      const upper = pairs[at]!;
      const lower = pairs[at + halfSide]!;
      halved[next++] = ((upper & 0xff) + (upper >> 8) + (lower & 0xff) + (lower >> 8) + 2) >> 2;
    }
  }
  return { side: halfSide, pixels: halved };
}
