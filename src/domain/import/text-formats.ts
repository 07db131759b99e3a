import { isAnalyticsLog, readAnalyticsLog } from './analytics/read-analytics-log';
import { isLegacyLog, readLegacyLog } from './analytics/read-legacy-log';
import type { Findings } from './findings';
import { readPlainFile } from './plain/read-plain-file';
import type { Refusal } from './refusal';

export type FileContent = Findings | Refusal;

type TextReader = (blocks: AsyncIterable<string>, head: string) => Promise<FileContent>;

/** The first format that knows the start of a file reads it. The file's name plays no part. */
const TEXT_FORMATS: { matches(head: string): boolean; read: TextReader }[] = [
  { matches: isLegacyLog, read: readLegacyLog },
  { matches: isAnalyticsLog, read: readAnalyticsLog },
];

export function readText(blocks: AsyncIterable<string>, head: string): Promise<FileContent> {
  const read = TEXT_FORMATS.find((format) => format.matches(head))?.read ?? readPlainFile;
  return read(blocks, head);
}
