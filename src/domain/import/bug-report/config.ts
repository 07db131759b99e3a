import { keepAllowed, type FoundConfig } from '@/domain/config/keys';
import type { Excerpts } from './excerpts';
import { linesWith, numberIn } from './lines';

const KB_PER_GB = 1024 * 1024;

const BOOT_STATES = new Map([
  ['green', 'Maker’s system (green)'],
  ['yellow', 'Custom system (yellow)'],
  ['orange', 'Not checked (orange)'],
  ['red', 'Failed (red)'],
]);
const LOCK_STATES = new Map([
  ['0', 'Unlocked'],
  ['1', 'Locked'],
]);
const FUSE_STATES = new Map([
  ['0', 'Intact'],
  ['1', 'Tripped'],
]);

/** The value in `[name]: [value]`. The whole name must match, as a prefix lets serials through. */
export function systemProperty(excerpts: Excerpts, name: string): string | null {
  const line = linesWith(excerpts.properties, [`[${name}]: [`])[0]?.text ?? '';
  const [, foundName, value] = /^\[([^\]]+)\]: \[([^[\]]+)\]$/.exec(line) ?? [];
  return foundName === name && value !== undefined && value !== 'unknown' ? value : null;
}

export function configEntries(excerpts: Excerpts): Record<string, string> {
  const property = (name: string) => systemProperty(excerpts, name);
  const systemVersion = property('ro.build.version.release');
  const densityDpi = property('ro.sf.lcd_density');
  const memoryKb = numberIn(excerpts.memory, /^MemTotal: +(\d{6,9}) kB/m);

  return keepAllowed({
    manufacturer: property('ro.product.manufacturer'),
    brand: property('ro.product.brand'),
    modelName: property('ro.product.marketname'),
    modelId: property('ro.product.model'),
    modelNumber: property('ro.boot.hardware.sku'),
    codeName: property('ro.product.device'),
    systemName: systemVersion === null ? null : 'Android',
    systemVersion,
    build: property('ro.build.id'),
    oneUiVersion: property('ro.build.version.oneui'),
    miuiVersion: property('ro.miui.ui.version.name'),
    hyperOsVersion: property('ro.mi.os.version.name'),
    apiLevel: property('ro.build.version.sdk'),
    firstApiLevel: property('ro.product.first_api_level'),
    kernelVersion: /Linux version (\d+(?:\.\d+)+)/.exec(excerpts.header)?.[1],
    bootloaderVersion: property('ro.bootloader'),
    basebandVersion: property('gsm.version.baseband'),
    securityPatch: property('ro.build.version.security_patch'),
    verifiedBoot: inWords(property('ro.boot.verifiedbootstate'), BOOT_STATES),
    bootloaderLock: inWords(property('ro.boot.flash.locked'), LOCK_STATES),
    warrantyFuse: inWords(property('ro.boot.warranty_bit'), FUSE_STATES),
    chipMaker: property('ro.soc.manufacturer'),
    chipModel: property('ro.soc.model'),
    chipPlatform: property('ro.board.platform'),
    architecture: property('ro.product.cpu.abi'),
    hardwareName: property('ro.hardware'),
    screenDensity: densityDpi === null ? null : `${densityDpi} dpi`,
    usableMemory: memoryKb === null ? null : `${(memoryKb / KB_PER_GB).toFixed(1)} GB`,
    memoryChip: property('ro.boot.hardware.ddr'),
    storageChip: property('ro.boot.hardware.ufs'),
  } satisfies FoundConfig);
}

function inWords(code: string | null, words: Map<string, string>): string | null {
  return code === null ? null : (words.get(code) ?? code);
}
