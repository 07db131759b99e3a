import type { Ports } from '@/ports';
import type { IncomingFile } from '@/ports/files';
import { createArchives } from './archives';
import { createBattery } from './battery';
import { createFaults } from './faults';
import { createFiles, receiveFile, type Disk } from './files';
import { createHardware } from './hardware';
import { createListeners } from './listeners';
import { createMediaLibrary } from './media-library';
import { createMonitor } from './monitor';
import { createSystem } from './system';

export interface GivenFile {
  name: string;
  content: Uint8Array | string;
}

/** The parts that the browser preview and the tests each supply in their own way. */
export interface Host extends Pick<
  Ports,
  'phone' | 'clock' | 'databaseFile' | 'keyValue' | 'shareSheet'
> {
  pickFiles(): Promise<GivenFile[]>;
  openSettings(): Promise<void>;
  confirmDelete(count: number): Promise<boolean>;
}

export type StandIns = ReturnType<typeof createStandIns>;

/** A whole make-believe phone. Each port carries the handles that steer it. */
export function createStandIns({ pickFiles, openSettings, confirmDelete, ...host }: Host) {
  const { phone, clock } = host;
  const disk: Disk = new Map();
  const shares = createListeners<[IncomingFile[]]>();
  const receive = (given: GivenFile[]) =>
    given.map(({ name, content }) => receiveFile(disk, name, content));

  const hardware = createHardware(clock, phone.system);
  const ports = {
    ...host,
    ...hardware.ports,
    system: createSystem(openSettings),
    files: createFiles(disk),
    archives: createArchives(disk),
    picker: { pick: async () => receive(await pickFiles()) },
    inbox: { onReceive: shares.add },
    battery: createBattery(clock, phone.system),
    monitor: createMonitor(phone.system),
    media: {
      ...createMediaLibrary({ now: clock.now(), confirmDelete }),
      deletesPermanently: phone.system === 'android',
    },
  } satisfies Ports;

  const { faults, faulty } = createFaults();
  faulty('Battery', ports.battery, 'power', 'gauge');
  faulty('Thermal state', ports.monitor, 'thermal');
  faulty('CPU', ports.monitor, 'cpu');
  faulty('Memory', ports.monitor, 'memory');
  faulty('Frame rate', ports.monitor, 'countFrames');
  faulty('Network', ports.monitor, 'network');
  faulty('Free storage', ports.monitor, 'diskSpace');
  faulty('Sensors', ports.sensors, 'check');
  faulty('Brightness', ports.display, 'brighten');
  faulty('Speaker', ports.audio, 'playTone');
  faulty('Microphone', ports.audio, 'record');
  faulty('Vibration', ports.vibrator, 'play');
  faulty('Volume', ports.volume, 'get');
  faulty('Photo listing', ports.media, 'list');
  faulty('Photo decoding', ports.media, 'greyThumbnail', 'digest', 'previewUri');
  faulty('Photo deletion', ports.media, 'delete');
  faulty('File picker', ports.picker, 'pick');
  faulty('Files', ports.files, 'open');
  faulty('Archives', ports.archives, 'openGzip', 'openZip');
  faulty('Share sheet', ports.shareSheet, 'shareText', 'sharePdf');

  return {
    ports,
    hardware,
    faults,
    disk,
    shareToApp: (given: GivenFile[]) => shares.emit(receive(given)),
  };
}
