export type MediaType = 'photo' | 'video';

/** A photo or video as the library lists it. */
export interface ListedItem {
  id: string;
  type: MediaType;
  fileName: string | null;
  takenAt: number | null;
  modifiedAt: number | null;
  widthPx: number | null;
  heightPx: number | null;
  durationMs: number | null;
  isFavourite: boolean;
  /** A screenshot or screen recording. Only iOS says so in its listing. */
  isScreenCapture: boolean;
}

/** What the listing lacks. */
export interface FileFacts {
  id: string;
  bytes: number | null;
  /** Android only, such as `DCIM/Camera/`. */
  folder: string | null;
  isCloudOnly: boolean;
}

/** What shows whether an item is still as a scan saw it. */
export type ItemVersion = Pick<ListedItem, 'id' | 'modifiedAt' | 'isFavourite'>;

export type MeasuredItem = ListedItem & Pick<FileFacts, 'bytes' | 'isCloudOnly'>;

export type Staleness = 'gone' | 'changed';

/** Each is above zero once the user has made the item a keeper. A later choice ranks higher. */
export interface KeeperChoices {
  rankAmongSimilar: number;
  rankAmongCopies: number;
  /** Others were deleted because this one stayed. */
  wasKept: boolean;
}

/** An item with all that scans have learnt about it. */
export interface MediaItem extends MeasuredItem, KeeperChoices {
  /** The cache's own short name for it. */
  key: number;
  digest: string | null;
  /** Null until the photo has been decoded. */
  hash: string | null;
  sharpness: number | null;
  /** False for a picture that is too flat to be compared, or was not decoded. */
  hasSketch: boolean;
  /** Set when a deletion finds that the library has moved on since the scan. */
  staleness: Staleness | null;
}
