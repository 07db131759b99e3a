import Mic from 'lucide-react-native/icons/mic';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { Action } from '@/components/Action';
import { Meter } from '@/components/Meter';
import { Panel } from '@/components/Panel';
import { Caption } from '@/components/Type';
import { recordAndPlay, RECORDING_SECONDS } from '@/services/inspection/hardware.service';
import { NoAnswer } from '../components/NoAnswer';
import { useHardwareOnDemand } from '../hooks/use-hardware';
import { Lamp, Lamps } from './Lamp';

export function MicrophoneTrial() {
  const { start, status, isRunning, hasFailed } = useHardwareOnDemand(recordAndPlay);
  const isRecording = status?.step === 'recording';
  const isPlaying = status?.step === 'playing';
  const level = isRecording ? status.level : 0;

  return (
    <Panel>
      <Lamps>
        <Lamp
          icon={Mic}
          label="Record"
          activity={isRecording ? 'Speak now' : null}
          whenIdle={`${RECORDING_SECONDS} seconds`}
        />
        <Lamp
          icon={Volume2}
          label="Play back"
          activity={isPlaying ? 'Playing' : null}
          whenIdle="Then deleted"
        />
      </Lamps>
      {level === null ? (
        <Caption>This phone gives no sound level.</Caption>
      ) : (
        <Meter share={level} />
      )}
      {hasFailed && <NoAnswer />}
      <Action label="Start recording" isDisabled={isRunning} onPress={start} />
    </Panel>
  );
}
