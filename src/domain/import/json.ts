export type JsonObject = Record<string, unknown>;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Null if the text is not whole JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** The JSON object in a file, whatever title stands above it or remark below it. */
export function jsonObjectIn(text: string): JsonObject | null {
  const value = parseJson(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1));
  return isJsonObject(value) ? value : null;
}

/** One spelling for `Cycle Count`, `cycle_count` and `cycleCount`. */
export function looseKey(key: string): string {
  return key.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** The named members of an object, however their keys are spelt. */
export function pickLoosely<Name extends string>(value: unknown, names: readonly Name[]) {
  const object = isJsonObject(value) ? value : {};
  const spelling = (name: Name) =>
    name in object ? name : Object.keys(object).find((key) => looseKey(key) === looseKey(name));

  const picked: Partial<Record<Name, unknown>> = {};
  for (const name of names) picked[name] = object[spelling(name) ?? name];
  return picked;
}
