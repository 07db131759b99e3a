import { compareConfigs, readConfigJson } from './config';

test('each key is the same, changed, added or missing', () => {
  const rows = compareConfigs([
    { entries: { brand: 'A', modelName: 'One', region: 'EU' } },
    { entries: { brand: 'A', modelName: 'Two', modelId: 'x' } },
  ]);
  expect(rows.map((row) => row.difference)).toEqual([null, 'changed', 'added', 'missing']);
});

test('a serial number added to a shared file is not kept', () => {
  const { config } = readConfigJson({ entries: { modelName: 'Pixel 8', serialNumber: 'X1' } });
  expect(config.entries).toEqual({ modelName: 'Pixel 8' });
});
