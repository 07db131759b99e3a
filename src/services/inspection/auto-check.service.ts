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

async function checkSensor({ clock, sensors }: AutoCheckContext, sensor: Sensor) {
  const check = async () => ({ sensor, state: await sensors.check(sensor, READING_LIMIT_MS) });
  const checked = await answerWithin(clock, 2 * READING_LIMIT_MS, check);
  return checked ?? { sensor, state: 'silent' as const };
}
