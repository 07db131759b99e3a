import type { CycleFall, DatedFigures } from '@/domain/battery/continuity';
import type { DeviceChoice, DeviceChoices } from '@/domain/battery/device-choices';

export interface WhoseQuestion {
  kind: 'whose';
  figures: DatedFigures;
  modelName: string | null;
  choices: DeviceChoices;
}

export type YesNoQuestion =
  | { kind: 'saveDuplicate'; deviceName: string; measuredAt: number; hasNewDrain: boolean }
  | { kind: 'batteryReplaced'; deviceName: string; fall: CycleFall }
  | { kind: 'samePhone' };

/** How an import asks the user what a file cannot tell. Cancelling the import rejects. */
export interface Asker {
  /** Null skips the file. */
  chooseDevice(question: WhoseQuestion): Promise<DeviceChoice | null>;
  confirm(question: YesNoQuestion): Promise<boolean>;
}
