import {
  addBatteryStateListener,
  BatteryState,
  getBatteryLevelAsync,
  getBatteryStateAsync,
} from 'expo-battery';
import { wholePercent, type PowerState } from '@/domain/battery/power';
import type { BatterySource } from '@/ports/battery';
import { DeviceProbes } from '../../modules/device-probes';

const STATES: Record<BatteryState, PowerState | null> = {
  [BatteryState.UNKNOWN]: null,
  [BatteryState.UNPLUGGED]: 'unplugged',
  [BatteryState.CHARGING]: 'charging',
  [BatteryState.NOT_CHARGING]: 'paused',
  [BatteryState.FULL]: 'full',
};

/** Some Android phones say "discharging" while they rest on a charger. */
async function powerState(): Promise<PowerState | null> {
  const state = STATES[await getBatteryStateAsync()];
  if (state !== 'unplugged') return state;
  const gauge = await DeviceProbes?.battery?.();
  return gauge && gauge.plugged > 0 ? 'paused' : state;
}

export const battery: BatterySource = {
  async power() {
    const [share, state] = await Promise.all([getBatteryLevelAsync(), powerState()]);
    return { levelPct: wholePercent(share), state };
  },
  gauge: async () => (await DeviceProbes?.battery?.()) ?? null,
  onPlugChange(listener) {
    // Android repeats the state whenever the voltage or the temperature moves.
    let lastState: BatteryState | null = null;
    const subscription = addBatteryStateListener(({ batteryState }) => {
      if (batteryState !== lastState) listener();
      lastState = batteryState;
    });
    return () => subscription.remove();
  },
};
