import { gunzipSync, gzipSync, unzipSync, zipSync } from 'fflate';
import { plausibleFigures } from '@/domain/battery/figures';
import { capacitiesAgree } from '@/domain/battery/health';
import { writeConfigJson } from '@/domain/config/config';
import { isPlausibleSpan } from '@/domain/drain/usage';
import { allUsage } from '@/domain/import/findings';
import { joinBytes } from '@/domain/bytes';
import { seededRandom } from '@dev/random';
import { BACKUP } from './fixture';
import { readContent, sample } from './phone';

// `npm run fuzz` sets this to 10,000.
const MUTATIONS = Number(process.env.MUTATIONS ?? 150);
const LIMIT_MS = 60_000 + 200 * MUTATIONS;

const bytesOf = (text) => new TextEncoder().encode(text);
const TOKENS = ['-', '0', '99999999999', '1e400', '.', ',', '"', 'null', '{', ']', '\n', '\0'].map(
  bytesOf,
);

function mutate(bytes, random) {
  const below = (limit) => Math.floor(random() * limit);
  const at = below(bytes.length);
  const splice = (removed, inserted) =>
    joinBytes([bytes.subarray(0, at), inserted, bytes.subarray(at + removed)]);
  const changes = [
    () => splice(1, Uint8Array.of(below(256))),
    () => splice(below(4), TOKENS[below(TOKENS.length)]),
    () => splice(below(200), new Uint8Array()),
    () => splice(0, bytes.subarray(below(bytes.length)).subarray(0, below(200))),
    () => (random() < 0.3 ? bytes.subarray(0, at) : bytes),
  ];
  const changed = changes[below(changes.length)]();
  return random() < 0.5 ? mutate(changed, random) : changed;
}

// A changed byte in an archive only breaks its checksum, so most changes go to what is inside.
const mostlyInside = (repack) => (bytes, random) =>
  (random() < 0.1 ? mutate : repack)(bytes, random);

const mutateTar = mostlyInside((bytes, random) =>
  gzipSync(mutate(gunzipSync(bytes), random), { level: 0 }),
);
const mutateZip = mostlyInside((bytes, random) => {
  const members = Object.entries(unzipSync(bytes)).map(([path, content]) => [
    path,
    random() < 0.5 ? mutate(content, random) : content,
  ]);
  return zipSync(Object.fromEntries(members), { level: 0 });
});

const from = (folder, ...names) => names.map((name) => sample(`${folder}/${name}`).content);
const logs = (...names) => from('ios-analytics', ...names);

const PARSERS = [
  [
    'analytics logs',
    logs('ios17-drain.ips.ca.synced', 'two-packs.ips.ca.synced', 'interval-fallback.ips.ca.synced'),
    mutate,
  ],
  ['legacy logs', logs('log-aggregated-legacy.ips'), mutate],
  ['plain files', logs('plain.json', 'plain.txt', 'pasted-fragment.txt'), mutate],
  ['configurations', [bytesOf(writeConfigJson({ label: 'A', entries: { brand: 'B' } }))], mutate],
  ['backups', [bytesOf(BACKUP.content)], mutate],
  ['bare bug reports', from('bundles', 'dumpState_samsung.log'), mutate],
  [
    'zipped bug reports',
    from('bundles', 'bugreport-pixel.zip', 'bugreport-older-hal.zip'),
    mutateZip,
  ],
  [
    'zipped sysdiagnoses',
    from('bundles', 'sysdiagnose-before.zip', 'sysdiagnose-after.zip'),
    mutateZip,
  ],
  ['tarred sysdiagnoses', from('bundles', 'sysdiagnose-after.tar.gz'), mutateTar],
];

function isPlausible(content) {
  if (content.kind !== 'findings') return true;
  const { figures, history } = content;
  const hasHealth = figures.designCapacityMah !== null && figures.fullChargeCapacityMah !== null;
  const inRange = (reading) =>
    Object.entries(plausibleFigures(reading)).every(([name, value]) => value === reading[name]);
  return (
    [figures, ...history.readings].every(inRange) &&
    (!hasHealth || capacitiesAgree(figures)) &&
    allUsage(content).every(isPlausibleSpan)
  );
}

// The XML library prints what it finds wrong with a damaged plist.
beforeAll(() =>
  ['error', 'warn'].forEach((level) => jest.spyOn(console, level).mockImplementation(() => {})),
);

test.each(PARSERS)(
  'mutated %s never crash the importer or give an implausible record',
  async (_parser, originals, change) => {
    for (let seed = 1; seed <= MUTATIONS; seed++) {
      const bytes = change(originals[seed % originals.length], seededRandom(seed));
      const verdict = await readContent(bytes).then(isPlausible, String);
      expect({ seed, verdict }).toEqual({ seed, verdict: true });
    }
  },
  LIMIT_MS,
);
