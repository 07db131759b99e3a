import {
  cpuPct,
  framesPerSecond,
  memoryUse,
  thermalState,
  type RawCpu,
} from '@/domain/monitor/readings';
import { SECOND_MS } from '@/domain/time';
import type { Needs } from '../context';
import { answerWithin, READING_LIMIT_MS, stoppable } from '../timing';

type Context = Needs<'monitor' | 'clock' | 'phone'>;

export const REFRESH_MS = 2 * SECOND_MS;
const FRAME_COUNT_MS = 500;

function createSources({ monitor, phone }: Context) {
  let lastCpu: RawCpu | null = null;
  return {
    thermal: async () => thermalState(await monitor.thermal(), phone.system),
    /** Load is the difference of two totals, so the first round has no answer yet. */
    async cpu() {
      const before = lastCpu;
      lastCpu = null;
      const now = await monitor.cpu();
      lastCpu = now;
      return now && (before ? cpuPct(before, now) : undefined);
    },
    fps: async () => framesPerSecond(await monitor.countFrames(FRAME_COUNT_MS)),
    memory: async () => memoryUse(await monitor.memory()),
    network: () => monitor.network(),
    disk: () => monitor.diskSpace(),
  };
}

type Sources = ReturnType<typeof createSources>;

/** A source that is left out has not answered yet. Null is "Not available". */
export type MonitorValues = { [Name in keyof Sources]?: Awaited<ReturnType<Sources[Name]>> };

/**
 * Asks every source each 2 s, and reports each answer as it comes, so that a slow source holds up
 * no other. Returns a function that stops it and clears every timer.
 */
export function watchMonitor(context: Context, report: (values: MonitorValues) => void) {
  const clock = stoppable(context.clock);
  const sources = Object.entries<() => Promise<unknown>>(createSources(context));

  function refresh() {
    for (const [name, read] of sources) {
      void answerWithin(clock, READING_LIMIT_MS, read).then((value) => {
        if (!clock.isStopped()) report({ [name]: value });
      });
    }
    clock.after(REFRESH_MS, refresh);
  }

  refresh();
  return clock.stop;
}
