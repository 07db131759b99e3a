import type { Ports } from '@/ports';
import { archives } from './archives';
import { audio } from './audio';
import { battery } from './battery';
import { camera } from './camera';
import { systemClock } from './clock';
import { databaseFile } from './database-file';
import { display } from './display';
import { files, picker } from './files';
import { inbox } from './inbox';
import { keyValue } from './key-value';
import { mediaLibrary } from './media-library';
import { monitor } from './monitor';
import { phone } from './phone';
import { sensors } from './sensors';
import { shareSheet } from './share-sheet';
import { system } from './system';
import { vibrator } from './vibrator';
import { volume } from './volume';

export const phonePorts: Ports = {
  phone,
  system,
  clock: systemClock,
  databaseFile,
  keyValue,
  files,
  archives,
  picker,
  inbox,
  shareSheet,
  battery,
  monitor,
  media: mediaLibrary,
  display,
  camera,
  audio,
  vibrator,
  volume,
  sensors,
};
