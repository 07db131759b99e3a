import { writeConfigJson } from '@/domain/config/config';
import { BACKUP } from './fixture';
import { inspect, sampleText } from './phone';

const FILES = {
  'an analytics log': sampleText('ios-analytics/ios17-drain.ips.ca.synced'),
  'a legacy log': sampleText('ios-analytics/log-aggregated-legacy.ips'),
  'a bug report': sampleText('bundles/dumpState_samsung.log'),
  'plain text': sampleText('ios-analytics/plain.txt'),
  'plain JSON': sampleText('ios-analytics/plain.json'),
  'a configuration': writeConfigJson({ label: 'Mine', entries: { modelName: 'Pixel 8' } }),
  'a backup': BACKUP.content,
};

const ANY_TEXT = {
  'a byte-order mark': (text) => `\ufeff${text}`,
  'Windows line ends': (text) => text.replace(/\r?\n/g, '\r\n'),
  'old Mac line ends': (text) => text.replace(/\r?\n/g, '\r'),
  'a title on top': (text) => `My battery, January\n\n${text}`,
  'empty lines at both ends': (text) => `\n\n${text}\n\n`,
};

const ANY_JSON = {
  'keys in capitals': (text) => text.replace(/"\w+":/g, (key) => key.toUpperCase()),
  'no spaces': (text) => JSON.stringify(JSON.parse(text)),
  'tab indents': (text) => JSON.stringify(JSON.parse(text), null, '\t'),
};

const TYPED_TEXT = {
  capitals: (text) => text.toUpperCase(),
  'small letters': (text) => text.toLowerCase(),
  'equals signs': (text) => text.replaceAll(':', ' ='),
  semicolons: (text) => text.replaceAll(': ', ';'),
  tabs: (text) => text.replaceAll(': ', '\t'),
  'thousands commas': (text) => text.replace(/(\d)(\d{3})/g, '$1,$2'),
  'a decimal comma': (text) => text.replace('29.5', '29,5'),
  'no units': (text) => text.replace(/ (mAh|mV|°C)/g, ''),
};

const cases = (files, changes) =>
  files.flatMap((file) => Object.entries(changes).map(([name, change]) => [file, name, change]));

test.each([
  ...cases(Object.keys(FILES), ANY_TEXT),
  ...cases(['plain JSON', 'a configuration', 'a backup'], ANY_JSON),
  ...cases(['plain text'], TYPED_TEXT),
])('%s reads the same with %s', async (file, _name, change) => {
  const clean = await inspect(FILES[file]);
  expect(clean.outcome).not.toBe('rejected');
  expect(await inspect(change(FILES[file]))).toEqual(clean);
});
