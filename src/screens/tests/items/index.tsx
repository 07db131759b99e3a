import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import Pointer from 'lucide-react-native/icons/pointer';
import Power from 'lucide-react-native/icons/power';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Sun from 'lucide-react-native/icons/sun';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ComponentType } from 'react';
import type { TestItem } from '@/domain/inspection/report';
import type { GuardedPort } from '../hooks/use-permission';
import { ButtonsTrial } from './ButtonsTrial';
import { CameraTrial } from './CameraTrial';
import { DisplayTrial } from './DisplayTrial';
import { MicrophoneTrial } from './MicrophoneTrial';
import { SpeakerTrial } from './SpeakerTrial';
import { TouchTrial } from './TouchTrial';
import { VibrationTrial } from './VibrationTrial';

interface ItemDefinition {
  icon: LucideIcon;
  lookFor: string;
  needs?: GuardedPort;
  Trial: ComponentType;
}

export const ITEMS: Record<TestItem, ItemDefinition> = {
  display: {
    icon: Sun,
    lookFor:
      'Look for dead pixels, lines, blotches and ghosts of old pictures. Tap for the next colour.',
    Trial: DisplayTrial,
  },
  touch: {
    icon: Pointer,
    lookFor:
      'Drag a finger over every cell. One that stays grey, however slowly you go, is a dead spot.',
    Trial: TouchTrial,
  },
  frontCamera: {
    icon: ScanFace,
    lookFor: 'The picture should be sharp and steady, with no spots or haze.',
    needs: 'camera',
    Trial: () => <CameraTrial facing="front" />,
  },
  rearCamera: {
    icon: Camera,
    lookFor: 'It should focus near and far, with no spots or shaking. Try the torch too.',
    needs: 'camera',
    Trial: () => <CameraTrial facing="back" />,
  },
  speaker: {
    icon: Volume2,
    lookFor:
      'Turn the volume up. Listen for a clean tone on the left and then the right, with no crackle.',
    Trial: SpeakerTrial,
  },
  microphone: {
    icon: Mic,
    lookFor: 'Say a few words. The meter should move, and your voice should play back clearly.',
    needs: 'audio',
    Trial: MicrophoneTrial,
  },
  vibration: {
    icon: Vibrate,
    lookFor:
      'Feel for three even pulses, with no rattle. Vibration must be on in the system settings.',
    Trial: VibrationTrial,
  },
  buttons: {
    icon: Power,
    lookFor: 'Press each volume button. Then lock the phone with the side button, and unlock it.',
    Trial: ButtonsTrial,
  },
};
