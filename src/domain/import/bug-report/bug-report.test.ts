import * as fc from 'fast-check';
import { spanHours } from '@/domain/drain/usage';
import { bugReportFindings } from './bug-report';
import { durationHours } from './drain';
import { takeExcerpts } from './excerpts';

const section = (name, ...lines) => [`------ ${name} (command) ------`, ...lines];
const service = (name, ...lines) => [`DUMP OF SERVICE ${name}:`, ...lines];
const stats = (...lines) => service('batterystats', 'Statistics since last charge:', ...lines);
const learned = (mah) => stats(`  Last learned battery capacity: ${mah} mAh`);
const rated = stats('    Capacity: 5000, Rated: 4855, Typical: 5000, Computed drain: 1');
const asoc = (value) => service('battery', `  mSavedBatteryAsoc: ${value}`);
const hal = ({ full = 4_000_000, design = 5_000_000, cycles = 400, health = 0 }) =>
  service(
    'android.hardware.health.IHealth/default',
    `getHealthInfo -> HealthInfo{batteryCycleCount: ${cycles}, batteryFullChargeUah: ${full}, ` +
      `batteryFullChargeDesignCapacityUah: ${design}, batteryStateOfHealth: ${health}}`,
  );

async function* asBlocks(blocks) {
  yield* blocks;
}

async function readBlocks(blocks, side = {}) {
  const excerpts = await takeExcerpts(asBlocks(blocks));
  return bugReportFindings(excerpts, { oldHealthHal: '', board: '', ...side });
}

function linesOf(...parts) {
  const lines = ['== dumpstate: 2026-09-14 19:30:05', ...parts.flat(), '== dumpstate: done (id 1)'];
  return lines.map((line) => `${line}\n`);
}

const read = (...parts) => readBlocks([linesOf(...parts).join('')]);
const figuresOf = async (...parts) => (await read(...parts)).figures;
const fullMahOf = async (...parts) => (await figuresOf(...parts)).fullChargeCapacityMah;

describe('a full capacity that repeats the design capacity', () => {
  const copied = hal({ full: 5_000_000, health: 100 });

  test('is left out, with a note', async () => {
    expect(await read(copied)).toMatchObject({
      figures: { fullChargeCapacityMah: null },
      notes: [expect.stringContaining('does not measure its wear')],
    });
  });

  test('takes the system’s own 100% with it', async () => {
    expect((await figuresOf(copied)).systemHealthPct).toBeNull();
  });

  test('gives way to a lower source that shows wear', async () => {
    expect(await fullMahOf(copied, learned(4410))).toBe(4410);
  });

  test('does not give way to the same number rounded down', async () => {
    expect(await fullMahOf(copied, learned(4999))).toBeNull();
  });

  test('is believed only from 1 to 50 cycles', () => {
    const isBelieved = async (cycles) => (await fullMahOf(hal({ full: 5000, cycles }))) !== null;
    const holds = async (cycles) => (await isBelieved(cycles)) === (cycles >= 1 && cycles <= 50);
    const examples = [[0], [1], [50], [51]];
    return fc.assert(fc.asyncProperty(fc.integer({ min: -1, max: 200 }), holds), { examples });
  });
});

describe('on a Samsung', () => {
  test('the advertised capacity is no measurement', async () => {
    expect(await fullMahOf(asoc('unsupported'), learned(5000), rated)).toBeNull();
  });

  test('a health figure without brackets gives the full capacity', async () => {
    expect(await fullMahOf(asoc('91'), learned(5000), rated)).toBe(4418);
  });

  test('a health figure of 100 after many cycles is a placeholder', async () => {
    const usage = '  mSavedBatteryUsage: [70000]';
    expect(await fullMahOf(asoc('[100]'), usage, learned(5000), rated)).toBeNull();
  });

  test('a health figure alone waits for a design capacity', async () => {
    expect(await read(asoc('[91]'), learned(5000))).toMatchObject({
      capacityMethod: 'derived',
      figures: { fullChargeCapacityMah: null, systemHealthPct: 91 },
    });
  });
});

describe('sources', () => {
  test('capacities that no one battery could have give no health', async () => {
    expect(await fullMahOf(hal({ design: 500_000 }))).toBeNull();
  });

  test('a count of 0 gives way to a lower source that counts', async () => {
    const broadcast = service('CRITICAL activity', 'android.os.extra.CYCLE_COUNT=358, level=5');
    expect((await figuresOf(hal({ cycles: 0 }), broadcast)).cycleCount).toBe(358);
  });

  test('the last battery line of the kernel log counts', async () => {
    const log = section(
      'KERNEL LOG',
      'healthd: battery l=58 v=3810 t=19.7 h=2 fc=4100000 cc=12 chg=',
      'healthd: battery l=57 v=3800 t=-2.5 h=2 fc=4090000 cc=13 chg=',
    );
    expect(await figuresOf(log)).toMatchObject({ fullChargeCapacityMah: 4090, temperatureC: -2.5 });
  });

  test('the board file is read only in the battery’s block', async () => {
    const block = (name, uv) => `POWER_SUPPLY_NAME=${name}\nPOWER_SUPPLY_VOLTAGE_NOW=${uv}\n`;
    const board = block('usb', 5_000_000) + block('battery', 3_905_000);
    expect((await readBlocks([], { board })).figures.voltageMv).toBe(3905);
  });

  test('a maker’s block above the battery service’s own is passed over', async () => {
    const lines = ['  voltage: 5000', 'Current Battery Service state:', '  voltage: 3987'];
    expect((await figuresOf(service('battery', ...lines))).voltageMv).toBe(3987);
  });

  test('a line after the end of its service is not read', async () => {
    const end = '--------- 0.010s was the duration of dumpsys batterystats';
    expect(await fullMahOf(stats(end, '  Last learned battery capacity: 4410 mAh'))).toBeNull();
  });

  test('a number that the end of the file cuts short is not read', async () => {
    const found = await readBlocks([asoc('[9').join('\n')]);
    expect(found.figures.systemHealthPct).toBeNull();
  });

  test('a report without its closing line says that a part may be missing', async () => {
    const found = await readBlocks(linesOf(hal({})).slice(0, -1));
    expect(found.notes).toEqual([expect.stringContaining('may be missing')]);
  });

  test('where the text is split into blocks changes nothing', async () => {
    const lines = linesOf(hal({}), section('SYSTEM LOG', 'cycle count: 9'), asoc('[91]'), rated);
    const whole = await readBlocks([lines.join('')]);
    await fc.assert(
      fc.asyncProperty(fc.nat(lines.length), async (at) => {
        const blocks = [lines.slice(0, at).join(''), lines.slice(at).join('')];
        expect(await readBlocks(blocks)).toEqual(whole);
      }),
    );
  });
});

test('an unknown time zone is taken as the importing phone’s', async () => {
  const zone = section('SYSTEM PROPERTIES', '[persist.sys.timezone]: [Nowhere/Town]');
  expect((await figuresOf(zone)).measuredAt).toBe(new Date(2026, 8, 14, 19, 30, 5).getTime());
});

test('a report from just after summer time began has the new offset', async () => {
  const zone = section('SYSTEM PROPERTIES', '[persist.sys.timezone]: [America/New_York]', '');
  const { figures } = await readBlocks(['== dumpstate: 2026-03-08 04:00:00\n', zone.join('\n')]);
  expect(figures.measuredAt).toBe(Date.parse('2026-03-08T08:00:00Z'));
});

test('a property that has run into the next line is not kept', async () => {
  const line = '[ro.product.model]: [Pixel 8[ro.serialno]: [SECRET]';
  expect((await read(section('SYSTEM PROPERTIES', line))).config).toBeNull();
});

describe('drain', () => {
  const times = [
    '  Time on battery: 6h 0m 0s 0ms (100,0%) realtime, 3h 0m 0s 0ms (50,0%) uptime',
    '  Time on battery screen off: 4h 0m 0s 0ms (66,7%) realtime, 1h 0m 0s 0ms (16,7%) uptime',
  ];
  const sinceCharge = [
    'Statistics since last charge:',
    ...times,
    '  Start clock time: 2026-09-13-22-00-00',
    '    Amount discharged while screen on: 20',
  ];
  const day = (date, ...steps) => [
    `  Daily from ${date}-03-00-00 to ${date}-23-00-00:`,
    '    Discharge step durations:',
    ...steps.map((state, index) => `      #${index}: +30m0s0ms to 60 (${state})`),
  ];
  const summary = (spans) => spans.map((s) => [s.day, s.scenario, s.levelDropPct / spanHours(s)]);

  test('without percent lines it comes from the mAh used', async () => {
    const { usage } = await read(hal({}), stats(...times, '  Screen on discharge: 80,0 mAh'));
    expect(summary(usage)).toEqual([['2026-09-14', 'screenOn', 1]]);
  });

  test('a discharge counts for the day on which it began', async () => {
    const { usage } = await read(service('batterystats'), sinceCharge);
    expect(summary(usage)).toEqual([['2026-09-13', 'screenOn', 10]]);
  });

  test('daily stats never repeat the day and scenario of the last discharge', async () => {
    const listed = day('2026-09-13', 'screen-on', 'screen-doze');
    const { history } = await read(service('batterystats'), listed, listed, sinceCharge);
    expect(summary(history.usage)).toEqual([['2026-09-13', 'screenOff', 2]]);
  });

  test('a day from before the clock was set is left out', async () => {
    const { history } = await read(service('batterystats'), day('1970-01-01', 'screen-on'));
    expect(history.usage).toEqual([]);
  });

  test('any duration is read back, with or without spaces', () => {
    const counts = fc.tuple(fc.nat(30), fc.nat(23), fc.nat(59), fc.nat(59), fc.nat(999));
    fc.assert(
      fc.property(counts, fc.constantFrom('', ' '), ([d, h, m, s, ms], gap) => {
        const text = [`${d}d`, `${h}h`, `${m}m`, `${s}s`, `${ms}ms`].join(gap);
        expect(durationHours(text)).toBeCloseTo(d * 24 + h + m / 60 + s / 3600 + ms / 3.6e6, 9);
      }),
    );
  });

  test('milliseconds are not taken for minutes', () => {
    expect(durationHours('36ms')).toBe(0.00001);
  });
});
