import type { Database } from '@/db/database';
import {
  insertComparisons,
  insertPictures,
  readLikeness,
  readSketch,
  type Comparison,
  type Pair,
  type Picture,
} from '@/db/media-picture.repository';
import { unpackSketch, type Sketch } from '@/domain/media/fingerprint';
import { measureLikeness } from '@/domain/media/likeness';

// An unpacked sketch takes 26 KB, and a photo is mostly compared with the last few.
const SKETCHES_IN_MEMORY = 64;
// An interruption loses about a second of work.
const ROWS_PER_SAVE = 100;

export interface Comparer {
  /** Lets a photo be measured against others before it is added. */
  holdSketch(key: number, packed: Uint8Array): void;
  /** The two are stored together, so a photo that is stored has also been matched. */
  addPicture(picture: Picture, matches: Comparison[]): void;
  measure(pair: Pair): Promise<number>;
  /** The stored likeness of a pair. One that has none is measured and added, but not as a link. */
  recall(pair: Pair): Promise<number>;
  save(): Promise<void>;
  saveIfDue(): Promise<void>;
}

/** A pair is always measured in this order, so that it has one likeness. */
export function pairOf(keyA: number, keyB: number): Pair {
  return { lowKey: Math.min(keyA, keyB), highKey: Math.max(keyA, keyB) };
}

export function createComparer(db: Database): Comparer {
  const sketches = new Map<number, Sketch | null>();
  const pictures: Picture[] = [];
  const comparisons: Comparison[] = [];

  async function loadSketch(key: number): Promise<Sketch | null> {
    const unsaved = pictures.find((picture) => picture.itemKey === key);
    const packed = unsaved ? unsaved.sketch : await db.read((sql) => readSketch(sql, key));
    return packed && unpackSketch(packed);
  }

  function hold(key: number, sketch: Sketch | null): Sketch | null {
    // A Map keeps the order of insertion, so its first key is the one unused for longest.
    sketches.delete(key);
    sketches.set(key, sketch);
    if (sketches.size > SKETCHES_IN_MEMORY) sketches.delete(sketches.keys().next().value!);
    return sketch;
  }

  async function sketchOf(key: number): Promise<Sketch | null> {
    return hold(key, sketches.get(key) ?? (await loadSketch(key)));
  }

  async function measure({ lowKey, highKey }: Pair): Promise<number> {
    const low = await sketchOf(lowKey);
    const high = await sketchOf(highKey);
    return low && high ? measureLikeness(low, high) : 0;
  }

  async function recall(pair: Pair): Promise<number> {
    const stored = await db.read((sql) => readLikeness(sql, pair));
    if (stored !== null) return stored;
    const likeness = await measure(pair);
    comparisons.push({ ...pair, likeness, isLink: false });
    return likeness;
  }

  function save(): Promise<void> {
    return db.write(async (sql) => {
      await insertPictures(sql, pictures.splice(0));
      await insertComparisons(sql, comparisons.splice(0));
    });
  }

  return {
    holdSketch(key, packed) {
      hold(key, unpackSketch(packed));
    },
    addPicture(picture, matches) {
      pictures.push(picture);
      comparisons.push(...matches);
    },
    measure,
    recall,
    save,
    async saveIfDue() {
      if (pictures.length + comparisons.length >= ROWS_PER_SAVE) await save();
    },
  };
}
