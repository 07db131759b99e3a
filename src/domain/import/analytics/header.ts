import { jsonObjectIn } from '../json';
import { parseInstant } from '../plain/instant';

/** The JSON line that starts every file in the iPhone's Analytics Data list. */
export interface LogHeader {
  bugType: string;
  writtenAt: number | null;
  system: 'ios' | 'watchos';
}

export function findHeader(head: string): LogHeader | null {
  const line = head.split(/[\r\n]+/).find((text) => text.includes('"os_version"'));
  const header = jsonObjectIn(line ?? '');
  if (header?.bug_type === undefined) return null;

  const writtenAt = parseInstant(String(header.timestamp));
  return {
    bugType: String(header.bug_type),
    writtenAt: typeof writtenAt === 'number' ? writtenAt : null,
    system: /watch/i.test(String(header.os_version)) ? 'watchos' : 'ios',
  };
}
