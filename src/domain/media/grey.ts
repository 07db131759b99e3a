/** A square picture, a byte a pixel, row by row. */
export interface Grey {
  side: number;
  pixels: Uint8Array;
}

/** Averages each 2 × 2 square. It meets every pixel of a thumbnail, so it has no inner loops. */
export function halve({ side, pixels }: Grey): Grey {
  const halved = new Uint8Array(pixels.length / 4);
  let next = 0;
  for (let rowStart = 0; rowStart < pixels.length; rowStart += 2 * side) {
    const rowEnd = rowStart + side;
    for (let top = rowStart, bottom = rowEnd; top < rowEnd; top += 2, bottom += 2) {
      const sum = pixels[top]! + pixels[top + 1]! + pixels[bottom]! + pixels[bottom + 1]!;
      halved[next++] = (sum + 2) >> 2;
    }
  }
  return { side: side / 2, pixels: halved };
}

/** Averages each 3 × 3 square. */
export function third({ side, pixels }: Grey): Grey {
  const shrunk = new Uint8Array(pixels.length / 9);
  let next = 0;
  for (let rowStart = 0; rowStart < pixels.length; rowStart += 3 * side) {
    for (let corner = rowStart; corner < rowStart + side; corner += 3) {
      let sum = 0;
      for (let at = corner; at < corner + 3 * side; at += side) {
        sum += pixels[at]! + pixels[at + 1]! + pixels[at + 2]!;
      }
      shrunk[next++] = Math.round(sum / 9);
    }
  }
  return { side: side / 3, pixels: shrunk };
}
