import type { DeviceHint } from '@/domain/battery/device';
import { findings, type Findings } from '../findings';
import { jsonObjectIn } from '../json';
import { noBatteryData, refusal, type Refusal } from '../refusal';
import { statementsInJson, usageInJson } from './in-json';
import { statementsInText } from './in-text';
import { resolveFigures } from './resolve';
import { REQUIRED_FIGURES, type Statement } from './statement';
import { readUsageList } from './usage-list';

// Longer text is searched block by block, since parsing it whole would freeze the screen.
const LONGEST_JSON_CHARS = 256 * 1024;
// Far more than one reading has, so a file with more is refused as ambiguous anyway.
const MOST_STATEMENTS_OF_A_KEY = 4;

const NOTHING_READ = ' If you wrote it yourself, save it as plain text (UTF-8).';

const APPLE_FRAGMENT: DeviceHint = {
  system: 'ios',
  signature: 'analytics/fragment',
  modelId: null,
  modelName: null,
  ramGb: null,
};

/** Reads JSON or `key: value` text, which includes a piece pasted from an Apple log. */
export async function readPlainFile(blocks: AsyncIterable<string>): Promise<Findings | Refusal> {
  const { text, textStatements, mentionsUsage } = await scan(blocks);
  const json = jsonObjectIn(text ?? '');
  const statements = json ? statementsInJson(json) : textStatements;
  const { figures, problems } = resolveFigures(statements);

  // Apple's logs state no design capacity, so a piece of one cannot either.
  const isAppleFragment = statements.some(({ key }) => /^last_value_/i.test(key));
  const missing = REQUIRED_FIGURES.filter(({ name }) => figures[name] === null).filter(
    ({ name }) => !(isAppleFragment && name === 'designCapacityMah'),
  );
  if (missing.length > 0) {
    const [problem] = missing.flatMap(({ name }) => problems.get(name) ?? []);
    const labels = missing.map(({ label }) => label).join(', no ');
    return noBatteryData(
      problem ?? `It states no ${labels}.${statements.length === 0 ? NOTHING_READ : ''}`,
    );
  }

  const dateProblem = problems.get('measuredAt');
  if (dateProblem) return refusal('The date of this reading is unclear.', dateProblem);
  if (mentionsUsage && !json) {
    return refusal('The usage list cannot be read.', 'It must be in whole JSON of 256 KB at most.');
  }
  const usage = readUsageList(usageInJson(json));
  if (!Array.isArray(usage)) return usage;

  return findings({
    source: isAppleFragment ? 'analyticsLog' : 'plainFile',
    device: isAppleFragment ? APPLE_FRAGMENT : null,
    figures,
    usage,
    notes: [...problems.values()].map((problem) => `Left out: ${problem}`),
  });
}

/** `text` is null for a file that is too long to keep whole. */
async function scan(blocks: AsyncIterable<string>) {
  const byKey = new Map<string, Map<string | number, Statement>>();
  let mentionsUsage = false;

  function search(part: string) {
    mentionsUsage ||= /"usage"\s*:\s*\[/i.test(part);
    for (const statement of statementsInText(part)) {
      const byValue = byKey.get(statement.key) ?? new Map();
      if (byValue.size < MOST_STATEMENTS_OF_A_KEY) byValue.set(statement.value, statement);
      byKey.set(statement.key, byValue);
    }
  }

  let part = '';
  let isWhole = true;
  for await (const block of blocks) {
    part += block;
    if (part.length <= LONGEST_JSON_CHARS) continue;
    search(part);
    part = '';
    isWhole = false;
  }
  search(part);

  return {
    text: isWhole ? part : null,
    textStatements: [...byKey.values()].flatMap((byValue) => [...byValue.values()]),
    mentionsUsage,
  };
}
