import { csvFile, csvLine, instantCell, textCell } from '@/domain/csv';
import { DISCLAIMERS } from '@/domain/disclaimers';
import { ITEM_NAMES, RESULT_NAMES, type Report } from './report';

const HEADER = ['Item', 'Result', 'Note', 'Tested at', 'Model', 'Disclaimer'];

/** One row for each item and no other, so the model and the disclaimer ride along as columns. */
export function reportCsv({ items, autoInfo }: Report): string {
  const rows = items.map(({ item, result, note, testedAt }) => [
    ITEM_NAMES[item],
    RESULT_NAMES[result],
    textCell(note),
    instantCell(testedAt),
    autoInfo.model && textCell(autoInfo.model),
    DISCLAIMERS.selfCheck,
  ]);
  return csvFile([HEADER, ...rows].map(csvLine));
}
