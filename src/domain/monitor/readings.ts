import type { Phone } from '@/domain/phone';

/** Running totals: the whole system's ticks on iOS, this app's own time on Android. */
export type RawCpu =
  | { userTicks: number; systemTicks: number; idleTicks: number; niceTicks: number }
  | { processMs: number; clockMs: number; cores: number };

export type RawMemory = { totalBytes: number } & (
  | { pageBytes: number; activePages: number; wiredPages: number; compressedPages: number }
  | { availableBytes: number }
);

export interface RawFrames {
  frames: number;
  elapsedMs: number;
}

export interface Network {
  /** Null when there is no connection. */
  type: string | null;
  /** Null where the system cannot tell without sending a request. */
  isReachable: boolean | null;
}

export interface DiskSpace {
  totalBytes: number;
  freeBytes: number;
}

const THERMAL_SCALES = {
  ios: ['Normal', 'Fair', 'Serious', 'Critical'],
  android: ['Normal', 'Light', 'Moderate', 'Severe', 'Critical', 'Emergency', 'Shutdown'],
};

// iOS counts ticks in 32 bits, which wrap around after some months of uptime.
const TICK_RANGE = 2 ** 32;

export function thermalState(level: number | null, system: Phone['system']) {
  const label = level === null ? undefined : THERMAL_SCALES[system][level];
  return level !== null && label ? { level, label } : null;
}

/** The share of all cores that was busy between two readings. */
export function cpuPct(before: RawCpu, now: RawCpu): number | null {
  const share = busyShare(before, now);
  return share >= 0 && Number.isFinite(share) ? Math.min(1, share) * 100 : null;
}

function busyShare(before: RawCpu, now: RawCpu): number {
  if ('cores' in before && 'cores' in now) {
    return (now.processMs - before.processMs) / ((now.clockMs - before.clockMs) * now.cores);
  }
  if ('cores' in before || 'cores' in now) return NaN;

  const ticks = (kind: keyof typeof now) => (now[kind] - before[kind] + TICK_RANGE) % TICK_RANGE;
  const busy = ticks('userTicks') + ticks('systemTicks') + ticks('niceTicks');
  return busy / (busy + ticks('idleTicks'));
}

/** Free pages understate what is available, so use is counted from the pages that are held. */
export function memoryUse(raw: RawMemory | null) {
  if (!raw) return null;
  const usedBytes =
    'availableBytes' in raw
      ? raw.totalBytes - raw.availableBytes
      : (raw.activePages + raw.wiredPages + raw.compressedPages) * raw.pageBytes;
  return usedBytes > 0 && usedBytes <= raw.totalBytes
    ? { usedBytes, totalBytes: raw.totalBytes }
    : null;
}

export function framesPerSecond(raw: RawFrames | null): number | null {
  return raw && raw.elapsedMs > 0 ? (raw.frames * 1000) / raw.elapsedMs : null;
}

export function reachabilityLabel({ type, isReachable }: Network): string {
  if (type === null) return 'No connection';
  if (isReachable === null) return 'Connected, internet not checked';
  return isReachable ? 'Internet reachable' : 'Internet not reachable';
}
