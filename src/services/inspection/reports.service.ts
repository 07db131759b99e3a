import { nanoid } from 'nanoid/non-secure';
import {
  deleteReport,
  findReport,
  insertReport,
  newestReports,
  unfinishedReports,
  updateItem,
} from '@/db/reports.repository';
import { TEST_ITEMS, type ItemResult, type Report } from '@/domain/inspection/report';
import type { Needs } from '../context';
import { PAGE_SIZE } from '../paging';
import { runAutoCheck, type AutoCheckContext } from './auto-check.service';

const POINTER_KEY = 'testInProgress';

export async function startReport(context: AutoCheckContext & Needs<'db' | 'keyValue'>) {
  const report: Report = {
    id: nanoid(),
    startedAt: context.clock.now(),
    state: 'inProgress',
    isOfThisPhone: true,
    autoInfo: await runAutoCheck(context),
    items: TEST_ITEMS.map((item) => ({ item, result: 'untested', note: '', testedAt: null })),
  };
  await context.db.write((sql) => insertReport(sql, report));
  context.keyValue.set(POINTER_KEY, report.id);
  return report.id;
}

/** The report that Resume opens. Where the pointer and the database disagree, the pointer yields. */
export async function findResumable({ db, keyValue }: Needs<'db' | 'keyValue'>) {
  const unfinished = await db.read(unfinishedReports);
  const report = unfinished.find(({ id }) => id === keyValue.get(POINTER_KEY)) ?? unfinished[0];
  if (report) keyValue.set(POINTER_KEY, report.id);
  else keyValue.remove(POINTER_KEY);
  return report ?? null;
}

export function saveResult(
  { db, clock }: Needs<'db' | 'clock'>,
  { reportId, ...entry }: Omit<ItemResult, 'testedAt'> & { reportId: string },
) {
  return db.write((sql) => updateItem(sql, reportId, { ...entry, testedAt: clock.now() }));
}

export function loadReport({ db }: Needs<'db'>, id: string) {
  return db.read((sql) => findReport(sql, id));
}

export function loadReportPage({ db }: Needs<'db'>, page: number) {
  return db.read((sql) => newestReports(sql, PAGE_SIZE, page * PAGE_SIZE));
}

export function removeReport({ db }: Needs<'db'>, id: string) {
  return db.write((sql) => deleteReport(sql, id));
}
