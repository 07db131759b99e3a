/** `paused` is plugged in and not charging, as when a phone holds at 80%. */
export const POWER_STATES = ['unplugged', 'charging', 'paused', 'full'] as const;
export type PowerState = (typeof POWER_STATES)[number];

export interface Power {
  /** In whole percent. */
  levelPct: number | null;
  state: PowerState | null;
}

export const POWER_STATE_LABELS: Record<PowerState, string> = {
  unplugged: 'On battery',
  charging: 'Charging',
  paused: 'Plugged in, not charging',
  full: 'Full',
};

/** The system gives a 32-bit share, where 58% is 0.57999998, or -1 if it does not know. */
export function wholePercent(share: number): number | null {
  return share >= 0 && share <= 1 ? Math.round(share * 100) : null;
}
