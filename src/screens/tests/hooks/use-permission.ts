import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/state/hooks';

export type GuardedPort = 'camera' | 'audio';

type Permission = 'asking' | 'granted' | 'denied' | 'failed';

/** Asks for the permission that an item needs, if it needs one. */
export function usePermission(needs: GuardedPort | undefined, onDenied: () => void) {
  const context = useServices();
  const [permission, setPermission] = useState<Permission>(needs ? 'asking' : 'granted');

  const settle = useEffectEvent((isGranted: boolean) => {
    setPermission(isGranted ? 'granted' : 'denied');
    if (!isGranted) onDenied();
  });

  useEffect(() => {
    if (!needs || permission !== 'asking') return;
    context[needs].requestPermission().then(settle, () => setPermission('failed'));
  }, [context, needs, permission]);

  return { permission, askAgain: () => setPermission('asking') };
}
