import {
  deleteSession,
  findSession,
  nameCharger,
  pastSessions,
  peakSession,
  samplesOf,
} from '@/db/charging.repository';
import { latestOfThisPhone } from '@/db/records.repository';
import { curveOf } from '@/domain/charging/plateaus';
import type { Charge } from '@/domain/charging/session';
import type { Needs } from '../context';
import { PAGE_SIZE } from '../paging';

export function loadSessionPage({ db }: Needs<'db'>, page: number) {
  return db.read((sql) => pastSessions(sql, PAGE_SIZE, page * PAGE_SIZE));
}

export function loadCharge({ db }: Needs<'db'>, id: string): Promise<Charge | null> {
  return db.read(async (sql) => {
    const session = await findSession(sql, id);
    return session && { session, curve: curveOf(await samplesOf(sql, id)) };
  });
}

/** What a result is set beside. */
export function loadYardsticks({ db }: Needs<'db'>) {
  return db.read(async (sql) => ({
    record: await latestOfThisPhone(sql),
    peak: await peakSession(sql),
  }));
}

export function renameCharger({ db }: Needs<'db'>, { id, name }: { id: string; name: string }) {
  return db.write((sql) => nameCharger(sql, id, name));
}

export function removeSession({ db }: Needs<'db'>, id: string) {
  return db.write((sql) => deleteSession(sql, id));
}
