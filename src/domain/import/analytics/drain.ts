import { pairs, sum } from 'd3-array';
import { splitSlots, type Slot } from '@/domain/drain/split-slots';
import type { Drain, DrainByScenario } from '@/domain/drain/usage';
import { numberOrNull } from '@/domain/numbers';
import type { JsonObject } from '../json';
import { EVENT_NAMES, type LogEvent } from './events';

const HOUR_S = 3600;
const SLOT_HOURS = 0.25;

/** The day's total drain and its split, each only where the log has the rows for it. */
export function dayDrain(events: LogEvent[], fullChargeCapacityMah: number): DrainByScenario {
  const rows = (name: string) =>
    events.filter((event) => event.name === name).map((event) => event.message);

  const total = totalDrain(rows(EVENT_NAMES.unplugged), fullChargeCapacityMah);
  const split =
    (total && splitByEnergy(rows(EVENT_NAMES.states), total)) ??
    splitSlots(unpluggedSlots(rows(EVENT_NAMES.slotLevels), rows(EVENT_NAMES.slotScreenTime)));
  return { total, ...split };
}

function totalDrain(rows: JsonObject[], fullChargeCapacityMah: number): Drain | null {
  for (const row of rows) {
    const usedMah = numberOrNull(row.daily_total_Energy) ?? 0;
    const seconds = numberOrNull(row.daily_total_Duration) ?? 0;
    if (usedMah > 0 && seconds > 0) {
      return { hours: seconds / HOUR_S, levelDropPct: (usedMah / fullChargeCapacityMah) * 100 };
    }
  }
  return null;
}

/** The unit of the state rows' energy is unknown, so only their shares of the total are used. */
function splitByEnergy(states: JsonObject[], total: Drain): DrainByScenario | null {
  const energy = (rows: JsonObject[]) =>
    sum(rows, (row) => numberOrNull(row.sum_of_energyAbsolute));
  const unplugged = states.filter((row) => row.pluggedIn === 0);
  if (energy(unplugged) <= 0) return null;

  const share = (rows: JsonObject[]): Drain => ({
    hours: sum(rows, (row) => numberOrNull(row.sum_of_duration)) / HOUR_S,
    levelDropPct: (total.levelDropPct * energy(rows)) / energy(unplugged),
  });
  const dark = unplugged.filter((row) => row.screenOn === 0);
  return {
    screenOn: share(unplugged.filter((row) => row.screenOn === 1)),
    screenOff: share(dark),
    background: share(dark.filter((row) => row.awake === 1)),
  };
}

/** The rows are in time order and wrap at midnight, so they are not sorted. */
function unpluggedSlots(levels: JsonObject[], screenTimes: JsonObject[]): Slot[] {
  const screenSeconds = new Map(
    screenTimes.map((row) => [row.TimeInterval, row.first_value_ScreenOnDuration]),
  );
  return pairs(levels).flatMap(([before, row]) => {
    const from = numberOrNull(before.BatteryLevel);
    const to = numberOrNull(row.BatteryLevel);
    const seconds = numberOrNull(screenSeconds.get(row.TimeInterval));
    if (from === null || to === null || seconds === null) return [];
    if (before.ConnectedState !== 0 || row.ConnectedState !== 0) return [];
    return [{ hours: SLOT_HOURS, screenHours: seconds / HOUR_S, levelDropPct: from - to }];
  });
}
