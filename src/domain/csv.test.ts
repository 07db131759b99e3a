import * as fc from 'fast-check';
import Papa from 'papaparse';
import { csvFile, csvLine, textCell } from './csv';

test.each([
  '=1+1',
  '+SUM(A1)',
  '-2',
  '@cmd',
  ' =A1',
  '=A1\nmore',
  '\tTab',
  '1/2',
  '007',
  '1e5',
  'TRUE',
])('a spreadsheet is kept from running or converting %j', (text) =>
  expect(textCell(text)).toBe(`'${text}`),
);

test('an ordinary note is left as it is', () => {
  expect(textCell('3 dead pixels, top left')).toBe('3 dead pixels, top left');
});

test('any text stays in its own cell', () => {
  const awkward = fc.string({ unit: fc.constantFrom('a', '"', ',', ';', '\n', '\r\n', '🔋') });
  fc.assert(
    fc.property(awkward, (text) => {
      const { data } = Papa.parse(csvFile(['a,b', csvLine([text, 'end'])]), { delimiter: ',' });
      expect(data[1]).toEqual([text, 'end']);
    }),
  );
});
