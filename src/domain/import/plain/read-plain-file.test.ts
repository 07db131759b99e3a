import { inspect, plainFile } from '@test/phone';

const BASE = 'Design Capacity: 3000\nFull Charge Capacity: 2700\nCycle Count: 412\n';
const READING = { designCapacityMah: 3000, fullChargeCapacityMah: 2700, cycleCount: 412 };

test.each([
  ['snake case', 'design_capacity=3000\nfull_charge_capacity=2700\ncycle_count=412'],
  ['one line', 'Design capacity: 3,000 mAh, Full charge capacity: 2,700 mAh, Cycles: 412'],
  ['units in the keys', 'Design Capacity (Ah);3,0\nFull Charge Capacity (Ah);2,7\nCycle Count;412'],
  ['quoted cells', '"Design Capacity","3,000"\n"Full Charge Capacity","2,700"\n"Cycle Count",412'],
  [
    'a bulleted list',
    '- Design Capacity: 3000\n- Full Charge Capacity: 2700 mAh (90%)\n- Cycle Count: 412',
  ],
  [
    'nested JSON',
    '{"battery":{"DESIGNCAPACITY":"3000 mAh","fullChargeCapacityMah":2700,"cycleCount":412}}',
  ],
])('reads %s', async (_form, text) => {
  expect(await inspect(text)).toMatchObject(READING);
});

test.each(['Design Capacity', 'Cycle Count'])('refuses a file with no %s', async (key) => {
  expect(await inspect(BASE.replace(key, 'Other'))).toMatchObject({
    message: 'No battery data found in this file.',
    cause: expect.stringContaining(key.toLowerCase()),
  });
});

test('refuses two different readings in one file, and says so', async () => {
  expect((await inspect(`${BASE}Cycle Count: 500`)).cause).toMatch(/more than one value/);
});

test('refuses capacities that no one battery could have', async () => {
  expect((await inspect(BASE.replace('3000', '300'))).cause).toMatch(/300 mAh holds 2700/);
});

test('refuses a date that could be day or month first', async () => {
  expect((await inspect(`${BASE}Date: 01/02/2026`)).cause).toMatch(/more than one date/);
});

test('does not take the charger’s voltage for the battery’s', async () => {
  expect((await inspect(`${BASE}Max charging voltage: 5000`)).voltageMv).toBeNull();
});

test.each([
  ['a text section', `${BASE}[Charger]\nVoltage: 9000`],
  ['a JSON object', plainFile({ charger: { voltage: 9000 } }).content],
])('ignores %s about something else', async (_form, text) => {
  expect(await inspect(text)).toMatchObject({ ...READING, voltageMv: null });
});

test('reads a unit that has a column of its own', async () => {
  expect((await inspect(`${BASE}Temperature,77,°F`)).temperatureC).toBe(25);
});

test('refuses a spreadsheet with a column for each of two readings', async () => {
  const text = BASE.replace('Cycle Count: 412', 'Cycle Count,5,120');
  expect((await inspect(text)).cause).toMatch(/more than one value/);
});

test('finds a usage list inside the battery’s object', async () => {
  const usage = [
    {
      scenario: 'screen on',
      startAt: '2026-01-14 10:00',
      endAt: '2026-01-14 12:00',
      levelDropPct: '20,5%',
    },
  ];
  const { drainPctPerHour } = await inspect(`{"battery":${plainFile({ usage }).content}}`);
  expect(drainPctPerHour.screenOn).toBe(10.25);
});

test('leaves out an impossible temperature, and says so', async () => {
  expect(await inspect(`${BASE}Temperature: 2950`)).toMatchObject({
    temperatureC: null,
    notes: [expect.stringContaining('Temperature: 2950')],
  });
});

test('does not trust a number at which a pasted piece is cut off', async () => {
  const piece = '"last_value_NominalChargeCapacity":3047,"last_value_CycleCount":23';
  expect((await inspect(piece)).outcome).toBe('rejected');
});

test('finds a reading at the end of a long text', async () => {
  expect(await inspect('Nothing here.\n'.repeat(40_000) + BASE)).toMatchObject(READING);
});

test('names the usage entry that cannot be read', async () => {
  const { content } = plainFile({ usage: [{ scenario: 'gaming' }] });
  expect((await inspect(content)).message).toBe('Usage entry 1 cannot be read.');
});
