import type { DeviceHint } from '@/domain/battery/device';
import type { BatteryFigures } from '@/domain/battery/figures';
import type { CapacityMethod, DesignSource, Reading, RecordSource } from '@/domain/battery/record';
import type { UsageSpan } from '@/domain/drain/usage';
import { DAY_MS } from '@/domain/time';

/** Everything that the app keeps from one log, bundle or reading. */
export interface Findings {
  kind: 'findings';
  source: RecordSource;
  device: DeviceHint | null;
  figures: BatteryFigures;
  /** With `derived`, the full capacity stays null until the design capacity is known. */
  capacityMethod: CapacityMethod;
  /** Drain in the period that the file is about. */
  usage: UsageSpan[];
  /** Earlier days, which only bundles hold. */
  history: { readings: Reading[]; usage: UsageSpan[] };
  config: { label: string; entries: Record<string, string> } | null;
  /** Sentences for the import summary about what was left out, and why. */
  notes: string[];
}

export function findings(
  found: Pick<Findings, 'source' | 'figures'> & Partial<Findings>,
): Findings {
  return {
    kind: 'findings',
    device: null,
    capacityMethod: 'reported',
    usage: [],
    history: { readings: [], usage: [] },
    config: null,
    notes: [],
    ...found,
  };
}

/** Whether a record can be made, given a design capacity. */
export function tellsWear(found: Findings): boolean {
  return found.figures.fullChargeCapacityMah !== null || found.capacityMethod === 'derived';
}

export type DatedFindings = Findings & { figures: { measuredAt: number } };

/** A file with no date of its own is dated by its import. */
export function withDate(found: Findings, importedAt: number): DatedFindings {
  const measuredAt = found.figures.measuredAt ?? importedAt;
  return { ...found, figures: { ...found.figures, measuredAt } };
}

/** A mistyped year in a hand-made file would stay the latest record for good. */
export function isMisdated({ source, figures }: DatedFindings, now: number): boolean {
  return source === 'plainFile' && figures.measuredAt > now + DAY_MS;
}

export function signatureOf({ device, figures }: Findings): string {
  return device?.signature ?? `design/${figures.designCapacityMah}`;
}

export function statedDesignSource({ source }: Findings): DesignSource {
  return source === 'typed' ? 'typed' : 'file';
}

export function allUsage({ usage, history }: Findings): UsageSpan[] {
  return [...usage, ...history.usage];
}
