import type { Pace } from '@/domain/pace';
import { localDay } from '../time';
import type { MediaItem } from './item';
import type { Group } from './keeper';
import { metadataKinds, type FindingKind } from './kinds';
import { isBlurry } from './sharpness';

/** Where an item appears among the findings. */
export interface Placement {
  kind: FindingKind;
  itemKey: number;
  keeperKey: number | null;
  groupKey: string | null;
  month: string | null;
}

/** Takes items newest first, and gives their findings in the order in which they are shown. */
export async function placeFindings(
  items: MediaItem[],
  groups: Group[],
  pace: Pace,
): Promise<Placement[]> {
  const groupsByMember = new Map<MediaItem, Group[]>();
  for (const group of groups) {
    for (const member of [group.keeper, ...group.others]) {
      groupsByMember.set(member, [...(groupsByMember.get(member) ?? []), group]);
    }
    await pace();
  }

  const placements: Placement[] = [];
  const unplaced = new Set(groups);
  for (const item of items) {
    placements.push(...placeAlone(item));
    for (const group of groupsByMember.get(item) ?? []) {
      if (!unplaced.delete(group)) continue;
      for (const placement of placeGroup(group, monthOf(item))) placements.push(placement);
    }
    await pace();
  }
  return placements;
}

function placeAlone(item: MediaItem): Placement[] {
  const kinds = metadataKinds(item);
  if (isBlurry(item.sharpness)) kinds.push('blurry');
  return kinds.map((kind) => ({
    kind,
    itemKey: item.key,
    keeperKey: null,
    groupKey: null,
    month: monthOf(item),
  }));
}

function placeGroup({ kind, keeper, others }: Group, month: string | null): Placement[] {
  const groupKey = `${kind}-${keeper.key}`;
  return [keeper, ...others].map((member) => ({
    kind,
    itemKey: member.key,
    keeperKey: keeper.key,
    groupKey,
    month,
  }));
}

function monthOf({ takenAt }: MediaItem): string | null {
  return takenAt === null ? null : localDay(takenAt).slice(0, 'YYYY-MM'.length);
}
