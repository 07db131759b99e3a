import { sum } from 'd3-array';
import { HOUR_MS } from '@/domain/time';

/** Background is the awake part of screen-off time, so the three are never added up. */
export const SPLIT_SCENARIOS = ['screenOn', 'screenOff', 'background'] as const;
/** `total` is all of a day's unplugged time. Many logs give it and no split. */
export const SCENARIOS = [...SPLIT_SCENARIOS, 'total'] as const;
export type Scenario = (typeof SCENARIOS)[number];

/** The level lost in one scenario. Time scattered over a day is laid end to end from its start. */
export interface UsageSpan {
  /** The calendar date that it counts for, as `YYYY-MM-DD`. */
  day: string;
  scenario: Scenario;
  startAt: number;
  endAt: number;
  levelDropPct: number;
}

export interface UsageSample extends UsageSpan {
  id: string;
  recordId: string;
  deviceId: string;
}

export interface Drain {
  hours: number;
  levelDropPct: number;
}

export type DrainByScenario = Partial<Record<Scenario, Drain | null>>;

// No working phone empties itself in under half an hour.
const FASTEST_DRAIN_PCT_PER_HOUR = 200;
// Longer than any phone lasts on one charge.
const LONGEST_SPAN_HOURS = 60 * 24;

/** Spans that share it cover the same scenario on the same day. */
export function spanKey({ day, scenario }: UsageSpan): string {
  return `${day} ${scenario}`;
}

export function spanHours(span: UsageSpan): number {
  return (span.endAt - span.startAt) / HOUR_MS;
}

export function drainPctPerHour(drain: Drain): number {
  return drain.levelDropPct / drain.hours;
}

export function addUp(spans: UsageSpan[]): Drain {
  return { hours: sum(spans, spanHours), levelDropPct: sum(spans, (span) => span.levelDropPct) };
}

export function isPlausibleSpan(span: UsageSpan): boolean {
  const hours = spanHours(span);
  return (
    hours > 0 &&
    hours <= LONGEST_SPAN_HOURS &&
    span.levelDropPct >= 0 &&
    span.levelDropPct / hours <= FASTEST_DRAIN_PCT_PER_HOUR
  );
}

/** One span for each scenario that has a plausible drain on that day. */
export function spansOfDay(day: string, drains: DrainByScenario): UsageSpan[] {
  const startAt = Date.parse(day);
  return SCENARIOS.flatMap((scenario) => {
    const drain = drains[scenario];
    if (!drain) return [];
    const endAt = startAt + Math.round(drain.hours * HOUR_MS);
    return [{ day, scenario, startAt, endAt, levelDropPct: drain.levelDropPct }];
  }).filter(isPlausibleSpan);
}
