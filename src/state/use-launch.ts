import { useSyncExternalStore } from 'react';
import { NewerDatabaseError, openDatabase } from '@/db/open';
import type { Ports } from '@/ports';
import { startHousekeeping } from '@/services/data/housekeeping.service';
import { createStore } from './store';

async function launch(ports: Ports, onDamage: () => void) {
  try {
    const db = await openDatabase(await ports.databaseFile.open(), onDamage);
    const context = { ...ports, db };
    return { kind: 'ready', context, store: await createStore(context) } as const;
  } catch (error) {
    return { kind: error instanceof NewerDatabaseError ? 'newer' : 'damaged' } as const;
  }
}

/** Null while the launch is under way. */
type Outcome = Awaited<ReturnType<typeof launch>> | null;

function createLauncher(ports: Ports) {
  const listeners = new Set<() => void>();
  let outcome: Outcome = null;
  let stopHousekeeping: (() => void) | null = null;

  function settle(next: Outcome) {
    outcome = next;
    stopHousekeeping?.();
    stopHousekeeping = next?.kind === 'ready' ? startHousekeeping(next.context) : null;
    for (const listener of listeners) listener();
  }

  function start() {
    settle(null);
    void launch(ports, () => settle({ kind: 'damaged' })).then(settle);
  }

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  start();
  return { start, subscribe, current: () => outcome };
}

// Android mounts the app anew when the font size or language changes, while JavaScript lives on.
// The new tree must find the same store, with its running session, import or scan.
const launchers = new WeakMap<Ports, ReturnType<typeof createLauncher>>();

function launcherFor(ports: Ports) {
  const launcher = launchers.get(ports) ?? createLauncher(ports);
  launchers.set(ports, launcher);
  return launcher;
}

/** Opens the database and builds the store. Damage that shows only later changes the outcome too. */
export function useLaunch(ports: Ports) {
  const { subscribe, current, start } = launcherFor(ports);
  return { outcome: useSyncExternalStore(subscribe, current), retry: start };
}
