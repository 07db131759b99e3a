/** The two sides of a comparison. */
export type Pair<Value> = readonly [Value, Value];

export function mapPair<From, To>(pair: Pair<From>, convert: (side: From) => To): Pair<To> {
  return [convert(pair[0]), convert(pair[1])];
}
