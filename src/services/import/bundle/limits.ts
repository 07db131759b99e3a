import type { MemberKind } from '@/domain/import/sysdiagnose/members';

// Binary units, so that a file that any system shows as 1 GB passes.
const MB = 1024 * 1024;
const GB = 1024 * MB;

// A real sysdiagnose takes up to 500 MB, and a few times that unpacked.
export const LARGEST_PACKED_BYTES = GB;
export const LARGEST_UNPACKED_BYTES = 8 * GB;

// A member that is streamed may be as large as a file that is imported bare.
export const LARGEST_MEMBER_BYTES = LARGEST_PACKED_BYTES;

// Each is many times the real size. All but the first two are held in memory whole.
export const LARGEST_SYSDIAGNOSE_MEMBER_BYTES: Record<MemberKind, number> = {
  services: 256 * MB,
  deviceTree: 256 * MB,
  deviceProperties: MB,
  systemVersion: MB,
  batteryHealth: MB,
  batteryGraph: 16 * MB,
  designTable: MB,
  dailyTable: MB,
  sampleTable: 16 * MB,
};

// The history gains about two rows a day, so this is decades of it.
export const MOST_HISTORY_ROWS = 30_000;

/** Whether unpacking a member with this path could write outside the folder meant for it. */
export function isUnsafePath(path: string): boolean {
  const slashed = path.replaceAll('\\', '/');
  const isAbsolute = slashed.startsWith('/') || slashed.startsWith(':/', 1);
  return isAbsolute || `/${slashed}/`.includes('/../');
}
