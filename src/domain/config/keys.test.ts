import { CONFIG_KEYS, keepAllowed } from './keys';

test('a key that is not on the list is dropped', () => {
  expect(keepAllowed({ modelId: 'Pixel 8', serialNumber: 'X1' })).toEqual({ modelId: 'Pixel 8' });
});

test('padding is trimmed', () => {
  expect(keepAllowed({ storageMaker: 'Kioxia   ' })).toEqual({ storageMaker: 'Kioxia' });
});

test.each([
  ['empty', ' '],
  ['not text', { serial: 'X1' }],
  ['run into another line', 'iPhone14,5\t\tSerialNumber => X1'],
  ['far too long', 'x'.repeat(500)],
])('a value that is %s is dropped', (_, modelId) => {
  expect(keepAllowed({ modelId })).toEqual({});
});

test('no two keys share a label', () => {
  expect(new Set(CONFIG_KEYS.map(({ label }) => label)).size).toBe(CONFIG_KEYS.length);
});
