import type { Pace } from '@/domain/pace';
import type { MediaItem } from './item';
import { bestFirst, type Group } from './keeper';

/** For each photo, those that it was compared with and found similar to. */
export type Links = Map<MediaItem, Set<MediaItem>>;

type Resembles = (keeper: MediaItem, photo: MediaItem) => Promise<boolean>;

export function addLink(links: Links, a: MediaItem, b: MediaItem): void {
  if (a === b) return;
  links.set(a, (links.get(a) ?? new Set<MediaItem>()).add(b));
  links.set(b, (links.get(b) ?? new Set<MediaItem>()).add(a));
}

/**
 * Puts each photo in one group at most. Links only suggest members: each must resemble the keeper
 * itself, so a slow pan never becomes one group.
 */
export async function groupSimilar(
  links: Links,
  resembles: Resembles,
  pace: Pace,
): Promise<Group[]> {
  const groups: Group[] = [];
  const placed = new Set<MediaItem>();

  async function gatherAround(keeper: MediaItem): Promise<void> {
    const belongs = async (photo: MediaItem) => !placed.has(photo) && resembles(keeper, photo);
    const others = await reachable(links, keeper, belongs, pace);
    for (const member of [keeper, ...others]) placed.add(member);
    if (others.length > 0) groups.push({ kind: 'similarPhoto', keeper, others });
  }

  for (const start of links.keys()) {
    if (placed.has(start)) continue;
    const cluster = [start, ...(await reachable(links, start, async () => true, pace))];
    for (const photo of bestFirst(cluster, (item) => links.get(item)?.size ?? 0)) {
      if (!placed.has(photo)) await gatherAround(photo);
    }
  }
  return groups;
}

/** Follows links from a photo, through accepted photos only, and asks about each once. */
async function reachable(
  links: Links,
  start: MediaItem,
  accepts: (photo: MediaItem) => Promise<boolean>,
  pace: Pace,
): Promise<MediaItem[]> {
  const asked = new Set([start]);
  const accepted = [start];
  for (let next = 0; next < accepted.length; next++) {
    for (const photo of links.get(accepted[next]!) ?? []) {
      if (asked.has(photo)) continue;
      asked.add(photo);
      if (await accepts(photo)) accepted.push(photo);
      await pace();
    }
  }
  return accepted.slice(1);
}
