import { createSelector } from '@reduxjs/toolkit';
import { createContext, use } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { createFormat } from '@/domain/format';
import type { ServiceContext } from '@/services/context';
import { preferred, type Preferences } from './preferences.slice';
import type { AppDispatch, AppState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();

export const Services = createContext<ServiceContext | null>(null);

export function useServices(): ServiceContext {
  const context = use(Services);
  if (!context) throw new Error('useServices is only for components inside <App>.');
  return context;
}

/** Like `useState`, for a choice that survives a relaunch. */
export function usePreference<Name extends keyof Preferences>(name: Name) {
  const dispatch = useAppDispatch();
  const value: Preferences[Name] = useAppSelector((state) => state.preferences[name]);
  const choose = (chosen: Preferences[Name]) => void dispatch(preferred({ [name]: chosen }));
  return [value, choose] as const;
}

// Intl formatters are slow to build, so every component shares one set.
const selectFormat = createSelector(
  [
    (state: AppState) => state.preferences.temperatureUnit,
    (state: AppState) => state.preferences.byteUnit,
    (_state: AppState, phone: ServiceContext['phone']) => phone,
  ],
  (temperature, bytes, phone) =>
    createFormat(phone.locale, { temperature: temperature ?? phone.temperatureUnit, bytes }),
);

export function useFormat() {
  const { phone } = useServices();
  return useAppSelector((state) => selectFormat(state, phone));
}
