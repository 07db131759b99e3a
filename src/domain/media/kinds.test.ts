import { samplePhoto } from '@dev/stand-ins/media/samples';
import { isScreenCapture, metadataKinds } from './kinds';

const item = (changes) => samplePhoto(1, 0, changes);

test.each([
  ['photo', 10_000_000, []],
  ['photo', 10_000_001, ['largePhoto']],
  ['photo', null, []],
  ['video', 500_000_000, []],
  ['video', 500_000_001, ['largeVideo']],
])('a %s of %p bytes is found as %p', (type, bytes, kinds) => {
  expect(metadataKinds(item({ type, bytes }))).toEqual(kinds);
});

test('a cloud-only item is no finding, however large', () => {
  expect(metadataKinds(item({ bytes: 50e6, isCloudOnly: true }))).toEqual([]);
});

test.each([
  ['Pictures/Screenshots/', 'a.png', true],
  ['DCIM/Screen recordings/', 'a.mp4', true],
  ['DCIM/ScreenRecorder/', 'a.mp4', true],
  ['Download/', 'Screenshot_20260101.png', true],
  ['Movies/', 'screen-20260101-101010.mp4', true],
  ['DCIM/Camera/', 'screen-door.jpg', false],
  ['Pictures/Sunscreen shots/', 'a.jpg', false],
])('whether %s%s is a screen capture is %p', (folder, fileName, expected) => {
  expect(isScreenCapture(item({ fileName }), folder)).toBe(expected);
});
