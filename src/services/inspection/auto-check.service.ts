import { SENSORS, type AutoInfo, type Sensor } from '@/domain/inspection/auto-info';
import { screenLabel, systemLabel } from '@/domain/phone';
import { readPower } from '../battery/power.service';
import type { Needs } from '../context';
import { readDeviceState } from '../monitor/snapshot.service';
import { answerWithin, READING_LIMIT_MS } from '../timing';

export type AutoCheckContext = Needs<'phone' | 'clock' | 'battery' | 'monitor' | 'sensors'>;

export async function runAutoCheck(context: AutoCheckContext): Promise<AutoInfo> {
  const { phone } = context;
  const [power, { memory, thermal, network }, sensors] = await Promise.all([
    readPower(context),
    readDeviceState(context),
    Promise.all(SENSORS.map((sensor) => checkSensor(context, sensor))),
  ]);
  return {
    model: phone.modelName,
    system: systemLabel(phone),
    screen: screenLabel(phone),
    memoryBytes: memory?.totalBytes ?? null,
    levelPct: power.levelPct,
    powerState: power.state,
    thermal: thermal?.label ?? null,
    network: network && (network.type ?? 'Offline'),
    sensors,
  };
}

/** A sensor that is silent is a finding. A system that does not answer at all is not. */
async function checkSensor({ clock, sensors }: AutoCheckContext, sensor: Sensor) {
  const check = () => sensors.check(sensor, READING_LIMIT_MS);
  return { sensor, state: await answerWithin(clock, 2 * READING_LIMIT_MS, check) };
}
