import { plausibleFigures } from '@/domain/battery/figures';
import { findings, type Findings } from '../findings';
import { noBatteryData, type Refusal } from '../refusal';
import { findHeader } from './header';

// `com.apple.ioreport` holds similar keys, which can describe an earlier battery.
const BATTERY_ENTRY = /<key>com\.apple\.power\.battery\.(\w+)<\/key>\s*<integer>(\d+)<\/integer>/g;
// A key and its value are on two lines, so a block can end between them.
const OVERLAP_CHARS = 200;

export function isLegacyLog(head: string): boolean {
  return head.includes('<plist');
}

/** Reads the `log-aggregated` plist of iOS 15 and earlier, which is too large to parse whole. */
export async function readLegacyLog(
  blocks: AsyncIterable<string>,
  head: string,
): Promise<Findings | Refusal> {
  const values = new Map<string, number>();
  let overlap = '';
  for await (const block of blocks) {
    const text = overlap + block;
    for (const [, key = '', value] of text.matchAll(BATTERY_ENTRY)) values.set(key, Number(value));
    overlap = text.slice(-OVERLAP_CHARS);
  }

  const header = findHeader(head);
  const figures = plausibleFigures({
    measuredAt: header?.writtenAt,
    designCapacityMah: values.get('design_capacity'),
    fullChargeCapacityMah: values.get('nominal_charge_capacity') ?? values.get('raw_max_capacity'),
    cycleCount: values.get('CycleCount'),
    systemHealthPct: values.get('MaximumCapacityPercent'),
  });
  const { designCapacityMah, fullChargeCapacityMah, cycleCount } = figures;
  if (designCapacityMah === null || fullChargeCapacityMah === null || cycleCount === null) {
    return noBatteryData('The log is cut off, or has no battery entry. Try that of another day.');
  }

  const system = header?.system ?? 'ios';
  const signature = `legacy/${designCapacityMah}`;
  return findings({
    source: 'legacyLog',
    device: { system, signature, modelId: null, modelName: null, ramGb: null },
    figures,
  });
}
