import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Action } from '@/components/Action';
import { Panel } from '@/components/Panel';
import { holdFullBrightness } from '@/services/inspection/hardware.service';
import { useHardware } from '../hooks/use-hardware';
import { FullScreen } from './FullScreen';

// Pure colours, which no theme may tint.
const FILLS = [
  { name: 'Red', backgroundColor: '#ff0000' },
  { name: 'Green', backgroundColor: '#00ff00' },
  { name: 'Blue', backgroundColor: '#0000ff' },
  { name: 'White', backgroundColor: '#ffffff' },
  { name: 'Grey', backgroundColor: '#808080' },
  { name: 'Black', backgroundColor: '#000000' },
];

export function DisplayTrial() {
  const [isShowing, setIsShowing] = useState(false);
  return (
    <Panel>
      <View className="h-32 flex-row overflow-hidden rounded-2xl border border-border">
        {FILLS.map(({ name, backgroundColor }) => (
          <View key={name} className="flex-1" style={{ backgroundColor }} />
        ))}
      </View>
      <Action label="Show the colours" onPress={() => setIsShowing(true)} />
      {isShowing && <Fills onClose={() => setIsShowing(false)} />}
    </Panel>
  );
}

function Fills({ onClose }: { onClose(): void }) {
  const [index, setIndex] = useState(0);
  useHardware(holdFullBrightness);
  const fill = FILLS[index];
  return (
    <FullScreen onBack={onClose}>
      <Pressable
        role="button"
        aria-label={`${fill?.name} fill, ${index + 1} of ${FILLS.length}`}
        onPress={() => (index === FILLS.length - 1 ? onClose() : setIndex(index + 1))}
        style={{ flex: 1, backgroundColor: fill?.backgroundColor }}
      />
    </FullScreen>
  );
}
