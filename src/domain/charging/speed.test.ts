import * as fc from 'fast-check';
import { charge } from '@test/charges';
import { bandAround, chargeSpeed, ROUGH_ABOVE } from './speed';

const pctPerMin = (marks, options) => chargeSpeed(charge(marks, options))?.pctPerMin ?? null;

test('an unbroken charge is its rise over its minutes', () => {
  expect(pctPerMin({ 0: 40, 12: 49 })).toBe(0.75);
});

test('a rise of exactly 2% in exactly five minutes is enough', () => {
  expect(pctPerMin({ 0: 56, 5: 58 })).toBe(0.4);
});

test.each([
  ['under five minutes', { 0: 40, 4.5: 50 }],
  ['under 2%', { 0: 40, 10: 41 }],
  ['a falling level', { 0: 40, 20: 33 }],
])('%s gives no estimate', (_case, marks) => {
  expect(pctPerMin(marks)).toBeNull();
});

test.each([
  ['a night at 80%', { 0: 50, 30: 80, 480: 80 }],
  ['a short rest at the end', { 0: 70, 10: 80, 13: 80 }],
  ['a pause in the middle', { 0: 60, 20: 80, 60: 80, 70: 90 }],
  ['topping up at 100%', { 0: 60, 40: 100, 60: 100, 61: 99, 70: 100, 90: 100, 91: 99, 99: 100 }],
  ['hours at 100%', { 0: 80, 20: 100, 200: 100 }],
  ['the gauge’s jump at plug-in', { 0: 11, 1.5: 20, 11.5: 30 }],
])('%s is left out', (_case, marks) => {
  expect(pctPerMin(marks)).toBe(1);
});

test('a long time unseen is left out, whatever happened in it', () => {
  expect(pctPerMin({ 0: 30, 10: 40, 70: 45, 80: 55 }, { unseen: [10, 70] })).toBe(1);
});

test.each([1, 5])('in %d%% steps, a charger that is slow throughout is no hold', (stepPct) => {
  expect(pctPerMin({ 0: 40, 400: 60 }, { stepPct })).toBe(0.05);
});

test('in 5% steps, a dip during a hold adds no charge', () => {
  expect(pctPerMin({ 0: 60, 40: 80, 90: 80, 91: 79, 92: 80, 150: 80 }, { stepPct: 5 })).toBe(0.5);
});

test('in 5% steps, the time runs from one change of level to another', () => {
  expect(pctPerMin({ 0: 44, 12: 56 }, { stepPct: 5 })).toBe(1);
});

test('a single 5% step gives only a rough estimate', () => {
  expect(chargeSpeed(charge({ 0: 43, 6: 49 }, { stepPct: 5 })).uncertainty).toBeGreaterThan(
    ROUGH_ABOVE,
  );
});

test('the band holds the true speed of any steady charge', () => {
  const steady = fc.record({
    start: fc.double({ min: 1, max: 30, noNaN: true }),
    speed: fc.double({ min: 0.5, max: 2.2, noNaN: true }),
    minutes: fc.integer({ min: 10, max: 30 }),
    stepPct: fc.constantFrom(1, 5),
  });
  fc.assert(
    fc.property(steady, ({ start, speed, minutes, stepPct }) => {
      const estimate = chargeSpeed(
        charge({ 0: start, [minutes]: start + speed * minutes }, { stepPct }),
      );
      const [low, high] = bandAround(estimate.pctPerMin, estimate.uncertainty);
      expect(speed).toBeGreaterThanOrEqual(low);
      expect(speed).toBeLessThanOrEqual(high);
    }),
  );
});
