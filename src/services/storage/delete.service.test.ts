import { range } from 'd3-array';
import * as fc from 'fast-check';
import { samplePhoto, withCopies } from '@dev/stand-ins/media/samples';
import { drawScene, retake } from '@dev/stand-ins/media/scenes';
import {
  findingsOf,
  groupsOf,
  NOW,
  openPhone,
  scannedPhone,
} from '@dev/stand-ins/media/test-phone';
import { FINDING_KINDS, GROUP_KINDS } from '@/domain/media/kinds';
import { selectAll } from '@/domain/media/selection';
import { deleteFindings } from './delete.service';
import { changeKeeper } from './keeper.service';
import { readScanSummary } from './results.service';
import { scanLibrary } from './scan.service';

const KEEPER = 'item-1';
const COPY = 'item-1-copy-1';
const pair = () => withCopies(samplePhoto(1, NOW, { bytes: 3e6 }), 1);
const screenshots = (count) =>
  range(count).map((number) => samplePhoto(number, NOW, { isScreenCapture: true }));
const ofKinds = async (kinds, read) => (await Promise.all(kinds.map(read))).flat();

test('says what was deleted and how much that frees', async () => {
  expect(await deleteFindings(await scannedPhone(pair()), [COPY])).toEqual({
    status: 'done',
    deletedIds: [COPY],
    heldBack: [],
    remainingIds: [],
    freed: { count: 1, bytes: 3e6 },
  });
});

test('the stored result follows a deletion', async () => {
  const phone = await scannedPhone(pair());
  await deleteFindings(phone, [COPY]);
  expect(await readScanSummary(phone)).toMatchObject({
    photosBytes: 3e6,
    kinds: { duplicatePhoto: { foundCount: 0 } },
  });
});

test.each([
  ['its keeper is gone', 'keeperGone', (items) => items.delete(KEEPER)],
  ['its keeper was edited', 'keeperChanged', (items) => (items.get(KEEPER).modifiedAt += 1)],
  ['it was edited', 'changed', (items) => (items.get(COPY).modifiedAt += 1)],
  ['it became a favourite', 'changed', (items) => (items.get(COPY).isFavourite = true)],
  ['it is gone already', 'gone', (items) => items.delete(COPY)],
])('a copy is held back when %s', async (_name, reason, change) => {
  const phone = await scannedPhone(pair());
  change(phone.media.items);
  const outcome = await deleteFindings(phone, [COPY]);
  expect(outcome).toMatchObject({ deletedIds: [], heldBack: [{ assetId: COPY, reason }] });
});

test('a keeper is held back, also after an earlier batch has emptied its group', async () => {
  const phone = await scannedPhone(withCopies(samplePhoto(1, NOW, { bytes: 12e6 }), 1));
  phone.media.deleteLimit = 1;
  const { heldBack } = await deleteFindings(phone, [COPY, KEEPER]);
  expect(heldBack).toEqual([{ assetId: KEEPER, reason: 'isKeeper' }]);
});

test('a cancelled confirmation changes nothing', async () => {
  const phone = await scannedPhone(pair(), () => false);
  const before = await readScanSummary(phone);
  const outcome = await deleteFindings(phone, [COPY]);
  expect(outcome).toMatchObject({ status: 'cancelled', remainingIds: [COPY] });
  expect(await readScanSummary(phone)).toEqual(before);
});

test('a cancel in the second batch keeps that batch', async () => {
  const answers = [true, false];
  const phone = await scannedPhone(screenshots(2001), () => answers.shift());
  const outcome = await deleteFindings(phone, [...phone.media.items.keys()]);
  expect(outcome).toMatchObject({ status: 'cancelled', freed: { count: 2000 } });
  expect(await groupsOf(phone, 'screenshot')).toEqual([outcome.remainingIds]);
});

test('an item that survives a confirmed deletion is not called deleted', async () => {
  const phone = await scannedPhone(pair());
  phone.media.delete = async () => 'confirmed';
  expect(await deleteFindings(phone, [COPY])).toMatchObject({ status: 'failed', deletedIds: [] });
});

test('nothing is deleted when the keepers cannot be checked', async () => {
  const phone = await scannedPhone(pair());
  phone.media.existing = () => Promise.reject(new Error('Busy'));
  await deleteFindings(phone, [COPY]);
  expect(phone.media.items.size).toBe(2);
});

test('withdrawn access keeps the findings', async () => {
  const phone = await scannedPhone(pair());
  phone.media.settings.access = 'denied';
  expect(await deleteFindings(phone, [COPY])).toMatchObject({ status: 'denied' });
  expect(await groupsOf(phone, 'duplicatePhoto')).toEqual([[KEEPER, COPY]]);
});

test('an early finding that is deleted during the scan does not come back', async () => {
  const phone = await openPhone([...screenshots(1), samplePhoto(5, NOW)]);
  phone.media.greyThumbnail = async () => {
    await deleteFindings(phone, ['item-0']);
    return null;
  };
  await scanLibrary(phone);
  expect(await findingsOf(phone, 'screenshot')).toEqual([]);
});

const anyShot = fc.record({
  scene: fc.nat(1),
  copies: fc.nat(2),
  isLarge: fc.boolean(),
  changes: fc.constantFrom(
    {},
    {},
    { isFavourite: true },
    { isScreenCapture: true },
    { type: 'video' },
  ),
});

function toItems({ scene, copies, isLarge, changes }, number) {
  const bytes = (isLarge ? 600e6 : 1e6) + number;
  const draw = () => retake(drawScene(scene), number);
  return withCopies(samplePhoto(number, NOW + number, { bytes, draw, ...changes }), copies);
}

test('selecting all of every kind leaves a member of each group, and every favourite', async () => {
  const anyLibrary = fc.array(anyShot, { minLength: 2, maxLength: 5 });
  const anyChoices = fc.array(fc.tuple(fc.constantFrom(...GROUP_KINDS), fc.nat()), {
    maxLength: 4,
  });
  const property = fc.asyncProperty(anyLibrary, anyChoices, async (shots, choices) => {
    const items = shots.flatMap(toItems);
    const phone = await scannedPhone(items);
    for (const [kind, at] of choices) await changeKeeper(phone, kind, items[at % items.length].id);

    const selected = selectAll(await ofKinds(FINDING_KINDS, (kind) => findingsOf(phone, kind)));

    const groups = await ofKinds(GROUP_KINDS, (kind) => groupsOf(phone, kind));
    const favourites = items.filter((item) => item.isFavourite).map((item) => [item.id]);
    for (const ids of [...groups, ...favourites]) {
      expect(selected).not.toEqual(expect.arrayContaining(ids));
    }
  });
  await fc.assert(property, { numRuns: 40 });
});
