import {
  loadCharge,
  loadSessionPage,
  loadYardsticks,
  removeSession,
  renameCharger,
} from '@/services/charging/history.service';
import { closeInterrupted } from '@/services/charging/run-session.service';
import { api, reads, readsPages, writes } from './api';

export const chargingApi = api.injectEndpoints({
  endpoints: (build) => ({
    sessions: readsPages(build, loadSessionPage, 'Charging'),
    charge: reads(build, loadCharge, 'Charging'),
    yardsticks: reads(build, loadYardsticks, 'Charging', 'Battery'),
    closeInterrupted: writes(build, closeInterrupted, 'Charging'),
    renameCharger: writes(build, renameCharger, 'Charging'),
    removeSession: writes(build, removeSession, 'Charging'),
  }),
});

export const {
  useSessionsInfiniteQuery,
  useChargeQuery,
  useYardsticksQuery,
  useRenameChargerMutation,
  useRemoveSessionMutation,
} = chargingApi;
