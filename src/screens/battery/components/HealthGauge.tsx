import { arc } from 'd3-shape';
import { useThemeColor } from 'heroui-native/hooks';
import { Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Caption } from '@/components/Type';
import { healthPct } from '@/domain/battery/health';
import type { BatteryRecord } from '@/domain/battery/record';
import { useFormat } from '@/state/hooks';

const RADIUS = 125;
const STROKE = 20;
// The open foot of the ring needs no room.
const HEIGHT = 218;
const SWEEP = 1.5 * Math.PI;

function ring(share: number): string {
  const shape = arc().cornerRadius(STROKE / 2);
  const angles = { startAngle: -SWEEP / 2, endAngle: SWEEP * (Math.min(1, share) - 0.5) };
  return shape({ innerRadius: RADIUS - STROKE, outerRadius: RADIUS, ...angles }) ?? '';
}

export function HealthGauge({ record }: { record: BatteryRecord }) {
  const format = useFormat();
  const [accent, track] = useThemeColor(['accent', 'default']);
  const health = healthPct(record);
  const name = record.capacityMethod === 'estimated' ? 'Estimated health' : 'Battery health';
  const held = format.mah(record.fullChargeCapacityMah);
  const design = `of ${format.mah(record.designCapacityMah)}`;

  // The ring has a fixed size, so the text in it does too. The card below repeats it in full.
  return (
    <View
      accessible
      role="img"
      aria-label={`${name} ${format.health(health)}: holds ${held} ${design}`}
      className="self-center"
    >
      <Svg
        width={2 * RADIUS}
        height={HEIGHT}
        viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${HEIGHT}`}
      >
        <Path d={ring(1)} fill={track} />
        <Path d={ring(health / 100)} fill={accent} />
      </Svg>
      <View className="absolute inset-x-0 top-22 items-center">
        <Text
          allowFontScaling={false}
          className="font-bold text-5xl/14 tracking-tight text-foreground"
        >
          {format.health(health)}
        </Text>
        <Caption allowFontScaling={false}>{name}</Caption>
      </View>
      <View className="absolute inset-x-0 bottom-0 items-center">
        <Text allowFontScaling={false} className="font-bold text-base text-foreground">
          {held}
        </Text>
        <Caption allowFontScaling={false} className="text-xs">
          {design}
        </Caption>
      </View>
    </View>
  );
}
