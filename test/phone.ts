import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { openDatabase } from '@/db/open';
import { systemClock } from '@/platform/clock';
import { importItem } from '@/services/import/import.service';
import { readFile } from '@/services/import/read-file.service';
import { describeContent } from '@dev/inspect/describe-content';
import { openNodeSql } from '@dev/node/sql';
import { createStandIns } from '@dev/stand-ins';
import { createArchives } from '@dev/stand-ins/archives';
import { createFiles, receiveFile } from '@dev/stand-ins/files';
import { PHONES } from '@dev/stand-ins/phones';

export const TODAY = Date.UTC(2027, 0, 7, 12);

/** Runs on Jest's fake timers. `setBy` changes the date alone, as a user can. */
function createClock() {
  let offsetMs = TODAY - jest.now();
  return {
    ...systemClock,
    now: () => jest.now() + offsetMs,
    steadyMs: () => jest.now(),
    setBy: (changeMs) => (offsetMs += changeMs),
  };
}

function createKeyValue() {
  const values = new Map();
  return {
    values,
    get: (key) => values.get(key) ?? null,
    set: (key, value) => values.set(key, value),
    remove: (key) => values.delete(key),
    clear: () => values.clear(),
  };
}

/** A stand-in phone over real SQLite. `sql` and `keyValue` are what survives a relaunch. */
export function createPhone(options = {}) {
  const { system = 'ios', sql = openNodeSql(), keyValue = createKeyValue(), ...facts } = options;
  const shared = [];
  const share = async (file) => void shared.push(file);
  const host = {
    phone: { ...PHONES[system], ...facts },
    clock: createClock(),
    keyValue,
    databaseFile: {
      open: jest.fn(async () => sql),
      share: jest.fn(async () => {}),
      setAside: jest.fn(async () => {}),
      deleteSetAside: async () => {},
    },
    shareSheet: { shareText: share, sharePdf: share },
    pickFiles: jest.fn(async () => []),
    openSettings: jest.fn(async () => {}),
    confirmDelete: jest.fn(async () => true),
  };
  const standIns = createStandIns(host);
  standIns.ports.monitor.settings.wobble = 0;
  return { ...standIns, host, sql, shared, rows: (table) => sql.all(`SELECT * FROM ${table}`) };
}

/** A phone for tests of the services, without the screens. */
export async function createServices(options) {
  const phone = createPhone(options);
  const context = { ...phone.ports, db: await openDatabase(phone.sql) };
  const questions = [];

  /** By default the user picks the first device on offer, and answers no. */
  function importFile({ name, content }, { yes = false, pick = firstChoice } = {}) {
    const answer = (decide) => async (question) => {
      questions.push(question.kind);
      return decide(question);
    };
    return importItem(context, receiveFile(phone.disk, name, content), {
      ...unwatched(),
      chooseDevice: answer((question) => pick(question.choices)),
      confirm: answer(() => yes),
    });
  }

  return { ...phone, context, questions, importFile };
}

const firstChoice = ({ thisPhone, others, models }) => [...thisPhone, ...others, ...models][0];
export const unwatched = () => ({ signal: new AbortController().signal, onProgress() {} });

export function readContent(content) {
  const disk = new Map();
  const context = {
    files: createFiles(disk),
    archives: createArchives(disk),
    clock: createClock(),
  };
  return readFile(context, receiveFile(disk, 'file', content).uri, unwatched());
}

/** What the importer makes of a file, in the form of the samples' `expected.json`. */
export const inspect = async (content) => describeContent(await readContent(content));

export function sample(path) {
  const content = new Uint8Array(readFileSync(join(__dirname, '../dev/samples', path)));
  return { name: path.split('/').at(-1), content };
}

export const sampleText = (path) => new TextDecoder().decode(sample(path).content);

export function plainFile(fields = {}) {
  const reading = { designCapacity: 3000, fullChargeCapacity: 2700, cycleCount: 412, ...fields };
  return { name: 'battery.json', content: JSON.stringify(reading) };
}

/** Swaps the phone's library for one photo and two copies of it: `a`, `b` and `c`. */
export function withThreeCopies(phone) {
  const { items } = phone.ports.media;
  const photo = [...items.values()].find((entry) => entry.type === 'photo' && !entry.isCloudOnly);
  items.clear();
  for (const id of ['a', 'b', 'c'])
    items.set(id, { ...photo, id, fileName: `${id}.jpg`, bytes: 4e6 });
  return phone;
}
