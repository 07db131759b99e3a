import { BACKUP_FORMAT, readBackup, type Backup } from '@/domain/backup/file';
import { CONFIG_FORMAT, readConfigJson, type SharedConfig } from '@/domain/config/config';
import type { Pace } from '@/domain/pace';
import { isAnalyticsLog, readAnalyticsLog } from './analytics/read-analytics-log';
import { isLegacyLog, readLegacyLog } from './analytics/read-legacy-log';
import type { Findings } from './findings';
import { jsonObjectIn, type JsonObject } from './json';
import { readPlainFile } from './plain/read-plain-file';
import { refusal, type Refusal } from './refusal';

export type FileContent = Findings | SharedConfig | Backup | Refusal;

interface TextFormat {
  matches(head: string): boolean;
  read(blocks: AsyncIterable<string>, head: string, pace: Pace): Promise<FileContent>;
  limitMb: number;
}

const ANALYTICS_LIMIT_MB = 50;

/** The first format that knows the start of a file reads it. The file's name plays no part. */
const TEXT_FORMATS: TextFormat[] = [
  ownJson(BACKUP_FORMAT, readBackup, 200),
  ownJson(CONFIG_FORMAT, readConfigJson, 1),
  { matches: isLegacyLog, read: readLegacyLog, limitMb: ANALYTICS_LIMIT_MB },
  { matches: isAnalyticsLog, read: readAnalyticsLog, limitMb: ANALYTICS_LIMIT_MB },
];

const PLAIN_FILE = { read: readPlainFile, limitMb: ANALYTICS_LIMIT_MB };

export function textFormatOf(head: string): Omit<TextFormat, 'matches'> {
  return TEXT_FORMATS.find((format) => format.matches(head)) ?? PLAIN_FILE;
}

/** A JSON file that the app wrote itself, known by its `format` member. */
function ownJson(
  name: string,
  read: (document: JsonObject, pace: Pace) => FileContent | Promise<FileContent>,
  limitMb: number,
): TextFormat {
  return {
    limitMb,
    matches: (head) => new RegExp(`"format"\\s*:\\s*"${name}"`, 'i').test(head),
    async read(blocks, _head, pace) {
      let text = '';
      for await (const block of blocks) text += block;
      const document = jsonObjectIn(text);
      return document
        ? read(document, pace)
        : refusal(
            'This file is cut off or damaged.',
            'Nothing was imported. Copy or share it again.',
          );
    },
  };
}
