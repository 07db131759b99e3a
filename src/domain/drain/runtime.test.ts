import * as fc from 'fast-check';
import { DAY_MS, utcDay } from '@/domain/time';
import { predictRuntime } from './runtime';
import { spansOfDay } from './usage';

const days = (scenario, rates) =>
  rates.flatMap((rate, index) =>
    spansOfDay(utcDay(Date.UTC(2026, 0) + index * DAY_MS), {
      [scenario]: { hours: 1, levelDropPct: rate },
    }),
  );

const predict = (use, spans, levelPct = 100) =>
  predictRuntime(spans, levelPct).predictions.find((prediction) => prediction.use === use);

test('the range is the level over the median, plus and minus the interquartile spread', () => {
  const { range } = predict('screenOn', days('screenOn', [8, 10, 12]), 60);
  expect(range).toEqual({ lowHours: 5, highHours: 7.5 });
});

test('the range has no upper end when the spread reaches the median', () => {
  expect(predict('screenOn', days('screenOn', [1, 2, 17])).range).toEqual({
    lowHours: 10,
    highHours: null,
  });
});

test('only the last 14 days with data count', () => {
  const rates = [...Array(20).fill(50), ...Array(14).fill(10)];
  expect(predict('screenOn', days('screenOn', rates))).toMatchObject({
    sampleCount: 14,
    range: { lowHours: 10 },
  });
});

test('light use is ten minutes of screen in each hour', () => {
  const spans = [...days('screenOn', [15, 15, 15]), ...days('screenOff', [3, 3, 3])];
  expect(predict('lightUse', spans).range.lowHours).toBeCloseTo(20);
});

test('light use needs three samples of each screen state', () => {
  const spans = [...days('screenOn', [10, 10, 10]), ...days('screenOff', [1, 1])];
  expect(predict('lightUse', spans).range).toBeNull();
});

test('three days of data lift the low-confidence badge', () => {
  expect(predictRuntime(days('total', [3, 4, 5]), 100).isLowConfidence).toBe(false);
});

test('a range is always positive and in order', () => {
  const rates = fc.array(fc.double({ min: 0.1, max: 100, noNaN: true }), { minLength: 3 });
  fc.assert(
    fc.property(rates, fc.integer({ min: 1, max: 100 }), (values, levelPct) => {
      const { lowHours, highHours } = predict('standby', days('screenOff', values), levelPct).range;
      expect(lowHours).toBeGreaterThan(0);
      expect(highHours ?? Infinity).toBeGreaterThanOrEqual(lowHours);
    }),
  );
});
