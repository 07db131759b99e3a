import { range } from 'd3-array';
import { insertSample, insertSession } from '@/db/charging.repository';
import { curveOf, SAMPLE_EVERY_MS } from '@/domain/charging/plateaus';
import { endingOf, newSession } from '@/domain/charging/session';
import { MINUTE_MS } from '@/domain/time';
import type { Sql } from '@/ports/sql';

const START_PCT = 22;

interface SteadyCharge {
  startedAt: number;
  chargerName: string;
  pctPerMin: number;
  minutes: number;
}

/** Stores an invented past session. */
export async function storeCharge(
  sql: Sql,
  { startedAt, chargerName, pctPerMin, minutes }: SteadyCharge,
) {
  const samples = range(0, minutes * MINUTE_MS + 1, SAMPLE_EVERY_MS).map((elapsedMs) => ({
    at: startedAt + elapsedMs,
    levelPct: Math.floor(START_PCT + (pctPerMin * elapsedMs) / MINUTE_MS),
    plugged: true,
    afterBackground: false,
    measuredCurrentMa: null,
  }));
  const session = {
    ...newSession(startedAt, null),
    chargerName,
    capacityMah: 3060,
    voltageMv: 3850,
  };

  await insertSession(sql, { ...session, ...endingOf(session, curveOf(samples)) });
  for (const sample of samples) await insertSample(sql, session.id, sample);
}
