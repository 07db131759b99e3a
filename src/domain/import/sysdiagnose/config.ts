import { sum } from 'd3-array';
import { z } from 'zod';
import type { FoundConfig } from '@/domain/config/keys';
import { roundTo } from '@/domain/numbers';
import { bytesOf, firstValues, integerOf, nestedValue, textOf } from './ioreg';
import { readPlist } from './plists';

// Memory is sold in powers of two, and storage in powers of ten.
const MEMORY_GB_BYTES = 2 ** 30;
const STORAGE_GB_BYTES = 1e9;
// From the memory of an early watch to beyond the storage of any tablet.
const SIZE_GB = { min: 0.5, max: 16_000 };

/** From `remotectl_dumpstate.txt`. An attached Mac has a later block with the same keys. */
export function readDeviceProperties(text: string): FoundConfig {
  const block = localProperties(text);
  const property = (name: string) => {
    const label = `\t\t${name} => `;
    const value = block.find((line) => line.startsWith(label))?.slice(label.length);
    // Each value is one word. More would be a part of the next line, which can hold a serial.
    return value?.trim().includes(' ') ? null : value;
  };
  return {
    modelId: property('ProductType'),
    modelNumber: property('ModelNumber'),
    codeName: property('HWModel'),
    deviceClass: property('DeviceClass'),
    region: property('RegionInfo'),
    enclosureColour: property('DeviceEnclosureColor'),
    systemVersion: property('OSVersion'),
    build: property('BuildVersion'),
    chipPlatform: property('HardwarePlatform'),
    chipType: property('ChipID'),
    architecture: property('CPUArchitecture'),
    boardType: property('BoardId'),
  };
}

function localProperties(text: string): string[] {
  const lines = text.split('\n');
  const start = lines.findIndex((line) => line.startsWith('Local device'));
  if (start === -1) return [];
  const rest = lines.slice(start + 1);
  const end = rest.findIndex((line) => line.startsWith('\t}') || /^\S/.test(line));
  return end === -1 ? rest : rest.slice(0, end);
}

const versionShape = z.object({
  ProductName: z.string().optional(),
  ProductVersion: z.string().optional(),
  ProductBuildVersion: z.string().optional(),
});

/** From `SystemVersion.plist`. */
export function readSystemVersion(bytes: Uint8Array): FoundConfig {
  const plist = readPlist(bytes, versionShape);
  return {
    systemName: plist?.ProductName,
    systemVersion: plist?.ProductVersion,
    build: plist?.ProductBuildVersion,
  };
}

/** From `IODeviceTree.txt`. The storage's keys are picked singly, as a serial shares their line. */
export async function readDeviceTree(blocks: AsyncIterable<string>): Promise<FoundConfig> {
  const values = await firstValues(
    ['product-name', 'dram-size', 'dram-vendor', 'Controller Characteristics'],
    blocks,
  );
  const storage = (key: string) => nestedValue(values['Controller Characteristics'] ?? '', key);
  return {
    modelName: textOf(values['product-name'] ?? ''),
    memorySize: inGb(littleEndian(bytesOf(values['dram-size'] ?? '')), MEMORY_GB_BYTES),
    memoryMaker: textOf(values['dram-vendor'] ?? ''),
    storageSize: inGb(integerOf(storage('capacity')), STORAGE_GB_BYTES),
    storageMaker: storage('vendor-name'),
    storageChip: storage('nand-marketing-name'),
    storageBitsPerCell: storage('default-bits-per-cell'),
    storageFirmware: storage('firmware-version'),
  };
}

function littleEndian(bytes: number[]): number {
  return sum(bytes, (byte, place) => byte * 256 ** place);
}

function inGb(sizeBytes: number | null, bytesPerGb: number): string | null {
  if (sizeBytes === null) return null;
  const sizeGb = roundTo(sizeBytes / bytesPerGb, 1);
  return sizeGb >= SIZE_GB.min && sizeGb <= SIZE_GB.max ? `${sizeGb} GB` : null;
}
