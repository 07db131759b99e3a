import Square from 'lucide-react-native/icons/square';
import { Action } from '@/components/Action';
import { LiveBanner } from '@/components/LiveBanner';
import { useLivePower } from '@/components/use-live-power';
import { extentOf } from '@/domain/charging/plateaus';
import type { Charge } from '@/domain/charging/session';
import { stopPressed } from '@/state/charging.slice';
import { useAppDispatch, useFormat } from '@/state/hooks';

export function SessionBanner({ charge }: { charge: Charge }) {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const power = useLivePower();
  return (
    <LiveBanner
      overline="Session running"
      title={`${format.pct(charge.session.endLevelPct)} · ${format.duration(extentOf(charge.curve).elapsedMs)}`}
      detail={
        power.isRead && power.levelPct === null
          ? 'Waiting: the phone reports no level'
          : 'Sampling every 30 s'
      }
      action={
        <Action label="Stop" icon={Square} tone="main" onPress={() => dispatch(stopPressed())} />
      }
    />
  );
}
