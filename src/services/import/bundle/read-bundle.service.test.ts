import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { median } from 'd3-array';
import * as fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { packTar } from 'modern-tar';
import { spanHours, SPLIT_SCENARIOS } from '@/domain/drain/usage';
import { tellsWear } from '@/domain/import/findings';
import { roundTo } from '@/domain/numbers';
import { ArchiveError } from '@/ports/archives';
import expected from '@dev/samples/bundles/expected.json';
import { createArchives } from '@dev/stand-ins/archives';
import { createFiles, receiveFile } from '@dev/stand-ins/files';
import { isBundle, readBundle } from './read-bundle.service';

const stillClock = { steadyMs: () => 0 };
const sample = (name) => readFileSync(join(process.cwd(), 'dev/samples/bundles', name));
const samsungText = sample('dumpState_samsung.log').toString();
const rateOf = (span) => roundTo(span.levelDropPct / spanHours(span), 2);

/** `zip` and `gzip` give the parts of an opened archive that are to behave differently. */
function read(content, options = {}) {
  const { disk = new Map(), zip = () => ({}), gzip = () => ({}), sizeBytes, ...watcher } = options;
  const { uri } = receiveFile(disk, 'bundle', content);
  const bytes = disk.get(uri);
  const standIn = createArchives(disk);
  const archives = {
    openZip: (at) => standIn.openZip(at).then((open) => ({ ...open, ...zip(open) })),
    openGzip: (at) => standIn.openGzip(at).then((open) => ({ ...open, ...gzip(open) })),
  };
  return readBundle(
    { files: createFiles(disk), archives, clock: stillClock },
    { uri, sizeBytes: sizeBytes ?? bytes.length, head: bytes.subarray(0, 65536) },
    { signal: new AbortController().signal, onProgress: () => {}, ...watcher },
  );
}

function tarOf(files) {
  const entries = Object.entries(files);
  return packTar(entries.map(([name, body]) => ({ header: { name, size: body.length }, body })));
}

function cancelOnProgress() {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: () => controller.abort() };
}

function outcomeOf(result) {
  if (result.kind === 'refused') return 'rejected';
  if (!tellsWear(result)) return 'configOnly';
  return result.figures.designCapacityMah === null ? 'needsDesignCapacity' : 'record';
}

describe.each(Object.entries(expected))('%s', (name, right) => {
  test('has its expected outcome', async () => {
    const result = await read(sample(name));
    expect([outcomeOf(result), result.message]).toEqual([right.outcome, right.message]);
  });

  test('gives nothing that identifies the phone or its owner', async () => {
    const everything = JSON.stringify(await read(sample(name)));
    expect(right.neverKept.filter((secret) => everything.includes(secret))).toEqual([]);
  });

  test('leaves only the incoming file in the cache', async () => {
    const disk = new Map();
    await read(sample(name), { disk });
    expect(disk.size).toBe(1);
  });
});

const readable = Object.entries(expected).filter(([, right]) => right.outcome !== 'rejected');

describe.each(readable)('%s', (name, right) => {
  test('gives its battery figures', async () => {
    expect((await read(sample(name))).figures).toMatchObject({
      measuredAt: Date.parse(right.measuredAt),
      designCapacityMah: right.designCapacityMah,
      fullChargeCapacityMah: right.fullChargeCapacityMah,
      cycleCount: right.cycleCount,
      systemHealthPct: right.systemHealthPct,
      voltageMv: right.voltageMv,
      temperatureC: right.temperatureC,
      operatingHours: right.operatingHours,
    });
  });

  test('gives its drain', async () => {
    const { usage } = await read(sample(name));
    const rates = Object.fromEntries(SPLIT_SCENARIOS.map((scenario) => [scenario, null]));
    for (const span of usage) rates[span.scenario] = rateOf(span);
    expect(rates).toEqual(right.drainPctPerHour);
  });

  test('gives its history', async () => {
    expect((await read(sample(name))).history.readings).toHaveLength(right.historyRecords);
  });

  test('gives its configuration', async () => {
    const { config } = await read(sample(name));
    expect(Object.values(config.entries)).toEqual(expect.arrayContaining(right.configValues));
  });
});

test.each([
  ['sysdiagnose-before.tar.gz', 'iPhone 13, iOS 18.6.2', 'sysdiagnose/iPhone14,5'],
  ['bugreport-pixel.zip', 'Pixel 8, Android 16', 'bugReport/Pixel 8'],
])('%s names its device as %s', async (name, label, signature) => {
  expect(await read(sample(name))).toMatchObject({ config: { label }, device: { signature } });
});

test('a Pixel’s daily stats give ten earlier days of drain', async () => {
  const { history } = await read(sample('bugreport-pixel.zip'));
  const rates = history.usage.filter((span) => span.scenario === 'screenOn').map(rateOf);
  expect([rates.length, median(rates)]).toEqual([10, 10]);
});

describe('telling a bundle by its content', () => {
  test('every sample is a bundle', () => {
    expect(Object.keys(expected).filter((name) => !isBundle(sample(name)))).toEqual([]);
  });

  test.each(['', 'PK', '{"note":"== dumpstate: 2026"}'])('%j is no bundle', (text) => {
    expect(isBundle(strToU8(text))).toBe(false);
  });
});

describe('the same report in another wrapping', () => {
  const text = strToU8(samsungText);

  test.each([
    ['CRLF line ends', samsungText.replaceAll('\n', '\r\n')],
    ['a byte-order mark', `\ufeff${samsungText.slice(samsungText.indexOf('== dumpstate'))}`],
    ['a title on top', `My phone, for sale\n\n${samsungText}`],
    ['another name in a zip', zipSync({ 'for you/phone.txt': text, 'hello.txt': strToU8('Hi') })],
    ['a name that main_entry.txt gives', zipSync({ x: text, 'main_entry.txt': strToU8('x\n') })],
  ])('%s changes nothing', async (_, content) => {
    expect(await read(content)).toEqual(await read(samsungText));
  });
});

describe('the same sysdiagnose in another wrapping', () => {
  const original = sample('sysdiagnose-after.tar.gz');
  const members = unzipSync(sample('sysdiagnose-after.zip'));

  test('zipping the .tar.gz changes nothing', async () => {
    expect(await read(zipSync({ 'sysdiagnose_1.tar.gz': original }))).toEqual(await read(original));
  });

  test('without its top folder it is dated by the battery’s last update', async () => {
    const loose = Object.entries(members).map(([path, body]) => [path.replace(/.*?\//, ''), body]);
    const { figures } = await read(zipSync(Object.fromEntries(loose)));
    expect(figures.measuredAt).toBe(Date.parse('2025-10-20T13:08:21Z'));
  });

  test('an older one in the same zip is not mixed in', async () => {
    const both = zipSync({ ...members, ...unzipSync(sample('sysdiagnose-before.zip')) });
    const notes = [expect.stringContaining('only one')];
    expect(await read(both)).toEqual({ ...(await read(original)), notes });
  });
});

describe('refusals', () => {
  const pixel = sample('bugreport-pixel.zip');
  const causeOf = async (...args) => (await read(...args)).cause;
  const withSizes = (sizeBytes) => (zip) => ({
    members: zip.members.map((member) => ({ ...member, sizeBytes })),
  });

  test.each(['sysdiagnose-before.tar.gz', 'bugreport-pixel.zip'])(
    '%s is called cut off wherever it is cut',
    (name) => {
      const whole = sample(name);
      const cuts = fc.integer({ min: 30, max: whole.length - 30 });
      const isRefused = async (length) => /cut off/.test(await causeOf(whole.subarray(0, length)));
      return fc.assert(fc.asyncProperty(cuts, isRefused), { numRuns: 20 });
    },
  );

  test('a whole gzip of a cut-off tar is called cut off', async () => {
    const tar = gunzipSync(sample('sysdiagnose-before.tar.gz'));
    expect(await causeOf(gzipSync(tar.subarray(0, tar.length / 2)))).toMatch(/cut off/);
  });

  test('a report that stops in its header is refused', async () => {
    expect(await causeOf('== dumpstate: 2026-10-02 18:45:00\n')).toMatch(/holds nothing/);
  });

  test('a gzip of something else is called unrelated', async () => {
    expect(await causeOf(gzipSync('A letter'))).toMatch(/not a sysdiagnose/);
  });

  test('a tar of something else is called unrelated', async () => {
    const tar = await tarOf({ 'letter.txt': 'Hello' });
    expect(await causeOf(gzipSync(tar))).toMatch(/not a sysdiagnose/);
  });

  test('a zip is followed only one level down', async () => {
    const threeDeep = zipSync({ 'bugreport.zip': sample('bugreport-xiaomi-nested.zip') });
    expect(await causeOf(threeDeep)).toMatch(/not a sysdiagnose/);
  });

  test.each(['../x', 'a/../../x', '/etc/x', 'a\\..\\..\\x', 'C:\\x'])(
    'a zip with the member %s is called unsafe',
    async (path) => {
      const zip = zipSync({ ...unzipSync(pixel), [path]: strToU8('x') });
      expect(await causeOf(zip)).toMatch(/unsafe path/);
    },
  );

  test('a tar with a member outside its folder is called unsafe', async () => {
    expect(await causeOf(gzipSync(await tarOf({ '../x': 'x' })))).toMatch(/unsafe path/);
  });

  test('an encrypted zip is called encrypted', async () => {
    const zip = ({ members }) => ({ members: [{ ...members[0], isEncrypted: true }] });
    expect(await causeOf(pixel, { zip })).toMatch(/encrypted/);
  });

  test('a file over 1 GB is refused by its stated size', async () => {
    expect(await causeOf(pixel, { sizeBytes: 1.1e9 })).toMatch(/1 GB/);
  });

  test('a gzip that understates its size is refused once 1 GB is read', async () => {
    const gzip = () => ({ packedBytesRead: () => 1.1e9 });
    expect(await causeOf(sample('sysdiagnose-before.tar.gz'), { gzip })).toMatch(/1 GB/);
  });

  test('a zip that lists over 8 GB is refused', async () => {
    expect(await causeOf(pixel, { zip: withSizes(2e9) })).toMatch(/8 GB/);
  });

  test('a gzip that inflates without end is stopped at 8 GB', async () => {
    const start = [await tarOf({ 'a.txt': 'a' })];
    const zeros = new Uint8Array(1024);
    // A chunk that only claims its size spares the test from really inflating that much.
    const huge = Object.defineProperty(zeros, 'length', { value: 9e9 });
    const gzip = () => ({ read: async () => start.pop() ?? huge });
    expect(await causeOf(gzipSync(''), { gzip })).toMatch(/8 GB/);
  });

  test('a zip that lists an outsized member is refused', async () => {
    const zip = withSizes(50e6);
    expect(await causeOf(sample('sysdiagnose-after.zip'), { zip })).toMatch(/far larger/);
  });

  test('a tar with an outsized member is refused', async () => {
    const tar = await tarOf({ 'top/remotectl_dumpstate.txt': 'x'.repeat(2e6) });
    expect(await causeOf(gzipSync(tar))).toMatch(/far larger/);
  });

  describe('when the disk fills up', () => {
    const zip = (open) => ({
      async unpack(members) {
        await open.unpack(members);
        throw new ArchiveError('diskFull');
      },
    });

    test('the refusal says to free some space', async () => {
      expect(await causeOf(pixel, { zip })).toMatch(/Free some space/);
    });

    test('what was unpacked is removed', async () => {
      const disk = new Map();
      await read(pixel, { disk, zip });
      expect(disk.size).toBe(1);
    });
  });
});

describe.each([
  'sysdiagnose-after.tar.gz',
  'sysdiagnose-after.zip',
  'bugreport-xiaomi-nested.zip',
  'dumpState_samsung.log',
])('while reading %s', (name) => {
  test('progress only rises, and ends at 1', async () => {
    const steps = [];
    await read(sample(name), { onProgress: (fraction) => steps.push(fraction) });
    expect(steps).toEqual([...steps.slice(0, -1), 1].sort((a, b) => a - b));
  });

  test('cancelling throws', async () => {
    await expect(read(sample(name), cancelOnProgress())).rejects.toThrow('Cancelled');
  });

  test('cancelling leaves only the incoming file in the cache', async () => {
    const disk = new Map();
    await read(sample(name), { disk, ...cancelOnProgress() }).catch(() => {});
    expect(disk.size).toBe(1);
  });
});
