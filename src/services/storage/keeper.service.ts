import {
  promoteMember,
  readMemberKeys,
  readMembership,
  removeMembers,
  swapMember,
  type Membership,
} from '@/db/media-finding.repository';
import { rankFirstAmongCopies, rankFirstAmongSimilar } from '@/db/media-item.repository';
import type { GroupKind } from '@/domain/media/kinds';
import { resemblesKeeper } from '@/domain/media/similarity';
import type { Pace } from '@/domain/pace';
import type { Sql } from '@/ports/sql';
import { createPacer } from '../timing';
import { createComparer, pairOf } from './comparer';
import type { StorageDeps } from './context';

/** `leftCount` photos do not resemble the new keeper, and so have left the group. */
export type KeeperOutcome = { status: 'changed'; leftCount: number } | { status: 'notInGroup' };

/** Makes an item the keeper of its group of one kind. Later scans remember the choice. */
export function changeKeeper(
  { db, clock }: StorageDeps,
  kind: GroupKind,
  assetId: string,
): Promise<KeeperOutcome> {
  return db.write(async (sql) => {
    const member = await readMembership(sql, kind, assetId);
    if (!member) return { status: 'notInGroup' };

    let leftCount = 0;
    if (kind === 'similarPhoto') {
      await rankFirstAmongSimilar(sql, member.itemKey);
      leftCount = await removeUnlikeMembers(sql, member, createPacer(clock));
    } else {
      await rankFirstAmongCopies(sql, member.itemKey, member.keeperKey);
      // Among similar photos, identical files appear once, as their keeper.
      await swapMember(sql, 'similarPhoto', member.keeperKey, member.itemKey);
    }
    await promoteMember(sql, member);
    return { status: 'changed', leftCount };
  });
}

async function removeUnlikeMembers(sql: Sql, chosen: Membership, pace: Pace): Promise<number> {
  // It reads inside this transaction. It is never saved: a running scan may store the same pairs.
  const comparer = createComparer({ read: (work) => work(sql), write: (work) => work(sql) });
  const otherKeys = (await readMemberKeys(sql, chosen)).filter((key) => key !== chosen.itemKey);
  const unlikeKeys = [];
  for (const key of otherKeys) {
    const likeness = await comparer.recall(pairOf(chosen.itemKey, key));
    if (!resemblesKeeper(likeness)) unlikeKeys.push(key);
    await pace();
  }
  await removeMembers(sql, chosen.kind, unlikeKeys);

  const isAlone = unlikeKeys.length === otherKeys.length;
  if (isAlone) await removeMembers(sql, chosen.kind, [chosen.itemKey]);
  return unlikeKeys.length;
}
