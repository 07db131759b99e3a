import { memoryUse, thermalState } from '@/domain/monitor/readings';
import type { Needs } from '../context';
import { answerWithin, READING_LIMIT_MS } from '../timing';

/** One reading of each source that needs no second one. */
export async function readDeviceState({
  monitor,
  clock,
  phone,
}: Needs<'monitor' | 'clock' | 'phone'>) {
  const [thermal, memory, network, disk] = await Promise.all([
    answerWithin(clock, READING_LIMIT_MS, () => monitor.thermal()),
    answerWithin(clock, READING_LIMIT_MS, () => monitor.memory()),
    answerWithin(clock, READING_LIMIT_MS, () => monitor.network()),
    answerWithin(clock, READING_LIMIT_MS, () => monitor.diskSpace()),
  ]);
  return { thermal: thermalState(thermal, phone.system), memory: memoryUse(memory), network, disk };
}
