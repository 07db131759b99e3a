import * as fc from 'fast-check';
import { spaceOf } from './selection';

test('a file found twice counts once', () => {
  fc.assert(
    fc.property(fc.array(fc.option(fc.nat())), (sizes) => {
      const files = sizes.map((bytes, number) => ({ assetId: `item-${number}`, bytes }));
      expect(spaceOf([...files, ...files])).toEqual(spaceOf(files));
    }),
  );
});

test('files of unknown size take unknown space, not none', () => {
  expect(spaceOf([{ assetId: 'a', bytes: null }])).toEqual({ count: 1, bytes: null });
});
