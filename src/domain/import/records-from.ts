import { nanoid } from 'nanoid/non-secure';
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
    history: found.history.readings.map((reading): BatteryRecord => ({
      ...toRecord(reading),
      source: 'sysdiagnoseHistory',
    })),
  };
}

/** The stated capacity, or else the share of the design capacity that the system calls health. */
export function fullCapacityMah(figures: BatteryFigures, designCapacityMah: number): number {
  const { fullChargeCapacityMah, systemHealthPct } = figures;
  return fullChargeCapacityMah ?? Math.round((designCapacityMah * Number(systemHealthPct)) / 100);
}

function borrowedDesignSource({ designSource }: Device) {
  return designSource === 'file' ? 'otherFile' : designSource;
}

export function samplesFrom(spans: UsageSpan[], record: BatteryRecord): UsageSample[] {
  const { id: recordId, deviceId } = record;
  return spans.map((span) => ({ ...span, id: nanoid(), recordId, deviceId }));
}
