import { saveDigest } from '@/db/media-item.repository';
import type { Comparison } from '@/db/media-picture.repository';
import { possibleDuplicates } from '@/domain/media/duplicates';
import { takeFingerprint, THUMBNAIL_SIDE_PX, type Fingerprint } from '@/domain/media/fingerprint';
import { createHashIndex } from '@/domain/media/hash-index';
import type { MediaItem } from '@/domain/media/item';
import { isJudgedByPixels } from '@/domain/media/kinds';
import { candidatesFor, isLink } from '@/domain/media/similarity';
import { SECOND_MS } from '@/domain/time';
import { createComparer, pairOf, type Comparer } from './comparer';
import type { ScanContext } from './context';
import { createAsker, type Ask } from './patience';

// Far longer than a phone should take to decode its largest photo.
const READ_LIMIT_MS = 10 * SECOND_MS;
// 5 MB a second, the pace of a poor memory card.
const SLOWEST_BYTES_PER_MS = 5000;

/** Decodes each photo that has no fingerprint, matches it with those that have, and updates it. */
export async function examinePhotos(scan: ScanContext, items: MediaItem[]): Promise<void> {
  const { photos, pendingPositions, index } = await survey(scan, items);
  const comparer = createComparer(scan.db);
  const ask = createAsker(scan);

  async function examine(position: number): Promise<void> {
    const photo = photos[position]!;
    const fingerprint = await decode(scan, ask, photo);
    if (!fingerprint) {
      scan.unreadable.add(photo.key);
      return;
    }
    const { hash, sharpness, sketch } = fingerprint;
    let comparisons: Comparison[] = [];
    if (sketch) {
      comparer.holdSketch(photo.key, sketch);
      const candidates = candidatesFor(photos, position, index.near(hash));
      comparisons = await compare(scan, comparer, photo, candidates);
      index.add(hash, photo);
    }
    comparer.addPicture({ itemKey: photo.key, ...fingerprint }, comparisons);
    Object.assign(photo, { hash, sharpness, hasSketch: sketch !== null });
  }

  try {
    for (const [doneCount, position] of pendingPositions.entries()) {
      scan.report('examining', doneCount, pendingPositions.length);
      await examine(position);
      await scan.pace();
      await comparer.saveIfDue();
    }
  } finally {
    await comparer.save();
  }
}

/** Stores the digest of each file that may be a copy of another. */
export async function digestLikelyCopies(scan: ScanContext, items: MediaItem[]): Promise<void> {
  const likelyCopies = await possibleDuplicates(items, scan.pace);
  const pending = likelyCopies.filter((item) => !item.digest && !scan.unreadable.has(item.key));
  const ask = createAsker(scan);
  for (const [doneCount, item] of pending.entries()) {
    scan.report('confirming', doneCount, pending.length);
    const limitMs = READ_LIMIT_MS + (item.bytes ?? 0) / SLOWEST_BYTES_PER_MS;
    const digest = await ask(limitMs, () => scan.media.digest(item.id));
    if (digest) await scan.db.write((sql) => saveDigest(sql, item.key, digest));
    else scan.unreadable.add(item.key);
    await scan.pace();
  }
}

async function survey({ pace }: ScanContext, items: MediaItem[]) {
  const photos = [];
  const pendingPositions = [];
  const index = createHashIndex<MediaItem>(items.length);
  for (const item of items) {
    await pace();
    if (!isJudgedByPixels(item)) continue;
    if (item.hash === null) pendingPositions.push(photos.length);
    else if (item.hasSketch) index.add(item.hash, item);
    photos.push(item);
  }
  return { photos, pendingPositions, index };
}

async function decode(scan: ScanContext, ask: Ask, photo: MediaItem): Promise<Fingerprint | null> {
  const read = () => scan.media.greyThumbnail(photo.id, THUMBNAIL_SIDE_PX);
  const pixels = await ask(READ_LIMIT_MS, read);
  await scan.pace();
  return pixels?.length === THUMBNAIL_SIDE_PX ** 2 ? takeFingerprint(pixels, photo) : null;
}

async function compare(
  scan: ScanContext,
  comparer: Comparer,
  photo: MediaItem,
  others: MediaItem[],
) {
  const comparisons = [];
  for (const other of others) {
    await scan.pace();
    const pair = pairOf(photo.key, other.key);
    const likeness = await comparer.measure(pair);
    comparisons.push({ ...pair, likeness, isLink: isLink(photo, other, likeness) });
  }
  return comparisons;
}
