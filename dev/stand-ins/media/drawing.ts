import { blur2, range } from 'd3-array';
import { clamp } from '@/domain/numbers';

export type Point = [x: number, y: number];

export interface Shape {
  /** As `#rrggbb`. */
  colour: string;
  points: Point[];
}

/** A picture that can be shown in colour and scanned in grey. */
export interface Drawing {
  /** The colours at the top and at the bottom. */
  backdrop: [string, string];
  shapes: Shape[];
  /** The part that the camera saw. */
  view: { left: number; top: number; width: number; height: number };
  /** The radius of the blur as a share of the width, or 0. */
  blur: number;
}

export function box(colour: string, x: number, y: number, width: number, height: number): Shape {
  return {
    colour,
    points: [
      [x, y],
      [x + width, y],
      [x + width, y + height],
      [x, y + height],
    ],
  };
}

export function oval(
  colour: string,
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX,
): Shape {
  const angles = range(0, 2 * Math.PI, Math.PI / 16);
  return {
    colour,
    points: angles.map((angle) => [x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle)]),
  };
}

/** A triangle that stands on a point in the middle of its base. */
export function peak(colour: string, x: number, y: number, width: number, height: number): Shape {
  return {
    colour,
    points: [
      [x - width / 2, y],
      [x, y - height],
      [x + width / 2, y],
    ],
  };
}

export function toSvgUri({ backdrop, shapes, view, blur }: Drawing): string {
  const { left, top, width, height } = view;
  const polygons = shapes.map(({ colour, points }) => {
    const coordinates = points.flat().map((value) => value.toFixed(2));
    return `<polygon fill="${colour}" points="${coordinates.join(' ')}"/>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width * 10}" height="${height * 10}"
    viewBox="${left} ${top} ${width} ${height}">
    <linearGradient id="backdrop" x2="0" y2="1">
      <stop stop-color="${backdrop[0]}"/><stop offset="1" stop-color="${backdrop[1]}"/>
    </linearGradient>
    <filter id="blur"><feGaussianBlur stdDeviation="${blur * width}"/></filter>
    <rect x="${left}" y="${top}" width="${width}" height="${height}" fill="url(#backdrop)"/>
    <g filter="${blur ? 'url(#blur)' : 'none'}">${polygons.join('')}</g>
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

export function toGreyPixels({ backdrop, shapes, view, blur }: Drawing, side: number): Uint8Array {
  const pixels = new Uint8Array(side * side);
  const topLevel = greyOf(backdrop[0]);
  const fade = greyOf(backdrop[1]) - topLevel;
  for (let y = 0; y < side; y++)
    pixels.fill(topLevel + (fade * y) / side, y * side, (y + 1) * side);

  const toPixel = ([x, y]: Point): Point => [
    ((x - view.left) / view.width) * side,
    ((y - view.top) / view.height) * side,
  ];
  for (const { colour, points } of shapes) fill(pixels, side, points.map(toPixel), greyOf(colour));
  if (!blur) return pixels;

  const data = Float32Array.from(pixels);
  blur2({ data, width: side }, blur * side);
  return Uint8Array.from(data);
}

function greyOf(colour: string): number {
  const channel = (start: number) => parseInt(colour.slice(start, start + 2), 16);
  return 0.299 * channel(1) + 0.587 * channel(3) + 0.114 * channel(5);
}

function fill(pixels: Uint8Array, side: number, points: Point[], level: number): void {
  for (const [y, crossings] of crossingsByRow(points, side)) {
    crossings.sort((a, b) => a - b);
    for (let at = 0; at < crossings.length; at += 2) {
      pixels.fill(level, y * side + crossings[at]!, y * side + crossings[at + 1]!);
    }
  }
}

/** The columns at which an outline crosses each row. */
function crossingsByRow(points: Point[], side: number): Map<number, number[]> {
  const byRow = new Map<number, number[]>();
  points.forEach(([fromX, fromY], index) => {
    const [toX, toY] = points[(index + 1) % points.length]!;
    const endY = Math.min(side, Math.max(fromY, toY));
    for (let y = Math.max(0, Math.ceil(Math.min(fromY, toY))); y < endY; y++) {
      const x = Math.round(fromX + ((y - fromY) / (toY - fromY)) * (toX - fromX));
      const crossings = byRow.get(y) ?? [];
      crossings.push(clamp(x, 0, side));
      byRow.set(y, crossings);
    }
  });
  return byRow;
}
