import type { Power } from '@/domain/battery/power';
import type { Needs } from '../context';
import { answerWithin, READING_LIMIT_MS } from '../timing';

export async function readPower({ battery, clock }: Needs<'battery' | 'clock'>): Promise<Power> {
  const power = await answerWithin(clock, READING_LIMIT_MS, () => battery.power());
  return power ?? { levelPct: null, state: null };
}

export function readRawGauge({ battery, clock }: Needs<'battery' | 'clock'>) {
  return answerWithin(clock, READING_LIMIT_MS, () => battery.gauge());
}
