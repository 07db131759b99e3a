import { cross, mean, range } from 'd3-array';
import { bestFit, countMarks, type Fit, type Patch, type Shift } from './alignment';
import type { Sketch } from './fingerprint';
import { WINDOW_PX } from './relief';

// Most similar photos have hardly moved. A search near by settles those far more cheaply.
const NEAR_SEARCH = { viewReachPx: 2, blockReachPx: 1, minViewCorrelation: 0.35 };
const SETTLED_LIKENESS = 0.55;
// Between retakes the whole view moves by up to a quarter, and its parts by a sixteenth more.
// Most unrelated pairs of the test set stop at the view's correlation, before the costly part.
const WIDE_SEARCH = { viewReachPx: 8, blockReachPx: 4, minViewCorrelation: 0.125 };
// A few marks agree by chance, so each correlation is taken as if this many more did not.
const VIEW_DOUBT_PX = 200;
const BLOCK_DOUBT_PX = 30;
// A block says nothing unless a quarter of it is marked in one of the pictures.
const MIN_BLOCK_MARKS_PX = 64;
const MIN_BLOCKS = 4;
// In one scene, blocks that touch move together. Chance matches scatter.
const TOGETHER_PX = 3;
const TOGETHER_WEIGHT = 0.2;
const TOUCHING_PAIRS_OF_16_BLOCKS = 24;

interface BlockMatch {
  patch: Patch;
  fit: Fit;
}

/** How well two pictures agree once lined up: about 1.1 if equal, under 0.35 if unrelated. */
export function measureLikeness(a: Sketch, b: Sketch): number {
  const likeness = search(a, b, NEAR_SEARCH);
  return likeness >= SETTLED_LIKENESS ? likeness : search(a, b, WIDE_SEARCH);
}

function search(a: Sketch, b: Sketch, limits: typeof WIDE_SEARCH): number {
  const view = { a: a.coarse, b: b.coarse, left: 0, top: 0, side: a.coarse.side };
  const viewFit = bestFit(view, { dx: 0, dy: 0 }, limits.viewReachPx);
  if (correlation(view, viewFit, VIEW_DOUBT_PX) < limits.minViewCorrelation) return 0;

  const shift = { dx: 2 * viewFit.dx, dy: 2 * viewFit.dy };
  const blocks = matchBlocks(a, b, shift, limits.blockReachPx);
  if (blocks.length < MIN_BLOCKS) return 0;

  const agreement = mean(blocks, ({ patch, fit }) => correlation(patch, fit, BLOCK_DOUBT_PX)) ?? 0;
  return agreement + (TOGETHER_WEIGHT * countMovedTogether(blocks)) / TOUCHING_PAIRS_OF_16_BLOCKS;
}

function matchBlocks(a: Sketch, b: Sketch, shift: Shift, reachPx: number): BlockMatch[] {
  const starts = range(0, a.fine.side, WINDOW_PX);
  return cross(starts, starts)
    .map(([top, left]) => ({ a: a.fine, b: b.fine, left, top, side: WINDOW_PX }))
    .filter((patch) => isTelling(patch, shift))
    .map((patch) => ({ patch, fit: bestFit(patch, shift, reachPx) }));
}

function isTelling(patch: Patch, shift: Shift): boolean {
  const middle = patch.left + patch.side / 2 + shift.dx;
  const isInView = middle >= 0 && middle <= patch.b.side;
  return isInView && Math.max(...countMarks(patch, shift)) >= MIN_BLOCK_MARKS_PX;
}

function correlation(patch: Patch, fit: Fit, doubtPx: number): number {
  const [inA, inB] = countMarks(patch, fit);
  return fit.agreement / (Math.sqrt(inA * inB) + doubtPx);
}

function countMovedTogether(blocks: BlockMatch[]): number {
  const fitAt = (left: number, top: number) =>
    blocks.find(({ patch }) => patch.left === left && patch.top === top)?.fit;

  let count = 0;
  for (const { patch, fit } of blocks) {
    const { left, top, side } = patch;
    for (const next of [fitAt(left + side, top), fitAt(left, top + side)]) {
      if (next && Math.abs(next.dx - fit.dx) + Math.abs(next.dy - fit.dy) <= TOGETHER_PX) count++;
    }
  }
  return count;
}
