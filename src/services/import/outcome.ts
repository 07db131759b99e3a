import type { BatteryRecord } from '@/domain/battery/record';
import type { Refusal } from '@/domain/import/refusal';

/** What became of one file. */
export type ImportOutcome =
  | {
      kind: 'added';
      reading: { record: BatteryRecord; deviceName: string; historyDays: number } | null;
      configId: string | null;
      notes: string[];
    }
  | { kind: 'duplicate'; addedDrain: boolean }
  | { kind: 'skipped' }
  | Refusal;
