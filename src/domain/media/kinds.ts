import type { ListedItem, MeasuredItem } from './item';

/** Kinds whose findings come in groups, each with one keeper. */
export const GROUP_KINDS = ['duplicatePhoto', 'similarPhoto', 'duplicateVideo'] as const;

/** Kinds that are found without opening a file. */
export const METADATA_KINDS = [
  'screenshot',
  'largePhoto',
  'largeVideo',
  'screenRecording',
] as const;

export const FINDING_KINDS = [...GROUP_KINDS, 'blurry', ...METADATA_KINDS] as const;

export type GroupKind = (typeof GROUP_KINDS)[number];
export type FindingKind = (typeof FINDING_KINDS)[number];

// 10 MB and 500 MB, in the decimal megabytes that both systems' settings show.
const LARGE_PHOTO_BYTES = 10e6;
const LARGE_VIDEO_BYTES = 500e6;

// Android has no flag for screen captures, so they are known by the names that makers give them.
const CAPTURE_FOLDER = /(^|\/)screen[ _-]?(shots?|record(er|ings?|s)?|captures?)(\/|$)/i;
const CAPTURE_FILE_NAME = /^screen([ _-]?(shot|record)|-\d)/i;

export function isScreenCapture(item: ListedItem, folder: string | null): boolean {
  return (
    item.isScreenCapture ||
    CAPTURE_FOLDER.test(folder ?? '') ||
    CAPTURE_FILE_NAME.test(item.fileName ?? '')
  );
}

export function metadataKinds(item: MeasuredItem): FindingKind[] {
  // Deleting it would free nothing on the phone and lose the only copy.
  if (item.isCloudOnly) return [];

  const isPhoto = item.type === 'photo';
  const largeBytes = isPhoto ? LARGE_PHOTO_BYTES : LARGE_VIDEO_BYTES;
  const kinds: FindingKind[] = [];
  if (item.isScreenCapture) kinds.push(isPhoto ? 'screenshot' : 'screenRecording');
  if ((item.bytes ?? 0) > largeBytes) kinds.push(isPhoto ? 'largePhoto' : 'largeVideo');
  return kinds;
}

/** Screenshots are left out, because different screens of one app look alike. */
export function isJudgedByPixels(item: MeasuredItem): boolean {
  return item.type === 'photo' && !item.isScreenCapture && !item.isCloudOnly;
}
