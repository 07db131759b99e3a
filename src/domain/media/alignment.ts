import { BIT_COUNTS } from './bits';
import { WINDOW_PX, windowStart, type Relief } from './relief';

export interface Shift {
  dx: number;
  dy: number;
}

/** A square of picture `a`, to be looked for in picture `b`. */
export interface Patch {
  a: Relief;
  b: Relief;
  left: number;
  top: number;
  side: number;
}

export interface Fit extends Shift {
  /** Pixels marked the same way in both pictures, less those marked in opposite ways. */
  agreement: number;
}

/** The shift at which a patch agrees best. */
export function bestFit(patch: Patch, around: Shift, reachPx: number): Fit {
  const agreementAt = agreementMeter(patch);
  let best = { dx: around.dx, dy: around.dy, agreement: 0 };
  function tryShift(dx: number, dy: number): void {
    const agreement = agreementAt(dx, dy);
    if (agreement > best.agreement) best = { dx, dy, agreement };
  }

  // A peak is over a pixel wide, so one colour of the chessboard finds it or its neighbour.
  for (let down = -reachPx; down <= reachPx; down++) {
    for (let across = ((down + reachPx) % 2) - reachPx; across <= reachPx; across += 2) {
      tryShift(around.dx + across, around.dy + down);
    }
  }
  const { dx, dy } = best;
  tryShift(dx - 1, dy);
  tryShift(dx + 1, dy);
  tryShift(dx, dy - 1);
  tryShift(dx, dy + 1);
  return best;
}

/** The marked pixels of a patch, and of the place in the other picture that a shift takes it to. */
export function countMarks(patch: Patch, { dx, dy }: Shift): [number, number] {
  const { a, b, left, top, side } = patch;
  const firstRow = Math.max(top, -dy);
  const endRow = Math.min(top + side, a.side - dy);
  return [
    marksIn(a, left, side, firstRow, endRow),
    marksIn(b, left + dx, side, firstRow + dy, endRow + dy),
  ];
}

function marksIn(relief: Relief, left: number, width: number, firstRow: number, endRow: number) {
  const bitCounts = BIT_COUNTS;
  let marks = 0;
  for (let x = left; x < Math.min(left + width, relief.side); x += WINDOW_PX) {
    const start = windowStart(relief, x);
    if (start < 0) continue;
    for (let y = firstRow; y < endRow; y++) marks += bitCounts[relief.marked[start + y]!]!;
  }
  return marks;
}

/** Matching spends most of its time here, so all that a shift leaves alone is read once. */
function agreementMeter({ a, b, left, top, side }: Patch): (dx: number, dy: number) => number {
  const { marked: markedA, lighter: lighterA, side: rows } = a;
  const { marked: markedB, lighter: lighterB } = b;
  const bitCounts = BIT_COUNTS;
  const windowCount = markedB.length;
  const firstColumn = windowStart(a, left);
  const endColumn = windowStart(a, left + side);
  const columnStep = WINDOW_PX * rows;

  return (dx, dy) => {
    const firstRow = top + dy < 0 ? -dy : top;
    const endRow = top + side + dy > rows ? rows - dy : top + side;
    let agreement = 0;
    for (let columnA = firstColumn; columnA < endColumn; columnA += columnStep) {
      const columnB = columnA + dx * rows;
      if (columnB < 0 || columnB >= windowCount) continue;
      const end = columnA + endRow;
      for (let atA = columnA + firstRow, atB = columnB + firstRow + dy; atA < end; atA++, atB++) {
        const inBoth = markedA[atA]! & markedB[atB]!;
        const opposed = inBoth & (lighterA[atA]! ^ lighterB[atB]!);
        agreement += bitCounts[inBoth]! - 2 * bitCounts[opposed]!;
      }
    }
    return agreement;
  };
}
