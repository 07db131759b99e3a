import { range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { curveOf } from '@/domain/charging/plateaus';
import { MINUTE_MS } from '@/domain/time';

/** The curve of a charge that runs straight between the given `{ minute: level }` marks. */
export function charge(marks, { stepPct = 1, unseen = [0, 0] } = {}) {
  const points = Object.entries(marks).sort(([a], [b]) => a - b);
  const levelAt = scaleLinear(
    points.map(([minute]) => minute),
    points.map(([, level]) => level),
  );
  const samples = range(0, Number(points.at(-1)[0]) + 0.1, 0.5)
    .filter((minute) => minute <= unseen[0] || minute >= unseen[1])
    .map((minute) => ({
      at: minute * MINUTE_MS,
      levelPct: Math.floor(levelAt(minute).toFixed(6) / stepPct) * stepPct,
      plugged: true,
      afterBackground: false,
      measuredCurrentMa: null,
    }));
  return curveOf(samples);
}
