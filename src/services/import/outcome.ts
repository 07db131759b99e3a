import type { Backup } from '@/domain/backup/file';
import type { Refusal } from '@/domain/import/refusal';

interface Additions {
  reading: { deviceId: string; historyDays: number } | null;
  addedConfig: boolean;
  notes: string[];
}

/** What became of one file. */
export type ImportOutcome =
  | ({ kind: 'added' } & Additions)
  | {
      kind: 'restored';
      /** How many were added, by the name of one. */
      counts: Record<string, number>;
      settings: Pick<Backup, 'temperatureUnit' | 'byteUnit'>;
    }
  | { kind: 'duplicate'; addedDrain: boolean }
  | { kind: 'skipped' }
  | Refusal;

export function addedOrDuplicate(additions: Additions): ImportOutcome {
  if (additions.reading || additions.addedConfig) return { kind: 'added', ...additions };
  return { kind: 'duplicate', addedDrain: false };
}
