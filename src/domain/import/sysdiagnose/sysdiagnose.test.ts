import * as fc from 'fast-check';
import { build } from 'plist';
import { spanHours } from '@/domain/drain/usage';
import { identifyMember } from './members';
import { addMember, NO_PARTS } from './parts';
import { sysdiagnoseFindings } from './sysdiagnose';

const FOLDER = '/sysdiagnose_2025.09.10_14-05-30+1300_iPhone-OS_iPhone_22G100';

async function* chunksOf(text) {
  yield new TextEncoder().encode(text);
}

async function read(members) {
  let parts = NO_PARTS;
  for (const [kind, text] of Object.entries(members)) {
    parts = await addMember(parts, kind, chunksOf(text));
  }
  return sysdiagnoseFindings(FOLDER, parts);
}

const figuresOf = async (members) => (await read(members)).figures;

function node(name, properties) {
  const lines = Object.entries(properties).map(([key, value]) => `  |   "${key}" = ${value}\n`);
  return `  +-o ${name}  <class ${name}, id 0x1>\n  | {\n${lines.join('')}  | }\n`;
}

test.each([
  'top/summaries/BatteryHealth.log',
  'top/ioreg/._IOService.txt',
  'top/logs/BatteryBDC/._BDC_Daily_1.csv',
  '__MACOSX/top/ioreg/IOService.txt',
  'top/logs/BatteryUIPlist/BatteryUIUpgrade_1_2.plist',
])('%s is not read', (path) => {
  expect(identifyMember(path)).toBeNull();
});

describe('the registry', () => {
  const battery = (properties) => node('AppleSmartBattery', properties);
  const pack = node('AppleSmartBatteryPack', { BatteryData: '{"DesignCapacity"=3227}' });

  test('the battery’s manager is not taken for the battery', async () => {
    const services = node('AppleSmartBatteryManager', {}) + battery({ CycleCount: 0 });
    expect((await figuresOf({ services })).cycleCount).toBe(0);
  });

  test('an older phone’s battery is found by its class', async () => {
    const services = node('IOPMPowerSource:AppleARMPMUCharger', { AppleRawMaxCapacity: 1650 });
    expect((await figuresOf({ services })).fullChargeCapacityMah).toBe(1650);
  });

  test('a capacity of 100, which is a scale, is not read', async () => {
    const services = battery({ MaxCapacity: 100, FullChargeCapacity: 100 });
    expect((await figuresOf({ services })).fullChargeCapacityMah).toBeNull();
  });

  test('BatteryData fills in with its own keys and not with nested ones', async () => {
    const services = battery({ BatteryData: '{"Last"={"Voltage"=3000},"Voltage"=3953}' });
    expect((await figuresOf({ services })).voltageMv).toBe(3953);
  });

  test('a single pack fills in what the battery lacks', async () => {
    expect((await figuresOf({ services: battery({}) + pack })).designCapacityMah).toBe(3227);
  });

  test('one of two packs does not stand for the battery', async () => {
    expect((await figuresOf({ services: battery({}) + pack + pack })).designCapacityMah).toBeNull();
  });

  test('capacities that no one battery could have give no health', async () => {
    const services = battery({ DesignCapacity: 3227, NominalChargeCapacity: 100 });
    expect((await figuresOf({ services })).fullChargeCapacityMah).toBeNull();
  });

  test('any temperature is read back from its unsigned form', () => {
    return fc.assert(
      fc.asyncProperty(fc.integer({ min: -4000, max: 8000 }), async (hundredths) => {
        const services = battery({ Temperature: BigInt.asUintN(64, BigInt(hundredths)) });
        expect((await figuresOf({ services })).temperatureC).toBe(hundredths / 100);
      }),
    );
  });
});

describe('the history', () => {
  const daily = (...rows) => ['NominalChargeCapacity,TimeStamp,CycleCount', ...rows].join('\r\n');
  const readingsOf = async (members) => (await read(members)).history.readings;

  test('each date gives its last row, oldest first, in whatever order the rows come', () => {
    const rows = [
      '2700,2025-07-01 03:00:00,1',
      '2690,2025-07-01 23:59:59,1',
      '2680,2025-07-02 00:00:00,2',
    ];
    return fc.assert(
      fc.asyncProperty(fc.shuffledSubarray(rows, { minLength: 3 }), async (shuffled) => {
        const readings = await readingsOf({ dailyTable: daily(...shuffled) });
        expect(readings.map((reading) => reading.fullChargeCapacityMah)).toEqual([2690, 2680]);
      }),
    );
  });

  test('a day has the design capacity of the battery that was fitted then', async () => {
    const readings = await readingsOf({
      designTable: 'TimeStamp,DesignCapacity\n2025-07-01 00:00:00,3000\n2025-08-01 00:00:00,3200',
      dailyTable: daily('2500,2025-07-31 03:00:00,800', '3210,2025-08-01 00:00:00,0'),
    });
    expect(readings.map((reading) => reading.designCapacityMah)).toEqual([3000, 3200]);
  });

  test.each([
    ['is half written', '2700,2025-07-01 03:00:00'],
    ['has an impossible date', '2700,2025-02-30 03:00:00,1'],
    ['has no capacity', ',2025-07-01 03:00:00,1'],
  ])('a row that %s is left out', async (_, row) => {
    expect(await readingsOf({ dailyTable: daily(row) })).toEqual([]);
  });

  test('the newest rows stand in for a missing registry', async () => {
    const earlier = '2025-09-09 00:00:00,4000\n'.repeat(200);
    const figures = await figuresOf({
      dailyTable: daily('2700,2025-09-09 03:00:00,12'),
      sampleTable: `TimeStamp,Voltage\n${earlier}2025-09-10 00:00:00,3740\n`,
    });
    expect(figures).toMatchObject({ fullChargeCapacityMah: 2700, cycleCount: 12, voltageMv: 3740 });
  });
});

describe('the 24-hour graph', () => {
  const steadyLevels = [90, 90, 90, 90, 89, 88, 87, 86].map((level) => [level, 0]);
  const withLevel = (point) => steadyLevels.map((steady, at) => (at === 5 ? point : steady));
  const intervals = { PLBatteryUIChargingIntervalsKey: [[7000, 9000]] };

  async function usageOf(changes) {
    const PLBatteryUIGraph24hrs = {
      PLBatteryUIBatteryLevelsKey: steadyLevels,
      PLBatteryUIScreenOnTimeKey: { PLBatteryUIGraphHourly: [0, 0] },
      ...changes,
    };
    const endOfDay = Date.parse('2025-09-11T00:00:00+13:00') / 1000;
    const batteryGraph = build({ Graph: { PLBatteryUIGraph24hrs }, endOfDay });
    return (await read({ batteryGraph })).usage;
  }

  test('a dark hour gives the screen-off drain', async () => {
    const [span] = await usageOf({});
    expect([span.scenario, span.levelDropPct, spanHours(span)]).toEqual(['screenOff', 4, 1]);
  });

  test('the drain counts for the date where the phone was', async () => {
    expect(await usageOf({})).toMatchObject([{ day: '2025-09-10' }]);
  });

  test.each([
    ['a gap', { PLBatteryUIBatteryLevelsKey: withLevel([-1, 0]) }],
    ['a rise', { PLBatteryUIBatteryLevelsKey: withLevel([95, 0]) }],
    ['the charger flag', { PLBatteryUIBatteryLevelsKey: withLevel([88, 8]) }],
    ['a charging interval', intervals],
    ['a charging interval of iOS 26', { PLBatteryUIChargingStateIntervalsDictKey: intervals }],
    ['unknown screen time', { PLBatteryUIScreenOnTimeKey: { PLBatteryUIGraphHourly: [0, -1] } }],
  ])('an hour with %s is left out', async (_, changes) => {
    expect(await usageOf(changes)).toEqual([]);
  });
});

describe('the configuration', () => {
  const deviceProperties =
    'Local device\n\t\tOSVersion => 18.0\nFound mac\n\t\tHWModel => J413AP\n';

  test('takes nothing from an attached Mac', async () => {
    expect((await read({ deviceProperties })).config.entries).toEqual({ systemVersion: '18.0' });
  });

  test('keeps no property that has run into the next line', async () => {
    const damaged = 'Local device\n\t\tProductType => iPhone14,5ChipID => 1111\n';
    expect((await read({ deviceProperties: damaged })).config).toBeNull();
  });

  test('takes the version from SystemVersion.plist first', async () => {
    const systemVersion = build({ ProductVersion: '18.6.2' });
    const { config } = await read({ systemVersion, deviceProperties });
    expect(config.entries.systemVersion).toBe('18.6.2');
  });

  test('loses nothing else to a damaged plist', async () => {
    const { config } = await read({ deviceProperties, systemVersion: 'bplist00 broken' });
    expect(config.entries.systemVersion).toBe('18.0');
  });
});
