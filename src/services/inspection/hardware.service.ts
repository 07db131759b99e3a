import { clamp } from '@/domain/numbers';
import type { Needs } from '../context';
import { untilAborted, wait } from '../timing';

/** Drives one piece of hardware until it is done or the signal fires, then puts everything back. */
export type HardwareRun<Status> = (
  context: Needs<'clock' | 'display' | 'audio' | 'vibrator' | 'volume'>,
  signal: AbortSignal,
  report: (status: Status) => void,
) => Promise<void>;

export const RECORDING_SECONDS = 4;
const METER_EVERY_MS = 100;
// A quiet room. The meter runs from here to full scale.
const QUIET_DB = -60;
const MID_VOLUME = 0.5;
// The system reports our own change of volume a moment later, and it must not pass for a press.
const VOLUME_SETTLE_MS = 500;

export const holdFullBrightness: HardwareRun<never> = async ({ display }, signal) => {
  const restore = await display.brighten();
  await untilAborted(signal);
  await restore();
};

export const playTones: HardwareRun<'left' | 'right'> = async ({ audio }, signal, report) => {
  for (const side of ['left', 'right'] as const) {
    if (signal.aborted) return;
    report(side);
    await audio.playTone(side, signal);
  }
};

export type MicrophoneStatus = { step: 'recording'; level: number | null } | { step: 'playing' };

export const recordAndPlay: HardwareRun<MicrophoneStatus> = async (context, signal, report) => {
  const recording = await context.audio.record();
  try {
    for (let ms = 0; ms < RECORDING_SECONDS * 1000 && !signal.aborted; ms += METER_EVERY_MS) {
      const levelDb = recording.levelDb();
      report({
        step: 'recording',
        level: levelDb === null ? null : clamp(1 - levelDb / QUIET_DB, 0, 1),
      });
      await wait(context.clock, METER_EVERY_MS);
    }
    if (signal.aborted) return;
    report({ step: 'playing' });
    await recording.playBack(signal);
  } finally {
    await recording.discard();
  }
};

export const vibrate: HardwareRun<never> = async ({ vibrator }, signal) => {
  signal.addEventListener('abort', () => vibrator.stop());
  await vibrator.play();
};

/** Starts from half volume, since a press at either limit changes nothing and goes unreported. */
export const watchVolumeKeys: HardwareRun<'up' | 'down'> = async (context, signal, report) => {
  const { volume, clock } = context;
  const original = await volume.get();
  try {
    await volume.set(MID_VOLUME);
    await wait(clock, VOLUME_SETTLE_MS);
    let last = await volume.get();
    const stopWatching = await volume.watch((now) => {
      if (now !== last) report(now > last ? 'up' : 'down');
      last = now;
    });
    await untilAborted(signal);
    await stopWatching();
  } finally {
    await volume.set(original);
  }
};
