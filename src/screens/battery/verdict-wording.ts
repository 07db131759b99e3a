import { healthPct } from '@/domain/battery/health';
import type { BatteryRecord } from '@/domain/battery/record';
import { WORN_BELOW_PCT, type Verdict } from '@/domain/battery/verdict';
import type { Format } from '@/domain/format';

const ANSWERS = {
  good: 'No, it is doing well',
  ageing: 'Not yet, but it is close',
  worn: 'Yes, it is worn',
};

// An estimate can be several points off, which is too little to spend money on.
const ANSWERS_FROM_ESTIMATE = {
  good: 'Probably not',
  ageing: 'Probably not yet',
  worn: 'Possibly, but confirm it first',
};

const WEAR = {
  tooEarly: 'It is too new to set against that.',
  slower: 'It is wearing more slowly than that.',
  asRated: 'Its wear is in line with that.',
  faster: 'It is wearing faster than that.',
};

export function verdictAnswer({ condition }: Verdict, latest: BatteryRecord): string {
  return (latest.capacityMethod === 'estimated' ? ANSWERS_FROM_ESTIMATE : ANSWERS)[condition];
}

/** What the answer rests on, a sentence or two for each point. */
export function verdictReasons(verdict: Verdict, latest: BatteryRecord, format: Format): string[] {
  return [
    `On ${format.date(latest.measuredAt)} it held ${format.health(healthPct(latest))} of its design capacity. Makers call a battery worn below ${WORN_BELOW_PCT}%.`,
    latest.capacityMethod === 'estimated'
      ? 'That is an estimate from the charge counter. A bug report gives the phone’s own figure.'
      : null,
    ratingReason(verdict, latest, format),
    paceReason(verdict, format),
  ].filter((reason) => reason !== null);
}

function ratingReason({ rating }: Verdict, latest: BatteryRecord, format: Format): string {
  const unknown = latest.cycleCount === null ? 'Its cycle count' : 'Its maker’s cycle rating';
  if (!rating) return `${unknown} is unknown, so this rests on capacity alone.`;
  const { cycleCount, ratedCycles, wear } = rating;
  return `It has done ${format.count(cycleCount, 'cycle')}, and is rated to keep ${WORN_BELOW_PCT}% at ${format.whole(ratedCycles)}. ${WEAR[wear]}`;
}

function paceReason(verdict: Verdict, format: Format): string | null {
  const { rating, cyclesPerDay, reachesRatedCyclesAt } = verdict;
  if (!rating || rating.cycleCount >= rating.ratedCycles) return null;
  if (cyclesPerDay === null || reachesRatedCyclesAt === null) {
    return 'With two weeks of records, this will also say when you reach the rated cycles.';
  }
  return `At your pace of ${format.tenths(cyclesPerDay * 7)} cycles a week, it reaches ${format.whole(rating.ratedCycles)} around ${format.month(reachesRatedCyclesAt)}.`;
}
