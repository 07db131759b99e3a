import { readCandidates } from '@/db/media-finding.repository';
import { markStale } from '@/db/media-item.repository';
import {
  holdReason,
  stalenessOf,
  type Candidate,
  type HoldReason,
  type Present,
} from '@/domain/media/deletion';
import type { Space } from '@/domain/media/finding';
import type { ItemVersion } from '@/domain/media/item';
import { spaceOf } from '@/domain/media/selection';
import { SECOND_MS } from '@/domain/time';
import { answerWithin, createPacer } from '../timing';
import type { StorageDeps } from './context';
import { inPages } from './pages';

// Far longer than looking up a page of ids should take.
const CHECK_LIMIT_MS = 20 * SECOND_MS;

/** Each selected id is in exactly one of the three lists. */
export interface DeleteOutcome {
  /** Anything but `done` says why it stopped. Earlier batches may have been deleted by then. */
  status: 'done' | 'cancelled' | 'denied' | 'failed';
  /** Seen to be gone afterwards. */
  deletedIds: string[];
  heldBack: { assetId: string; reason: HoldReason }[];
  /** Cancelled, not reached, or not seen to be gone. */
  remainingIds: string[];
  freed: Space;
}

interface BatchOutcome extends Pick<DeleteOutcome, 'status' | 'heldBack'> {
  deleted: Candidate[];
}

/** Deletes through the system's confirmation, a batch at a time, and stops at the first refusal. */
export async function deleteFindings(
  deps: StorageDeps,
  assetIds: string[],
): Promise<DeleteOutcome> {
  const ids = [...new Set(assetIds)];
  const access = await deps.media.access();
  // Without access, every item would look as if it were gone.
  if (access === 'denied' || access === 'notAsked') return combine(ids, [stopped('denied')]);

  // Read before the first batch, which may dissolve a group and so unmark its keeper.
  const { candidates, unknownIds } = await loadCandidates(deps, ids);
  const heldBack = unknownIds.map((assetId) => ({ assetId, reason: 'changed' as const }));
  const outcomes: BatchOutcome[] = [{ status: 'done', deleted: [], heldBack }];

  for (const batch of inPages(candidates, deps.media.deleteLimit)) {
    const outcome = await deleteBatch(deps, batch);
    outcomes.push(outcome);
    if (outcome.status !== 'done') break;
  }
  return combine(ids, outcomes);
}

async function loadCandidates({ db, clock }: StorageDeps, ids: string[]) {
  const pace = createPacer(clock);
  const candidates = [];
  const unknownIds = [];
  for (const page of inPages(ids)) {
    const found = await db.read((sql) => readCandidates(sql, page));
    const foundIds = new Set(idsOf(found));
    candidates.push(...found);
    unknownIds.push(...page.filter((id) => !foundIds.has(id)));
    await pace();
  }
  return { candidates, unknownIds };
}

async function deleteBatch(deps: StorageDeps, batch: Candidate[]): Promise<BatchOutcome> {
  const involved = batch.flatMap((candidate) => [candidate, ...candidate.keepers]);
  const before = await lookUp(deps, involved);
  if (!before) return stopped('failed');

  const safe = [];
  const heldBack = [];
  for (const candidate of batch) {
    const reason = holdReason(candidate, before);
    if (reason) heldBack.push({ assetId: candidate.id, reason });
    else safe.push(candidate);
  }

  const outcome = await askSystem(deps, safe);
  if (outcome.status !== 'cancelled') await dropStale(deps, involved, before);
  return { ...outcome, heldBack };
}

async function askSystem(deps: StorageDeps, safe: Candidate[]): Promise<BatchOutcome> {
  if (safe.length === 0) return stopped('done');
  const answer = await deps.media.delete(idsOf(safe)).catch(() => 'failed');
  if (answer === 'cancelled') return stopped('cancelled');

  // The system's answer is not proof, and a request that failed may have deleted some.
  const after = await lookUp(deps, safe);
  if (!after) return stopped('failed');
  await dropStale(deps, safe, after);
  const deleted = safe.filter(({ id }) => !after.has(id));
  return { status: deleted.length === safe.length ? 'done' : 'failed', deleted, heldBack: [] };
}

/** Null if the library does not say. */
async function lookUp({ media, clock }: StorageDeps, items: ItemVersion[]) {
  const present: Present = new Map();
  for (const ids of inPages([...new Set(idsOf(items))])) {
    const existing = await answerWithin(clock, CHECK_LIMIT_MS, () => media.existing(ids));
    if (!existing) return null;
    for (const item of existing) present.set(item.id, item);
  }
  return present;
}

function dropStale({ db, clock }: StorageDeps, items: ItemVersion[], present: Present) {
  const pace = createPacer(clock);
  return db.write(async (sql) => {
    for (const staleness of ['gone', 'changed'] as const) {
      const stale = items.filter((item) => stalenessOf(item, present) === staleness);
      for (const page of inPages(stale)) {
        await markStale(sql, idsOf(page), staleness);
        await pace();
      }
    }
  });
}

function combine(ids: string[], outcomes: BatchOutcome[]): DeleteOutcome {
  const deleted = outcomes.flatMap((outcome) => outcome.deleted);
  const heldBack = outcomes.flatMap((outcome) => outcome.heldBack);
  const deletedIds = idsOf(deleted);
  const settled = new Set([...deletedIds, ...heldBack.map((held) => held.assetId)]);
  return {
    status: outcomes.at(-1)?.status ?? 'done',
    deletedIds,
    heldBack,
    remainingIds: ids.filter((id) => !settled.has(id)),
    freed: spaceOf(deleted.map(({ id, bytes }) => ({ assetId: id, bytes }))),
  };
}

function stopped(status: DeleteOutcome['status']): BatchOutcome {
  return { status, deleted: [], heldBack: [] };
}

function idsOf(items: ItemVersion[]): string[] {
  return items.map((item) => item.id);
}
