import { looseKey } from '../json';
import { ifAboutBattery, statement, type Statement } from './statement';

const DEEPEST_LEVEL = 8;

function membersOf(value: unknown, depth: number): [string, unknown][] {
  return typeof value === 'object' && value !== null && depth <= DEEPEST_LEVEL
    ? Object.entries(value)
    : [];
}

export function statementsInJson(value: unknown, depth = 0): Statement[] {
  return membersOf(value, depth).flatMap(([key, member]) => {
    if (typeof member === 'string' || typeof member === 'number')
      return statement(key, member, depth);
    return ifAboutBattery(key, statementsInJson(member, depth + 1));
  });
}

/** The entries of every list called `usage`, at any depth. */
export function usageInJson(value: unknown, depth = 0): unknown[] {
  return membersOf(value, depth).flatMap(([key, member]) =>
    looseKey(key) === 'usage' && Array.isArray(member) ? member : usageInJson(member, depth + 1),
  );
}
