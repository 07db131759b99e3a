import Flashlight from 'lucide-react-native/icons/flashlight';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Action } from '@/components/Action';
import { useIsVisible } from '@/components/use-is-visible';
import type { CameraPreviewProps } from '@/ports/hardware';
import { useServices } from '@/state/hooks';
import { NoAnswer } from '../components/NoAnswer';

// A broken camera often never becomes ready, and reports no error either.
const START_LIMIT_MS = 6000;

type CameraTrialProps = Pick<CameraPreviewProps, 'facing'>;

export function CameraTrial({ facing }: CameraTrialProps) {
  return useIsVisible() && <LivePicture facing={facing} />;
}

function LivePicture({ facing }: CameraTrialProps) {
  const { camera, clock } = useServices();
  const [state, setState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);

  useEffect(() => {
    if (state === 'starting') return clock.after(START_LIMIT_MS, () => setState('failed'));
  }, [state, clock]);

  return (
    <>
      {state === 'failed' && <NoAnswer />}
      <View className="h-72 overflow-hidden rounded-3xl bg-default">
        <camera.Preview
          facing={facing}
          isTorchOn={isTorchOn}
          onReady={() => setState('ready')}
          onError={() => setState('failed')}
        />
      </View>
      {facing === 'back' && (
        <Action
          label={isTorchOn ? 'Turn the torch off' : 'Turn the torch on'}
          icon={Flashlight}
          isDisabled={state !== 'ready'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      )}
    </>
  );
}
