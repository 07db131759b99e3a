import {
  combineReducers,
  configureStore,
  createListenerMiddleware,
  type ListenerEffectAPI,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import type { KeyValueStore } from '@/ports/key-value';
import type { ServiceContext } from '@/services/context';
import { api } from './api';
import { chargingApi } from './charging.api';
import { listenForCharging } from './charging.listener';
import { chargingSlice } from './charging.slice';
import { listenForFailures } from './failures.listener';
import { listenForImports } from './import.listener';
import { importSlice } from './import.slice';
import { preferencesSlice } from './preferences.slice';
import { listenForScans } from './scan.listener';
import { scanSlice } from './scan.slice';

function createReducer(keyValue: KeyValueStore) {
  const storage = {
    getItem: async (key: string) => keyValue.get(key),
    setItem: async (key: string, value: string) => keyValue.set(key, value),
    removeItem: async (key: string) => keyValue.remove(key),
  };
  return combineReducers({
    api: api.reducer,
    import: importSlice.reducer,
    charging: chargingSlice.reducer,
    scan: scanSlice.reducer,
    preferences: persistReducer({ key: 'preferences', storage }, preferencesSlice.reducer),
  });
}

export type AppState = ReturnType<ReturnType<typeof createReducer>>;
export type AppDispatch = ThunkDispatch<AppState, ServiceContext, UnknownAction>;
export type StartListening = TypedStartListening<AppState, AppDispatch, ServiceContext>;
export type Listener = ListenerEffectAPI<AppState, AppDispatch, ServiceContext>;

/** Resolves once the saved preferences are loaded. */
export async function createStore(context: ServiceContext) {
  const listeners = createListenerMiddleware<AppState, AppDispatch, ServiceContext>({
    extra: context,
  });
  listenForFailures(listeners.startListening);
  listenForImports(listeners.startListening);
  listenForCharging(listeners.startListening);
  listenForScans(listeners.startListening);

  const store = configureStore({
    reducer: createReducer(context.keyValue),
    middleware: (getDefault) =>
      getDefault({
        thunk: { extraArgument: context },
        // These development checks would walk a scan's 50,000 findings on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  void store.dispatch(chargingApi.endpoints.closeInterrupted.initiate());
  return store;
}
