export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
/** The most that lies between one noon and the next, with a change of the clocks. */
export const NEXT_DAY_MS = 25 * HOUR_MS;

/** The UTC calendar date of an instant, as `YYYY-MM-DD`. */
export function utcDay(at: number): string {
  return new Date(at).toISOString().slice(0, 10);
}

/** The calendar date of an instant where the phone is, as `YYYY-MM-DD`. */
export function localDay(at: number): string {
  return utcDay(at - new Date(at).getTimezoneOffset() * MINUTE_MS);
}

/** An instant that shows as the given `YYYY-MM-DD` date where the phone is. */
export function localNoon(day: string): number {
  return new Date(`${day}T12:00:00`).getTime();
}
