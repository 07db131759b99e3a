import { bugReportFindings } from '@/domain/import/bug-report/bug-report';
import { takeExcerpts, type SideExcerpts } from '@/domain/import/bug-report/excerpts';
import type { Findings } from '@/domain/import/findings';
import { textBlocks } from '@/domain/import/text-blocks';
import { fileChunks, metered, type Job, type SizedFile } from './job';
import { LARGEST_MEMBER_BYTES } from './limits';

/** Streams the main text of an Android bug report. */
export async function readReportText(
  job: Job,
  file: SizedFile,
  side: SideExcerpts = { oldHealthHal: '', board: '' },
): Promise<Findings> {
  const chunks = fileChunks(job, file.uri, (bytes) => job.reportProgress(bytes, file.sizeBytes));
  const excerpts = await takeExcerpts(textBlocks(metered(job, chunks, LARGEST_MEMBER_BYTES)));
  return bugReportFindings(excerpts, side);
}
