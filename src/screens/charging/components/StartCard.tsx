import Play from 'lucide-react-native/icons/play';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Unplug from 'lucide-react-native/icons/unplug';
import { View } from 'react-native';
import { Action } from '@/components/Action';
import { IconDisc } from '@/components/Glyph';
import { Meter } from '@/components/Meter';
import { Panel } from '@/components/Panel';
import { Caption, Figure } from '@/components/Type';
import { useLivePower } from '@/components/use-live-power';
import { Warning } from '@/components/Warning';
import { POWER_STATE_LABELS } from '@/domain/battery/power';
import { startPressed } from '@/state/charging.slice';
import { useAppDispatch, useAppSelector, useFormat } from '@/state/hooks';

const PROBLEMS = {
  unplugged: 'Plug the phone into a charger, then tap Start Session.',
  noLevel: 'This phone is not reporting its battery level. Try again in a moment.',
  unsaved: 'The session stopped because it could not be saved. Is the phone full?',
};

export function StartCard() {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const { levelPct, state } = useLivePower();
  const outcome = useAppSelector((app) => app.charging.outcome);

  return (
    <Panel>
      <View accessible className="flex-row items-center gap-3">
        <View className="flex-1">
          <Figure value={format.pct(levelPct)} className="text-4xl" />
          <Caption>{state ? POWER_STATE_LABELS[state] : 'Battery level'}</Caption>
        </View>
        <IconDisc icon={state === 'unplugged' ? Unplug : PlugZap} size={26} />
      </View>
      <Meter share={(levelPct ?? 0) / 100} />
      {outcome && outcome !== 'ended' ? (
        <Warning>{PROBLEMS[outcome]}</Warning>
      ) : (
        <Caption>
          Find out how fast a charger and cable really are. Start below 70%, and keep the app open
          for 10 to 20 minutes.
        </Caption>
      )}
      <Action
        label="Start Session"
        icon={Play}
        tone="main"
        onPress={() => dispatch(startPressed())}
      />
    </Panel>
  );
}
