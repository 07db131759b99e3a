import { cross, range } from 'd3-array';
import * as fc from 'fast-check';
import { samplePhoto } from '@dev/stand-ins/media/samples';
import { bestFirst } from './keeper';
import { addLink, groupSimilar } from './similar-groups';

const pace = async () => {};

function photo(key, changes = {}) {
  return { ...samplePhoto(key, 0), key, bytes: 1, sharpness: 1, rankAmongSimilar: 0, ...changes };
}

test('in a pan, every member resembles its keeper and is in one group', async () => {
  const areNear = (a, b) => Math.abs(a.angle - b.angle) <= 2;
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(20), { maxLength: 25, size: 'max' }), async (angles) => {
      const photos = angles.map((angle, key) => photo(key, { angle }));
      const links = new Map();
      for (const [a, b] of cross(photos, photos)) if (areNear(a, b)) addLink(links, a, b);

      const groups = await groupSimilar(links, async (a, b) => areNear(a, b), pace);

      const members = groups.flatMap(({ keeper, others }) => [keeper, ...others]);
      expect(new Set(members).size).toBe(members.length);
      for (const { keeper, others } of groups) {
        expect(others.every((other) => areNear(keeper, other))).toBe(true);
      }
    }),
  );
});

test('a long burst costs one question a photo', async () => {
  const photos = range(2000).map((key) => photo(key));
  const links = new Map();
  photos.slice(1).forEach((next, at) => addLink(links, photos[at], next));
  const resembles = jest.fn(async () => true);
  await groupSimilar(links, resembles, pace);
  expect(resembles).toHaveBeenCalledTimes(1999);
});

test.each([
  ["the user's choice", 'a favourite', { rankAmongSimilar: 1 }, { isFavourite: true }],
  ['a blurry favourite', 'a sharp photo', { isFavourite: true, sharpness: 0.1 }, {}],
  ['a sharp photo', 'a larger blurry one', {}, { widthPx: 9000, sharpness: 0.1 }],
  ['more pixels', 'more bytes', { widthPx: 9000 }, { bytes: 9 }],
])('%s is kept before %s', (_better, _worse, better, worse) => {
  expect(bestFirst([photo(1, worse), photo(2, better)])[0].key).toBe(2);
});
