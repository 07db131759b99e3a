import { sum } from 'd3-array';
import { drainPctPerHour, type Drain } from './usage';

/** A stretch of unplugged time, of which `screenHours` had the screen on. */
export interface Slot extends Drain {
  screenHours: number;
}

// With less screen time than this, a single 1% step swamps the rate.
const MIN_SCREEN_HOURS = 0.5;

/**
 * Splits level drops into screen on and screen off. Slots with no screen time give the screen-off
 * rate, and what the other slots lost beyond that rate is the screen's.
 */
export function splitSlots(slots: Slot[]): { screenOn: Drain | null; screenOff: Drain | null } {
  const dark = mergeSlots(slots.filter((slot) => slot.screenHours === 0));
  const lit = mergeSlots(slots.filter((slot) => slot.screenHours > 0));

  const screenOff = dark.hours > 0 ? { hours: dark.hours, levelDropPct: dark.levelDropPct } : null;
  if (lit.screenHours < MIN_SCREEN_HOURS) return { screenOn: null, screenOff };

  const darkDropPct = screenOff ? drainPctPerHour(screenOff) * (lit.hours - lit.screenHours) : 0;
  const screenOn = { hours: lit.screenHours, levelDropPct: lit.levelDropPct - darkDropPct };
  return { screenOn, screenOff };
}

function mergeSlots(slots: Slot[]): Slot {
  return {
    hours: sum(slots, (slot) => slot.hours),
    screenHours: sum(slots, (slot) => slot.screenHours),
    levelDropPct: sum(slots, (slot) => slot.levelDropPct),
  };
}
