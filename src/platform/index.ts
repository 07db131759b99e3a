import type { Ports } from '@/ports';
import { archives } from './archives';
import { battery } from './battery';
import { systemClock } from './clock';
import { databaseFile } from './database-file';
import { files, picker } from './files';
import { inbox } from './inbox';
import { keyValue } from './key-value';
import { monitor } from './monitor';
import { phone } from './phone';
import { shareSheet } from './share-sheet';
import { system } from './system';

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
};
