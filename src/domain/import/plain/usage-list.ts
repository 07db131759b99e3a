import { isPlausibleSpan, SCENARIOS, type UsageSpan } from '@/domain/drain/usage';
import { localDay } from '@/domain/time';
import { looseKey, pickLoosely } from '../json';
import { refusal, type Refusal } from '../refusal';
import { parseInstant } from './instant';
import { numeralReadings } from './quantity';

const FIELDS = ['scenario', 'startAt', 'endAt', 'levelDropPct'] as const;

/** Reads the samples that a plain JSON file lists under `usage`. One listed twice counts once. */
export function readUsageList(list: unknown[]): UsageSpan[] | Refusal {
  const spans = new Map<string, UsageSpan>();
  for (const [index, entry] of list.entries()) {
    const span = readSpan(entry);
    if (!span) {
      return refusal(
        `Usage entry ${index + 1} cannot be read.`,
        'Each needs a scenario (screenOn, screenOff or background), a startAt, a later endAt and a possible levelDropPct.',
      );
    }
    spans.set(`${span.scenario} ${span.startAt}`, span);
  }
  return [...spans.values()];
}

function readSpan(entry: unknown): UsageSpan | null {
  const fields = pickLoosely(entry, FIELDS);
  const scenario = SCENARIOS.find((name) => looseKey(name) === looseKey(String(fields.scenario)));
  const startAt = parseInstant(String(fields.startAt));
  const endAt = parseInstant(String(fields.endAt));
  // No level drops by thousands, so a numeral's decimal reading is the one that is meant.
  const levelDropPct = numeralReadings(String(fields.levelDropPct).replace('%', '').trim()).at(-1);
  if (typeof startAt !== 'number' || typeof endAt !== 'number') return null;
  if (scenario === undefined || levelDropPct === undefined) return null;

  const span = { day: localDay(startAt), scenario, startAt, endAt, levelDropPct };
  return isPlausibleSpan(span) ? span : null;
}
