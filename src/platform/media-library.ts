import {
  Asset,
  AssetField,
  getPermissionsAsync,
  MediaSubtype,
  MediaType,
  Query,
  requestPermissionsAsync,
  type AssetMetadata,
  type GranularPermission,
  type PermissionResponse,
} from 'expo-media-library';
import { Platform } from 'react-native';
import type { ItemVersion, ListedItem } from '@/domain/media/item';
import { SECOND_MS } from '@/domain/time';
import type { MediaAccess, MediaLibrary } from '@/ports/media-library';
import { MediaFacts } from '../../modules/media-facts';

// Without this list, Android asks for audio too.
const PHOTOS_AND_VIDEOS: GranularPermission[] = ['photo', 'video'];
// Android refuses over 2,000. Half leaves room in the 1 MB that a request may take.
const DELETE_LIMIT = 1000;
const SEARCH_PAGE_SIZE = 500;
// A cancel arrives as an error: PHPhotosError.userCancelled on iOS, a refusal on Android.
const CANCEL_MESSAGE = /\b3072\b|didn't grant write permission/;
const ANDROID_PHOTO_ID = /^content:\/\/.*\/images\//;

export const mediaLibrary: MediaLibrary = {
  deletesPermanently: Platform.OS === 'android',
  deleteLimit: DELETE_LIMIT,

  async access() {
    const response = await getPermissionsAsync(false, PHOTOS_AND_VIDEOS);
    return response.status === 'undetermined' ? 'notAsked' : toAccess(response);
  },

  requestAccess: async () => toAccess(await requestPermissionsAsync(false, PHOTOS_AND_VIDEOS)),

  list,

  async describe(ids) {
    const described = (await MediaFacts?.describe(ids)) ?? [];
    return described.map((facts) => ({
      id: facts.id,
      // Both systems give 0 for a size that they have not learnt yet.
      bytes: facts.bytes || null,
      folder: facts.folder ?? null,
      isCloudOnly: facts.isLocal === false,
    }));
  },

  greyThumbnail: async (id, sidePx) => (await MediaFacts?.greyThumbnail(id, sidePx)) ?? null,

  digest: async (id) => (await MediaFacts?.digest(id)) ?? null,

  async previewUri(id, sidePx) {
    // An Image shows an Android photo by its id. Given an iOS id, it would download from iCloud.
    if (ANDROID_PHOTO_ID.test(id)) return id;
    return (await MediaFacts?.preview(id, Math.round(sidePx)).catch(() => null)) ?? null;
  },

  async existing(ids) {
    if (!MediaFacts) return searchListing(new Set(ids));
    const described = await MediaFacts.describe(ids);
    return described.map(({ id, isFavourite, modifiedSeconds }) => ({
      id,
      isFavourite,
      // Rounded as the listing rounds it, or every item would look edited.
      modifiedAt: modifiedSeconds ? Math.round(modifiedSeconds * SECOND_MS) : null,
    }));
  },

  async delete(ids) {
    try {
      await Asset.delete(ids.map((id) => new Asset(id)));
      return 'confirmed';
    } catch (error) {
      if (CANCEL_MESSAGE.test(String(error))) return 'cancelled';
      throw error;
    }
  },
};

function toAccess({ granted, accessPrivileges }: PermissionResponse): MediaAccess {
  if (!granted) return 'denied';
  return accessPrivileges === 'limited' ? 'limited' : 'granted';
}

async function list(offset: number, limit: number): Promise<ListedItem[]> {
  const assets = await new Query()
    .within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO])
    .orderBy({ key: AssetField.CREATION_TIME, ascending: true })
    // Many Android files have no capture date, and pages need an order among those too.
    .orderBy({ key: AssetField.MODIFICATION_TIME, ascending: true })
    .offset(offset)
    .limit(limit)
    .exeForMetadata();
  return assets.map(toListedItem);
}

function toListedItem(asset: AssetMetadata): ListedItem {
  const subtypes = asset.mediaSubtypes ?? [];
  return {
    id: asset.id,
    type: asset.mediaType === MediaType.VIDEO ? 'video' : 'photo',
    fileName: asset.filename ?? null,
    takenAt: asset.creationTime ?? asset.modificationTime ?? null,
    modifiedAt: asset.modificationTime || null,
    widthPx: asset.width || null,
    heightPx: asset.height || null,
    durationMs: asset.duration ?? null,
    isFavourite: asset.isFavorite,
    isScreenCapture:
      subtypes.includes(MediaSubtype.SCREENSHOT) ||
      subtypes.includes(MediaSubtype.SCREEN_RECORDING),
  };
}

/** Slow, but an Asset's own getters cannot tell a missing or binned item on Android. */
async function searchListing(ids: Set<string>): Promise<ItemVersion[]> {
  const found = new Map<string, ItemVersion>();
  let offset = 0;
  while (found.size < ids.size) {
    const page = await list(offset, SEARCH_PAGE_SIZE);
    if (page.length === 0) break;
    offset += page.length;
    for (const item of page) if (ids.has(item.id)) found.set(item.id, item);
  }
  return [...found.values()];
}
