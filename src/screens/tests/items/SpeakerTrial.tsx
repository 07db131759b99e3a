import Volume2 from 'lucide-react-native/icons/volume-2';
import { Action } from '@/components/Action';
import { Panel } from '@/components/Panel';
import { playTones } from '@/services/inspection/hardware.service';
import { NoAnswer } from '../components/NoAnswer';
import { useHardwareOnDemand } from '../hooks/use-hardware';
import { Lamp, Lamps } from './Lamp';

export function SpeakerTrial() {
  const { start, status, isRunning, hasFailed } = useHardwareOnDemand(playTones);
  const activity = (side: typeof status) => (status === side ? 'Playing' : null);
  return (
    <Panel>
      <Lamps>
        <Lamp icon={Volume2} label="Left" activity={activity('left')} whenIdle="Silent" />
        <Lamp icon={Volume2} label="Right" activity={activity('right')} whenIdle="Silent" />
      </Lamps>
      {hasFailed && <NoAnswer />}
      <Action label="Play the tone" isDisabled={isRunning} onPress={start} />
    </Panel>
  );
}
