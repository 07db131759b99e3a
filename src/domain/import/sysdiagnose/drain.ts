import { pairs, range } from 'd3-array';
import { z } from 'zod';
import { plausible } from '@/domain/battery/figures';
import { splitSlots, type Slot } from '@/domain/drain/split-slots';
import type { DrainByScenario } from '@/domain/drain/usage';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@/domain/time';
import { readPlist } from './plists';

const HOUR_SECONDS = HOUR_MS / SECOND_MS;
const GRAPH_HOURS = 24;
const LEVELS_PER_HOUR = 4;
const ON_CHARGER_FLAG = 8;

/** A level is `[percent, flags]`. An interval is `[start, end]` in seconds. */
const numberPairs = z.array(z.tuple([z.number(), z.number()], z.unknown()));
const withIntervals = z.object({ PLBatteryUIChargingIntervalsKey: numberPairs.default([]) });
const graphShape = withIntervals.extend({
  PLBatteryUIBatteryLevelsKey: numberPairs,
  PLBatteryUIScreenOnTimeKey: z.object({ PLBatteryUIGraphHourly: z.array(z.number()) }),
  // Where iOS 26 and later keep the intervals.
  PLBatteryUIChargingStateIntervalsDictKey: withIntervals.optional(),
});
const plistShape = z.object({
  endOfDay: z.number(),
  Graph: z.object({ PLBatteryUIGraph24hrs: graphShape }),
});

type Graph = z.infer<typeof graphShape>;

export interface GraphDrain {
  /** The middle of the graph's 24 hours. */
  middleAt: number;
  /** Background use cannot be told from the graph. */
  drains: DrainByScenario;
}

/** The drain in the 24-hour graph that Settings shows, from `BatteryUISysdiagnose.plist`. */
export function readGraphDrain(bytes: Uint8Array): GraphDrain | null {
  const plist = readPlist(withoutAppBreakdown(bytes), plistShape);
  if (plist === null) return null;
  const middleAt = plausible('measuredAt', plist.endOfDay * SECOND_MS - DAY_MS / 2);
  if (middleAt === null) return null;

  const graph = plist.Graph.PLBatteryUIGraph24hrs;
  // Hour 0 has no earlier level to drop from.
  const slots = range(1, GRAPH_HOURS).flatMap((hour) => unpluggedSlot(graph, hour) ?? []);
  return { middleAt, drains: splitSlots(slots) };
}

/** Use by app is nearly all of an XML plist, and parsing it would hold up the screen. */
function withoutAppBreakdown(bytes: Uint8Array): Uint8Array | string {
  const xml = new TextDecoder().decode(bytes);
  const topLevelKey = '\n\t<key>';
  const start = xml.indexOf(`${topLevelKey}Breakdown</key>`);
  const end = xml.indexOf(topLevelKey, start + 1);
  return start === -1 || end === -1 ? bytes : xml.slice(0, start) + xml.slice(end);
}

/** Null for an hour with missing data (−1) or any sign of a charger. */
function unpluggedSlot(graph: Graph, hour: number): Slot | null {
  const screenSeconds = graph.PLBatteryUIScreenOnTimeKey.PLBatteryUIGraphHourly[hour] ?? -1;
  const levelDropPct = steadyDropPct(graph, hour);
  if (screenSeconds < 0 || levelDropPct === null || overlapsCharging(graph, hour)) return null;
  return { hours: 1, screenHours: Math.min(1, screenSeconds / HOUR_SECONDS), levelDropPct };
}

function steadyDropPct(graph: Graph, hour: number): number | null {
  // A level is the last of its quarter hour, so an hour starts at the level before its own four.
  const from = hour * LEVELS_PER_HOUR - 1;
  const points = graph.PLBatteryUIBatteryLevelsKey.slice(from, from + LEVELS_PER_HOUR + 1);
  const levels = points.map(([levelPct]) => levelPct);
  const startPct = levels[0];
  const endPct = levels[LEVELS_PER_HOUR];
  if (startPct === undefined || endPct === undefined) return null;

  const hasGap = levels.some((levelPct) => levelPct < 0 || levelPct > 100);
  const rises = pairs(levels).some(([before, after]) => after > before);
  const isOnCharger = points.some(([, flags]) => (flags & ON_CHARGER_FLAG) !== 0);
  return hasGap || rises || isOnCharger || endPct === 100 ? null : startPct - endPct;
}

function overlapsCharging(graph: Graph, hour: number): boolean {
  const holder = graph.PLBatteryUIChargingStateIntervalsDictKey ?? graph;
  return holder.PLBatteryUIChargingIntervalsKey.some(
    ([start, end]) => start < (hour + 1) * HOUR_SECONDS && end > hour * HOUR_SECONDS,
  );
}
