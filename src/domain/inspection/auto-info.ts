import { z } from 'zod';
import { POWER_STATE_LABELS, POWER_STATES } from '@/domain/battery/power';
import type { Format } from '@/domain/format';
import { dotted } from '@/domain/text';

const sensor = z.enum([
  'accelerometer',
  'gyroscope',
  'magnetometer',
  'barometer',
  'light',
  'proximity',
]);
export type Sensor = z.infer<typeof sensor>;
export const SENSORS = sensor.options;

/** `present` is one that cannot be read without a prompt or the user's help. */
const sensorState = z.enum(['answers', 'present', 'silent', 'absent']);
export type SensorState = z.infer<typeof sensorState>;

/** What Auto Check reads. It goes into shared reports, so it holds no identifier or free space. */
export const autoInfoSchema = z.object({
  model: z.string().nullable(),
  system: z.string().nullable(),
  screen: z.string(),
  memoryBytes: z.number().nullable(),
  levelPct: z.number().nullable(),
  powerState: z.enum(POWER_STATES).nullable(),
  thermal: z.string().nullable(),
  network: z.string().nullable(),
  sensors: z.array(z.object({ sensor, state: sensorState.nullable() })),
});
export type AutoInfo = z.infer<typeof autoInfoSchema>;

const SENSOR_NAMES: Record<Sensor, string> = {
  accelerometer: 'Accelerometer',
  gyroscope: 'Gyroscope',
  magnetometer: 'Compass',
  barometer: 'Barometer',
  light: 'Light sensor',
  proximity: 'Proximity sensor',
};

const SENSOR_STATE_NAMES: Record<SensorState, string> = {
  answers: 'Answering',
  present: 'Present',
  silent: 'No answer',
  absent: 'Not in this phone',
};

export interface Fact {
  label: string;
  value: string | null;
}

/** Auto Check in words, the same on the screen and in the PDF. */
export function describeAutoInfo(
  info: AutoInfo,
  format: Format,
): Record<'device' | 'sensors', Fact[]> {
  const battery = dotted(
    format.pct(info.levelPct),
    info.powerState && POWER_STATE_LABELS[info.powerState],
  );
  return {
    device: [
      { label: 'Model', value: info.model },
      { label: 'System', value: info.system },
      { label: 'Screen', value: info.screen },
      { label: 'Memory', value: format.bytes(info.memoryBytes) },
      { label: 'Battery', value: battery || null },
      { label: 'Thermal state', value: info.thermal },
      { label: 'Network', value: info.network },
    ],
    sensors: info.sensors.map(({ sensor: name, state }) => ({
      label: SENSOR_NAMES[name],
      value: state && SENSOR_STATE_NAMES[state],
    })),
  };
}
