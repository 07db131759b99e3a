import { nanoid } from 'nanoid/non-secure';
import type { ChargeSample } from '@/domain/charging/plateaus';
import type { ChargeSession, Ending } from '@/domain/charging/session';
import { ROUGH_ABOVE } from '@/domain/charging/speed';
import type { Sql } from '@/ports/sql';
import { firstRow, insertRows, updateRow } from './rows';

export function insertSession(sql: Sql, session: ChargeSession): Promise<void> {
  return insertRows(sql, 'chargeSession', [session]);
}

export function endSession(sql: Sql, id: string, ending: Ending): Promise<void> {
  return updateRow(sql, 'chargeSession', id, ending);
}

export function nameCharger(sql: Sql, id: string, chargerName: string | null): Promise<void> {
  return updateRow(sql, 'chargeSession', id, { chargerName });
}

export function deleteSession(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM chargeSession WHERE id = ?', [id]);
}

export function findSession(sql: Sql, id: string): Promise<ChargeSession | null> {
  return firstRow(sql, 'SELECT * FROM chargeSession WHERE id = ?', [id]);
}

export function runningSessions(sql: Sql): Promise<ChargeSession[]> {
  return sql.all("SELECT * FROM chargeSession WHERE state = 'running'");
}

export function pastSessions(sql: Sql, limit: number, offset: number): Promise<ChargeSession[]> {
  return sql.all(
    "SELECT * FROM chargeSession WHERE state != 'running' ORDER BY startedAt DESC LIMIT ? OFFSET ?",
    [limit, offset],
  );
}

/** This phone's fastest finished session. A rough estimate never becomes the peak. */
export function peakSession(sql: Sql): Promise<ChargeSession | null> {
  return firstRow(
    sql,
    `SELECT * FROM chargeSession WHERE state = 'finished' AND isOfThisPhone AND uncertainty <= ?
     ORDER BY avgPctPerMin DESC LIMIT 1`,
    [ROUGH_ABOVE],
  );
}

export function insertSample(sql: Sql, sessionId: string, sample: ChargeSample): Promise<void> {
  return insertRows(sql, 'chargeSample', [{ id: nanoid(), sessionId, ...sample }]);
}

export async function samplesOf(sql: Sql, sessionId: string): Promise<ChargeSample[]> {
  const rows = await sql.all<ChargeSample>(
    `SELECT at, levelPct, plugged, afterBackground, measuredCurrentMa FROM chargeSample
     WHERE sessionId = ? ORDER BY at`,
    [sessionId],
  );
  return rows.map((row) => ({
    ...row,
    plugged: Boolean(row.plugged),
    afterBackground: Boolean(row.afterBackground),
  }));
}
