import { dotted } from '@/domain/text';
import type { AutoInfo } from './auto-info';

export const TEST_ITEMS = [
  'display',
  'touch',
  'frontCamera',
  'rearCamera',
  'speaker',
  'microphone',
  'vibration',
  'buttons',
] as const;
export type TestItem = (typeof TEST_ITEMS)[number];

export const ITEM_NAMES: Record<TestItem, string> = {
  display: 'Display',
  touch: 'Touch',
  frontCamera: 'Front camera',
  rearCamera: 'Rear camera',
  speaker: 'Speaker',
  microphone: 'Microphone',
  vibration: 'Vibration',
  buttons: 'Buttons',
};

export const RESULTS = ['untested', 'pass', 'fail', 'skipped'] as const;
export type TestResult = (typeof RESULTS)[number];

export const RESULT_NAMES: Record<TestResult, string> = {
  untested: 'Untested',
  pass: 'Pass',
  fail: 'Fail',
  skipped: 'Skipped',
};

export const PERMISSION_DENIED = 'Permission denied';
/** Eight notes of this length still fit on the one-page PDF. */
export const LONGEST_NOTE = 160;

export interface ItemResult {
  item: TestItem;
  result: TestResult;
  note: string;
  testedAt: number | null;
}

export interface Report {
  id: string;
  startedAt: number;
  state: 'inProgress' | 'completed';
  /** False for one restored from another phone's backup, which this phone must not add to. */
  isOfThisPhone: boolean;
  autoInfo: AutoInfo;
  /** One for each of `TEST_ITEMS`, in that order. */
  items: ItemResult[];
}

export function untestedItems(items: ItemResult[]): TestItem[] {
  return items.filter(({ result }) => result === 'untested').map(({ item }) => item);
}

export function wasDenied({ result, note }: ItemResult): boolean {
  return result === 'fail' && note === PERMISSION_DENIED;
}

export function countOf(result: TestResult, items: ItemResult[]): number {
  return items.filter((item) => item.result === result).length;
}

/** Always gives all three counts, so that a skipped item can never hide behind "all passed". */
export function describeCounts(items: ItemResult[]): string {
  const denied = items.filter(wasDenied).length;
  const untested = countOf('untested', items);
  return dotted(
    `${countOf('pass', items)} passed`,
    `${countOf('fail', items)} failed${denied > 0 ? ` (${denied} for a denied permission)` : ''}`,
    `${countOf('skipped', items)} skipped`,
    untested > 0 && `${untested} untested`,
  );
}
