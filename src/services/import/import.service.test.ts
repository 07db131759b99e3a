import { healthPct } from '@/domain/battery/health';
import { spansOf } from '@/domain/drain/summary';
import { analyticsHistory, analyticsLog } from '@dev/generate/analytics-log';
import bundles from '@dev/samples/bundles/expected.json';
import { createServices, plainFile, sample, TODAY } from '@test/phone';
import { editDevice } from '../battery/devices.service';
import { loadOverview } from '../battery/overview.service';
import { removeRecord } from '../battery/records.service';
import { shareBackup } from '../data/backup.service';

const log = (day, figures) => analyticsLog({ day: `2027-01-0${day}`, ...figures });
const overview = (phone) => loadOverview(phone.context, null);
const drainDays = async (phone) => spansOf('total', (await overview(phone)).usage).length;

async function phoneWith(files, answers) {
  const phone = await createServices();
  for (const file of files) await phone.importFile(file, answers);
  return phone;
}

describe('whose battery', () => {
  test('a log takes its design capacity from the model table', async () => {
    const { latest } = await overview(await phoneWith([log(1)]));
    expect(latest).toMatchObject({ designCapacityMah: 3349, designSource: 'modelTable' });
  });

  test('two weeks of logs ask only once', async () => {
    expect((await phoneWith(analyticsHistory(14, TODAY))).questions).toEqual(['whose']);
  });

  test('a log from another phone of the same model is not taken for this one', async () => {
    const phone = await phoneWith([log(1), log(2, { cycles: 800, capacityMah: 2700 })]);
    expect(phone.questions).toEqual(['whose', 'whose']);
  });

  test('months between two logs do not excuse a leap in wear', async () => {
    const autumn = analyticsLog({ day: '2026-10-01', cycles: 200, capacityMah: 3200 });
    const phone = await phoneWith([autumn, log(5, { cycles: 460, capacityMah: 2760 })]);
    expect(phone.questions).toEqual(['whose', 'whose']);
  });

  test('a plain file that cannot follow from the last one is asked about', async () => {
    const phone = await phoneWith([plainFile(), plainFile({ cycleCount: 900 })]);
    expect(phone.questions[0]).toBe('whose');
  });

  test('a first plain file with a far larger battery is not taken for this phone', async () => {
    const phone = await phoneWith([plainFile({ designCapacity: 5000, fullChargeCapacity: 4800 })]);
    expect((await overview(phone)).device.isThisPhone).toBe(false);
  });

  test('a watch’s log is never offered as this phone', async () => {
    const { device } = await overview(
      await phoneWith([sample('ios-analytics/watch.ips.ca.synced')]),
    );
    expect(device).toMatchObject({ isThisPhone: false, name: expect.stringContaining('Watch') });
  });

  test('health follows a corrected design capacity', async () => {
    const phone = await phoneWith([log(1, { capacityMah: 3000 })]);
    const { device } = await overview(phone);
    await editDevice(phone.context, { device, changes: { ...device, designCapacityMah: 4000 } });
    expect(healthPct((await overview(phone)).latest)).toBe(75);
  });
});

test('the latest record is the one measured last, in any order of import', async () => {
  const phone = await phoneWith([log(3, { cycles: 414 }), log(1, { cycles: 412 })]);
  expect((await overview(phone)).latest.cycleCount).toBe(414);
});

test('a plain file dated in the future is refused', async () => {
  const outcome = await (await createServices()).importFile(plainFile({ date: '2072-01-05' }));
  expect(outcome.message).toMatch(/in the future/);
});

test('a fall of one cycle is noise, not a new battery', async () => {
  const phone = await phoneWith([log(1, { cycles: 413 }), log(2, { cycles: 412 })]);
  expect((await overview(phone)).trend).toHaveLength(2);
});

describe('a fall in cycles', () => {
  const [worn, fresh] = [log(1), log(3, { cycles: 1, capacityMah: 3360 })];

  test.each([
    ['in order', [worn, fresh]],
    ['newest first', [fresh, worn]],
  ])('restarts the trends at a replaced battery, imported %s', async (_order, files) => {
    const { trend } = await overview(await phoneWith(files, { yes: true }));
    expect(trend.map((record) => record.cycleCount)).toEqual([1]);
  });

  test('makes another device if the battery was not replaced', async () => {
    const phone = await phoneWith([worn]);
    await phone.importFile(fresh, { pick: ({ models }) => models[0] });
    expect(phone.questions).toEqual(['whose', 'batteryReplaced', 'whose']);
    expect(await phone.rows('device')).toHaveLength(2);
  });
});

describe('a duplicate', () => {
  test('is not saved when the user skips it', async () => {
    const phone = await phoneWith([log(1)]);
    expect(await phone.importFile(log(1))).toEqual({ kind: 'duplicate', addedDrain: false });
    expect(await phone.rows('batteryRecord')).toHaveLength(1);
  });

  test('saved anyway does not count its day twice', async () => {
    expect(await drainDays(await phoneWith([log(1), log(1)], { yes: true }))).toBe(1);
  });

  test.each([true, false])('of yesterday’s reading adds its own day (saved: %s)', async (yes) => {
    const files = [1, 2].map((day) => sample(`ios-analytics/repeat-day${day}.ips.ca.synced`));
    expect(await drainDays(await phoneWith(files, { yes }))).toBe(2);
  });
});

test('deleting a record deletes its samples', async () => {
  const phone = await phoneWith([log(1), log(2)]);
  await removeRecord(phone.context, (await overview(phone)).latest.id);
  expect(new Set((await phone.rows('usageSample')).map((row) => row.day))).toEqual(
    new Set(['2027-01-01']),
  );
});

describe('a bundle', () => {
  test('that overlaps an earlier one adds only its new days', async () => {
    const phone = await phoneWith([sample('bundles/sysdiagnose-before.zip')]);
    const outcome = await phone.importFile(sample('bundles/sysdiagnose-after.zip'), { yes: true });
    expect(outcome.reading.historyDays).toBe(40);
  });

  test('whose capacity only repeats a typed design capacity gives no record', async () => {
    const typed = { id: null, name: 'Redmi', isThisPhone: false, designCapacityMah: 4410 };
    const file = sample('bundles/bugreport-no-design-capacity.zip');
    const outcome = await (await createServices()).importFile(file, { pick: () => typed });
    expect(outcome).toMatchObject({ reading: null, addedConfig: true });
  });

  test.each(Object.entries(bundles))(
    '%s leaves no identifier and no file behind',
    async (name, { neverKept }) => {
      const phone = await createServices();
      const outcome = await phone.importFile(sample(`bundles/${name}`));
      await shareBackup(phone.context, { temperature: 'celsius', bytes: 'decimal' });

      const everything = JSON.stringify(outcome) + phone.shared[0].text;
      expect(neverKept.filter((secret) => everything.includes(secret))).toEqual([]);
      expect(phone.disk.size).toBe(0);
    },
  );
});
