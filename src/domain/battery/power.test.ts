import { range } from 'd3-array';
import { wholePercent } from './power';

test('every level survives the system’s 32-bit share', () => {
  expect(range(101).map((level) => wholePercent(Math.fround(level / 100)))).toEqual(range(101));
});

test('an unknown level is null', () => {
  expect(wholePercent(-1)).toBeNull();
});
