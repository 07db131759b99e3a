import { looseKey } from '../json';
import { keyMeaning, type KeyMeaning } from './keys';

/** One place where a plain file states a figure. */
export interface Statement extends KeyMeaning {
  key: string;
  value: string | number;
  /** How deeply it is nested. A figure at the top outranks one inside some other object. */
  depth: number;
}

const DEEPEST_JSON_LEVEL = 8;

const KEY_START = String.raw`(?:^|["{,;|\t])[ *•-]{0,40}`;
const KEY = String.raw`([a-z][\w \u00a0()°µμ-]{2,48})`;
const SEPARATOR = String.raw`"? *[:=,;|\t][ \t\u00a0]*"?`;
// A comma ends the value unless a digit follows, as in `3,000` and `Jan 15, 2026`.
const VALUE = String.raw`((?:[^,;|"}\t\r\n]|,(?= ?\d)){1,60})`;
const KEY_AND_VALUE = new RegExp(`${KEY_START}${KEY}(?=(${SEPARATOR}${VALUE}))`, 'gim');
const ANY_KEY_WORD = /capacity|cycle|voltage|temp|operating|health|time|date|measured/i;

export function statementsInText(text: string): Statement[] {
  if (!ANY_KEY_WORD.test(text)) return [];
  const textEnd = text.trimEnd().length;
  return [...text.matchAll(KEY_AND_VALUE)].flatMap((match) => {
    const [upToKeyEnd, key = '', afterKey = '', value = ''] = match;
    // In JSON a comma or brace follows a whole value. Without one, `41` may be the start of `4120`.
    const isCutOff =
      afterKey.startsWith('":') && match.index + upToKeyEnd.length + afterKey.length >= textEnd;
    return isCutOff ? [] : statement(key.trim(), value.trim(), 0);
  });
}

export function statementsInJson(value: unknown, depth = 0): Statement[] {
  if (typeof value !== 'object' || value === null || depth > DEEPEST_JSON_LEVEL) return [];
  return Object.entries(value).flatMap(([key, member]) => {
    if (typeof member === 'string' || typeof member === 'number') {
      return statement(key, member, depth);
    }
    return looseKey(key) === 'usage' ? [] : statementsInJson(member, depth + 1);
  });
}

function statement(key: string, value: string | number, depth: number): Statement[] {
  const meaning = keyMeaning(key);
  // A value with no digit, such as `null` or `n/a`, states nothing.
  return meaning && /\d/.test(String(value)) ? [{ ...meaning, key, value, depth }] : [];
}
