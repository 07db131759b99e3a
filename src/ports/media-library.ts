import type { FileFacts, ItemVersion, ListedItem } from '@/domain/media/item';

export type MediaAccess = 'granted' | 'limited' | 'denied';

/** The phone's photos and videos. No call downloads anything from a cloud library. */
export interface MediaLibrary {
  /** True on Android. iOS keeps deleted items in Recently Deleted, so the space returns later. */
  deletesPermanently: boolean;
  /** The most items that one call of `delete` takes. */
  deleteLimit: number;
  /** Never prompts. */
  access(): Promise<MediaAccess | 'notAsked'>;
  /** Prompts, if the system still allows that. */
  requestAccess(): Promise<MediaAccess>;
  /** Oldest first. Empty past the end. */
  list(offset: number, limit: number): Promise<ListedItem[]>;
  /** Leaves out the items that it can say nothing about. */
  describe(ids: string[]): Promise<FileFacts[]>;
  /** The whole upright picture stretched to a square, a byte a pixel. Null if it cannot be read. */
  greyThumbnail(id: string, sidePx: number): Promise<Uint8Array | null>;
  /** SHA-256 of the whole file. Null if it is not on the phone. */
  digest(id: string): Promise<string | null>;
  /** For an `Image` of about this size. Null if there is nothing to show. */
  previewUri(id: string, sidePx: number): Promise<string | null>;
  /** Those of the items that still exist outside the bin, as they are now. Rejects if unsure. */
  existing(ids: string[]): Promise<ItemVersion[]>;
  /** Asks through the system's own confirmation. */
  delete(ids: string[]): Promise<'confirmed' | 'cancelled'>;
}
