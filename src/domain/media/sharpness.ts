import { max, mean, min } from 'd3-array';
import type { Grey } from './grey';

// The test set meets its goals from 0.45 to 0.51.
const BLURRY_BELOW = 0.48;

const TILE_PX = 16;
// Every third pixel judges as well as all of them do.
const SAMPLE_STEP_PX = 3;
// A sharp subject before a soft background fills about this many tiles.
const SHARPEST_TILES = 4;
// The quietest tenth of the tiles shows how much fine detail is only noise.
const NOISE_QUANTILE = 0.1;
// Faint edges count for less. The share follows the picture's contrast, so dark is not blurry.
const FAINT_SLOPE_ENERGY = 15;
const FAINT_SHARE_OF_STRONGEST = 0.2;
// Under two grey levels a pixel there is no edge to judge, as in a clear sky.
const MIN_SLOPE_ENERGY = 16;

// Shake blurs one direction only. A longer step sees more detail, and weighs less for it.
const DIRECTIONS = [
  { dx: 1, dy: 0, weight: 1 },
  { dx: 0, dy: 1, weight: 1 },
  { dx: 1, dy: 1, weight: 0.76 },
  { dx: -1, dy: 1, weight: 0.76 },
];

/** Mean squares of the first and second differences. A sharp edge bends as much as it slopes. */
interface TileEnergy {
  slope: number;
  bend: number;
}

/** How sharp the best part of a picture is in its worst direction. Null if it has no edges. */
export function measureSharpness(picture: Grey): number | null {
  const directions = DIRECTIONS.map(({ dx, dy, weight }) => ({
    weight,
    tiles: tileEnergies(picture, dy * picture.side + dx),
  }));
  const acrossAndDown = directions.slice(0, 2).flatMap(({ tiles }) => tiles);
  const strongest = max(acrossAndDown, (tile) => tile.slope) ?? 0;
  if (strongest < MIN_SLOPE_ENERGY) return null;

  const faint = FAINT_SLOPE_ENERGY + FAINT_SHARE_OF_STRONGEST * strongest;
  return min(directions, ({ tiles, weight }) => weight * sharpestTiles(tiles, faint)) ?? null;
}

export function isBlurry(sharpness: number | null): boolean {
  return sharpness !== null && sharpness < BLURRY_BELOW;
}

function sharpestTiles(tiles: TileEnergy[], faint: number): number {
  const bends = Float64Array.from(tiles, (tile) => tile.bend).sort();
  const noise = bends[Math.floor(bends.length * NOISE_QUANTILE)]!;
  const scores = Float64Array.from(tiles, ({ slope, bend }) =>
    Math.sqrt(Math.max(0, bend - noise) / (slope + faint)),
  );
  return mean(scores.sort().slice(-SHARPEST_TILES)) ?? 0;
}

function tileEnergies(picture: Grey, step: number): TileEnergy[] {
  const tiles = [];
  for (let top = 0; top < picture.side; top += TILE_PX) {
    for (let left = 0; left < picture.side; left += TILE_PX) {
      tiles.push(tileEnergy(picture, left, top, step));
    }
  }
  return tiles;
}

function tileEnergy({ side, pixels }: Grey, left: number, top: number, step: number): TileEnergy {
  let slopes = 0;
  let bends = 0;
  let samples = 0;
  // The picture's outermost pixels lack a neighbour.
  const firstX = Math.max(left, 1);
  const endX = Math.min(left + TILE_PX, side - 1);
  const endY = Math.min(top + TILE_PX, side - 1);
  for (let y = Math.max(top, 1); y < endY; y++) {
    const rowEnd = y * side + endX;
    // Rows are staggered so that no straight edge slips between the samples.
    const stagger = (2 * y) % SAMPLE_STEP_PX;
    for (let at = y * side + firstX + stagger; at < rowEnd; at += SAMPLE_STEP_PX) {
      const before = pixels[at - step]!;
      const after = pixels[at + step]!;
      const slope = after - before;
      const bend = before + after - 2 * pixels[at]!;
      slopes += slope * slope;
      bends += bend * bend;
      samples++;
    }
  }
  return { slope: slopes / samples, bend: bends / samples };
}
