import { nanoid } from 'nanoid/non-secure';
import { isCopiedCapacity } from '@/domain/battery/android-values';
import { capacitiesAgree, disagreement } from '@/domain/battery/health';
import type { Device } from '@/domain/battery/device';
import type { DatedFigures } from '@/domain/battery/continuity';
import type { BatteryFigures } from '@/domain/battery/figures';
import type { BatteryRecord } from '@/domain/battery/record';
import type { UsageSample, UsageSpan } from '@/domain/drain/usage';
import { signatureOf, statedDesignSource, type DatedFindings } from './findings';

export interface Origin {
  sourceFileName: string;
  importedAt: number;
}

/** The records of one file: its own reading, and one for each day of a bundle's history. */
export function recordsFrom(found: DatedFindings, device: Device, origin: Origin) {
  function toRecord(figures: DatedFigures): BatteryRecord {
    const statesDesign = figures.designCapacityMah !== null;
    const designCapacityMah = figures.designCapacityMah ?? device.designCapacityMah;
    return {
      ...figures,
      ...origin,
      id: nanoid(),
      deviceId: device.id,
      source: found.source,
      signature: signatureOf(found),
      designCapacityMah,
      designSource: statesDesign ? statedDesignSource(found) : borrowedDesignSource(device),
      fullChargeCapacityMah: fullCapacityMah(figures, designCapacityMah),
      capacityMethod: found.capacityMethod,
    };
  }

  return {
    record: toRecord(found.figures),
    history: found.history.readings
      .map((reading): BatteryRecord => ({
        ...toRecord(reading),
        source: 'sysdiagnoseHistory',
      }))
      .filter(capacitiesAgree),
  };
}

/** The stated capacity, or else the share of the design capacity that the system calls health. */
export function fullCapacityMah(figures: BatteryFigures, designCapacityMah: number): number {
  const { fullChargeCapacityMah, systemHealthPct } = figures;
  return fullChargeCapacityMah ?? Math.round((designCapacityMah * Number(systemHealthPct)) / 100);
}

/** Why a file that states no design capacity cannot become a record with this one, if it cannot. */
export function objectionTo({ source, figures }: DatedFindings, designCapacityMah: number) {
  if (figures.designCapacityMah !== null) return null;
  const capacities = {
    designCapacityMah,
    fullChargeCapacityMah: fullCapacityMah(figures, designCapacityMah),
  };
  if (source === 'bugReport' && isCopiedCapacity({ ...figures, ...capacities })) {
    return 'This phone only repeats its design capacity, so it tells nothing about wear.';
  }
  return capacitiesAgree(capacities) ? null : disagreement(capacities);
}

function borrowedDesignSource({ designSource }: Device) {
  return designSource === 'file' ? 'otherFile' : designSource;
}

export function samplesFrom(spans: UsageSpan[], record: BatteryRecord): UsageSample[] {
  const { id: recordId, deviceId } = record;
  return spans.map((span) => ({ ...span, id: nanoid(), recordId, deviceId }));
}
