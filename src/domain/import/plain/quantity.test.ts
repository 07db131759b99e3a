import * as fc from 'fast-check';
import { parseQuantity } from './quantity';

test.each([
  ['designCapacityMah', '3,000 mAh', 3000],
  ['designCapacityMah', '3.000 mAh', 3000],
  ['designCapacityMah', '3.349 Ah', 3349],
  ['designCapacityMah', '4200000 µAh', 4200],
  ['voltageMv', '3,85 V', 3850],
  ['voltageMv', '3.850', 3850],
  ['voltageMv', '3.85', 3850],
  ['temperatureC', '29,5 °C', 29.5],
  ['temperatureC', '86 °F', 30],
  ['temperatureC', '−5 C', -5],
  ['operatingHours', '9.100,5 h', 9100.5],
])('%s of “%s” is %d', (name, written, value) => {
  expect(parseQuantity(name, written)).toBe(value);
});

test.each(['90%', '12.5 Wh', '3000-3200', 'many', ''])('“%s” is not a capacity', (written) => {
  expect(parseQuantity('designCapacityMah', written)).toBeNull();
});

test('a capacity reads back from any locale’s way of writing it', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'sv-SE', 'en-IN');
  fc.assert(
    fc.property(fc.integer({ min: 50, max: 30_000 }), locales, (mah, locale) => {
      expect(parseQuantity('designCapacityMah', `${mah.toLocaleString(locale)} mAh`)).toBe(mah);
    }),
  );
});
