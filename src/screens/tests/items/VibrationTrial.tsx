import Vibrate from 'lucide-react-native/icons/vibrate';
import { View } from 'react-native';
import { Action } from '@/components/Action';
import { IconDisc } from '@/components/Glyph';
import { Panel } from '@/components/Panel';
import { vibrate } from '@/services/inspection/hardware.service';
import { NoAnswer } from '../components/NoAnswer';
import { useHardwareOnDemand } from '../hooks/use-hardware';

export function VibrationTrial() {
  const { start, hasFailed } = useHardwareOnDemand(vibrate);
  return (
    <Panel>
      <View className="items-center py-4">
        <IconDisc icon={Vibrate} size={44} />
      </View>
      {hasFailed && <NoAnswer />}
      <Action label="Vibrate" onPress={start} />
    </Panel>
  );
}
