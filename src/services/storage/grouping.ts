import { readLinkPage, type Pair } from '@/db/media-picture.repository';
import { groupDuplicates } from '@/domain/media/duplicates';
import type { MediaItem } from '@/domain/media/item';
import type { Group } from '@/domain/media/keeper';
import { addLink, groupSimilar, type Links } from '@/domain/media/similar-groups';
import { resemblesKeeper } from '@/domain/media/similarity';
import { createComparer, pairOf } from './comparer';
import type { ScanContext } from './context';
import { PAGE_SIZE, readAllPages } from './pages';

export async function findGroups(scan: ScanContext, items: MediaItem[]): Promise<Group[]> {
  const duplicates = await groupDuplicates(items, scan.pace);
  const links = await loadLinks(scan, await photosByKey(scan, items, duplicates));

  const comparer = createComparer(scan.db);
  async function resembles(keeper: MediaItem, photo: MediaItem): Promise<boolean> {
    if (links.get(keeper)?.has(photo)) return true;
    await comparer.saveIfDue();
    return resemblesKeeper(await comparer.recall(pairOf(keeper.key, photo.key)));
  }

  try {
    return [...duplicates, ...(await groupSimilar(links, resembles, scan.pace))];
  } finally {
    await comparer.save();
  }
}

/** Identical files are one photo, so the key of a copy leads to its keeper. */
async function photosByKey({ pace }: ScanContext, items: MediaItem[], duplicates: Group[]) {
  const byKey = new Map<number, MediaItem>();
  for (const item of items) {
    byKey.set(item.key, item);
    await pace();
  }
  for (const { keeper, others } of duplicates) {
    for (const copy of others) byKey.set(copy.key, keeper);
    await pace();
  }
  return byKey;
}

async function loadLinks({ db, pace }: ScanContext, byKey: Map<number, MediaItem>): Promise<Links> {
  const pairs = await readAllPages<Pair>(pace, (soFar) =>
    db.read((sql) => readLinkPage(sql, soFar.at(-1), PAGE_SIZE)),
  );
  const links: Links = new Map();
  for (const { lowKey, highKey } of pairs) {
    const low = byKey.get(lowKey);
    const high = byKey.get(highKey);
    if (low && high) addLink(links, low, high);
    await pace();
  }
  return links;
}
