import { greatest, groups, max, sort } from 'd3-array';
import { DAY_MS, utcDay } from '@/domain/time';
import {
  addUp,
  drainPctPerHour,
  spanKey,
  spansOfDay,
  type Drain,
  type Scenario,
  type UsageSample,
  type UsageSpan,
} from './usage';

/**
 * The samples that count. Where two records cover a scenario on the same day, only the one that
 * watched it longer does. A day that has both screen states and no total gets their sum as one.
 */
export function countedSpans(samples: UsageSample[]): UsageSpan[] {
  const once = groups(samples, spanKey).flatMap(([, rivals]) => {
    const byRecord = groups(rivals, (sample) => sample.recordId).map(([, ofRecord]) => ofRecord);
    return greatest(byRecord, (ofRecord) => addUp(ofRecord).hours) ?? [];
  });
  const totals = groups(once, (span) => span.day).flatMap(([, ofDay]) => missingTotal(ofDay));
  return sort([...once, ...totals], (span) => span.day);
}

function missingTotal(ofDay: UsageSpan[]): UsageSpan[] {
  const [on, off] = [spansOf('screenOn', ofDay), spansOf('screenOff', ofDay)];
  if (!on[0] || !off[0] || spansOf('total', ofDay).length > 0) return [];
  return spansOfDay(on[0].day, { total: addUp([...on, ...off]) });
}

export function spansOf(scenario: Scenario, spans: UsageSpan[]): UsageSpan[] {
  return spans.filter((span) => span.scenario === scenario);
}

/** The spans of so many calendar days, ending on the latest day that has data. */
export function lastCalendarDays(spans: UsageSpan[], days: number): UsageSpan[] {
  const latest = max(spans, (span) => span.day);
  if (!latest) return [];
  const first = utcDay(Date.parse(latest) - (days - 1) * DAY_MS);
  return spans.filter((span) => span.day >= first);
}

export function drainOf(scenario: Scenario, spans: UsageSpan[]): Drain | null {
  const matching = spansOf(scenario, spans);
  return matching.length > 0 ? addUp(matching) : null;
}

/** One rate for each day that has data. Other days are absent, never zero. */
export function ratesByDay(scenario: Scenario, spans: UsageSpan[]) {
  return groups(spansOf(scenario, spans), (span) => span.day).map(([day, ofDay]) => ({
    day,
    pctPerHour: drainPctPerHour(addUp(ofDay)),
  }));
}
