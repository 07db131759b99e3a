import { createFormat } from './format';

const METRIC = { temperature: 'celsius', bytes: 'decimal' };

test('numbers follow the locale', () => {
  const format = createFormat('de-DE', METRIC);
  expect([format.mah(3349), format.health(90)]).toEqual(['3.349 mAh', '90,0%']);
});

test.each([
  ['decimal', '2.1 GB'],
  ['binary', '2.0 GiB'],
])('sizes follow the %s setting', (bytes, written) => {
  expect(createFormat('en-US', { ...METRIC, bytes }).bytes(2 ** 31)).toBe(written);
});

test('an unknown value stays unknown, and zero stays a value', () => {
  const { whole } = createFormat('en-US', METRIC);
  expect([whole(null), whole(0)]).toEqual([null, '0']);
});
