import { joinBytes } from '../bytes';
import { halve } from './grey';
import { pixelHash } from './hash';
import type { ListedItem } from './item';
import { looksPrinted } from './print';
import { markedShare, packedReliefBytes, packRelief, unpackRelief, type Relief } from './relief';
import { measureSharpness } from './sharpness';

/** Twice the largest size that is scored, so the last downscale is ours and not a platform's. */
export const THUMBNAIL_SIDE_PX = 256;
const FINE = { sidePx: 64, radiusPx: 4 };
const COARSE = { sidePx: 32, radiusPx: 3 };
// In the test set, clear skies and dark frames stay under 0.18, and scenes start at 0.37.
const MIN_MARKED_SHARE = 0.25;

/** All that is kept of a photo's pixels. */
export interface Fingerprint {
  hash: string;
  sharpness: number | null;
  /**
   * Null for a picture that must match nothing: a flat one, or a page of text, where the one line
   * that differs is too small to see.
   */
  sketch: Uint8Array | null;
}

type Size = Pick<ListedItem, 'widthPx' | 'heightPx'>;

export interface Sketch {
  fine: Relief;
  coarse: Relief;
}

export function takeFingerprint(pixels: Uint8Array, original: Size): Fingerprint {
  const thumbnail = { side: THUMBNAIL_SIDE_PX, pixels };
  const half = halve(thumbnail);
  const fine = halve(half);
  const coarse = halve(fine);

  const fineRelief = packRelief(fine, FINE.radiusPx);
  const isComparable = markedShare(fineRelief) >= MIN_MARKED_SHARE && !looksPrinted(thumbnail);
  return {
    hash: pixelHash(coarse),
    sharpness: wasEnlarged(original) ? null : measureSharpness(half),
    sketch: isComparable ? joinBytes([fineRelief, packRelief(coarse, COARSE.radiusPx)]) : null,
  };
}

export function unpackSketch(packed: Uint8Array): Sketch {
  return {
    fine: unpackRelief(packed, FINE.sidePx),
    coarse: unpackRelief(packed.subarray(packedReliefBytes(FINE.sidePx)), COARSE.sidePx),
  };
}

/** The thumbnail of a small picture is soft, however sharp the picture is. */
function wasEnlarged({ widthPx, heightPx }: Size): boolean {
  return Math.min(widthPx ?? Infinity, heightPx ?? Infinity) < THUMBNAIL_SIDE_PX;
}
