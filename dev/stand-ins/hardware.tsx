import { useEffect, useEffectEvent } from 'react';
import { Text, View } from 'react-native';
import type { Sensor, SensorState } from '@/domain/inspection/auto-info';
import { clamp } from '@/domain/numbers';
import type { Phone } from '@/domain/phone';
import type { Clock } from '@/ports/clock';
import type { CameraPreviewProps, Hardware } from '@/ports/hardware';
import { untilAborted, wait } from '@/services/timing';
import { createListeners } from './listeners';

const VOLUME_STEP = 1 / 16;
const SOUND_MS = 1000;
const IPHONE_SENSORS = { barometer: 'present', proximity: 'present', light: null } as const;

/** Hardware that does nothing but remember its state, which the dev control and tests can set. */
export function createHardware(clock: Clock, system: Phone['system']) {
  const volumeListeners = createListeners<[number]>();
  const state = {
    isCameraAllowed: true,
    isMicrophoneAllowed: true,
    cameraStart: 'works' as 'works' | 'refuses' | 'hangs',
    sensors: (system === 'ios' ? { ...IPHONE_SENSORS } : {}) as Partial<
      Record<Sensor, SensorState | null>
    >,
    brightness: 0.4,
    volume: 1,
    openCamera: null as Pick<CameraPreviewProps, 'facing' | 'isTorchOn'> | null,
    hasRecording: false,
    sounds: [] as string[],
    vibrations: 0,
  };

  async function playSound(name: string, signal: AbortSignal) {
    state.sounds.push(name);
    await Promise.race([wait(clock, SOUND_MS), untilAborted(signal)]);
  }

  function setVolume(volume: number) {
    if (volume === state.volume) return;
    state.volume = volume;
    volumeListeners.emit(volume);
  }

  function holdCamera(camera: typeof state.openCamera) {
    state.openCamera = camera;
    return () => void (state.openCamera = null);
  }

  function Preview({ facing, isTorchOn, onReady, onError }: CameraPreviewProps) {
    const start = useEffectEvent(
      { works: onReady, refuses: onError, hangs() {} }[state.cameraStart],
    );
    useEffect(() => start(), []);
    useEffect(() => holdCamera({ facing, isTorchOn }), [facing, isTorchOn]);
    return (
      <View
        style={{
          flex: 1,
          justifyContent: 'center',
          backgroundColor: isTorchOn ? '#52525b' : '#27272a',
        }}
      >
        <Text style={{ color: 'white', textAlign: 'center' }}>
          On a phone, the {facing} camera shows here.
        </Text>
      </View>
    );
  }

  const ports: Hardware = {
    display: {
      async brighten() {
        const before = state.brightness;
        state.brightness = 1;
        return async () => void (state.brightness = before);
      },
    },
    camera: { requestPermission: async () => state.isCameraAllowed, Preview },
    audio: {
      playTone: playSound,
      requestPermission: async () => state.isMicrophoneAllowed,
      async record() {
        state.hasRecording = true;
        return {
          levelDb: () => -30 + 20 * Math.sin(clock.steadyMs() / 170),
          playBack: (signal) => playSound('recording', signal),
          discard: async () => void (state.hasRecording = false),
        };
      },
    },
    vibrator: { play: async () => void (state.vibrations += 1), stop() {} },
    volume: {
      get: async () => state.volume,
      set: async (volume) => setVolume(volume),
      async watch(listener) {
        const remove = volumeListeners.add(listener);
        return async () => remove();
      },
    },
    sensors: {
      check: async (sensor) =>
        sensor in state.sensors ? (state.sensors[sensor] ?? null) : 'answers',
    },
  };

  function pressVolume(key: 'up' | 'down') {
    setVolume(clamp(state.volume + (key === 'up' ? VOLUME_STEP : -VOLUME_STEP), 0, 1));
  }

  return { ports, state, pressVolume };
}
