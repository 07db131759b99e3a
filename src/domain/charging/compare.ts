import { extent, range } from 'd3-array';
import { durationMs, isWhole, sortLegs, type Leg } from './legs';
import type { Curve } from './plateaus';
import { bandAround, speedOver, type Speed } from './speed';

export interface ChargeComparison {
  fromPct: number;
  toPct: number;
  speeds: [Speed, Speed];
  /** Null where the bands overlap, which is too close to call. */
  faster: 0 | 1 | null;
}

/** Compares over the levels that both charged through, since every phone slows near full. */
export function compareCharges(first: Curve, second: Curve): ChargeComparison | null {
  const [ofFirst, ofSecond] = [legsByPercent(first), legsByPercent(second)];
  const shared = [...ofFirst.keys()].filter((levelPct) => ofSecond.has(levelPct));
  const speedIn = (legs: Map<number, Leg>) =>
    speedOver(
      shared.flatMap((levelPct) => legs.get(levelPct) ?? []),
      1,
    );
  const [a, b] = [speedIn(ofFirst), speedIn(ofSecond)];
  if (!a || !b) return null;

  const [lowest = 0, highest = 0] = extent(shared);
  return { fromPct: lowest, toPct: highest + 1, speeds: [a, b], faster: clearlyFaster(a, b) };
}

/** One leg for each percent. A leg that rose by several shares its time equally among them. */
function legsByPercent(curve: Curve): Map<number, Leg> {
  const legs = sortLegs(curve.plateaus)
    .charging.filter(isWhole)
    .flatMap((leg) => {
      const reached = (part: number) => leg.from + (durationMs(leg) * part) / leg.risePct;
      return range(leg.risePct).map((part) => ({
        ...leg,
        levelPct: leg.levelPct + part,
        risePct: 1,
        from: reached(part),
        to: reached(part + 1),
      }));
    });
  return new Map(legs.map((leg) => [leg.levelPct, leg]));
}

function clearlyFaster(a: Speed, b: Speed): 0 | 1 | null {
  const [aLow, aHigh] = bandAround(a.pctPerMin, a.uncertainty);
  const [bLow, bHigh] = bandAround(b.pctPerMin, b.uncertainty);
  if (aLow > bHigh) return 0;
  return bLow > aHigh ? 1 : null;
}
