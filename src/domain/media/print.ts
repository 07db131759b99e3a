import type { Grey } from './grey';

// On a thumbnail of a whole page, a run this long crosses two lines or more.
const RUN_PX = 32;
const RUNS_APART_PX = 16;
// Paper in dim light, and small print that the thumbnail has turned grey.
const MIN_PAPER_LEVEL = 110;
const MIN_INK_CONTRAST = 40;
// Bare paper varies by this share of the contrast, and shows in much of a run.
const PAPER_UNEVENNESS = 1 / 7;
const MIN_PAPER_SHARE = 0.4;
// Small print leaves little bare paper, but crosses a run more often than nature does.
const DENSE_MARKS = 5;
// The test set's pages start at 0.43, and all but one of its scenes stay under 0.15.
const MIN_PRINTED_SHARE = 0.22;

/** Whether much of a thumbnail is dark marks on an even, bright ground. */
export function looksPrinted(picture: Grey): boolean {
  // A page may lie sideways, so the runs go down and across.
  const down = printedShare(picture, picture.side, 1);
  const across = printedShare(picture, 1, picture.side);
  return Math.max(down, across) >= MIN_PRINTED_SHARE;
}

function printedShare({ side, pixels }: Grey, stepAlong: number, stepAside: number): number {
  let runs = 0;
  let printedRuns = 0;
  for (let aside = RUNS_APART_PX / 2; aside < side; aside += RUNS_APART_PX) {
    for (let along = 0; along < side; along += RUN_PX) {
      runs++;
      if (crossesPrint(pixels, aside * stepAside + along * stepAlong, stepAlong)) printedRuns++;
    }
  }
  return printedRuns / runs;
}

function crossesPrint(pixels: Uint8Array, start: number, step: number): boolean {
  const end = start + RUN_PX * step;
  let paper = 0;
  let ink = 255;
  for (let at = start; at < end; at += step) {
    const level = pixels[at]!;
    if (level > paper) paper = level;
    if (level < ink) ink = level;
  }
  if (paper < MIN_PAPER_LEVEL || paper - ink < MIN_INK_CONTRAST) return false;

  const paperFrom = Math.round(paper - (paper - ink) * PAPER_UNEVENNESS);
  const inkUpTo = Math.round((paper + ink) / 2);
  let paperPx = 0;
  let marks = 0;
  let isInMark = false;
  for (let at = start; at < end; at += step) {
    if (pixels[at]! >= paperFrom) {
      paperPx++;
      isInMark = false;
    } else if (!isInMark && pixels[at]! <= inkUpTo) {
      marks++;
      isInMark = true;
    }
  }
  return marks >= DENSE_MARKS || (marks >= 2 && paperPx >= MIN_PAPER_SHARE * RUN_PX);
}
