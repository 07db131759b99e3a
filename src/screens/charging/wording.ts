import type { TagProps } from '@/components/Tag';
import { extentOf } from '@/domain/charging/plateaus';
import type { Charge, ChargeSession } from '@/domain/charging/session';
import { bandAround, MIN_RISE_PCT, MIN_SESSION_MS, ROUGH_ABOVE } from '@/domain/charging/speed';
import type { Format } from '@/domain/format';
import { dotted } from '@/domain/text';
import { MINUTE_MS } from '@/domain/time';

export function describeSpan(session: ChargeSession, format: Format): string {
  const { startLevelPct, endLevelPct, startedAt, endedAt } = session;
  return dotted(
    startLevelPct !== null && `${format.pct(startLevelPct)} to ${format.pct(endLevelPct)}`,
    endedAt !== null && format.duration(endedAt - startedAt),
  );
}

export function statusTag({ state, uncertainty }: ChargeSession): TagProps | null {
  if (state === 'aborted') return { label: 'Aborted' };
  return (uncertainty ?? 0) > ROUGH_ABOVE ? { label: 'Rough', tone: 'warning' } : null;
}

export function bandSentence(session: ChargeSession, format: Format): string {
  const { avgPctPerMin, estCurrentMa, uncertainty } = session;
  const write = estCurrentMa === null ? format.pctPerMin : format.ma;
  const [low, high] = bandAround(estCurrentMa ?? avgPctPerMin ?? 0, uncertainty ?? 0);
  const basis = [format.mah(session.capacityMah), format.volts(session.voltageMv)].filter(Boolean);
  const from = basis.length > 0 ? `, from ${basis.join(' and ')}` : '';
  return `Likely between ${write(low)} and ${write(high)}${from}.`;
}

export function whyNoEstimate({ session, curve }: Charge, format: Format): string {
  const { elapsedMs, risePct } = extentOf(curve);
  if (risePct < 0) return 'No estimate: the level fell. The phone used more than the charger gave.';
  if (session.state === 'aborted') {
    return `No estimate: a session needs at least ${format.duration(MIN_SESSION_MS)} and a rise of ${MIN_RISE_PCT}%.`;
  }

  const minutesLeft = Math.ceil((MIN_SESSION_MS - elapsedMs) / MINUTE_MS);
  const needed = [
    minutesLeft > 0 && format.count(minutesLeft, 'more minute'),
    risePct < MIN_RISE_PCT && `a further rise of ${MIN_RISE_PCT - risePct}%`,
  ].filter(Boolean);
  if (needed.length > 0) return `An estimate needs ${needed.join(' and ')}.`;
  return 'No estimate: the level rose only in parts that are left out. Keep the app open while it charges.';
}
