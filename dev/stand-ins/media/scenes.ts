import { range } from 'd3-array';
import { seededRandom } from '../../random';
import { box, oval, peak, type Drawing, type Point, type Shape } from './drawing';

type Between = (low: number, high: number) => number;

interface Palette {
  sky: [string, string];
  light: string;
  /** From far to near. */
  land: [string, string, string, string];
}

const PALETTES: Palette[] = [
  {
    sky: ['#3d8fe0', '#e3f4ff'],
    light: '#ffffff',
    land: ['#7f9cc4', '#4f8a78', '#8cc063', '#1d4d38'],
  },
  {
    sky: ['#5b3a8c', '#ffb066'],
    light: '#ffe9b0',
    land: ['#8a4a78', '#5a2f66', '#c8655f', '#26183f'],
  },
  {
    sky: ['#f7a072', '#fff3d6'],
    light: '#fffaf0',
    land: ['#d98460', '#a8503c', '#e9b44c', '#4f2a24'],
  },
  {
    sky: ['#0d1b45', '#4a86b8'],
    light: '#fdf3c4',
    land: ['#8fb0d6', '#27477a', '#5585b0', '#0b1733'],
  },
  {
    sky: ['#35b0c2', '#fdf6dc'],
    light: '#ffffff',
    land: ['#5fa8a8', '#2b7a86', '#58c4c0', '#143f52'],
  },
];
const BRIGHT_COLOURS = ['#e63946', '#ffb703', '#fb8500', '#8338ec', '#ff5d8f'];
const SUBJECTS = [forest, town, balloons, boats];

/** A landscape. Each seed gives another. */
export function drawScene(seed: number): Drawing {
  const random = seededRandom(seed);
  const between: Between = (low, high) => low + random() * (high - low);
  const palette = PALETTES[seed % PALETTES.length]!;
  const subject = SUBJECTS[seed % SUBJECTS.length]!;
  return {
    backdrop: palette.sky,
    shapes: [
      oval(palette.light, between(15, 105), between(12, 26), between(4, 8)),
      ...range(3).flatMap(() => cloud(palette.light, between(0, 120), between(6, 28))),
      ridge(palette.land[0], () => between(26, 48)),
      ridge(palette.land[1], () => between(46, 58)),
      ...subject(palette, between),
    ],
    view: { left: 0, top: 0, width: 120, height: 90 },
    blur: 0,
  };
}

/** The same scene after the camera has moved a little, some number of times. */
export function retake(drawing: Drawing, moves: number): Drawing {
  const zoom = 1 - 0.01 * moves;
  const { width, height } = drawing.view;
  return {
    ...drawing,
    view: { left: 2.5 * moves, top: -moves, width: width * zoom, height: height * zoom },
  };
}

export function outOfFocus(drawing: Drawing): Drawing {
  return { ...drawing, blur: 0.016 };
}

/** A chat on a phone's screen. */
export function drawScreen(seed: number): Drawing {
  const random = seededRandom(seed);
  const accent = BRIGHT_COLOURS[seed % BRIGHT_COLOURS.length]!;
  const bubbles = range(22, 112, 13).flatMap((y) => {
    const isMine = random() < 0.5;
    const width = 22 + random() * 20;
    const x = isMine ? 56 - width : 4;
    const ink = isMine ? '#ffffff' : '#8a90a0';
    return [
      box(isMine ? accent : '#e2e5ec', x, y, width, 10),
      box(ink, x + 3, y + 2.8, width - 6, 1.3),
      box(ink, x + 3, y + 6, width / 2, 1.3),
    ];
  });
  return {
    backdrop: ['#ffffff', '#f4f5f9'],
    shapes: [oval(accent, 9, 11, 4), box('#30343f', 16, 10, 22, 2), ...bubbles],
    view: { left: 0, top: 0, width: 60, height: 130 },
    blur: 0,
  };
}

function ridge(colour: string, nextY: () => number): Shape {
  const crest = range(-20, 141, 10).map((x): Point => [x, nextY()]);
  return { colour, points: [...crest, [140, 110], [-20, 110]] };
}

function cloud(colour: string, x: number, y: number): Shape[] {
  return [oval(colour, x, y, 9, 1.8), oval(colour, x - 2, y - 1.6, 4, 2.4)];
}

function forest({ land }: Palette, between: Between): Shape[] {
  const pines = range(16).flatMap(() => {
    const [x, y, size] = [between(-5, 130), between(70, 94), between(6, 12)];
    return range(3).map((tier) =>
      peak(land[3], x, y - tier * size * 0.45, size - tier * 1.6, size),
    );
  });
  return [ridge(land[2], () => between(63, 68)), ...pines];
}

function town({ land, light }: Palette, between: Between): Shape[] {
  return range(between(-16, -4), 135, 13).flatMap((x) => {
    const roof = between(38, 74);
    const windows = range(roof + 3, 92, 6).flatMap((y) =>
      [2, 6.5].map((offset) => box(light, x + offset, y, 2.4, 2.8)),
    );
    return [box(land[3], x, roof, 11, 70), ...windows.filter(() => between(0, 1) < 0.45)];
  });
}

function balloons(palette: Palette, between: Between): Shape[] {
  const flying = BRIGHT_COLOURS.flatMap((colour, index) => {
    const [x, y, size] = [index * 23 + between(8, 20), between(14, 50), between(4, 9)];
    return [
      peak(colour, x, y + size * 0.55, size * 1.66, -size),
      oval(colour, x, y, size),
      oval(palette.light, x, y, size * 0.35, size),
      box(palette.land[3], x - size * 0.17, y + size * 1.5, size * 0.34, size * 0.3),
    ];
  });
  return [...forest(palette, between), ...flying];
}

function boats({ sky, land, light }: Palette, between: Between): Shape[] {
  const ripples = range(24).map(() =>
    oval(light, between(0, 125), between(64, 90), between(2, 5), 0.25),
  );
  const sailing = BRIGHT_COLOURS.slice(0, 4).flatMap((colour, index) => {
    const [x, y, size] = [index * 28 + between(8, 26), between(68, 85), between(8, 15)];
    return [
      oval(land[3], x, y, size * 0.65, size * 0.12),
      peak(light, x - size * 0.15, y - size * 0.16, size * 0.7, size * 1.4),
      peak(colour, x + size * 0.3, y - size * 0.16, size * 0.5, size),
    ];
  });
  return [box(sky[0], -20, 61, 160, 50), ...ripples, ...sailing];
}
