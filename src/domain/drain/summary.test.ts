import { countedSpans, drainOf, lastCalendarDays, ratesByDay } from './summary';
import { spansOfDay } from './usage';

const drain = (levelDropPct, hours) => ({ levelDropPct, hours });
const samples = (recordId, day, drains) =>
  spansOfDay(day, drains).map((span) => ({ ...span, recordId }));

test('of two records that cover one day, only the longer look counts', () => {
  const spans = countedSpans([
    ...samples('morning', '2026-01-01', { screenOn: drain(10, 1) }),
    ...samples('whole day', '2026-01-01', { screenOn: drain(40, 5) }),
  ]);
  expect(drainOf('screenOn', spans)).toEqual(drain(40, 5));
});

test('a missing total is screen on plus screen off, without background', () => {
  const split = { screenOn: drain(30, 3), screenOff: drain(12, 10), background: drain(12, 4) };
  expect(drainOf('total', countedSpans(samples('a', '2026-01-01', split)))).toEqual(drain(42, 13));
});

test('a total is never split into scenarios', () => {
  const spans = countedSpans(samples('a', '2026-01-01', { total: drain(60, 20) }));
  expect(spans.map((span) => span.scenario)).toEqual(['total']);
});

const withGap = ['2026-01-01', '2026-01-02', '2026-01-08'].flatMap((day) =>
  spansOfDay(day, { total: drain(6, 2) }),
);

test('a day without data has no rate, not a zero', () => {
  expect(ratesByDay('total', withGap).map((rate) => rate.pctPerHour)).toEqual([3, 3, 3]);
});

test('a week ends on the latest day that has data', () => {
  expect(lastCalendarDays(withGap, 7).map((span) => span.day)).toEqual([
    '2026-01-02',
    '2026-01-08',
  ]);
});
