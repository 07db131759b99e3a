/**
 * All that a configuration may hold, in the order shown. Nothing here tells one unit or owner from
 * another. iOS and Android share a key where it means the same, so that Compare lines them up.
 */
export const CONFIG_KEYS = [
  { key: 'manufacturer', label: 'Manufacturer', group: 'Device' },
  { key: 'brand', label: 'Brand', group: 'Device' },
  { key: 'modelName', label: 'Model', group: 'Device' },
  { key: 'modelId', label: 'Model identifier', group: 'Device' },
  { key: 'modelNumber', label: 'Model number', group: 'Device' },
  { key: 'codeName', label: 'Code name', group: 'Device' },
  { key: 'deviceClass', label: 'Kind of device', group: 'Device' },
  { key: 'region', label: 'Sales region', group: 'Device' },
  { key: 'enclosureColour', label: 'Colour code', group: 'Device' },

  { key: 'systemName', label: 'System', group: 'System' },
  { key: 'systemVersion', label: 'System version', group: 'System' },
  { key: 'build', label: 'Build', group: 'System' },
  { key: 'oneUiVersion', label: 'One UI version', group: 'System' },
  { key: 'miuiVersion', label: 'MIUI version', group: 'System' },
  { key: 'hyperOsVersion', label: 'HyperOS version', group: 'System' },
  { key: 'apiLevel', label: 'API level', group: 'System' },
  { key: 'firstApiLevel', label: 'API level at launch', group: 'System' },
  { key: 'kernelVersion', label: 'Kernel version', group: 'System' },
  { key: 'bootloaderVersion', label: 'Bootloader version', group: 'System' },
  { key: 'basebandVersion', label: 'Modem firmware', group: 'System' },

  { key: 'securityPatch', label: 'Security patch', group: 'Security' },
  { key: 'verifiedBoot', label: 'Verified boot', group: 'Security' },
  { key: 'bootloaderLock', label: 'Bootloader lock', group: 'Security' },
  { key: 'warrantyFuse', label: 'Warranty fuse', group: 'Security' },

  { key: 'chipMaker', label: 'Chip maker', group: 'Hardware' },
  { key: 'chipModel', label: 'Chip', group: 'Hardware' },
  { key: 'chipPlatform', label: 'Chip platform', group: 'Hardware' },
  { key: 'chipType', label: 'Chip type number', group: 'Hardware' },
  { key: 'architecture', label: 'Architecture', group: 'Hardware' },
  { key: 'hardwareName', label: 'Hardware name', group: 'Hardware' },
  { key: 'boardType', label: 'Board type number', group: 'Hardware' },
  { key: 'screenDensity', label: 'Screen density', group: 'Hardware' },

  { key: 'memorySize', label: 'Installed memory', group: 'Memory' },
  { key: 'usableMemory', label: 'Usable memory', group: 'Memory' },
  { key: 'memoryMaker', label: 'Memory maker', group: 'Memory' },
  { key: 'memoryChip', label: 'Memory chip', group: 'Memory' },

  { key: 'storageSize', label: 'Storage size', group: 'Storage' },
  { key: 'storageMaker', label: 'Storage maker', group: 'Storage' },
  { key: 'storageChip', label: 'Storage chip', group: 'Storage' },
  { key: 'storageBitsPerCell', label: 'Bits per cell', group: 'Storage' },
  { key: 'storageFirmware', label: 'Storage firmware', group: 'Storage' },
] as const;

export type ConfigKey = (typeof CONFIG_KEYS)[number]['key'];

/** What a reader found, before `keepAllowed` has passed it. */
export type FoundConfig = Partial<Record<ConfigKey, string | null>>;

// The longest real values are the modem firmware names of dual-SIM phones.
const LONGEST_VALUE_CHARS = 160;
// Control characters and undecodable bytes mean that a line is damaged or has run into the next.
const SIGNS_OF_DAMAGE = /[\u0000-\u001f\ufffd]/;

/** The allow-listed entries that hold one short line of text, in the order of `CONFIG_KEYS`. */
export function keepAllowed(entries: Record<string, unknown>): Record<string, string> {
  const kept: Record<string, string> = {};
  for (const { key } of CONFIG_KEYS) {
    const raw = entries[key];
    const value = typeof raw === 'string' ? raw.trim() : '';
    if (isReadable(value)) kept[key] = value;
  }
  return kept;
}

function isReadable(value: string): boolean {
  return value !== '' && value.length <= LONGEST_VALUE_CHARS && !SIGNS_OF_DAMAGE.test(value);
}
