import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import Film from 'lucide-react-native/icons/film';
import Focus from 'lucide-react-native/icons/focus';
import Image from 'lucide-react-native/icons/image';
import Images from 'lucide-react-native/icons/images';
import MonitorPlay from 'lucide-react-native/icons/monitor-play';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Video from 'lucide-react-native/icons/video';
import type { FindingKind } from '@/domain/media/kinds';

export const KINDS: Record<FindingKind, { title: string; icon: LucideIcon; meaning: string }> = {
  duplicatePhoto: {
    title: 'Duplicate photos',
    icon: Copy,
    meaning: 'The files in a group are identical, byte for byte. One of each is kept.',
  },
  similarPhoto: {
    title: 'Similar photos',
    icon: Images,
    meaning: 'Retakes and re-saves that resemble their keeper. Look before you delete.',
  },
  duplicateVideo: {
    title: 'Duplicate videos',
    icon: Film,
    meaning: 'The files in a group are identical, byte for byte. One of each is kept.',
  },
  blurry: {
    title: 'Possibly blurry',
    icon: Focus,
    meaning: 'These have few sharp edges. Some may be soft on purpose, so look before you delete.',
  },
  screenshot: { title: 'Screenshots', icon: Smartphone, meaning: 'Pictures of the screen.' },
  largePhoto: { title: 'Large photos', icon: Image, meaning: 'Photos over 10 MB.' },
  largeVideo: { title: 'Large videos', icon: Video, meaning: 'Videos over 500 MB.' },
  screenRecording: {
    title: 'Screen recordings',
    icon: MonitorPlay,
    meaning: 'Videos of the screen.',
  },
};
