import type { Network } from '@/domain/monitor/readings';
import type { Phone } from '@/domain/phone';
import type { MonitorSource } from '@/ports/monitor';
import { seededRandom } from '../random';

const PAGE_BYTES = 16_384;
const CORES = 8;
const ROUND_TICKS = 1200;
const ROUND_MS = 2000;

/** Gives each system's own raw shapes. `wobble` is how far the moving values stray. */
export function createMonitor(system: Phone['system']) {
  const random = seededRandom(7);
  const settings = {
    wobble: 1,
    thermalLevel: 0,
    cpuShare: 0.2,
    displayHz: 60,
    memory: { totalBytes: 6e9, usedBytes: 3.6e9 },
    disk: { totalBytes: 128e9, freeBytes: 41.2e9 },
    network: { type: 'Wi-Fi', isReachable: system === 'ios' ? null : true } as Network,
  };
  const stray = (value: number, share: number) =>
    value * (1 + (2 * random() - 1) * share * settings.wobble);

  let rounds = 0;
  let busyRounds = 0;
  // Starts just short of the point where iOS's 32-bit counters wrap around.
  const ticks = (count: number) =>
    Math.round(2 ** 32 - ROUND_TICKS + count * ROUND_TICKS) % 2 ** 32;

  const port: MonitorSource = {
    thermal: async () => settings.thermalLevel,
    async cpu() {
      rounds += 1;
      busyRounds += stray(settings.cpuShare, 0.5);
      if (system === 'android') {
        return {
          processMs: busyRounds * ROUND_MS * CORES,
          clockMs: rounds * ROUND_MS,
          cores: CORES,
        };
      }
      const idleTicks = ticks(rounds - busyRounds);
      return { userTicks: ticks(busyRounds), systemTicks: 0, niceTicks: 0, idleTicks };
    },
    async memory() {
      const { totalBytes } = settings.memory;
      const usedBytes = stray(settings.memory.usedBytes, 0.03);
      if (system === 'android') return { totalBytes, availableBytes: totalBytes - usedBytes };
      const third = usedBytes / PAGE_BYTES / 3;
      const pages = { activePages: third, wiredPages: third, compressedPages: third };
      return { totalBytes, pageBytes: PAGE_BYTES, ...pages };
    },
    async countFrames(elapsedMs) {
      const hz = Math.min(settings.displayHz, stray(settings.displayHz, 0.05));
      return { frames: Math.round((hz * elapsedMs) / 1000), elapsedMs };
    },
    network: async () => ({ ...settings.network }),
    diskSpace: async () => ({ ...settings.disk }),
  };
  return { ...port, settings };
}
