import type { System } from '@/ports/system';
import { createListeners } from './listeners';

export function createSystem(openSettings: () => Promise<void>) {
  const listeners = createListeners<[boolean]>();
  const keptAwakeFor = new Set<string>();
  let isInFront = true;

  const port: System = {
    isInFront: () => isInFront,
    onFrontChange: listeners.add,
    keepAwake(reason) {
      keptAwakeFor.add(reason);
      return () => void keptAwakeFor.delete(reason);
    },
    openSettings,
  };

  function setInFront(value: boolean) {
    isInFront = value;
    listeners.emit(value);
  }

  return { ...port, setInFront, keptAwakeFor, listenerCount: listeners.count };
}
