import { ArchiveError, type Archives } from '@/ports/archives';
import type { Files } from '@/ports/files';
import { chunksOf } from '../chunks';

/** What every step of reading one bundle needs. */
export interface Job {
  files: Files;
  archives: Archives;
  signal: AbortSignal;
  /** Gives the screen a turn when one is due. */
  pace(): Promise<void>;
  reportProgress(done: number, total: number | null): void;
}

export interface SizedFile {
  uri: string;
  sizeBytes: number | null;
}

export async function* fileChunks(
  job: Job,
  uri: string,
  onRead: (totalBytes: number) => void = () => {},
): AsyncGenerator<Uint8Array> {
  yield* chunksOf(await job.files.open(uri), job.signal, onRead);
}

/** Passes chunks on without holding up the screen. It counts them, as stated sizes can be wrong. */
export async function* metered(
  job: Job,
  chunks: AsyncIterable<Uint8Array>,
  limitBytes: number,
): AsyncGenerator<Uint8Array> {
  let totalBytes = 0;
  for await (const chunk of chunks) {
    totalBytes += chunk.length;
    if (totalBytes > limitBytes) throw new ArchiveError('memberTooLarge');
    await job.pace();
    yield chunk;
  }
}

export async function firstChunk(job: Job, uri: string): Promise<Uint8Array> {
  for await (const chunk of fileChunks(job, uri)) return chunk;
  return new Uint8Array();
}
