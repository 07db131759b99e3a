import { HOUR_MS, MINUTE_MS } from './time';

export interface Units {
  temperature: 'celsius' | 'fahrenheit';
  /** `decimal` counts 1 GB as 10⁹ bytes, as the phones' own settings do. */
  bytes: 'decimal' | 'binary';
}

const BYTE_SCALES = {
  decimal: { step: 1000, names: ['B', 'KB', 'MB', 'GB', 'TB'] },
  binary: { step: 1024, names: ['B', 'KiB', 'MiB', 'GiB', 'TiB'] },
};

type Writer = {
  (value: number): string;
  (value: number | null | undefined): string | null;
};

/** An unknown value stays null, for the screen to show as "Not available". */
function writer(write: (value: number) => string): Writer {
  return ((value) => (typeof value === 'number' ? write(value) : null)) as Writer;
}

export function signed(change: number, write: (size: number) => string): string {
  return `${change < 0 ? '−' : '+'}${write(Math.abs(change))}`;
}

export type Format = ReturnType<typeof createFormat>;

/** Writes numbers, units and dates as the locale and the user's settings ask. */
export function createFormat(locale: string, units: Units) {
  const withDecimals = (digits: number) => {
    const options = { minimumFractionDigits: digits, maximumFractionDigits: digits };
    const formatter = new Intl.NumberFormat(locale, options);
    return (value: number) => formatter.format(value);
  };
  const dateWith = (options: Intl.DateTimeFormatOptions) => {
    const formatter = new Intl.DateTimeFormat(locale, options);
    return writer((at) => formatter.format(at));
  };
  const [whole, tenths, hundredths] = [withDecimals(0), withDecimals(1), withDecimals(2)];

  function bytes(count: number): string {
    const { step, names } = BYTE_SCALES[units.bytes];
    const power = Math.max(
      0,
      names.findLastIndex((_, index) => count >= step ** index),
    );
    const scaled = count / step ** power;
    return `${power < 2 || scaled >= 100 ? whole(scaled) : tenths(scaled)} ${names[power]}`;
  }

  function duration(ms: number): string {
    const minutes = Math.floor(ms / MINUTE_MS);
    if (minutes === 0) return `${whole(Math.floor(ms / 1000))} s`;
    if (ms < HOUR_MS) return `${whole(minutes)} min`;
    return `${whole(Math.floor(minutes / 60))} h ${whole(minutes % 60)} min`;
  }

  const calendar = { year: 'numeric', month: 'short', day: 'numeric' } as const;
  const clock = { hour: 'numeric', minute: '2-digit' } as const;
  return {
    units,
    whole: writer(whole),
    tenths: writer(tenths),
    hundredths: writer(hundredths),
    pct: writer((value) => `${whole(value)}%`),
    health: writer((value) => `${tenths(value)}%`),
    pctPerHour: writer((value) => `${tenths(value)}%/h`),
    pctPerMin: writer((value) => `${(value < 0.5 ? hundredths : tenths)(value)}%/min`),
    mah: writer((value) => `${whole(value)} mAh`),
    ma: writer((value) => `${whole(value)} mA`),
    watts: writer((value) => `${tenths(value)} W`),
    volts: writer((millivolts) => `${hundredths(millivolts / 1000)} V`),
    hours: writer((value) => `${(value < 100 ? tenths : whole)(value)} h`),
    temperature: writer((celsius) =>
      units.temperature === 'celsius'
        ? `${tenths(celsius)} °C`
        : `${tenths(celsius * 1.8 + 32)} °F`,
    ),
    temperatureChange: writer((celsius) =>
      units.temperature === 'celsius' ? `${tenths(celsius)} °C` : `${tenths(celsius * 1.8)} °F`,
    ),
    bytes: writer(bytes),
    duration: writer(duration),
    count: (count: number, noun: string) => `${whole(count)} ${noun}${count === 1 ? '' : 's'}`,
    date: dateWith(calendar),
    dateTime: dateWith({ ...calendar, ...clock }),
    day: dateWith({ month: 'short', day: 'numeric' }),
    month: dateWith({ year: 'numeric', month: 'long' }),
    time: dateWith(clock),
  };
}
