import { isRejectedWithValue } from '@reduxjs/toolkit';
import Toast from 'react-native-toast-message';
import type { StartListening } from './store';

/** Every failed write or export is told to the user here, so that no screen can forget to. */
export function listenForFailures(startListening: StartListening): void {
  startListening({
    predicate: isRejectedWithValue(),
    effect({ meta, payload }) {
      const { type } = (meta as { arg: { type: 'query' | 'mutation' } }).arg;
      if (type === 'mutation') Toast.show({ type: 'error', text1: String(payload) });
    },
  });
}
