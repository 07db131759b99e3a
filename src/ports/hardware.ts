import type { ComponentType } from 'react';
import type { Sensor, SensorState } from '@/domain/inspection/auto-info';

/** Puts back what a test changed. */
export type Restore = () => Promise<void>;

export interface Display {
  brighten(): Promise<Restore>;
}

export interface CameraPreviewProps {
  facing: 'front' | 'back';
  isTorchOn: boolean;
  onReady(): void;
  onError(): void;
}

export interface Camera {
  requestPermission(): Promise<boolean>;
  /** Holds the camera for as long as it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}

export interface Recording {
  /** In dBFS, where silence is -160. Null if the system does not meter. */
  levelDb(): number | null;
  /** Ends the recording and plays it. Resolves at its end, or when the signal fires. */
  playBack(signal: AbortSignal): Promise<void>;
  /** Releases the microphone, deletes the file and restores the audio mode. */
  discard(): Promise<void>;
}

export interface Audio {
  /** Plays even in silent mode. Resolves at its end, or when the signal fires. */
  playTone(side: 'left' | 'right', signal: AbortSignal): Promise<void>;
  requestPermission(): Promise<boolean>;
  record(): Promise<Recording>;
}

export interface Vibrator {
  play(): Promise<void>;
  stop(): void;
}

/** The media volume, from 0 to 1. The system reports changes, not presses: none at either limit. */
export interface Volume {
  get(): Promise<number>;
  set(volume: number): Promise<void>;
  watch(listener: (volume: number) => void): Promise<Restore>;
}

export interface Sensors {
  /** Shows no permission prompt. Null where the system hides the sensor from apps. */
  check(sensor: Sensor, limitMs: number): Promise<SensorState | null>;
}

export interface Hardware {
  display: Display;
  camera: Camera;
  audio: Audio;
  vibrator: Vibrator;
  volume: Volume;
  sensors: Sensors;
}
