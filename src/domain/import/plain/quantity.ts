import { plausible, type FigureName } from '@/domain/battery/figures';

export type QuantityName = Exclude<FigureName, 'measuredAt'>;

type Convert = (value: number) => number;
const same: Convert = (value) => value;
const times =
  (factor: number): Convert =>
  (value) =>
    value * factor;
const fromFahrenheit: Convert = (value) => ((value - 32) * 5) / 9;

const CAPACITY = { mah: same, ah: times(1000), uah: times(0.001) };
const VOLTAGE = { mv: same, v: times(1000), volts: times(1000), uv: times(0.001) };

const UNITS: Record<QuantityName, Record<string, Convert>> = {
  designCapacityMah: CAPACITY,
  fullChargeCapacityMah: CAPACITY,
  cycleCount: { cycle: same, cycles: same, times: same },
  systemHealthPct: { '%': same, pct: same, percent: same },
  voltageMv: VOLTAGE,
  voltageMinMv: VOLTAGE,
  voltageMaxMv: VOLTAGE,
  temperatureC: { c: same, celsius: same, f: fromFahrenheit, fahrenheit: fromFahrenheit },
  operatingHours: { h: same, hr: same, hrs: same, hour: same, hours: same, days: times(24) },
};

const NUMERAL_AND_UNIT = /^([-+]?\d(?:[\d.,'’\s]*\d)?)\s*([^\d]*)$/;

export function isUnitOf(name: QuantityName, unit: string): boolean {
  return Object.keys(UNITS[name]).includes(unit);
}

/**
 * A figure as people write it, in the app's own unit: `3,000 mAh`, `3.85 V`, `29,5 °C`.
 * Null if it is no number, is in a foreign unit, or is one that no battery could have.
 */
export function parseQuantity(
  name: QuantityName,
  written: string | number,
  unitInKey = '',
): number | null {
  const { values, unit } =
    typeof written === 'number' ? { values: [written], unit: '' } : splitUnit(written);
  const converted = values.flatMap((value) =>
    conversions(name, unit || unitInKey).map((convert) => plausible(name, convert(value))),
  );
  return converted.find((value) => value !== null) ?? null;
}

function splitUnit(written: string) {
  const text = written
    .replace(/\(.*\)/, '')
    .replace('−', '-')
    .trim();
  const [, numeral = '', unit = ''] = NUMERAL_AND_UNIT.exec(text) ?? [];
  return {
    values: numeralReadings(numeral),
    unit: unit
      .toLowerCase()
      .replace(/[µμ]/, 'u')
      .replace(/deg(rees)?|[^a-z%]/g, ''),
  };
}

function conversions(name: QuantityName, unit: string): Convert[] {
  // Volts and millivolts are too far apart to be mistaken for each other.
  if (unit === '') return UNITS[name] === VOLTAGE ? [VOLTAGE.mv, VOLTAGE.v] : [same];
  const convert = UNITS[name][unit];
  return convert && isUnitOf(name, unit) ? [convert] : [];
}

/** What a numeral can mean, likeliest first: `3,850` is 3850, or else 3.85. */
export function numeralReadings(numeral: string): number[] {
  const readings = [];
  const grouped = /^([-+]?[1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/.exec(
    numeral,
  );
  if (grouped) {
    const [, whole = '', , decimals = '0'] = grouped;
    readings.push(Number(`${whole.replace(/[^-\d]/g, '')}.${decimals}`));
  }
  if (/^[-+]?\d+([.,]\d+)?$/.test(numeral)) readings.push(Number(numeral.replace(',', '.')));
  return readings;
}
