import { MINUTE_MS } from '@/domain/time';
import type { MonitorValues } from './watch.service';

const HISTORY_MS = 2 * MINUTE_MS;

type Trail = { at: number; value: number }[];

/** The newest values, and the last two minutes of those that move. */
export interface MonitorState {
  values: MonitorValues;
  trails: Record<'thermal' | 'cpu' | 'fps' | 'memory', Trail>;
}

export const NOTHING_READ: MonitorState = {
  values: {},
  trails: { thermal: [], cpu: [], fps: [], memory: [] },
};

export function withValues(state: MonitorState, fresh: MonitorValues, at: number): MonitorState {
  function extend(trail: Trail, value: number | null | undefined): Trail {
    if (typeof value !== 'number') return trail;
    return [...trail.filter((point) => at - point.at < HISTORY_MS), { at, value }];
  }

  const { thermal, cpu, fps, memory } = state.trails;
  return {
    values: { ...state.values, ...fresh },
    trails: {
      thermal: extend(thermal, fresh.thermal?.level),
      cpu: extend(cpu, fresh.cpu),
      fps: extend(fps, fresh.fps),
      memory: extend(memory, fresh.memory?.usedBytes),
    },
  };
}
