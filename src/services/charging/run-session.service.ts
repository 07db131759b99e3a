import {
  endSession,
  insertSample,
  insertSession,
  runningSessions,
  samplesOf,
} from '@/db/charging.repository';
import { latestOfThisPhone } from '@/db/records.repository';
import {
  curveOf,
  EMPTY_CURVE,
  extendCurve,
  wasUnpluggedMeanwhile,
} from '@/domain/charging/plateaus';
import { chargeResult, endingOf, newSession, type Charge } from '@/domain/charging/session';
import { readPower } from '../battery/power.service';
import type { Needs } from '../context';
import { takeSamples } from './sampler';

type Context = Needs<'db' | 'battery' | 'clock' | 'system'>;

export type SessionOutcome = 'ended' | 'unplugged' | 'noLevel';

/** Runs one session from Start to its end. Each sample is saved as it is taken. */
export async function runSession(
  context: Context,
  stop: AbortSignal,
  onSample: (charge: Charge) => void,
): Promise<SessionOutcome> {
  const { db, clock, system } = context;
  const { levelPct, state } = await readPower(context);
  if (state === 'unplugged') return 'unplugged';
  if (levelPct === null) return 'noLevel';

  const session = newSession(clock.now(), await db.read(latestOfThisPhone));
  await db.write((sql) => insertSession(sql, session));
  const letScreenLock = system.keepAwake('charging');
  let curve = EMPTY_CURVE;
  try {
    for await (const sample of takeSamples(context, session.startedAt, stop)) {
      if (wasUnpluggedMeanwhile(curve, sample)) break;
      await db.write((sql) => insertSample(sql, session.id, sample));
      curve = extendCurve(curve, sample);
      onSample({ session: { ...session, ...chargeResult(curve, session) }, curve });
    }
  } finally {
    letScreenLock();
    await db.write((sql) => endSession(sql, session.id, endingOf(session, curve)));
  }
  return 'ended';
}

/** Run at launch: a session that a force-quit cut off closes at its last plugged sample. */
export function closeInterrupted({ db }: Needs<'db'>): Promise<void> {
  return db.write(async (sql) => {
    for (const session of await runningSessions(sql)) {
      const curve = curveOf(await samplesOf(sql, session.id));
      await endSession(sql, session.id, endingOf(session, curve));
    }
  });
}
