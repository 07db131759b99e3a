import * as fc from 'fast-check';
import { createHashIndex, NEAR_BITS } from './hash-index';

const anyHash = fc.bigInt({ min: 0n, max: 0xffffffffffffffffn });
const bitPlaces = (lengths) => fc.uniqueArray(fc.integer({ min: 0, max: 63 }), lengths);
const hex = (hash) => hash.toString(16).padStart(16, '0');

function findAfterFlipping(hash, places) {
  const index = createHashIndex(1);
  index.add(hex(hash), 'photo');
  return index.near(hex(places.reduce((bits, place) => bits ^ (1n << BigInt(place)), hash)));
}

test('a hash within 11 bits is always found', () => {
  fc.assert(
    fc.property(anyHash, bitPlaces({ maxLength: 11, size: 'max' }), (hash, places) => {
      expect(findAfterFlipping(hash, places)).toEqual(['photo']);
    }),
  );
});

test('a far hash is never found', () => {
  fc.assert(
    fc.property(anyHash, bitPlaces({ minLength: NEAR_BITS + 1 }), (hash, places) => {
      expect(findAfterFlipping(hash, places)).toEqual([]);
    }),
  );
});

test('the nearest hash comes first', () => {
  const index = createHashIndex(2);
  index.add(hex(0b1n), 'near');
  index.add(hex(0b111n), 'further');
  expect(index.near(hex(0n))).toEqual(['near', 'further']);
});

test('of thousands of equal hashes only a few are read', () => {
  const index = createHashIndex(5000);
  for (let photo = 0; photo < 5000; photo++) index.add(hex(7n), photo);
  expect(index.near(hex(7n))).toHaveLength(16);
});
