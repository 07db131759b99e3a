import { range } from 'd3-array';
import {
  findingsOf,
  groupsOf,
  NOW,
  openPhone,
  scannedPhone,
} from '@dev/stand-ins/media/test-phone';
import { sampleBurst, samplePhoto, withCopies } from '@dev/stand-ins/media/samples';
import { drawScene } from '@dev/stand-ins/media/scenes';
import { measureLikeness } from '@/domain/media/likeness';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { readFindings, readScanSummary } from './results.service';
import { scanLibrary } from './scan.service';

jest.mock('@/domain/media/likeness', () => ({
  measureLikeness: jest.fn(jest.requireActual('@/domain/media/likeness').measureLikeness),
}));

const never = () => new Promise(() => {});
const photos = (count) => range(count).map((number) => samplePhoto(number, NOW - number * DAY_MS));
const screenshot = (number, takenAt = NOW) =>
  samplePhoto(number, takenAt, { isScreenCapture: true });

/** Cancels while the thumbnail after the first `count` is being made. */
async function cancelAfter(phone, count) {
  const controller = new AbortController();
  let left = count;
  function greyThumbnail(id, sidePx) {
    if (left-- > 0) return phone.media.greyThumbnail(id, sidePx);
    controller.abort();
    return never();
  }
  const media = { ...phone.media, greyThumbnail };
  return scanLibrary({ ...phone, media }, { signal: controller.signal });
}

test('finds all eight kinds in the sample library', async () => {
  const { kinds } = await readScanSummary(await scannedPhone());
  const counts = Object.entries(kinds).map(([kind, { foundCount }]) => [kind, foundCount]);
  expect(Object.fromEntries(counts)).toEqual({
    duplicatePhoto: 7,
    similarPhoto: 10,
    blurry: 4,
    screenshot: 6,
    largePhoto: 5,
    largeVideo: 2,
    screenRecording: 2,
    duplicateVideo: 2,
  });
});

test('a denied permission stores nothing', async () => {
  const phone = await openPhone();
  phone.media.settings.access = 'denied';
  expect(await scanLibrary(phone)).toEqual({ status: 'denied' });
  expect(await readScanSummary(phone)).toBeNull();
});

test('limited access is stated, and gives no size for the library', async () => {
  const phone = await openPhone(photos(2));
  phone.media.settings.access = 'limited';
  await scanLibrary(phone);
  expect(await readScanSummary(phone)).toMatchObject({ isLimited: true, photosBytes: null });
});

test('files with equal size and pixels but other content are not duplicates', async () => {
  const [first, second] = withCopies(samplePhoto(1, NOW), 1);
  const phone = await scannedPhone([first, { ...second, content: 'other' }]);
  expect(await groupsOf(phone, 'duplicatePhoto')).toEqual([]);
});

test('an item that two pages both list is not its own duplicate', async () => {
  const phone = await openPhone(photos(1));
  const page = await phone.media.list(0, 1);
  phone.media.list = async (offset) => (offset < 2 ? page : []);
  await scanLibrary(phone);
  expect(await readScanSummary(phone)).toMatchObject({ itemCount: 1, freeable: { count: 0 } });
});

test('a smaller copy saved weeks later is similar, and the original is kept', async () => {
  const resave = samplePhoto(2, NOW, { widthPx: 800, heightPx: 600, draw: () => drawScene(1) });
  const phone = await scannedPhone([samplePhoto(1, NOW - 40 * DAY_MS), resave]);
  expect(await groupsOf(phone, 'similarPhoto')).toEqual([['item-1', 'item-2']]);
});

test('screenshots are never similar', async () => {
  const shots = sampleBurst(1, NOW, 2).map((item) => ({ ...item, isScreenCapture: true }));
  expect(await groupsOf(await scannedPhone(shots), 'similarPhoto')).toEqual([]);
});

test('a file of two kinds counts once in the space to free', async () => {
  const phone = await scannedPhone(withCopies(samplePhoto(1, NOW, { bytes: 12e6 }), 1));
  expect((await readScanSummary(phone)).freeable).toEqual({ count: 1, bytes: 12e6 });
});

test('findings come newest month first, and undated ones last', async () => {
  const phone = await scannedPhone([
    screenshot(1, null),
    screenshot(2, NOW - 31 * DAY_MS),
    screenshot(3),
  ]);
  const months = await readFindings(phone, 'screenshot');
  expect(months.map(({ month }) => month)).toEqual(['2026-06', '2026-05', null]);
});

test.each([
  ['cloud-only', { isCloudOnly: true }],
  ['unreadable', { draw: null }],
  ['of unknown size', { bytes: null }],
])('an item that is %s is counted as skipped', async (_name, changes) => {
  const phone = await scannedPhone([...photos(2), samplePhoto(9, NOW, changes)]);
  expect(await readScanSummary(phone)).toMatchObject({ scannedCount: 2, skippedCount: 1 });
});

test('what metadata finds can be read as soon as progress says so', async () => {
  const phone = await openPhone([...photos(2), screenshot(9)]);
  let early;
  await scanLibrary(phone, {
    onProgress({ hasEarlyResults }) {
      if (hasEarlyResults) early ??= readScanSummary(phone);
    },
  });
  expect(await early).toMatchObject({ isComplete: false, freeable: { count: 1 } });
});

test('a cancelled scan says how far it got', async () => {
  const phone = await openPhone(photos(5));
  expect(await cancelAfter(phone, 2)).toEqual({ status: 'cancelled' });
  const expected = { isComplete: false, scannedCount: 2, skippedCount: 0 };
  expect(await readScanSummary(phone)).toMatchObject(expected);
});

test('a cancelled scan goes on where it stopped', async () => {
  const phone = await openPhone(sampleBurst(1, NOW, 5));
  await cancelAfter(phone, 2);
  const decode = jest.spyOn(phone.media, 'greyThumbnail');
  await scanLibrary(phone);
  expect(decode).toHaveBeenCalledTimes(3);
  expect((await groupsOf(phone, 'similarPhoto'))[0]).toHaveLength(5);
});

test('a second scan of an unchanged library decodes, digests and compares nothing', async () => {
  const phone = await scannedPhone([
    ...sampleBurst(1, NOW, 9),
    ...withCopies(samplePhoto(20, 0), 1),
  ]);
  const work = [
    jest.spyOn(phone.media, 'greyThumbnail'),
    jest.spyOn(phone.media, 'digest'),
    measureLikeness.mockClear(),
  ];
  await scanLibrary(phone);
  for (const step of work) expect(step).not.toHaveBeenCalled();
});

test('an edited photo is decoded again and leaves its group', async () => {
  const phone = await scannedPhone(sampleBurst(1, NOW, 2));
  Object.assign(phone.media.items.get('item-2'), { modifiedAt: 1, draw: () => drawScene(7) });
  await scanLibrary(phone);
  expect(await groupsOf(phone, 'similarPhoto')).toEqual([]);
});

test('an item that has left the library leaves the findings', async () => {
  const phone = await scannedPhone([screenshot(1)]);
  phone.media.items.clear();
  await scanLibrary(phone);
  expect(await findingsOf(phone, 'screenshot')).toEqual([]);
});

test.each([
  ['fails', () => Promise.reject(new Error('No module'))],
  ['hangs', never],
])('when the file reader %s, metadata still gives its findings', async (_name, call) => {
  const phone = await openPhone([...photos(999), screenshot(1000)]);
  Object.assign(phone.media, { describe: call, greyThumbnail: call, digest: call });
  const scanning = scanLibrary(phone);
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  await scanning;
  expect(await readScanSummary(phone)).toMatchObject({
    skippedCount: 1000,
    photosBytes: null,
    freeable: { count: 1, bytes: null },
  });
});

test('a listing that fails keeps the last result', async () => {
  const phone = await scannedPhone([screenshot(1)]);
  phone.media.list = () => Promise.reject(new Error('Busy'));
  await expect(scanLibrary(phone)).rejects.toThrow('could not be listed');
  expect(await findingsOf(phone, 'screenshot')).toHaveLength(1);
});
