import { tzOffset } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';
import type { DeviceHint } from '@/domain/battery/device';
import { plausible } from '@/domain/battery/figures';
import type { FoundConfig } from '@/domain/config/keys';
import { spanKey, type UsageSpan } from '@/domain/drain/usage';
import { MINUTE_MS } from '@/domain/time';
import { findings, type Findings } from '../findings';
import { chooseBattery } from './battery';
import { batterySources, samsungFigures } from './battery-sources';
import { configEntries, systemProperty } from './config';
import { dailyUsage, usageSinceCharge } from './drain';
import type { Excerpts, SideExcerpts } from './excerpts';

const ENDS_EARLY_NOTE = 'This report has no closing line, so a part of it may be missing.';

export function bugReportFindings(excerpts: Excerpts, side: SideExcerpts): Findings {
  const localTime = /== dumpstate: (\d{4}-\d\d-\d\d \d\d:\d\d:\d\d)/.exec(excerpts.header)?.[1];
  const timeZone = systemProperty(excerpts, 'persist.sys.timezone');
  const battery = chooseBattery(batterySources(excerpts, side), samsungFigures(excerpts));
  const entries = configEntries(excerpts);
  const usage = usageSinceCharge(excerpts.batteryStats, {
    day: localTime?.slice(0, 10) ?? null,
    fullChargeCapacityMah: battery.figures.fullChargeCapacityMah,
  });

  return findings({
    source: 'bugReport',
    device: deviceHint(entries),
    figures: { ...battery.figures, measuredAt: localTime ? instantOf(localTime, timeZone) : null },
    capacityMethod: battery.capacityMethod,
    usage,
    history: { readings: [], usage: withoutRepeats(dailyUsage(excerpts.batteryStats), usage) },
    config: Object.keys(entries).length > 0 ? { label: labelOf(entries), entries } : null,
    notes: excerpts.reachesItsEnd ? battery.notes : [...battery.notes, ENDS_EARLY_NOTE],
  });
}

/** Where the report names no zone, or an unknown one, the importing phone's zone is used. */
function instantOf(localTime: string, timeZone: string | null): number | null {
  const inReportZone = timeZone ? instantInZone(localTime, timeZone) : null;
  const inThisZone = parseISO(localTime).getTime();
  return plausible('measuredAt', inReportZone) ?? plausible('measuredAt', inThisZone);
}

function instantInZone(localTime: string, timeZone: string): number {
  const offsetMsAt = (at: number) => tzOffset(timeZone, new Date(at)) * MINUTE_MS;
  const asIfUtc = parseISO(`${localTime}Z`).getTime();
  // Asked twice, since a change to or from summer time can lie between the two instants.
  const roughlyAt = asIfUtc - offsetMsAt(asIfUtc);
  return asIfUtc - offsetMsAt(roughlyAt);
}

/** A change of the clock can list one date twice, and the last charge can lie in a listed day. */
function withoutRepeats(spans: UsageSpan[], counted: UsageSpan[]): UsageSpan[] {
  const byKey = new Map(spans.map((span) => [spanKey(span), span]));
  for (const span of counted) byKey.delete(spanKey(span));
  return [...byKey.values()];
}

function deviceHint({ modelId = null, modelName = null }: FoundConfig): DeviceHint {
  return {
    system: 'android',
    signature: `bugReport/${modelId ?? 'unknown'}`,
    modelId,
    modelName: modelName ?? modelId,
    ramGb: null,
  };
}

function labelOf({ modelName, modelId, systemVersion }: FoundConfig): string {
  const model = modelName ?? modelId ?? 'Android device';
  return systemVersion ? `${model}, Android ${systemVersion}` : model;
}
