import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Power from 'lucide-react-native/icons/power';
import { useEffect, useState } from 'react';
import { Panel } from '@/components/Panel';
import { watchVolumeKeys } from '@/services/inspection/hardware.service';
import { useServices } from '@/state/hooks';
import { NoAnswer } from '../components/NoAnswer';
import { useHardware } from '../hooks/use-hardware';
import { Lamp, Lamps } from './Lamp';

export function ButtonsTrial() {
  const { system } = useServices();
  const [presses, setPresses] = useState({ up: false, down: false });
  const [hasReturned, setHasReturned] = useState(false);
  const { hasFailed } = useHardware(watchVolumeKeys, (key) =>
    setPresses((before) => ({ ...before, [key]: true })),
  );

  // No app is told of the side button. A lock shows only as leaving the screen and coming back.
  useEffect(() => system.onFrontChange(setHasReturned), [system]);

  const pressed = (wasPressed: boolean) => (wasPressed ? 'Pressed' : null);
  return (
    <Panel>
      <Lamps>
        <Lamp icon={Plus} label="Volume up" activity={pressed(presses.up)} whenIdle="Waiting" />
        <Lamp
          icon={Minus}
          label="Volume down"
          activity={pressed(presses.down)}
          whenIdle="Waiting"
        />
      </Lamps>
      <Lamps>
        <Lamp
          icon={Power}
          label="Side button"
          activity={hasReturned ? 'You left and came back. Did one press lock it?' : null}
          whenIdle="Lock the phone, then unlock it"
        />
      </Lamps>
      {hasFailed && <NoAnswer />}
    </Panel>
  );
}
