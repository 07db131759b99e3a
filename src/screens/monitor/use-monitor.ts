import { useEffect, useState } from 'react';
import { useIsVisible } from '@/components/use-is-visible';
import { NOTHING_READ, withValues } from '@/services/monitor/history';
import { watchMonitor } from '@/services/monitor/watch.service';
import { useServices } from '@/state/hooks';

export function useMonitor() {
  const context = useServices();
  const isVisible = useIsVisible();
  const [state, setState] = useState(NOTHING_READ);

  useEffect(() => {
    if (!isVisible) return;
    const stop = watchMonitor(context, (fresh) => {
      const at = context.clock.steadyMs();
      setState((before) => withValues(before, fresh, at));
    });
    return () => {
      stop();
      // On coming back, an old value must not pass for a current one.
      setState(({ trails }) => ({ values: {}, trails }));
    };
  }, [isVisible, context]);

  return state;
}
