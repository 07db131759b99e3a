import { useThemeColor } from 'heroui-native/hooks';
import { useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { Caption } from '../Type';
import { layOut, type TimePoint } from './geometry';

export interface TimePlotProps {
  /** Each stretch is one unbroken line. */
  stretches: TimePoint[][];
  /** Shaded periods, such as a hold in a charge. */
  bands?: { from: number; to: number; label: string }[];
  average?: number;
  height?: number;
  minValueSpan?: number;
}

interface Touch {
  touched?: TimePoint | null;
  onTouch?(point: TimePoint | null): void;
}

// Until the first layout gives the real width.
const FIRST_WIDTH = 100;
const NARROWEST_LABELLED_BAND = 34;

/** The drawing of a time chart. On its own it is a sparkline. */
export function TimePlot(props: TimePlotProps & Touch) {
  const {
    stretches,
    bands = [],
    average,
    height = 110,
    minValueSpan = 0,
    touched,
    onTouch,
  } = props;
  const [ink, muted, accent] = useThemeColor(['foreground', 'muted', 'accent']);
  const [width, setWidth] = useState(FIRST_WIDTH);
  const { x, y, path, nearest } = layOut(stretches, { width, height, minValueSpan });
  const lonePoints = stretches.filter((stretch) => stretch.length === 1).flat();
  const touch = (event: GestureResponderEvent) => onTouch?.(nearest(event.nativeEvent.locationX));

  return (
    <View
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width || FIRST_WIDTH)}
      onStartShouldSetResponder={() => onTouch !== undefined}
      onResponderGrant={touch}
      onResponderMove={touch}
    >
      <View className="pointer-events-none absolute inset-0">
        {bands.map(({ from, to, label }) => (
          <View
            key={from}
            className="absolute inset-y-0 items-center justify-end rounded-md bg-default"
            style={{ left: x(from), width: Math.max(2, x(to) - x(from)) }}
          >
            {x(to) - x(from) >= NARROWEST_LABELLED_BAND && (
              <Caption numberOfLines={1} className="pb-1 text-xs">
                {label}
              </Caption>
            )}
          </View>
        ))}
        <View>
          <Svg width={width} height={height}>
            {average !== undefined && (
              <Line
                x2={width}
                y1={y(average)}
                y2={y(average)}
                stroke={muted}
                strokeDasharray="3 5"
              />
            )}
            <Path d={path} fill="none" stroke={ink} strokeWidth={2.5} strokeLinecap="round" />
            {lonePoints.map(({ at, value }) => (
              <Circle key={at} cx={x(at)} cy={y(value)} r={3} fill={ink} />
            ))}
            {touched && <Circle cx={x(touched.at)} cy={y(touched.value)} r={5.5} fill={accent} />}
          </Svg>
        </View>
      </View>
    </View>
  );
}
