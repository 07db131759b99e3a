import { Accelerometer, Barometer, Gyroscope, LightSensor, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { SensorState } from '@/domain/inspection/auto-info';
import type { Sensors } from '@/ports/hardware';
import { DeviceProbes } from '../../modules/device-probes';

const isIos = Platform.OS === 'ios';

const EXPO_SENSORS = {
  accelerometer: Accelerometer,
  gyroscope: Gyroscope,
  magnetometer: Magnetometer,
  barometer: Barometer,
  light: LightSensor,
};

export const sensors: Sensors = {
  async check(name, limitMs) {
    if (name === 'proximity') return checkProximity(limitMs);
    // Every iPhone has a light sensor, and no app may read it.
    if (isIos && name === 'light') return null;

    const sensor = EXPO_SENSORS[name];
    if (!(await sensor.isAvailableAsync())) return 'absent';
    // Listening to an iPhone's barometer would ask for the motion permission.
    if (isIos && name === 'barometer') return 'present';

    return new Promise((resolve) => {
      const timer = setTimeout(() => finish('silent'), limitMs);
      const subscription = sensor.addListener(() => finish('answers'));
      function finish(state: SensorState) {
        clearTimeout(timer);
        subscription.remove();
        resolve(state);
      }
    });
  },
};

async function checkProximity(limitMs: number): Promise<SensorState | null> {
  if (!DeviceProbes) return null;
  const answers = await DeviceProbes.proximityAnswers(limitMs);
  if (typeof answers !== 'boolean') return 'absent';
  // iOS sends no value until something covers the sensor.
  if (isIos) return 'present';
  return answers ? 'answers' : 'silent';
}
