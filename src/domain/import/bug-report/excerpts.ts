import { linesWith } from './lines';

const REPORT_MARKER = '== dumpstate: ';
const END_LINE = '== dumpstate: done';

/** The sections that are read, and the words that mark the lines wanted from each. */
const WANTED_LINES = {
  header: [REPORT_MARKER, 'Linux version '],
  memory: ['MemTotal:'],
  properties: ['[ro.', '[gsm.version.baseband]', '[persist.sys.timezone]'],
  kernelLog: ['healthd: battery l='],
  healthHal: ['getHealthInfo', 'level: ', 'cycle count: ', 'Full charge: '],
  battery: ['Battery Service state:', 'voltage: ', 'temperature: ', 'mSavedBattery'],
  activity: ['android.os.extra.CYCLE_COUNT='],
  batteryStats: [
    'Daily from ',
    ' step durations:',
    'ms to ',
    'Statistics since ',
    'learned battery capacity: ',
    'Time on battery',
    ' discharge: ',
    'Start clock time: ',
    'Amount discharged while ',
    'Rated: ',
  ],
} as const;

type Section = keyof typeof WANTED_LINES;

/** The few lines of a report that matter, by section. Logs repeat their words with other values. */
export type Excerpts = Record<Section, string> & { reachesItsEnd: boolean };

const SECTIONS_BY_TITLE = new Map<string, Section>([
  ['MEMORY INFO', 'memory'],
  ['SYSTEM PROPERTIES', 'properties'],
  ['KERNEL LOG', 'kernelLog'],
  ['android.hardware.health.IHealth/default', 'healthHal'],
  ['battery', 'battery'],
  ['activity', 'activity'],
  ['batterystats', 'batteryStats'],
]);

const BOUNDARY_MARKERS = ['------ ', 'DUMP OF SERVICE ', END_LINE];
const SECTION_START = /^------ ([^(]+) \(/;
const SERVICE_START = /^DUMP OF SERVICE (?:CRITICAL |HIGH |NORMAL )?(\S+):/;

// Ten days of battery steps, the longest real excerpt, come to about half of this.
const LONGEST_EXCERPT_CHARS = 600_000;
// Room for a few lines that a maker or a mail program puts above the report's own first line.
const OPENING_BYTES = 4096;

/** Whether a file that starts with these bytes is the main text of a bug report. */
export function opensLikeReport(head: Uint8Array): boolean {
  const opening = new TextDecoder().decode(head.subarray(0, OPENING_BYTES));
  return opening.split(/[\r\n]/).some((line) => line.startsWith(REPORT_MARKER));
}

export async function takeExcerpts(blocks: AsyncIterable<string>): Promise<Excerpts> {
  const excerpts = noExcerpts();
  let section: Section | null = 'header';
  for await (const block of blocks) {
    let sectionStart = 0;
    for (const line of linesWith(block, BOUNDARY_MARKERS)) {
      const title = titleIn(line.text);
      if (title === null && !endsSection(line.text)) continue;
      if (section) addLines(excerpts, section, block.slice(sectionStart, line.start));
      section = SECTIONS_BY_TITLE.get(title ?? '') ?? null;
      sectionStart = line.start;
      excerpts.reachesItsEnd ||= line.text.startsWith(END_LINE);
    }
    if (section) addLines(excerpts, section, block.slice(sectionStart));
  }
  return excerpts;
}

function titleIn(line: string): string | null {
  return SECTION_START.exec(line)?.[1] ?? SERVICE_START.exec(line)?.[1] ?? null;
}

function endsSection(line: string): boolean {
  if (line.startsWith(END_LINE)) return true;
  return line.startsWith('------') && line.includes(' was the duration of ');
}

function addLines(excerpts: Excerpts, section: Section, text: string): void {
  const longer = excerpts[section] + excerptOf(text, WANTED_LINES[section]);
  // The end is kept, since it is the last line of the kernel log that counts.
  excerpts[section] = longer.slice(-LONGEST_EXCERPT_CHARS);
}

function excerptOf(text: string, markers: readonly string[]): string {
  const lines = linesWith(text, markers);
  return lines.map((line) => `${line.text}\n`).join('');
}

function noExcerpts(): Excerpts {
  return {
    header: '',
    memory: '',
    properties: '',
    kernelLog: '',
    healthHal: '',
    battery: '',
    activity: '',
    batteryStats: '',
    reachesItsEnd: false,
  };
}

/** What the members beside the main text say about the battery. Empty where there is none. */
export interface SideExcerpts {
  oldHealthHal: string;
  board: string;
}

const WANTED_SIDE_LINES: Record<keyof SideExcerpts, readonly string[]> = {
  oldHealthHal: WANTED_LINES.healthHal,
  board: ['POWER_SUPPLY_', '------ '],
};

export async function takeSideExcerpt(
  kind: keyof SideExcerpts,
  blocks: AsyncIterable<string>,
): Promise<string> {
  let excerpt = '';
  for await (const block of blocks) {
    excerpt += excerptOf(block, WANTED_SIDE_LINES[kind]);
    if (excerpt.length > LONGEST_EXCERPT_CHARS) break;
  }
  return excerpt;
}
