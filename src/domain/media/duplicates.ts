import { sort } from 'd3-array';
import type { Pace } from '@/domain/pace';
import type { MediaItem } from './item';
import { bestFirst, type Group } from './keeper';

/** The files that share their size and pixel hash with another, and so are worth a digest. */
export async function possibleDuplicates(items: MediaItem[], pace: Pace): Promise<MediaItem[]> {
  return (await setsSharing(items, outwardLook, pace)).flat();
}

export async function groupDuplicates(items: MediaItem[], pace: Pace): Promise<Group[]> {
  const groups: Group[] = [];
  for (const copies of await setsSharing(items, content, pace)) {
    const [keeper, ...others] = sort(bestFirst(copies), (copy) => -copy.rankAmongCopies);
    if (!keeper) continue;
    const kind = keeper.type === 'photo' ? 'duplicatePhoto' : 'duplicateVideo';
    groups.push({ kind, keeper, others });
    await pace();
  }
  return groups;
}

/** Videos and screenshots are not decoded and have no hash. Their digest alone decides. */
function outwardLook(item: MediaItem): string | null {
  if (!item.bytes || item.isCloudOnly) return null;
  return `${item.type} ${item.bytes} ${item.hash}`;
}

function content(item: MediaItem): string | null {
  if (item.digest === null) return null;
  const look = outwardLook(item);
  return look && `${look} ${item.digest}`;
}

async function setsSharing(
  items: MediaItem[],
  traitOf: (item: MediaItem) => string | null,
  pace: Pace,
): Promise<MediaItem[][]> {
  const byTrait = new Map<string, MediaItem[]>();
  const shared = [];
  for (const item of items) {
    await pace();
    const trait = traitOf(item);
    if (trait === null) continue;
    const set = byTrait.get(trait) ?? [];
    byTrait.set(trait, set);
    set.push(item);
    if (set.length === 2) shared.push(set);
  }
  return shared;
}
