import { latestOfThisPhone } from '@/db/records.repository';
import { createFormat, type Units } from '@/domain/format';
import type { Report } from '@/domain/inspection/report';
import { reportCsv } from '@/domain/inspection/report-csv';
import { reportPage } from '@/domain/inspection/report-page';
import { localDay } from '@/domain/time';
import type { Needs } from '../context';

const baseName = (report: Report) => `cellgauge-report-${localDay(report.startedAt)}`;

export function shareReportCsv({ shareSheet }: Needs<'shareSheet'>, report: Report) {
  const fileName = `${baseName(report)}.csv`;
  return shareSheet.shareText({ fileName, mimeType: 'text/csv', text: reportCsv(report) });
}

export async function shareReportPdf(
  { db, phone, shareSheet }: Needs<'db' | 'phone' | 'shareSheet'>,
  { report, units }: { report: Report; units: Units },
) {
  const battery = report.isOfThisPhone ? await db.read(latestOfThisPhone) : null;
  const html = reportPage(report, battery, createFormat(phone.locale, units));
  await shareSheet.sharePdf({ fileName: `${baseName(report)}.pdf`, html });
}
