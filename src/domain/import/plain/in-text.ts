import Papa from 'papaparse';
import { keyMeaning } from './keys';
import { ifAboutBattery, statement, type Statement } from './statement';

const ANY_KEY_WORD = /capacity|cycle|voltage|temp|operating|health|time|date|measured/i;
const BEFORE_SECTION = /^(?=\[[\w ]+\]\s*$)/m;
// A key as the first cell of a spreadsheet's row. The group is the delimiter.
const ROW_START = /^"?[a-z][^:=,;|\t"]*"? *([,;|\t])/i;

const KEY = String.raw`(?:^|["{,;|\t])[ *•-]{0,40}([a-z][\w \u00a0()°µμ-]{2,48})"?`;
// A comma ends the value unless a digit follows, as in `3,000` and `Jan 15, 2026`.
const VALUE = String.raw`"?((?:[^,;|"{}\t]|,(?= ?\d)){1,60})`;
const KEY_AND_VALUE = new RegExp(String.raw`${KEY}\s*[:=]\s*${VALUE}`, 'gi');

export function statementsInText(text: string): Statement[] {
  if (!ANY_KEY_WORD.test(text)) return [];
  return text.split(BEFORE_SECTION).flatMap((section) => {
    const lines = section.split('\n').map((line) => line.trim());
    const statements = lines.filter((line) => ANY_KEY_WORD.test(line)).flatMap(statementsInLine);
    return section.startsWith('[') ? ifAboutBattery(lines[0] ?? '', statements) : statements;
  });
}

function statementsInLine(line: string): Statement[] {
  const pairs = [...withoutCutOffEnd(line).matchAll(KEY_AND_VALUE)];
  return [
    ...pairs.flatMap(([, key = '', value = '']) => statement(key.trim(), value.trim())),
    ...statementsInRow(line),
  ];
}

/** In Apple's logs a comma or brace follows every value. Without one, `41` may be the start of `4120`. */
function withoutCutOffEnd(line: string): string {
  return line.replace(/"last_value_\w+":[\d.]+$/, '');
}

/** Each cell with a number is a statement, so that a row of two readings is seen to be ambiguous. */
function statementsInRow(line: string): Statement[] {
  const delimiter = ROW_START.exec(line)?.[1];
  if (!delimiter) return [];
  const [key = '', ...cells] = Papa.parse<string[]>(line, { delimiter }).data[0] ?? [];
  const unit = cells.find((cell) => keyMeaning(`${key} ${cell}`)?.unit) ?? '';
  return cells.flatMap((cell) => statement(`${key} ${unit}`.trim(), cell.trim()));
}
