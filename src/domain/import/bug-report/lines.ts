interface Line {
  /** Where the line starts in the text that was searched. */
  start: number;
  text: string;
}

// The longest wanted line, the health HAL's, has a few thousand characters.
const LONGEST_LINE_CHARS = 16_000;

/**
 * The lines that hold any of the markers, in order. A plain search skips the other lines at native
 * speed, where a regular expression would crawl. A line without an end may be cut, and is left out.
 */
export function linesWith(text: string, markers: readonly string[]): Line[] {
  const lines = new Map<number, Line>();
  for (const marker of markers) {
    let at = text.indexOf(marker);
    while (at !== -1) {
      const start = text.lastIndexOf('\n', at) + 1;
      const end = text.indexOf('\n', at);
      if (end === -1) break;
      if (end - start <= LONGEST_LINE_CHARS) {
        lines.set(start, { start, text: text.slice(start, end).trimEnd() });
      }
      at = text.indexOf(marker, end);
    }
  }
  return [...lines.values()].sort((a, b) => a.start - b.start);
}

/** The number in the pattern's first group. Some locales print a decimal comma. */
export function numberIn(text: string, pattern: RegExp): number | null {
  const digits = pattern.exec(text)?.[1];
  return digits === undefined ? null : Number(digits.replace(',', '.'));
}

/** The text from a heading on, or all of it where a maker prints no such heading. */
export function fromHeading(text: string, heading: string): string {
  return text.slice(Math.max(0, text.indexOf(heading)));
}
