import { opensLikeReport } from '@/domain/import/bug-report/excerpts';
import { tellsWear, type Findings } from '@/domain/import/findings';
import type { Refusal } from '@/domain/import/refusal';
import { ArchiveError, type Archives } from '@/ports/archives';
import type { Clock } from '@/ports/clock';
import type { Files } from '@/ports/files';
import { createPacer } from '../../timing';
import type { ReadWatcher } from '../chunks';
import type { Job, SizedFile } from './job';
import { LARGEST_PACKED_BYTES } from './limits';
import { readReportText } from './read-report-text';
import { readTarGz } from './read-tar-gz';
import { readZip } from './read-zip';
import { REFUSALS } from './refusals';

const GZIP_MAGIC = [0x1f, 0x8b];
const ZIP_MAGIC = [0x50, 0x4b, 0x03, 0x04];
const EMPTY_ZIP_MAGIC = [0x50, 0x4b, 0x05, 0x06];

type Reader = (job: Job, file: SizedFile) => Promise<Findings>;

function readerFor(head: Uint8Array): Reader | null {
  const startsWith = (magic: number[]) => magic.every((byte, at) => head[at] === byte);
  if (startsWith(GZIP_MAGIC)) return readTarGz;
  if (startsWith(ZIP_MAGIC) || startsWith(EMPTY_ZIP_MAGIC)) return readZip;
  return opensLikeReport(head) ? readReportText : null;
}

/** Whether a file that starts with these bytes is one for `readBundle`. Its name plays no part. */
export function isBundle(head: Uint8Array): boolean {
  return readerFor(head) !== null;
}

/**
 * Reads a sysdiagnose or a bug report. Cancelling throws. However it ends, nothing that it copied
 * or unpacked is left in the cache.
 */
export async function readBundle(
  context: { files: Files; archives: Archives; clock: Clock },
  file: { uri: string; sizeBytes: number | null; head: Uint8Array },
  watcher: ReadWatcher,
): Promise<Findings | Refusal> {
  const read = readerFor(file.head);
  if (read === null) return REFUSALS.unrelated;
  if ((file.sizeBytes ?? 0) > LARGEST_PACKED_BYTES) return REFUSALS.tooLargePacked;

  const job: Job = {
    files: context.files,
    archives: context.archives,
    signal: watcher.signal,
    pace: createPacer(context.clock),
    reportProgress(done, total) {
      if (total) watcher.onProgress(Math.min(1, done / total));
    },
  };
  const result = await read(job, file).then(refuseIfEmpty, refuseIfExpected);
  // A read that is cancelled halfway can look like a damaged archive.
  if (watcher.signal.aborted) throw new Error('Cancelled');
  return result;
}

function refuseIfEmpty(found: Findings): Findings | Refusal {
  return found.config === null && !tellsWear(found) ? REFUSALS.empty : found;
}

function refuseIfExpected(error: unknown): Refusal {
  if (error instanceof ArchiveError) return REFUSALS[error.problem];
  throw error;
}
