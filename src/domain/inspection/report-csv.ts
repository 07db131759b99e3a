import { instantCell, textCell, writeCsv } from '@/domain/csv';
import { DISCLAIMERS } from '@/domain/disclaimers';
import { ITEM_NAMES, RESULT_NAMES, type Report } from './report';

/** One row for each item and no other, so the model and the disclaimer ride along as columns. */
export function reportCsv({ items, autoInfo }: Report): string {
  return writeCsv(
    ['Item', 'Result', 'Note', 'Tested at', 'Model', 'Disclaimer'],
    items.map(({ item, result, note, testedAt }) => [
      ITEM_NAMES[item],
      RESULT_NAMES[result],
      textCell(note),
      instantCell(testedAt),
      autoInfo.model && textCell(autoInfo.model),
      DISCLAIMERS.selfCheck,
    ]),
  );
}
