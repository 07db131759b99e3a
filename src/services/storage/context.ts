import type { Database } from '@/db/database';
import type { Pace } from '@/domain/pace';
import type { Clock } from '@/ports/clock';
import type { MediaLibrary } from '@/ports/media-library';

export interface StorageDeps {
  db: Database;
  media: MediaLibrary;
  clock: Clock;
}

export interface ScanProgress {
  /** In order: reading metadata, decoding photos, taking digests of likely copies, grouping. */
  phase: 'listing' | 'examining' | 'confirming' | 'grouping';
  doneCount: number;
  /** Null while it is not known. */
  totalCount: number | null;
  /** True from the moment that what metadata alone finds is stored and can be shown. */
  hasEarlyResults: boolean;
}

/** What the steps of one scan share. */
export interface ScanContext extends StorageDeps {
  /** Also throws `ScanCancelled` once the user has cancelled. */
  pace: Pace;
  report(phase: ScanProgress['phase'], doneCount: number, totalCount: number | null): void;
  /** The keys of the items that could not be read. */
  unreadable: Set<number>;
  signal: AbortSignal | undefined;
}

/** Unwinds a cancelled scan from any depth. It never leaves `scanLibrary`. */
export class ScanCancelled extends Error {}
