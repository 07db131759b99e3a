import { editDevice, removeDevice } from '@/services/battery/devices.service';
import { readThisPhone } from '@/services/battery/read-this-phone.service';
import { removeRecord } from '@/services/battery/records.service';
import { removeSession, renameCharger } from '@/services/charging/history.service';
import { closeInterrupted, runSession } from '@/services/charging/run-session.service';
import { removeConfig, renameConfig } from '@/services/configs/configs.service';
import { clearAllData } from '@/services/data/clear-all.service';
import { removeReport, saveResult, startReport } from '@/services/inspection/reports.service';
import { changeKeeper } from '@/services/storage/keeper.service';
import { scanLibrary } from '@/services/storage/scan.service';
import { recordSnapshot } from '@/services/storage/snapshot.service';
import { BACKUP, everyRow, usedPhone } from './fixture';
import { createServices, sample, withThreeCopies } from './phone';

const GAUGE = {
  currentNow: 0,
  chargeCounter: 2_400_000,
  voltage: 3900,
  temperature: 280,
  cycleCount: 420,
};
const CONFIG = {
  name: 'c.json',
  content: '{"format":"cellgauge-configuration","entries":{"brand":"A"}}',
};

/** Each takes a phone, and the rows that it held at the start. */
const WRITES = {
  'importing a bundle': (phone) => phone.importFile(sample('bundles/sysdiagnose-before.zip')),
  'importing a configuration': (phone) => phone.importFile(CONFIG),
  'reading this phone': ({ context }) => {
    context.battery.set({ levelPct: 80 });
    return readThisPhone(
      { ...context, battery: { ...context.battery, gauge: async () => GAUGE } },
      null,
    );
  },
  'deleting a record': ({ context }, rows) => removeRecord(context, rows.batteryRecord[0].id),
  'editing a device': ({ context }, { device: [device] }) =>
    editDevice(context, {
      device,
      changes: { name: 'Mine', isThisPhone: true, designCapacityMah: 3400 },
    }),
  'deleting a device': ({ context }, rows) => removeDevice(context, rows.device[0].id),
  'naming a charger': ({ context }, rows) =>
    renameCharger(context, { id: rows.chargeSession[0].id, name: 'A' }),
  'deleting a session': ({ context }, rows) => removeSession(context, rows.chargeSession[0].id),
  'starting a report': ({ context }) => startReport(context),
  'saving a result': ({ context }, rows) =>
    saveResult(context, {
      reportId: rows.testSession[0].id,
      item: 'touch',
      result: 'fail',
      note: '',
    }),
  'deleting a report': ({ context }, rows) => removeReport(context, rows.testSession[0].id),
  'renaming a configuration': ({ context }, rows) =>
    renameConfig(context, { id: rows.deviceConfig[0].id, name: 'A' }),
  'deleting a configuration': ({ context }, rows) => removeConfig(context, rows.deviceConfig[0].id),
  'saving a storage snapshot': ({ context }) => recordSnapshot(context),
  'changing a keeper': ({ context }) => changeKeeper(context, 'duplicatePhoto', 'c'),
  'clearing all data': ({ context }) => clearAllData(context),
};

/** Makes the statement at that position inside transactions fail, as on a full disk. */
function failStatement(sql, position) {
  const fault = { hasStruck: false };
  let seen = 0;
  let isWriting = false;
  for (const method of ['exec', 'run', 'all']) {
    const works = sql[method];
    sql[method] = async (statement, params) => {
      isWriting ||= statement.startsWith('BEGIN');
      const strikes = isWriting && seen++ === position;
      if (strikes || statement === 'COMMIT') isWriting = false;
      if (!strikes) return works(statement, params);
      fault.hasStruck = true;
      throw new Error('database or disk is full');
    };
  }
  return fault;
}

/** Runs the write once for each of its statements, with that one failing. */
async function* failingRuns(openPhone, write) {
  for (let position = 0; ; position++) {
    const phone = await openPhone();
    const before = await everyRow(phone);
    const fault = failStatement(phone.sql, position);
    const isTold = await write(phone, before).then(
      (outcome) => outcome?.kind === 'refused',
      () => true,
    );
    if (!fault.hasStruck) return;
    yield { phone, isTold, before, after: await everyRow(phone) };
  }
}

test.each([
  ...Object.entries(WRITES).map(([name, write]) => [name, usedPhone, write]),
  ['restoring a backup', createServices, (phone) => phone.importFile(BACKUP)],
])('%s changes nothing and says so, whichever statement fails', async (_name, openPhone, write) => {
  expect.hasAssertions();
  for await (const { isTold, before, after } of failingRuns(openPhone, write)) {
    expect(after).toEqual(before);
    expect(isTold).toBe(true);
  }
});

test('a charging session says so whichever statement fails, and none stays running', async () => {
  expect.hasAssertions();
  const stopped = new AbortController();
  stopped.abort();
  const write = ({ context }) => runSession(context, stopped.signal, () => {});
  for await (const { phone, isTold } of failingRuns(createServices, write)) {
    await closeInterrupted(phone.context);
    expect((await phone.rows('chargeSession')).map((row) => row.state)).not.toContain('running');
    expect(isTold).toBe(true);
  }
});

test('a photo scan says so whichever statement fails, and the next one comes out whole', async () => {
  expect.hasAssertions();
  const openPhone = async () => withThreeCopies(await createServices());
  for await (const { phone, isTold } of failingRuns(openPhone, ({ context }) =>
    scanLibrary(context),
  )) {
    await scanLibrary(phone.context);
    expect(await phone.rows('mediaFinding')).toHaveLength(3);
    expect(isTold).toBe(true);
  }
});
