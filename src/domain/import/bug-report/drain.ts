import { sum } from 'd3-array';
import { parseISO } from 'date-fns/parseISO';
import { plausible } from '@/domain/battery/figures';
import { spansOfDay, type Drain, type UsageSpan } from '@/domain/drain/usage';
import { roundTo } from '@/domain/numbers';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { numberIn } from './lines';

// With less time than this, a single 1% step swamps the rate.
const MIN_SCENARIO_HOURS = 0.5;

const DURATION = /^(?:(\d+)d ?)?(?:(\d+)h ?)?(?:(\d+)m ?)?(?:(\d+)s ?)?(\d+)ms/;
const DURATION_UNITS_MS = [DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, 1];

/** The hours in a text that starts like `1d 2h 3m 4s 5ms`, with or without the spaces. */
export function durationHours(text: string): number | null {
  const match = DURATION.exec(text);
  if (!match) return null;
  return sum(DURATION_UNITS_MS, (unitMs, at) => unitMs * Number(match[at + 1] ?? 0)) / HOUR_MS;
}

/**
 * The drain since the last charge. It counts for the day on which it began, so that two reports
 * from one discharge never make two samples.
 */
export function usageSinceCharge(
  batteryStats: string,
  report: { day: string | null; fullChargeCapacityMah: number | null },
): UsageSpan[] {
  const stats = between(batteryStats, 'Statistics since last charge:', 'Statistics since ');
  const day = validDay(between(stats, 'Start clock time: ', '\n')) ?? validDay(report.day ?? '');
  const onBattery = clockAndAwakeHours(between(stats, 'Time on battery: ', '\n'));
  const dark = clockAndAwakeHours(between(stats, 'Time on battery screen off: ', '\n'));
  if (day === null || onBattery.clock === null || dark.clock === null) return [];

  const litDropPct = dropPct(stats, 'on', report.fullChargeCapacityMah);
  const darkDropPct = dropPct(stats, 'off', report.fullChargeCapacityMah);
  return spansOfDay(day, {
    screenOn: drainOver(onBattery.clock - dark.clock, litDropPct),
    screenOff: drainOver(dark.clock, darkDropPct),
    // The report does not say what was used asleep, so this is an upper bound.
    background: drainOver(dark.awake, darkDropPct),
  });
}

/** Reads `10h 0m 0s 0ms (76.9%) realtime, 4h 0m 0s 0ms (30.8%) uptime`. */
function clockAndAwakeHours(text: string): { clock: number | null; awake: number | null } {
  const [realtime = '', uptime = ''] = text.split(' realtime, ');
  return { clock: durationHours(realtime), awake: durationHours(uptime) };
}

function dropPct(stats: string, screen: 'on' | 'off', fullMah: number | null): number | null {
  const statedPct = numberIn(stats, new RegExp(`discharged while screen ${screen}: (\\d+)\n`));
  if (statedPct !== null) return statedPct;
  const usedMah = numberIn(
    stats,
    new RegExp(`Screen ${screen} discharge: (\\d+(?:[.,]\\d+)?) mAh`),
  );
  return usedMah === null || fullMah === null ? null : (usedMah / fullMah) * 100;
}

/** The finished days under `Daily stats`, oldest first. They tell nothing of background use. */
export function dailyUsage(batteryStats: string): UsageSpan[] {
  const days = batteryStats.split('Daily from ').slice(1);
  return days.flatMap(usageOfDay).sort((a, b) => a.startAt - b.startAt);
}

function usageOfDay(text: string): UsageSpan[] {
  const day = validDay(text);
  if (day === null) return [];
  const steps = between(text, 'Discharge step durations:', ' step durations:').split('\n');
  // A step in which the screen went on or off names no screen state, and counts for neither.
  const isLit = (step: string) => step.includes('screen-on');
  const isDark = (step: string) => step.includes('screen-off') || step.includes('screen-doze');
  return spansOfDay(day, {
    screenOn: drainOfSteps(steps.filter(isLit)),
    screenOff: drainOfSteps(steps.filter(isDark)),
  });
}

/** A step like `#0: +6m0s0ms to 60 (screen-on)` is the time that one percent lasted. */
function drainOfSteps(steps: string[]): Drain | null {
  const hours = steps.flatMap((step) => durationHours(between(step, ': +', ' to ')) ?? []);
  return hours.length > 0 ? { hours: sum(hours), levelDropPct: hours.length } : null;
}

function drainOver(hours: number | null, levelDropPct: number | null): Drain | null {
  if (hours === null || levelDropPct === null) return null;
  // Sums of hours carry float noise, which must not decide a case of exactly the minimum.
  return roundTo(hours, 6) < MIN_SCENARIO_HOURS ? null : { hours, levelDropPct };
}

/** The `YYYY-MM-DD` that starts the text. A phone whose clock was never set prints 1970. */
function validDay(text: string): string | null {
  const day = /^\d{4}-\d\d-\d\d/.exec(text)?.[0];
  if (day === undefined) return null;
  return plausible('measuredAt', parseISO(`${day}T00:00Z`).getTime()) === null ? null : day;
}

/** The text after `start`, up to `end` or its own end. Empty if there is no `start`. */
function between(text: string, start: string, end: string): string {
  const startAt = text.indexOf(start);
  if (startAt === -1) return '';
  const from = startAt + start.length;
  const to = text.indexOf(end, from);
  return text.slice(from, to === -1 ? text.length : to);
}
