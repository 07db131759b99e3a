import { runAutoCheck } from '@/services/inspection/auto-check.service';
import { shareReportCsv, shareReportPdf } from '@/services/inspection/export.service';
import {
  findResumable,
  loadReport,
  loadReportPage,
  removeReport,
  saveResult,
  startReport,
} from '@/services/inspection/reports.service';
import { api, reads, readsPages, shares, writes } from './api';

export const {
  useAutoCheckQuery,
  useReportsInfiniteQuery,
  useReportQuery,
  useResumableQuery,
  useStartReportMutation,
  useSaveResultMutation,
  useRemoveReportMutation,
  useShareReportCsvMutation,
  useShareReportPdfMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    autoCheck: reads(build, runAutoCheck),
    reports: readsPages(build, loadReportPage, 'Reports'),
    report: reads(build, loadReport, 'Reports'),
    resumable: reads(build, findResumable, 'Reports'),
    startReport: writes(build, startReport, 'Reports'),
    saveResult: writes(build, saveResult, 'Reports'),
    removeReport: writes(build, removeReport, 'Reports'),
    shareReportCsv: shares(build, shareReportCsv),
    shareReportPdf: shares(build, shareReportPdf),
  }),
});
