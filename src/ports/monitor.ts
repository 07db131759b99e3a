import type { DiskSpace, Network, RawCpu, RawFrames, RawMemory } from '@/domain/monitor/readings';

/** Null is a value that the system does not expose. */
export interface MonitorSource {
  /** On the system's own scale. */
  thermal(): Promise<number | null>;
  cpu(): Promise<RawCpu | null>;
  memory(): Promise<RawMemory | null>;
  countFrames(durationMs: number): Promise<RawFrames | null>;
  /** Sends no request. */
  network(): Promise<Network | null>;
  diskSpace(): Promise<DiskSpace | null>;
}
