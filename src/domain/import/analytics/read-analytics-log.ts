import { plausible } from '@/domain/battery/figures';
import type { DeviceHint } from '@/domain/battery/device';
import { spansOfDay } from '@/domain/drain/usage';
import { DAY_MS, utcDay } from '@/domain/time';
import { findings, type Findings } from '../findings';
import { noBatteryData, type Refusal } from '../refusal';
import { batteryFigures } from './battery';
import { dayDrain } from './drain';
import { collectEvents, parseEvent } from './events';
import { findHeader, type LogHeader } from './header';

const ANALYTICS_BUG_TYPE = '211';

/** Event lines copied without their header count too. */
export function isAnalyticsLog(head: string): boolean {
  return (
    findHeader(head) !== null || head.split(/[\r\n]/).some((line) => parseEvent(line) !== null)
  );
}

/** Reads the daily log of iOS 16 and later. It states no design capacity. */
export async function readAnalyticsLog(
  blocks: AsyncIterable<string>,
  head: string,
): Promise<Findings | Refusal> {
  const header = findHeader(head);
  const { events, isWhole } = await collectEvents(blocks);
  const figures = batteryFigures(events);
  if (!figures?.fullChargeCapacityMah) return noBatteryData(likelyCause(header, isWhole));

  // A log covers the UTC day before it was written, even when it repeats an older reading.
  const writtenAt = plausible('measuredAt', header?.writtenAt);
  const drain = dayDrain(events, figures.fullChargeCapacityMah);
  return findings({
    source: 'analyticsLog',
    device: deviceHint(head, header),
    figures: { ...figures, measuredAt: figures.measuredAt ?? writtenAt },
    usage: writtenAt === null ? [] : spansOfDay(utcDay(writtenAt - DAY_MS), drain),
  });
}

function likelyCause(header: LogHeader | null, isWhole: boolean): string {
  if (header && header.bugType !== ANALYTICS_BUG_TYPE) {
    return 'It is a crash report or another kind of system report. Pick a file whose name starts with “Analytics-” and a date.';
  }
  if (!isWhole) return 'The log is cut off before its battery entry. Export it again.';
  return 'The phone wrote no battery entry on this day. Try the log of another day.';
}

function deviceHint(head: string, header: LogHeader | null): DeviceHint {
  const system = header?.system ?? 'ios';
  const storageGb = /"deviceCapacity":\s*(\d+)/.exec(head)?.[1];
  const ramGb = Math.ceil(Number(/"dramSize":\s*([\d.]+)/.exec(head)?.[1])) || null;
  const signature = ['analytics', system, storageGb, ramGb].join('/');
  return { system, signature, modelId: null, modelName: null, ramGb };
}
