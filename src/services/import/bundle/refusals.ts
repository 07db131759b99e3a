import { noBatteryData, refusal, type Refusal } from '@/domain/import/refusal';
import type { ArchiveProblem } from '@/ports/archives';

const TOO_LARGE = 'This file is too large.';
const USE_THE_ORIGINAL = 'Import the sysdiagnose or bug report just as the phone made it.';

export const REFUSALS: Record<ArchiveProblem | 'empty', Refusal> = {
  damaged: noBatteryData(
    'The archive is cut off or damaged. Wait until the phone has finished making it, then save or share it again.',
  ),
  unrelated: noBatteryData(
    'This archive is not a sysdiagnose or a bug report. Look for a file whose name starts with “sysdiagnose”, “bugreport” or “dumpState”.',
  ),
  empty: noBatteryData(
    'The report holds nothing about the battery or the device, and may be cut off. Make a new one and import that.',
  ),
  encrypted: refusal(
    'This archive is locked.',
    `It is encrypted with a password. ${USE_THE_ORIGINAL}`,
  ),
  unsafePath: refusal(
    'This archive is not safe to open.',
    `A file in it has an unsafe path that leads outside the archive. ${USE_THE_ORIGINAL}`,
  ),
  diskFull: refusal(
    'There is not enough free space.',
    'The storage is too full to unpack this archive. Free some space, then import it again.',
  ),
  tooLargePacked: refusal(TOO_LARGE, `A diagnosis bundle can be up to 1 GB. ${USE_THE_ORIGINAL}`),
  tooLargeUnpacked: refusal(TOO_LARGE, `It unpacks to more than 8 GB. ${USE_THE_ORIGINAL}`),
  memberTooLarge: refusal(
    TOO_LARGE,
    `A part of it is far larger than any that a phone writes. ${USE_THE_ORIGINAL}`,
  ),
};
