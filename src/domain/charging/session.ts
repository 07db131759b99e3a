import { nanoid } from 'nanoid/non-secure';
import type { BatteryRecord } from '@/domain/battery/record';
import { EMPTY_CURVE, type Curve } from './plateaus';
import { chargeSpeed, meetsMinimums } from './speed';

export const SESSION_STATES = ['running', 'finished', 'aborted'] as const;

/** A session's own copy of what it took from a record, so that deleting that changes nothing. */
export interface ChargeReference {
  capacityMah: number | null;
  voltageMv: number | null;
  voltageMinMv: number | null;
  voltageMaxMv: number | null;
}

export interface ChargeResult {
  startLevelPct: number | null;
  endLevelPct: number | null;
  avgPctPerMin: number | null;
  uncertainty: number | null;
  estCurrentMa: number | null;
  estPowerW: number | null;
  measuredCurrentMa: number | null;
}

export interface ChargeSession extends ChargeReference, ChargeResult {
  id: string;
  startedAt: number;
  endedAt: number | null;
  state: (typeof SESSION_STATES)[number];
  referenceRecordId: string | null;
  chargerName: string | null;
}

export interface Charge {
  session: ChargeSession;
  curve: Curve;
}

/** `record` is this phone's latest, if it has one. */
export function newSession(startedAt: number, record: BatteryRecord | null): ChargeSession {
  const reference = {
    capacityMah: record?.fullChargeCapacityMah ?? null,
    voltageMv: record?.voltageMv ?? null,
    voltageMinMv: record?.voltageMinMv ?? null,
    voltageMaxMv: record?.voltageMaxMv ?? null,
  };
  return {
    id: nanoid(),
    startedAt,
    endedAt: null,
    state: 'running',
    chargerName: null,
    referenceRecordId: record?.id ?? null,
    ...reference,
    ...chargeResult(EMPTY_CURVE, reference),
  };
}

export function chargeResult(
  curve: Curve,
  { capacityMah, voltageMv }: Pick<ChargeReference, 'capacityMah' | 'voltageMv'>,
): ChargeResult {
  const speed = chargeSpeed(curve);
  const currentMa = speed && capacityMah ? ((speed.pctPerMin * 60) / 100) * capacityMah : null;
  const { sumMa, count } = curve.measured;
  return {
    startLevelPct: curve.plateaus[0]?.levelPct ?? null,
    endLevelPct: curve.plateaus.at(-1)?.levelPct ?? null,
    avgPctPerMin: speed?.pctPerMin ?? null,
    uncertainty: speed?.uncertainty ?? null,
    estCurrentMa: currentMa,
    estPowerW: currentMa && voltageMv ? (currentMa * voltageMv) / 1e6 : null,
    measuredCurrentMa: count > 0 ? sumMa / count : null,
  };
}

export function closingState(curve: Curve): 'finished' | 'aborted' {
  return meetsMinimums(curve) ? 'finished' : 'aborted';
}

export type Ending = ChargeResult & Pick<ChargeSession, 'state' | 'endedAt'>;

/** A session ends at its last plugged sample, however it came to an end. */
export function endingOf(session: ChargeSession, curve: Curve): Ending {
  return {
    ...chargeResult(curve, session),
    state: closingState(curve),
    endedAt: curve.plateaus.at(-1)?.to ?? session.startedAt,
  };
}
