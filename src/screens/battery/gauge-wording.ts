import { MIN_ESTIMATE_LEVEL_PCT } from '@/domain/battery/gauge';

/** Why "Read from this phone" saved nothing. */
export const GAUGE_PROBLEMS = {
  saved: null,
  needsDesignCapacity: null,
  levelTooLow: `Charge to at least ${MIN_ESTIMATE_LEVEL_PCT}% first. Below that, an estimate would not be fair.`,
  tooSoon: 'A reading from the last hour is saved already. Wear shows over weeks.',
  unsupported: 'This phone does not tell apps how much charge it holds. Try a bug report.',
  notMeasured:
    'This phone’s counter only repeats its design capacity, so it tells nothing about wear. Try a bug report.',
  mismatch:
    'This phone’s counter does not fit that design capacity. Check the figure, or try a bug report.',
};
