import { group, groups, sort } from 'd3-array';
import { plausibleFigures, type BatteryFigures, type FigureName } from '@/domain/battery/figures';
import { parseInstant } from './instant';
import { parseQuantity } from './quantity';
import type { Statement } from './statement';

interface Resolved {
  figures: BatteryFigures;
  /** For each figure that is stated but cannot be used, a sentence that says why. */
  problems: Map<FigureName, string>;
}

/** Settles on one value for each figure, and never guesses between two. */
export function resolveFigures(statements: Statement[]): Resolved {
  const values: Partial<Record<FigureName, number>> = {};
  const problems = new Map<FigureName, string>();
  for (const [name, stated] of group(statements, (statement) => statement.name)) {
    const answer = resolveFigure(stated);
    if (typeof answer === 'number') values[name] = answer;
    else problems.set(name, answer);
  }

  const { voltageMinMv, voltageMaxMv } = values;
  if (voltageMinMv && voltageMaxMv) values.voltageMv ??= (voltageMinMv + voltageMaxMv) / 2;
  return { figures: plausibleFigures(values), problems };
}

/** The value under the most trusted key that has a usable one, or else the first problem. */
function resolveFigure(stated: Statement[]): number | string {
  const byTrust = sort(
    stated,
    (statement) => statement.depth,
    (statement) => statement.rank,
  );
  const answers = groups(byTrust, ({ depth, rank }) => `${depth} ${rank}`).flatMap(([, equals]) => {
    const distinct = [...new Set(equals.map(parseStatement))];
    if (distinct.length === 1) return distinct;
    return `“${equals[0]?.key}” has more than one value. Keep one reading in each file.`;
  });
  return answers.find((answer) => typeof answer === 'number') ?? String(answers[0]);
}

function parseStatement({ name, key, value, unit }: Statement): number | string {
  const quoted = `“${key}: ${value}”`;
  if (name !== 'measuredAt') {
    return parseQuantity(name, value, unit) ?? `${quoted} has an unknown unit or is out of range.`;
  }
  const at = parseInstant(String(value));
  if (at === 'ambiguous') return `${quoted} could be more than one date. Write it as YYYY-MM-DD.`;
  if (at === 'unreadable') return `${quoted} is not a date. Write it as YYYY-MM-DD.`;
  return at;
}
