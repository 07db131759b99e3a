import type { ItemVersion, Staleness } from './item';

/** A selected item as the scan saw it, with the keepers that make it safe to delete. */
export interface Candidate extends ItemVersion {
  bytes: number | null;
  keepers: ItemVersion[];
}

/**
 * `gone` and `changed` are about the item: it no longer exists, or since the scan it was edited,
 * made a favourite or ceased to be a finding.
 */
export type HoldReason = Staleness | 'isKeeper' | 'keeperGone' | 'keeperChanged';

/** The items that exist now, by id. */
export type Present = Map<string, ItemVersion>;

export function stalenessOf(scanned: ItemVersion, present: Present): Staleness | null {
  const now = present.get(scanned.id);
  if (!now) return 'gone';
  const isNewFavourite = now.isFavourite && !scanned.isFavourite;
  return now.modifiedAt !== scanned.modifiedAt || isNewFavourite ? 'changed' : null;
}

/** Why an item must not be deleted, or null if it may be. */
export function holdReason(candidate: Candidate, present: Present): HoldReason | null {
  if (candidate.keepers.some((keeper) => keeper.id === candidate.id)) return 'isKeeper';

  const own = stalenessOf(candidate, present);
  if (own) return own;

  const ofKeepers = candidate.keepers.map((keeper) => stalenessOf(keeper, present));
  if (ofKeepers.includes('gone')) return 'keeperGone';
  return ofKeepers.includes('changed') ? 'keeperChanged' : null;
}
