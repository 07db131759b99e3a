import { MINUTE_MS } from '../time';
import type { MediaItem } from './item';

// About 1 unrelated pair in 2,000 of the test set reaches this, and 15 real retakes in 16.
const RETAKE_LIKENESS = 0.37;
// A whole library offers far more chance matches than a minute does. None in the set passes 0.42.
const RESAVE_LIKENESS = 0.52;
const RETAKE_WITHIN_MS = MINUTE_MS;
// Groups grow along links, so a few each way reach through a burst of any length.
const NEIGHBOURS_IN_TIME = 3;
const NEIGHBOURS_BY_HASH = 3;

/** The few photos worth comparing with the one at a position in a list sorted by date. */
export function candidatesFor(
  photos: MediaItem[],
  position: number,
  nearestByHash: MediaItem[],
): MediaItem[] {
  const photo = photos[position]!;
  const nearInTime = photos
    .slice(Math.max(0, position - NEIGHBOURS_IN_TIME), position + NEIGHBOURS_IN_TIME + 1)
    .filter((other) => areMomentsApart(photo, other));
  const candidates = new Set([...nearInTime, ...nearestByHash.slice(0, NEIGHBOURS_BY_HASH)]);
  return [...candidates].filter(
    (other) => other !== photo && other.hasSketch && isUpright(other) === isUpright(photo),
  );
}

/** Whether a likeness is enough, with no other evidence, to call two photos similar. */
export function isLink(a: MediaItem, b: MediaItem, likeness: number): boolean {
  return likeness >= (areMomentsApart(a, b) ? RETAKE_LIKENESS : RESAVE_LIKENESS);
}

/** Whether a photo that is already linked to a group is like enough to its keeper. */
export function resemblesKeeper(likeness: number): boolean {
  return likeness >= RETAKE_LIKENESS;
}

function areMomentsApart(a: MediaItem, b: MediaItem): boolean {
  if (a.takenAt === null || b.takenAt === null) return false;
  return Math.abs(a.takenAt - b.takenAt) <= RETAKE_WITHIN_MS;
}

function isUpright({ widthPx, heightPx }: MediaItem): boolean {
  return (heightPx ?? 0) > (widthPx ?? 0);
}
