import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { plausible } from '@/domain/battery/figures';
import { localDay, SECOND_MS } from '@/domain/time';

const TIME_AND_ZONE =
  /(?:t|,? (?:at )?)(\d{1,2})(:\d\d(?::\d\d(?:\.\d+)?)?) ?(am|pm)? ?(z|utc|gmt)?([+-]\d\d(?::?\d\d)?)?$/;
const NAMED_MONTH = ['d MMM yyyy', 'd MMMM yyyy', 'MMM d yyyy', 'MMMM d yyyy', 'd MMM yy'];
const YEAR_FIRST = ['yyyy M d', 'yyyyMMdd'];
const DAY_FIRST = ['d M yyyy', 'd M yy'];
const MONTH_FIRST = ['M d yyyy', 'M d yy'];
// Puts a two-digit year in this century.
const MID_CENTURY = new Date(2050, 0);

/** A date as people and programs write it. With no zone it is read in the phone's own. */
export function parseInstant(written: string): number | 'ambiguous' | 'unreadable' {
  const text = written.trim().toLowerCase().replace(/\s+/g, ' ');
  if (/^\d{10}(\.\d+)?$/.test(text)) return orUnreadable(Number(text) * SECOND_MS);
  if (/^\d{13}$/.test(text)) return orUnreadable(Number(text));

  const time = TIME_AND_ZONE.exec(text);
  const [day, otherDay] = possibleDays(text.slice(0, time?.index));
  if (otherDay) return 'ambiguous';
  return orUnreadable(parseISO(`${day}T${time ? isoTime(time) : '00:00'}`).getTime());
}

function orUnreadable(at: number): number | 'unreadable' {
  return plausible('measuredAt', at) ?? 'unreadable';
}

function possibleDays(date: string): string[] {
  const words = date
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/, '')
    .replace(/(\d)(st|nd|rd|th)/, '$1')
    .replace(/[-/., ]+/g, ' ')
    .trim();
  // No country writes the month first with dots.
  const orders = date.includes('.') ? DAY_FIRST : [...DAY_FIRST, ...MONTH_FIRST];
  const shortYearFirst = date.includes('-') ? ['yy M d'] : [];
  const days = [...YEAR_FIRST, ...NAMED_MONTH, ...orders, ...shortYearFirst]
    .flatMap(
      (pattern) => plausible('measuredAt', parse(words, pattern, MID_CENTURY).getTime()) ?? [],
    )
    .map(localDay);
  return [...new Set(days)];
}

function isoTime([, hourText, minutes, half, utc, offset]: RegExpExecArray): string {
  let hour = Number(hourText);
  if (half) hour = (hour % 12) + (half === 'pm' ? 12 : 0);
  const zone = offset ?? (utc ? 'Z' : '');
  return `${String(hour).padStart(2, '0')}${minutes}${zone}`;
}
