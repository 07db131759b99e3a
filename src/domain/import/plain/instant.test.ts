import * as fc from 'fast-check';
import { parseInstant } from './instant';

test.each([
  '2026-01-15',
  '2026/01/15',
  '20260115',
  '15.01.2026',
  '15/01/2026',
  '1/15/2026',
  '1/15/26',
  '15 Jan 2026',
  '15-Jan-26',
  'Thursday, January 15th, 2026',
])('“%s” is 15 January 2026', (written) => {
  expect(parseInstant(written)).toBe(new Date(2026, 0, 15).getTime());
});

test.each([
  '2026-01-15T21:30:00Z',
  '2026-01-15 14:30:00.00 -0700',
  'Thu, 15 Jan 2026 21:30:00 GMT',
  'Jan 15, 2026 at 9:30 PM UTC',
  '1768512600',
])('“%s” is 21:30 UTC', (written) => {
  expect(parseInstant(written)).toBe(Date.UTC(2026, 0, 15, 21, 30));
});

test.each(['01/02/2026', '26-01-15'])('“%s” is ambiguous', (written) => {
  expect(parseInstant(written)).toBe('ambiguous');
});

test('a day that does not exist is unreadable', () => {
  expect(parseInstant('2026-02-30')).toBe('unreadable');
});

test('any ISO instant reads back exactly', () => {
  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(2010, 0), max: Date.UTC(2090, 0) }), (at) => {
      expect(parseInstant(new Date(at).toISOString())).toBe(at);
    }),
  );
});
