import { useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Action } from '@/components/Action';
import { Panel } from '@/components/Panel';
import { Body, Caption } from '@/components/Type';
import { clamp } from '@/domain/numbers';
import { useServices } from '@/state/hooks';
import { FullScreen } from './FullScreen';
import { COLUMNS, ROWS, TouchGrid } from './TouchGrid';

const CELLS = COLUMNS * ROWS;
// A close button would cover cells, and could itself lie on a dead spot.
const CLOSES_AFTER_SECONDS = 4;

export function TouchTrial() {
  const [filled, setFilled] = useState<ReadonlySet<number>>(new Set());
  const [isShowing, setIsShowing] = useState(false);
  const missed = CELLS - filled.size;

  function open() {
    if (missed === 0) setFilled(new Set());
    setIsShowing(true);
  }

  function fill(cell: number) {
    setFilled((before) => (before.has(cell) ? before : new Set(before).add(cell)));
  }

  return (
    <Panel>
      <View className="flex-row items-center gap-4">
        <View className="h-40 w-20 overflow-hidden rounded-xl">
          <TouchGrid filled={filled} />
        </View>
        <View className="flex-1 gap-1">
          <Body className="font-semibold">{describeProgress(missed)}</Body>
          <Caption>{`The grid closes when it is full, or ${CLOSES_AFTER_SECONDS} seconds after you lift your finger.`}</Caption>
        </View>
      </View>
      <Action label="Open the grid" onPress={open} />
      {isShowing && missed > 0 && (
        <Pad filled={filled} onTouch={fill} onClose={() => setIsShowing(false)} />
      )}
    </Panel>
  );
}

function describeProgress(missed: number): string {
  if (missed === CELLS) return 'Not tried yet';
  return missed === 0 ? 'Every cell answered' : `${missed} of ${CELLS} cells missed`;
}

interface PadProps {
  filled: ReadonlySet<number>;
  onTouch(cell: number): void;
  onClose(): void;
}

function Pad({ filled, onTouch, onClose }: PadProps) {
  const { clock, phone } = useServices();
  const insets = useSafeAreaInsets();
  // Android's navigation bar takes the touches under it, and those cells would look dead.
  const marginBottom = phone.system === 'android' ? insets.bottom : 0;
  const [size, setSize] = useState<{ width: number; height: number }>(useWindowDimensions());
  const [isTouching, setIsTouching] = useState(false);
  const close = useEffectEvent(onClose);

  useEffect(() => {
    if (!isTouching) return clock.after(CLOSES_AFTER_SECONDS * 1000, close);
  }, [isTouching, clock]);

  function touch({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    const column = clamp(Math.floor((locationX / size.width) * COLUMNS), 0, COLUMNS - 1);
    const row = clamp(Math.floor((locationY / size.height) * ROWS), 0, ROWS - 1);
    setIsTouching(true);
    onTouch(row * COLUMNS + column);
  }

  // Back is ignored, since on Android a drag in from the side is that gesture.
  return (
    <FullScreen>
      <View
        accessible
        aria-label="Touch grid"
        style={{ flex: 1, marginBottom }}
        onLayout={(event) => setSize(event.nativeEvent.layout)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
        onResponderRelease={() => setIsTouching(false)}
        onResponderTerminate={() => setIsTouching(false)}
      >
        <TouchGrid filled={filled} />
      </View>
    </FullScreen>
  );
}
