import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore } from '@/ports/key-value';

const mmkv = createMMKV();

export const keyValue: KeyValueStore = {
  get: (key) => mmkv.getString(key) ?? null,
  set: (key, value) => mmkv.set(key, value),
  remove: (key) => void mmkv.remove(key),
  clear: () => mmkv.clearAll(),
};
