import Papa from 'papaparse';

// Without it, Excel reads the file in the system's old code page.
const BYTE_ORDER_MARK = '\ufeff';

const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;
const NUMBER_DATE_OR_TRUTH = /^([\d\s.,:/%$€£()e+-]*\d[\s%)]*|true|false)$/i;

/** Text from a user or a file. An apostrophe stops a spreadsheet from running or converting it. */
export function textCell(text: string): string {
  return FORMULA_START.test(text) || NUMBER_DATE_OR_TRUTH.test(text) ? `'${text}` : text;
}

export function instantCell(at: number | null): string | null {
  return at === null ? null : `${new Date(at).toISOString().slice(0, 19)}Z`;
}

/** An unknown value is an empty cell. */
export function csvLine(cells: (string | number | null)[]): string {
  return Papa.unparse([cells]);
}

export function csvFile(lines: string[]): string {
  return BYTE_ORDER_MARK + lines.join('\r\n');
}
