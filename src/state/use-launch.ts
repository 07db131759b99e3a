import { useEffect, useState } from 'react';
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

type Outcome = Awaited<ReturnType<typeof launch>>;

/** Opens the database and builds the store. Damage that shows only later changes the outcome too. */
export function useLaunch(ports: Ports) {
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  useEffect(() => {
    if (outcome === null)
      void launch(ports, () => setOutcome({ kind: 'damaged' })).then(setOutcome);
    if (outcome?.kind === 'ready') return startHousekeeping(outcome.context);
  }, [ports, outcome]);

  return { outcome, retry: () => setOutcome(null) };
}
