import {
  AudioModule,
  createAudioPlayer,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioSource,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Audio, Recording } from '@/ports/hardware';

const TONES = {
  left: require('../../assets/tone-left.wav'),
  right: require('../../assets/tone-right.wav'),
};
const RECORDING = { ...RecordingPresets.HIGH_QUALITY, isMeteringEnabled: true };
// Longer than the tones and the recording. Past it, the player is stuck.
const PLAYBACK_LIMIT_MS = 10_000;

// A field that is left out resets, so every call passes a whole mode.
const IDLE = {
  playsInSilentMode: false,
  allowsRecording: false,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false,
  interruptionMode: 'mixWithOthers',
} as const;
const PLAYING = { ...IDLE, playsInSilentMode: true, interruptionMode: 'doNotMix' } as const;
const LISTENING = { ...PLAYING, allowsRecording: true } as const;

export const audio: Audio = {
  playTone: (side, signal) => play(TONES[side], signal),
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  record,
};

async function play(source: AudioSource, signal: AbortSignal): Promise<void> {
  await setAudioModeAsync(PLAYING);
  const player = createAudioPlayer(source);
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (signal.aborted) return;
    await new Promise<void>((resolve, reject) => {
      signal.addEventListener('abort', () => resolve());
      timer = setTimeout(() => reject(new Error('Playback did not end.')), PLAYBACK_LIMIT_MS);
      player.addListener('playbackStatusUpdate', (status) => {
        if (status.didJustFinish) resolve();
      });
      player.play();
    });
  } finally {
    clearTimeout(timer);
    player.pause();
    player.remove();
    player.release();
    await setAudioModeAsync(IDLE);
  }
}

async function record(): Promise<Recording> {
  // The constructor takes this system's options at the top level.
  const { AudioRecorder } = AudioModule;
  const recorder = new AudioRecorder({ ...RECORDING, ...Platform.select<object>(RECORDING) });

  async function discard() {
    try {
      // Android rejects a stop that comes before any sound was written.
      if (recorder.isRecording) await recorder.stop();
    } finally {
      const file = recorder.uri ? new File(recorder.uri) : null;
      recorder.release();
      if (file?.exists) file.delete();
      await setAudioModeAsync(IDLE);
    }
  }

  try {
    await setAudioModeAsync(LISTENING);
    await recorder.prepareToRecordAsync(RECORDING);
    recorder.record();
  } catch (error) {
    await discard();
    throw error;
  }

  return {
    levelDb: () => recorder.getStatus().metering ?? null,
    async playBack(signal) {
      await recorder.stop();
      await play(recorder.uri, signal);
    },
    discard,
  };
}
