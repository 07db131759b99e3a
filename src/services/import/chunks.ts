import type { ByteSource } from '@/ports/files';

// Each read gives the screen a turn, and searching this much takes a few milliseconds.
export const CHUNK_BYTES = 256 * 1024;

/** How a long read reports to the user, and hears that they cancelled. */
export interface ReadWatcher {
  signal: AbortSignal;
  /** The share that is done, from 0 to 1. */
  onProgress(fraction: number): void;
}

/**
 * Reads a source to its end and closes it, however the loop ends. `onRead` hears the bytes read so
 * far, and may throw to stop. Cancelling throws too, so half a file is never taken for a whole one.
 */
export async function* chunksOf(
  source: ByteSource,
  signal: AbortSignal,
  onRead: (totalBytes: number) => void,
): AsyncGenerator<Uint8Array> {
  try {
    let totalBytes = 0;
    for (;;) {
      const chunk = await source.read(CHUNK_BYTES);
      if (signal.aborted) throw new Error('Cancelled');
      if (chunk.length === 0) return;
      totalBytes += chunk.length;
      onRead(totalBytes);
      yield chunk;
    }
  } finally {
    await source.close();
  }
}
