import { useEffect, useState } from 'react';
import { NewerDatabaseError, openDatabase } from '@/db/open';
import type { Ports } from '@/ports';
import { createStore } from './store';

async function launch(ports: Ports) {
  try {
    const context = { ...ports, db: await openDatabase(await ports.databaseFile.open()) };
    return { kind: 'ready', context, store: await createStore(context) } as const;
  } catch (error) {
    return { kind: error instanceof NewerDatabaseError ? 'newer' : 'damaged' } as const;
  }
}

/** Opens the database and builds the store. `outcome` is null until then. */
export function useLaunch(ports: Ports) {
  const [outcome, setOutcome] = useState<Awaited<ReturnType<typeof launch>> | null>(null);
  useEffect(() => void launch(ports).then(setOutcome), [ports]);
  return { outcome, retry: () => launch(ports).then(setOutcome) };
}
