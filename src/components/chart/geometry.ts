import { extent, least } from 'd3-array';
import { scaleLinear, scaleTime } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';

export interface TimePoint {
  at: number;
  value: number;
}

// Keeps the dots at the edges whole.
const INSET = 6;

/** Breaks a series wherever two points are further apart than the limit. */
export function splitAtGaps(points: TimePoint[], longestStepMs: number): TimePoint[][] {
  const stretches: TimePoint[][] = [];
  for (const point of points) {
    const stretch = stretches.at(-1);
    const last = stretch?.at(-1);
    if (stretch && last && point.at - last.at <= longestStepMs) stretch.push(point);
    else stretches.push([point]);
  }
  return stretches;
}

interface Plot {
  width: number;
  height: number;
  /** The value axis covers at least this much, so that noise is not blown up into a trend. */
  minValueSpan: number;
}

export function layOut(stretches: TimePoint[][], { width, height, minValueSpan }: Plot) {
  const points = stretches.flat();
  const [first = 0, last = 0] = extent(points, (point) => point.at);
  const [lowest = 0, highest = 0] = extent(points, (point) => point.value);
  const padding = Math.max(0, minValueSpan - (highest - lowest)) / 2;

  const x = scaleTime([first, last], [INSET, width - INSET]);
  const y = scaleLinear([lowest - padding, highest + padding], [height - INSET, INSET]);
  const toPath = line<TimePoint>(
    (point) => x(point.at),
    (point) => y(point.value),
  ).curve(curveMonotoneX);

  return {
    x,
    y,
    path: stretches.map((stretch) => toPath(stretch)).join(''),
    nearest: (touchX: number) => least(points, (point) => Math.abs(x(point.at) - touchX)) ?? null,
  };
}
