import type { Phone } from '@/domain/phone';
import type { Archives } from './archives';
import type { BatterySource } from './battery';
import type { Clock } from './clock';
import type { FilePicker, Files, ShareInbox, ShareSheet } from './files';
import type { Hardware } from './hardware';
import type { KeyValueStore } from './key-value';
import type { MediaLibrary } from './media-library';
import type { MonitorSource } from './monitor';
import type { DatabaseFile } from './sql';
import type { System } from './system';

/** Everything that the app needs from the phone. An entry point hands it to `<App>`. */
export interface Ports extends Hardware {
  phone: Phone;
  system: System;
  clock: Clock;
  databaseFile: DatabaseFile;
  keyValue: KeyValueStore;
  files: Files;
  archives: Archives;
  picker: FilePicker;
  inbox: ShareInbox;
  shareSheet: ShareSheet;
  battery: BatterySource;
  monitor: MonitorSource;
  media: MediaLibrary;
}
