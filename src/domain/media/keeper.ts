import type { MediaItem } from './item';
import type { GroupKind } from './kinds';
import { isBlurry } from './sharpness';

export interface Group {
  kind: GroupKind;
  keeper: MediaItem;
  others: MediaItem[];
}

/** Sorts the one most worth keeping first. `linkCount` is how many others a photo is like. */
export function bestFirst(
  items: MediaItem[],
  linkCount: (item: MediaItem) => number = () => 0,
): MediaItem[] {
  const ranked = items.map((item) => ({ item, merits: merits(item, linkCount(item)) }));
  ranked.sort((a, b) => firstDifference(b.merits, a.merits));
  return ranked.map(({ item }) => item);
}

/** In order of weight. More is better. */
function merits(item: MediaItem, linkCount: number): number[] {
  return [
    item.rankAmongSimilar,
    Number(item.isFavourite),
    Number(!isBlurry(item.sharpness)),
    (item.widthPx ?? 0) * (item.heightPx ?? 0),
    linkCount,
    // At one resolution, the larger file holds more detail and has been compressed less.
    item.bytes ?? 0,
    -(item.takenAt ?? Number.MAX_SAFE_INTEGER),
    -item.key,
  ];
}

function firstDifference(a: number[], b: number[]): number {
  for (let at = 0; at < a.length; at++) {
    if (a[at] !== b[at]) return a[at]! - b[at]!;
  }
  return 0;
}
