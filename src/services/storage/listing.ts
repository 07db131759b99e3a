import { insertItems, readItemPage, removeItems, saveFavourite } from '@/db/media-item.repository';
import type { FileFacts, ListedItem, MeasuredItem, MediaItem } from '@/domain/media/item';
import { isScreenCapture } from '@/domain/media/kinds';
import { SECOND_MS } from '@/domain/time';
import type { Sql } from '@/ports/sql';
import type { ScanContext } from './context';
import { inPages, PAGE_SIZE, readAllPages } from './pages';
import { createAsker, type Ask } from './patience';

// Far longer than a page should take, even on iOS, which looks up sizes item by item.
const LIST_LIMIT_MS = 60 * SECOND_MS;
const DESCRIBE_LIMIT_MS = 15 * SECOND_MS;

type Cache = Map<string, MediaItem>;

/** Newest first. */
export function loadItems({ db, pace }: ScanContext): Promise<MediaItem[]> {
  return readAllPages(pace, ({ length }) => db.read((sql) => readItemPage(sql, length, PAGE_SIZE)));
}

/** Brings the cache in line with the library. What is known of an unchanged item is kept. */
export async function syncItems(scan: ScanContext): Promise<void> {
  const cache: Cache = new Map();
  for (const item of await loadItems(scan)) {
    cache.set(item.id, item);
    await scan.pace();
  }

  const ask = createAsker(scan);
  let listedCount = 0;
  await forEachListedPage(scan, async (listed) => {
    const measured = await measure(scan, ask, listed, cache);
    await scan.pace();
    await scan.db.write((sql) => savePage(sql, measured, cache));
    for (const { id } of listed) cache.delete(id);
    listedCount += listed.length;
    scan.report('listing', listedCount, null);
  });

  const unlistedKeys = Array.from(cache.values(), (item) => item.key);
  for (const keys of inPages(unlistedKeys)) {
    await scan.db.write((sql) => removeItems(sql, keys));
    await scan.pace();
  }
}

async function forEachListedPage(scan: ScanContext, visit: (page: ListedItem[]) => Promise<void>) {
  const ask = createAsker(scan);
  const seen = new Set<string>();
  let offset = 0;
  while (true) {
    const page = await ask(LIST_LIMIT_MS, () => scan.media.list(offset, PAGE_SIZE));
    if (!page) throw new Error('The photo library could not be listed.');
    if (page.length === 0) return;
    offset += page.length;

    // A photo that is added meanwhile shifts the pages, and an item then comes twice.
    const unseen = page.filter(({ id }) => !seen.has(id));
    for (const { id } of unseen) seen.add(id);
    await visit(unseen);
    await scan.pace();
  }
}

async function measure(
  { media }: ScanContext,
  ask: Ask,
  listed: ListedItem[],
  cache: Cache,
): Promise<MeasuredItem[]> {
  // Asked at every scan, because iOS moves a file to the cloud without changing its date.
  const ids = listed.map((item) => item.id);
  const described = await ask(DESCRIBE_LIMIT_MS, () => media.describe(ids));
  const factsById = new Map(described?.map((facts) => [facts.id, facts]));

  return listed.map((item) => {
    const facts = factsById.get(item.id);
    const cached = cache.get(item.id);
    if (!facts && cached?.modifiedAt === item.modifiedAt) return withCachedFacts(item, cached);
    return withFacts(item, facts);
  });
}

function withFacts(item: ListedItem, facts: FileFacts | undefined): MeasuredItem {
  return {
    ...item,
    isScreenCapture: isScreenCapture(item, facts?.folder ?? null),
    isCloudOnly: facts?.isCloudOnly ?? false,
    bytes: facts?.bytes ?? null,
  };
}

function withCachedFacts(item: ListedItem, cached: MediaItem): MeasuredItem {
  const { isCloudOnly, bytes } = cached;
  return { ...item, isScreenCapture: cached.isScreenCapture, isCloudOnly, bytes };
}

async function savePage(sql: Sql, items: MeasuredItem[], cache: Cache): Promise<void> {
  const outdatedKeys = [];
  const fresh = [];
  for (const item of items) {
    const cached = cache.get(item.id);
    if (!cached || hasChanged(cached, item)) {
      if (cached) outdatedKeys.push(cached.key);
      fresh.push({
        ...item,
        rankAmongSimilar: cached?.rankAmongSimilar ?? 0,
        rankAmongCopies: cached?.rankAmongCopies ?? 0,
        wasKept: cached?.wasKept ?? false,
      });
    } else if (cached.isFavourite !== item.isFavourite) {
      await saveFavourite(sql, item.id, item.isFavourite);
    }
  }
  await removeItems(sql, outdatedKeys);
  await insertItems(sql, fresh);
}

function hasChanged(cached: MediaItem, item: MeasuredItem): boolean {
  return (
    cached.staleness !== null ||
    cached.modifiedAt !== item.modifiedAt ||
    cached.takenAt !== item.takenAt ||
    cached.fileName !== item.fileName ||
    cached.bytes !== item.bytes ||
    cached.isCloudOnly !== item.isCloudOnly ||
    cached.isScreenCapture !== item.isScreenCapture
  );
}
