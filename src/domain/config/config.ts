import { groups } from 'd3-array';
import { pickLoosely, type JsonObject } from '@/domain/import/json';
import { refusal, type Refusal } from '@/domain/import/refusal';
import { LONGEST_NAME } from '@/domain/names';
import { mapPair, type Pair } from '@/domain/pair';
import { CONFIG_KEYS, keepAllowed } from './keys';

export const CONFIG_FORMAT = 'cellgauge-configuration';

export interface ConfigContent {
  label: string;
  entries: Record<string, string>;
}

export interface DeviceConfig extends ConfigContent {
  id: string;
  importedAt: number;
}

export interface SharedConfig {
  kind: 'config';
  config: ConfigContent;
}

export function writeConfigJson({ label, entries }: ConfigContent): string {
  return JSON.stringify({ format: CONFIG_FORMAT, version: 1, label, entries }, null, 2);
}

/** The file may have been edited, so its entries pass the allow-list again. */
export function readConfigJson(document: JsonObject): SharedConfig | Refusal {
  const { label, entries } = pickLoosely(document, ['label', 'entries']);
  const kept = allowedEntries(entries);
  if (Object.keys(kept).length === 0) {
    return refusal('This configuration has no entries.', 'Ask for it to be shared again.');
  }
  const name = typeof label === 'string' ? label.trim().slice(0, LONGEST_NAME) : '';
  return { kind: 'config', config: { label: name || 'Shared configuration', entries: kept } };
}

export function allowedEntries(entries: unknown): Record<string, string> {
  const keys = CONFIG_KEYS.map(({ key }) => key);
  return keepAllowed(pickLoosely(entries, keys));
}

/** The entries under readable labels, by group. */
export function describeConfig({ entries }: ConfigContent) {
  const rows = CONFIG_KEYS.flatMap(({ key, label, group }) => {
    const value = entries[key];
    return value === undefined ? [] : [{ label, group, value }];
  });
  return groups(rows, (row) => row.group);
}

/** `added` is only in the second configuration, and `missing` only in the first. */
export type Difference = 'changed' | 'added' | 'missing';

export function compareConfigs(configs: Pair<ConfigContent>) {
  return CONFIG_KEYS.flatMap(({ key, label, group }) => {
    const values = mapPair(configs, ({ entries }) => entries[key] ?? null);
    if (values.every((value) => value === null)) return [];
    return [{ label, group, values, difference: differenceOf(values) }];
  });
}

function differenceOf([first, second]: Pair<string | null>): Difference | null {
  if (first === null) return 'added';
  if (second === null) return 'missing';
  return first === second ? null : 'changed';
}
