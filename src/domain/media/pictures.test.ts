import { mean, range } from 'd3-array';
import * as fc from 'fast-check';
import { seededRandom } from '@dev/random';
import { box, toGreyPixels } from '@dev/stand-ins/media/drawing';
import { drawScene, outOfFocus, retake } from '@dev/stand-ins/media/scenes';
import { takeFingerprint, THUMBNAIL_SIDE_PX as SIDE, unpackSketch } from './fingerprint';
import { halve } from './grey';
import { measureLikeness } from './likeness';
import { isBlurry } from './sharpness';
import { resemblesKeeper } from './similarity';

const grey = (drawing) => toGreyPixels(drawing, SIDE);
const fingerprint = (pixels) => takeFingerprint(pixels, { widthPx: 4032, heightPx: 3024 });
const sketch = (pixels) => unpackSketch(fingerprint(pixels).sketch);
const areAlike = (a, b) => resemblesKeeper(measureLikeness(sketch(a), sketch(b)));
const looksBlurry = (pixels) => isBlurry(fingerprint(pixels).sharpness);
const sideways = (pixels) =>
  pixels.map((_, at) => pixels[(at % SIDE) * SIDE + Math.floor(at / SIDE)]);

const scene = grey(drawScene(2));
const sky = grey({ ...drawScene(0), shapes: [] });

function page() {
  const random = seededRandom(1);
  const words = range(8, 84, 3).flatMap((y) =>
    range(10, 110, 8).map((x) => box('#222222', x, y, 4 + 3 * random(), 1)),
  );
  return grey({ ...drawScene(0), backdrop: ['#eeeeee', '#dddddd'], shapes: words });
}

test('halving gives the rounded mean of each square of four', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 64, maxLength: 64 }), (pixels) => {
      const means = range(16).map((at) => {
        const corner = 16 * Math.floor(at / 4) + 2 * (at % 4);
        const sum = pixels[corner] + pixels[corner + 1] + pixels[corner + 8] + pixels[corner + 9];
        return Math.round(sum / 4);
      });
      expect([...halve({ side: 8, pixels }).pixels]).toEqual(means);
    }),
  );
});

test.each([1, 4, 8])('a retake is like its original after %i moves of the camera', (moves) => {
  expect(areAlike(scene, grey(retake(drawScene(2), moves)))).toBe(true);
});

test('a darker copy is like its original', () => {
  const darker = scene.map((level) => level / 2);
  expect(areAlike(scene, darker)).toBe(true);
});

test('another scene is not alike', () => {
  expect(areAlike(scene, grey(drawScene(5)))).toBe(false);
});

test('a clear sky is compared with nothing', () => {
  expect(fingerprint(sky).sketch).toBeNull();
});

test('a page of text is compared with nothing', () => {
  expect(fingerprint(page()).sketch).toBeNull();
});

test('a page that lies sideways is compared with nothing', () => {
  expect(fingerprint(sideways(page())).sketch).toBeNull();
});

test('a photo out of focus is blurry', () => {
  expect(looksBlurry(grey(outOfFocus(drawScene(2))))).toBe(true);
});

test('a photo shaken sideways is blurry', () => {
  const shaken = scene.map((_, at) => mean(scene.subarray(at, at + 20)));
  expect(looksBlurry(shaken)).toBe(true);
});

test('a dark but sharp photo is not blurry', () => {
  expect(looksBlurry(scene.map((level) => level / 6))).toBe(false);
});

test('a clear sky is not blurry', () => {
  expect(looksBlurry(sky)).toBe(false);
});

test('a picture smaller than its thumbnail is not judged for blur', () => {
  expect(takeFingerprint(scene, { widthPx: 96, heightPx: 96 }).sharpness).toBeNull();
});
