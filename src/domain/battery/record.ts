import type { BatteryFigures } from './figures';

export const RECORD_SOURCES = [
  'analyticsLog',
  'legacyLog',
  'plainFile',
  'sysdiagnose',
  'sysdiagnoseHistory',
  'bugReport',
  'thisPhone',
  'typed',
] as const;
export type RecordSource = (typeof RECORD_SOURCES)[number];

/** `otherFile` is an earlier file from the same device. */
export const DESIGN_SOURCES = ['file', 'otherFile', 'modelTable', 'typed'] as const;
export type DesignSource = (typeof DESIGN_SOURCES)[number];

/**
 * How the full charge capacity was obtained: stated by the source, worked out from the system's
 * health percentage, or estimated from the charge counter and the level.
 */
export const CAPACITY_METHODS = ['reported', 'derived', 'estimated'] as const;
export type CapacityMethod = (typeof CAPACITY_METHODS)[number];

/** Figures with enough in them to be saved once the design capacity is known. */
export interface Reading extends BatteryFigures {
  measuredAt: number;
  fullChargeCapacityMah: number;
}

export interface BatteryRecord extends Reading {
  id: string;
  deviceId: string;
  importedAt: number;
  source: RecordSource;
  sourceFileName: string;
  /** The `DeviceHint.signature` of its file, by which later files find the same device. */
  signature: string | null;
  designCapacityMah: number;
  designSource: DesignSource;
  capacityMethod: CapacityMethod;
}
