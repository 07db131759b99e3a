import { chargingCurrentMa } from '@/domain/battery/gauge';
import { SAMPLE_EVERY_MS, type ChargeSample } from '@/domain/charging/plateaus';
import { SECOND_MS } from '@/domain/time';
import type { Clock } from '@/ports/clock';
import { readPower, readRawGauge } from '../battery/power.service';
import type { Needs } from '../context';

type Context = Needs<'battery' | 'clock' | 'system'>;

// The date running ahead of the steady clock by more than this means that the phone slept.
const SLEEP_MS = 3 * SECOND_MS;

/** Samples every 30 s while the app is in front, until the phone is unplugged or `stop` fires. */
export async function* takeSamples(
  context: Context,
  startedAt: number,
  stop: AbortSignal,
): AsyncGenerator<ChargeSample> {
  const { system, battery, clock } = context;
  const alarm = createAlarm(clock);
  const timeline = createTimeline(clock, startedAt);
  let afterBackground = false;

  stop.addEventListener('abort', alarm.ring);
  const stopListening = [
    battery.onPlugChange(alarm.ring),
    system.onFrontChange((isInFront) => {
      if (!isInFront) afterBackground = true;
      else if (afterBackground) alarm.ring();
    }),
  ];

  try {
    for (;;) {
      const { levelPct, state } = await readPower(context);
      const at = timeline(afterBackground);
      // An unknown state is not an unplug.
      const plugged = state !== 'unplugged';
      if (levelPct !== null && system.isInFront()) {
        const gauge = state === 'charging' ? await readRawGauge(context) : null;
        const measuredCurrentMa = gauge && chargingCurrentMa(gauge);
        const sample = { at, levelPct, plugged, afterBackground, measuredCurrentMa };
        afterBackground = !system.isInFront();
        yield sample;
      }
      if (!plugged || stop.aborted) return;
      await alarm.sleep(SAMPLE_EVERY_MS);
    }
  } finally {
    for (const stopListener of stopListening) stopListener();
  }
}

/** A sleep that an event can cut short, even one that comes just before the sleep starts. */
function createAlarm(clock: Clock) {
  let hasRung = false;
  let wake = () => {};
  return {
    ring() {
      hasRung = true;
      wake();
    },
    async sleep(durationMs: number) {
      const cancelTimer = clock.after(durationMs, () => wake());
      if (!hasRung) await new Promise<void>((resolve) => (wake = resolve));
      cancelTimer();
      hasRung = false;
    },
  };
}

/** Dates samples by the steady clock, so that setting the phone's clock bends no estimate. */
function createTimeline(clock: Clock, startedAt: number) {
  let last = { at: startedAt, date: clock.now(), steadyMs: clock.steadyMs() };
  return (mayHaveSlept: boolean): number => {
    const [date, steadyMs] = [clock.now(), clock.steadyMs()];
    const [byDate, bySteady] = [date - last.date, steadyMs - last.steadyMs];
    const passedMs = mayHaveSlept && byDate - bySteady > SLEEP_MS ? byDate : bySteady;
    last = { at: last.at + passedMs, date, steadyMs };
    return Math.round(last.at);
  };
}
