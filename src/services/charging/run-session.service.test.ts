import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { createServices, plainFile } from '@test/phone';
import { removeRecord } from '../battery/records.service';
import { loadYardsticks } from './history.service';
import { closeInterrupted, runSession } from './run-session.service';

const minutes = (count) => jest.advanceTimersByTimeAsync(count * MINUTE_MS);

function start(phone) {
  const controller = new AbortController();
  const running = runSession(phone.context, controller.signal, () => {});
  async function stop() {
    controller.abort();
    await running;
    return (await phone.rows('chargeSession')).at(-1);
  }
  return { ...phone.ports, stop };
}

async function tenMinuteSession(phone) {
  const { stop } = start(phone);
  await minutes(10);
  return stop();
}

test('samples every 30 seconds, and saves each at once', async () => {
  const phone = await createServices();
  start(phone);
  await minutes(2);
  const times = (await phone.rows('chargeSample')).map((sample) => sample.at);
  expect(times.map((at) => (at - times[0]) / 1000)).toEqual([0, 30, 60, 90, 120]);
});

test('keeps the screen awake only while it runs', async () => {
  const { system, stop } = start(await createServices());
  await minutes(1);
  expect(system.keptAwakeFor.size).toBe(1);
  await stop();
  expect(system.keptAwakeFor.size).toBe(0);
});

test('takes no samples in the background', async () => {
  const phone = await createServices();
  const { system } = start(phone);
  await minutes(1);
  system.setInFront(false);
  await minutes(10);
  expect(await phone.rows('chargeSample')).toHaveLength(3);
});

test('after an unplug in the background, it ends at its last plugged sample', async () => {
  const { system, battery, stop } = start(await createServices());
  await minutes(6);
  system.setInFront(false);
  await minutes(5);
  battery.set({ isPlugged: false });
  await minutes(60);
  system.setInFront(true);

  const { startedAt, endedAt, avgPctPerMin } = await stop();
  expect([endedAt - startedAt, avgPctPerMin]).toEqual([6 * MINUTE_MS, 1]);
});

test.each([HOUR_MS, -HOUR_MS])(
  'setting the clock by %d ms does not bend the estimate',
  async (changeMs) => {
    const { system, clock, stop } = start(await createServices());
    await minutes(5);
    system.setInFront(false);
    clock.setBy(changeMs);
    system.setInFront(true);
    await minutes(5);
    expect((await stop()).avgPctPerMin).toBe(1);
  },
);

test('a lower level after the background ends it, though the phone is plugged in again', async () => {
  const { system, battery, stop } = start(await createServices());
  await minutes(30);
  system.setInFront(false);
  await minutes(480);
  battery.set({ levelPct: 20 });
  system.setInFront(true);
  expect(await stop()).toMatchObject({ state: 'finished', endLevelPct: 70, avgPctPerMin: 1 });
});

test('a short sleep that stops the steady clock still counts as time', async () => {
  const { system, battery, clock, stop } = start(await createServices());
  await minutes(5);
  system.setInFront(false);
  clock.setBy(MINUTE_MS);
  battery.set({ levelPct: 46 });
  system.setInFront(true);
  await minutes(4);
  expect((await stop()).avgPctPerMin).toBe(1);
});

test('it closes even if its record was deleted meanwhile', async () => {
  const phone = await createServices();
  await phone.importFile(plainFile());
  const { stop } = start(phone);
  await minutes(10);
  await removeRecord(phone.context, (await phone.rows('batteryRecord'))[0].id);
  expect(await stop()).toMatchObject({ state: 'finished', estCurrentMa: 1620 });
});

test('an unknown level is skipped, and does not end the session', async () => {
  const { battery, stop } = start(await createServices());
  await minutes(4);
  battery.set({ isLevelKnown: false });
  await minutes(1);
  battery.set({ isLevelKnown: true });
  await minutes(5);
  expect(await stop()).toMatchObject({ endLevelPct: 50, avgPctPerMin: 1 });
});

test.each([
  [3, 'aborted'],
  [8, 'finished'],
])('a force-quit at %d minutes closes it as %s', async (count, state) => {
  const phone = await createServices();
  start(phone);
  await minutes(count);
  jest.clearAllTimers();

  await closeInterrupted(phone.context);
  expect(await phone.rows('chargeSession')).toMatchObject([{ state, endLevelPct: 40 + count }]);
});

test('a record without a voltage gives mA but no W', async () => {
  const phone = await createServices();
  await phone.importFile(plainFile());
  expect(await tenMinuteSession(phone)).toMatchObject({ estCurrentMa: 1620, estPowerW: null });
});

test('another device’s record is not used', async () => {
  const phone = await createServices();
  await phone.importFile(plainFile());
  await phone.sql.run('UPDATE device SET isThisPhone = 0');
  expect((await tenMinuteSession(phone)).estCurrentMa).toBeNull();
});

test('deleting the record changes no past result', async () => {
  const phone = await createServices();
  await phone.importFile(plainFile({ voltage: 3850 }));
  const session = await tenMinuteSession(phone);

  await removeRecord(phone.context, session.referenceRecordId);
  expect(await phone.rows('chargeSession')).toEqual([{ ...session, referenceRecordId: null }]);
});

test('a rough estimate never becomes the peak', async () => {
  const phone = await createServices();
  phone.ports.battery.set({ levelPct: 44, stepPct: 5, pctPerMin: 0.3 });
  expect((await tenMinuteSession(phone)).state).toBe('finished');
  expect((await loadYardsticks(phone.context)).peak).toBeNull();
});
