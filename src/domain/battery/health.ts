export interface Capacities {
  designCapacityMah: number;
  fullChargeCapacityMah: number;
}

// A new or oversized replacement battery passes 100%, but no working one is outside these.
const LOWEST_POSSIBLE_PCT = 10;
const HIGHEST_POSSIBLE_PCT = 150;

/** Full charge capacity over design capacity, in percent with one decimal. */
export function healthPct({ designCapacityMah, fullChargeCapacityMah }: Capacities): number {
  return Math.round((fullChargeCapacityMah * 1000) / designCapacityMah) / 10;
}

export function disagreement({ designCapacityMah, fullChargeCapacityMah }: Capacities): string {
  return `No battery designed for ${designCapacityMah} mAh holds ${fullChargeCapacityMah} mAh. Check both figures.`;
}

/** Whether one battery could have both capacities. */
export function capacitiesAgree(capacities: Capacities): boolean {
  const health = healthPct(capacities);
  return health >= LOWEST_POSSIBLE_PCT && health <= HIGHEST_POSSIBLE_PCT;
}
