import type { MediaFinding, Space } from './finding';

type Selectable = Pick<MediaFinding, 'assetId' | 'isFavourite' | 'isProtected' | 'wasKept'>;
type Sized = Pick<MediaFinding, 'assetId' | 'bytes'>;

/** Whether "Select all" may take it. A favourite can still be picked by hand, a keeper cannot. */
export function isFreeable(finding: Selectable): boolean {
  return !finding.isProtected && !finding.wasKept && !finding.isFavourite;
}

/** The ids that "Select all" takes from findings of one kind or of several. */
export function selectAll(findings: Selectable[]): string[] {
  return [...new Set(findings.filter(isFreeable).map((finding) => finding.assetId))];
}

/** Adds up files as they come. A file found under two kinds counts once. */
export function createSpaceTally() {
  const counted = new Set<string>();
  let knownBytes: number | null = null;
  return {
    add({ assetId, bytes }: Sized): void {
      if (counted.has(assetId)) return;
      counted.add(assetId);
      if (bytes !== null) knownBytes = (knownBytes ?? 0) + bytes;
    },
    total: (): Space => ({ count: counted.size, bytes: counted.size === 0 ? 0 : knownBytes }),
  };
}

export function spaceOf(findings: Sized[]): Space {
  const tally = createSpaceTally();
  findings.forEach(tally.add);
  return tally.total();
}
