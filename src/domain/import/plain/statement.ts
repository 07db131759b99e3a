import { keyMeaning, type KeyMeaning } from './keys';

/** One place where a plain file states a figure. */
export interface Statement extends KeyMeaning {
  key: string;
  value: string | number;
  /** How deeply it is nested. A figure at the top outranks one further in. */
  depth: number;
}

export const REQUIRED_FIGURES = [
  { name: 'designCapacityMah', label: 'design capacity' },
  { name: 'fullChargeCapacityMah', label: 'full charge capacity' },
  { name: 'cycleCount', label: 'cycle count' },
] as const;

/** Empty for an unknown key, and for a value with no digit, such as `null` or `n/a`. */
export function statement(key: string, value: string | number, depth = 0): Statement[] {
  const meaning = keyMeaning(key);
  return meaning && /\d/.test(String(value)) ? [{ ...meaning, key, value, depth }] : [];
}

/** A charger has a voltage too, so a named part of a file counts only if it is about the battery. */
export function ifAboutBattery(partName: string, statements: Statement[]): Statement[] {
  const hasWear = statements.some(({ name }) =>
    REQUIRED_FIGURES.some((figure) => figure.name === name),
  );
  return hasWear || /batter/i.test(partName) ? statements : [];
}
