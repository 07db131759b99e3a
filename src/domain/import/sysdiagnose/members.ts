const FILES = [
  { kind: 'services', path: '/ioreg/IOService.txt' },
  { kind: 'deviceTree', path: '/ioreg/IODeviceTree.txt' },
  { kind: 'deviceProperties', path: '/remotectl_dumpstate.txt' },
  { kind: 'systemVersion', path: '/logs/SystemVersion/SystemVersion.plist' },
  { kind: 'batteryHealth', path: '/logs/BatteryHealth/BatteryHealth.log' },
  { kind: 'batteryGraph', path: '/logs/BatteryUIPlist/BatteryUISysdiagnose.plist' },
] as const;

const TABLES = [
  { kind: 'designTable', prefix: '/logs/BatteryBDC/BDC_Once_' },
  { kind: 'dailyTable', prefix: '/logs/BatteryBDC/BDC_Daily_' },
  { kind: 'sampleTable', prefix: '/logs/BatteryBDC/BDC_SBC_' },
] as const;

export type MemberKind = (typeof FILES | typeof TABLES)[number]['kind'];

export interface Member {
  kind: MemberKind;
  /** The path of the sysdiagnose's top folder. Repacking can rename it, nest it or drop it. */
  folder: string;
}

/** What a path in an archive is to a sysdiagnose. Null for the thousands that are not read. */
export function identifyMember(archivePath: string): Member | null {
  const path = `/${archivePath}`;
  if (path.includes('/__MACOSX/')) return null;

  const file = FILES.find((known) => path.endsWith(known.path));
  if (file) return { kind: file.kind, folder: path.slice(0, -file.path.length) };

  if (!path.endsWith('.csv')) return null;
  const table = TABLES.find((known) => path.includes(known.prefix));
  return table ? { kind: table.kind, folder: path.slice(0, path.indexOf(table.prefix)) } : null;
}
