import { answerWithin, unlessAborted } from '../timing';
import { ScanCancelled, type ScanContext } from './context';

// One slow file is that file's fault. After this many in a row, the reader itself hangs.
const MAX_SILENCES_IN_A_ROW = 3;

export type Ask = <Value>(limitMs: number, call: () => Promise<Value>) => Promise<Value | null>;

/**
 * Asks the system for something, and gives null if it fails or stays silent. It stops asking a
 * reader that hangs, which would otherwise cost the whole time limit for each of 50,000 items.
 */
export function createAsker({ clock, signal }: ScanContext): Ask {
  let silencesInARow = 0;
  return async (limitMs, call) => {
    if (silencesInARow >= MAX_SILENCES_IN_A_ROW) return null;
    const reply = await answerWithin(clock, limitMs, async () => ({
      value: await unlessAborted(signal, call).catch(() => null),
    }));
    if (signal?.aborted) throw new ScanCancelled();
    silencesInARow = reply ? 0 : silencesInARow + 1;
    return reply?.value ?? null;
  };
}
