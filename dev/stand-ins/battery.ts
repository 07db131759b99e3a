import type { RawGauge } from '@/domain/battery/gauge';
import { wholePercent, type PowerState } from '@/domain/battery/power';
import type { Phone } from '@/domain/phone';
import { MINUTE_MS } from '@/domain/time';
import type { BatterySource } from '@/ports/battery';
import type { Clock } from '@/ports/clock';
import { createListeners } from './listeners';

const CAPACITY_MAH = 4200;
const IDLE_CURRENT_MA = -310;

const DEFAULTS = {
  levelPct: 40,
  isPlugged: true,
  pctPerMin: 1,
  /** iOS 17 and later report the level in steps of 5. */
  stepPct: 1,
  /** Where charging stops: 80 for optimised charging, or else 100. */
  limitPct: 100,
  isLevelKnown: true,
  /** Replaces Android's raw values, to act out a maker's quirks. */
  gaugeQuirks: {} as Partial<RawGauge>,
};

/** A battery that charges by the clock that it is given, from the first time a session listens. */
export function createBattery(clock: Clock, system: Phone['system']) {
  const listeners = createListeners();
  const settings = { ...DEFAULTS };
  let sinceMs = clock.steadyMs();

  function trueLevelPct(): number {
    const { levelPct, isPlugged, pctPerMin, limitPct } = settings;
    if (!isPlugged || listeners.count() === 0) return levelPct;
    const risen = levelPct + (pctPerMin * (clock.steadyMs() - sinceMs)) / MINUTE_MS;
    return Math.min(risen, Math.max(levelPct, limitPct));
  }

  function state(): PowerState {
    if (!settings.isPlugged) return 'unplugged';
    if (trueLevelPct() >= 100) return 'full';
    return trueLevelPct() >= settings.limitPct && system === 'android' ? 'paused' : 'charging';
  }

  function set(changes: Partial<typeof DEFAULTS>) {
    Object.assign(settings, { levelPct: trueLevelPct() }, changes);
    sinceMs = clock.steadyMs();
    if ('isPlugged' in changes) listeners.emit();
  }

  const port: BatterySource = {
    async power() {
      const stepped = Math.floor(trueLevelPct() / settings.stepPct) * settings.stepPct;
      const share = settings.isLevelKnown ? Math.fround(stepped / 100) : -1;
      return { levelPct: wholePercent(share), state: state() };
    },
    async gauge() {
      if (system === 'ios') return null;
      const chargingMa = (settings.pctPerMin * 60 * CAPACITY_MAH) / 100;
      return {
        currentNow: 1000 * (state() === 'charging' ? chargingMa : IDLE_CURRENT_MA),
        chargeCounter: 10 * CAPACITY_MAH * Math.floor(trueLevelPct()),
        voltage: 3905,
        temperature: 287,
        cycleCount: 412,
        ...settings.gaugeQuirks,
      };
    },
    onPlugChange(listener) {
      set({});
      const remove = listeners.add(listener);
      return () => {
        set({});
        remove();
      };
    },
  };

  return { ...port, settings, set };
}
