import { range } from 'd3-array';
import type { FileFacts, ListedItem } from '@/domain/media/item';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@/domain/time';
import type { Drawing } from './drawing';
import { drawScene, drawScreen, outOfFocus, retake } from './scenes';

export interface SampleItem extends ListedItem, FileFacts {
  /** Equal for identical files. */
  content: string;
  /** Null for a file that cannot be read. */
  draw: (() => Drawing) | null;
}

const MB = 1e6;

/** A camera photo of the scene with the same number. */
export function samplePhoto(
  number: number,
  takenAt: number,
  changes: Partial<SampleItem> = {},
): SampleItem {
  return {
    id: `item-${number}`,
    type: 'photo',
    fileName: `IMG_${4000 + number}.jpg`,
    takenAt,
    modifiedAt: takenAt,
    widthPx: 4032,
    heightPx: 3024,
    durationMs: null,
    isFavourite: false,
    isScreenCapture: false,
    isCloudOnly: false,
    folder: 'DCIM/Camera/',
    bytes: 2 * MB + ((number * 370_003) % (3 * MB)),
    content: `content-${number}`,
    draw: () => drawScene(number),
    ...changes,
  };
}

/** The item and its identical copies. */
export function withCopies(item: SampleItem, copyCount: number): SampleItem[] {
  const copies = range(1, copyCount + 1).map((copy) => ({
    ...item,
    id: `${item.id}-copy-${copy}`,
    fileName: item.fileName?.replace('.', ` (${copy}).`) ?? null,
    isFavourite: false,
  }));
  return [item, ...copies];
}

/** Shots of one scene, seconds apart, numbered upwards. */
export function sampleBurst(number: number, takenAt: number, count: number): SampleItem[] {
  return range(count).map((shot) =>
    samplePhoto(number + shot, takenAt + shot * 3 * SECOND_MS, {
      draw: () => retake(drawScene(number), shot),
    }),
  );
}

/** Five months of photos and videos that hold every kind of finding. */
export function sampleLibrary(now: number): SampleItem[] {
  const ago = (days: number) => now - days * DAY_MS - (days % 7) * HOUR_MS;
  const items = [
    ...range(1, 13).map((number) => samplePhoto(number, ago(number * 11))),
    ...withCopies(samplePhoto(22, ago(2)), 1),
    ...withCopies(samplePhoto(21, ago(24)), 2),
    ...withCopies(samplePhoto(19, ago(68), { bytes: 12_400_000 }), 1),
    ...sampleBurst(30, ago(1), 4),
    ...sampleBurst(36, ago(19), 3),
    ...sampleBurst(55, ago(51), 2),
    samplePhoto(57, ago(51) + 9 * SECOND_MS, {
      isFavourite: true,
      draw: () => retake(drawScene(55), 2),
    }),
    ...[3, 27, 30, 83].map((days, index) => blurryPhoto(60 + index, ago(days))),
    ...[4, 5, 16, 29, 47, 92].map((days, index) => screenshot(70 + index, ago(days))),
    samplePhoto(82, ago(13), { bytes: 24_800_000, widthPx: 8064, heightPx: 6048 }),
    samplePhoto(83, ago(58), { bytes: 17_300_000, widthPx: 8064, heightPx: 6048 }),
    samplePhoto(84, ago(61), { bytes: 14_100_000, isFavourite: true }),
    samplePhoto(85, ago(140), { isCloudOnly: true }),
    video(90, ago(8), 412, 1240 * MB),
    video(91, ago(74), 233, 688 * MB),
    video(92, ago(40), 18, 41 * MB),
    ...withCopies(video(94, ago(35), 64, 186 * MB), 1),
    screenRecording(95, ago(6), 48, 72 * MB),
    screenRecording(96, ago(64), 131, 204 * MB),
  ];
  return items.sort((a, b) => (a.takenAt ?? 0) - (b.takenAt ?? 0));
}

function blurryPhoto(number: number, takenAt: number): SampleItem {
  return samplePhoto(number, takenAt, { draw: () => outOfFocus(drawScene(number)) });
}

function screenshot(number: number, takenAt: number): SampleItem {
  return samplePhoto(number, takenAt, {
    ...ofTheScreen(number),
    fileName: `IMG_${4000 + number}.png`,
    bytes: 600_000 + number * 9001,
  });
}

function video(number: number, takenAt: number, seconds: number, bytes: number): SampleItem {
  return samplePhoto(number, takenAt, {
    type: 'video',
    fileName: `VID_${4000 + number}.mp4`,
    widthPx: 3840,
    heightPx: 2880,
    durationMs: seconds * SECOND_MS,
    bytes,
  });
}

function screenRecording(number: number, takenAt: number, seconds: number, bytes: number) {
  return { ...video(number, takenAt, seconds, bytes), ...ofTheScreen(number) };
}

/** Even numbers are flagged as on iOS. Odd ones are known only by their folder, as on Android. */
function ofTheScreen(number: number) {
  const isFlagged = number % 2 === 0;
  return {
    isScreenCapture: isFlagged,
    folder: isFlagged ? null : 'Pictures/Screenshots/',
    widthPx: 1179,
    heightPx: 2556,
    draw: () => drawScreen(number),
  };
}
