import { range } from 'd3-array';
import { BIT_COUNTS } from './bits';
import { hashWords } from './hash';

// Of the test set's unrelated pairs, 1 in 20,000 is this near, and 5 in 6 of its crops.
export const NEAR_BITS = 14;
const WORDS = 4;
// Thousands of like pictures share their words. The latest few stand for them all.
const MAX_READ_PER_WORD = 16;
const NONE = -1;

interface HashIndex<Value> {
  add(hash: string, value: Value): void;
  /** The values of near hashes, nearest first. */
  near(hash: string): Value[];
}

/** Multi-index hashing. For each word, the entries that share it form a chain, latest first. */
export function createHashIndex<Value>(capacity: number): HashIndex<Value> {
  // Hashes within 11 bits have a word within 2 bits, so none of those is missed. Most up to 14 do.
  const flips = Uint16Array.from(range(2 ** 16).filter((flip) => BIT_COUNTS[flip]! <= 2));
  const values: Value[] = [];
  const storedWords = new Uint16Array(capacity * WORDS);
  const chains = range(WORDS).map(() => ({
    latest: new Int32Array(2 ** 16).fill(NONE),
    earlier: new Int32Array(capacity),
  }));

  function add(hash: string, value: Value): void {
    const entry = values.push(value) - 1;
    const words = hashWords(hash);
    storedWords.set(words, entry * WORDS);
    chains.forEach(({ latest, earlier }, place) => {
      earlier[entry] = latest[words[place]!]!;
      latest[words[place]!] = entry;
    });
  }

  function bitsApart(words: number[], entry: number): number {
    const start = entry * WORDS;
    return (
      BIT_COUNTS[words[0]! ^ storedWords[start]!]! +
      BIT_COUNTS[words[1]! ^ storedWords[start + 1]!]! +
      BIT_COUNTS[words[2]! ^ storedWords[start + 2]!]! +
      BIT_COUNTS[words[3]! ^ storedWords[start + 3]!]!
    );
  }

  function near(hash: string): Value[] {
    const words = hashWords(hash);
    const bitsByEntry = new Map<number, number>();
    chains.forEach(({ latest, earlier }, place) => {
      const word = words[place]!;
      for (let flip = flips.length - 1; flip >= 0; flip--) {
        let entry = latest[word ^ flips[flip]!]!;
        for (let read = 0; entry !== NONE && read < MAX_READ_PER_WORD; read++) {
          const bits = bitsApart(words, entry);
          if (bits <= NEAR_BITS) bitsByEntry.set(entry, bits);
          entry = earlier[entry]!;
        }
      }
    });
    const nearestFirst = [...bitsByEntry].sort(([, a], [, b]) => a - b);
    return nearestFirst.map(([entry]) => values[entry]!);
  }

  return { add, near };
}
