import type { MediaType } from './item';
import type { FindingKind } from './kinds';

export interface MediaFinding {
  assetId: string;
  kind: FindingKind;
  /** Null in kinds without groups. It stays the same when the keeper changes. */
  groupKey: string | null;
  /** `YYYY-MM`, or null without a date. A group lies in the month of its newest member. */
  month: string | null;
  bytes: number | null;
  type: MediaType;
  fileName: string | null;
  takenAt: number | null;
  widthPx: number | null;
  heightPx: number | null;
  durationMs: number | null;
  isFavourite: boolean;
  /** The keeper of this finding's own group. */
  isKeeper: boolean;
  /** The keeper of a group of any kind. It cannot be deleted while that group lasts. */
  isProtected: boolean;
  /** Others were deleted because this one stayed, so only a tap of its own can select it. */
  wasKept: boolean;
}

export interface FindingGroup {
  groupKey: string | null;
  findings: MediaFinding[];
}

/** In a kind without groups, a month has one group, whose key is null. */
export interface FindingMonth {
  month: string | null;
  groups: FindingGroup[];
}

/** Some files, each counted once. */
export interface Space {
  count: number;
  /** The sum of the known sizes. Null when there are files and no size is known. */
  bytes: number | null;
}

export interface ScanRecord {
  scannedAt: number;
  isComplete: boolean;
  /** Only the photos that the user chose were scanned. */
  isLimited: boolean;
  itemCount: number;
  scannedCount: number;
  /** Cloud-only or unreadable. */
  skippedCount: number;
}

export interface LibraryUsage {
  photosBytes: number | null;
  videosBytes: number | null;
}

export interface ScanSummary extends ScanRecord, LibraryUsage {
  /** `foundCount` includes the keepers and favourites that `freeable` leaves out. */
  kinds: Record<FindingKind, { foundCount: number; freeable: Space }>;
  freeable: Space;
}

/** Findings must arrive in the order in which they are shown. */
export function appendByMonth(months: FindingMonth[], finding: MediaFinding): void {
  let month = months.at(-1);
  if (month?.month !== finding.month) {
    month = { month: finding.month, groups: [] };
    months.push(month);
  }
  const group = month.groups.at(-1);
  if (group?.groupKey === finding.groupKey) group.findings.push(finding);
  else month.groups.push({ groupKey: finding.groupKey, findings: [finding] });
}
