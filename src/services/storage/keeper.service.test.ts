import { sampleBurst, samplePhoto, withCopies } from '@dev/stand-ins/media/samples';
import { drawScene } from '@dev/stand-ins/media/scenes';
import { groupsOf, NOW, scannedPhone } from '@dev/stand-ins/media/test-phone';
import { changeKeeper } from './keeper.service';
import { scanLibrary } from './scan.service';

function panned(number, left, changes = {}) {
  const scene = drawScene(2);
  const draw = () => ({ ...scene, view: { ...scene.view, left } });
  return samplePhoto(number, NOW + number, { draw, ...changes });
}

function burstWithCopyOfLast() {
  const [first, second] = sampleBurst(1, NOW, 2);
  return [first, ...withCopies(second, 1)];
}

test.each([
  ['similarPhoto', 'item-1'],
  ['duplicatePhoto', 'item-2-copy-1'],
])('a later scan remembers the chosen %s keeper', async (kind, id) => {
  const phone = await scannedPhone(burstWithCopyOfLast());
  await changeKeeper(phone, kind, id);
  await scanLibrary(phone);
  expect((await groupsOf(phone, kind))[0][0]).toBe(id);
});

test('a photo that does not resemble the new keeper leaves the group', async () => {
  const phone = await scannedPhone([
    panned(1, -22),
    panned(2, 0, { isFavourite: true }),
    panned(3, 22),
  ]);
  const outcome = await changeKeeper(phone, 'similarPhoto', 'item-1');
  expect(outcome).toEqual({ status: 'changed', leftCount: 1 });
  expect(await groupsOf(phone, 'similarPhoto')).toEqual([['item-1', 'item-2']]);
});

test('the chosen copy takes its place among similar photos', async () => {
  const phone = await scannedPhone(burstWithCopyOfLast());
  await changeKeeper(phone, 'duplicatePhoto', 'item-2-copy-1');
  expect(await groupsOf(phone, 'similarPhoto')).toEqual([['item-2-copy-1', 'item-1']]);
});

test('choosing among copies does not undo a choice among similar photos', async () => {
  const phone = await scannedPhone(burstWithCopyOfLast());
  await changeKeeper(phone, 'similarPhoto', 'item-1');
  await changeKeeper(phone, 'duplicatePhoto', 'item-2-copy-1');
  await scanLibrary(phone);
  expect(await groupsOf(phone, 'similarPhoto')).toEqual([['item-1', 'item-2-copy-1']]);
});

test('a photo outside any group cannot become a keeper', async () => {
  const phone = await scannedPhone([samplePhoto(1, NOW)]);
  expect(await changeKeeper(phone, 'similarPhoto', 'item-1')).toEqual({ status: 'notInGroup' });
});
