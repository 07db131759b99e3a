import { parseISO } from 'date-fns/parseISO';
import type { DeviceHint } from '@/domain/battery/device';
import {
  plausible,
  plausibleFigures,
  type BatteryFigures,
  type FigureName,
} from '@/domain/battery/figures';
import { keepAllowed, type FoundConfig } from '@/domain/config/keys';
import { spansOfDay, type UsageSpan } from '@/domain/drain/usage';
import { utcDay } from '@/domain/time';
import { findings, type Findings } from '../findings';
import { contradictsItself, dailyReadings, newestRow } from './history';
import type { Parts } from './parts';

const NO_HEALTH_NOTE = 'This sysdiagnose holds no usable battery capacity, so it gives no health.';
const FOLDER_TIME = /sysdiagnose_(\d{4})\.(\d\d)\.(\d\d)_(\d\d)-(\d\d)-(\d\d)([+-]\d{4})/;

interface Capture {
  at: number;
  utcOffsetMs: number;
}

/** `folder` is the path of the top folder, whose name says when the sysdiagnose was made. */
export function sysdiagnoseFindings(folder: string, parts: Parts): Findings {
  const capture = captureOf(folder);
  const figures = presentFigures(parts, capture);
  const entries = keepAllowed({
    ...parts.deviceTree,
    ...parts.deviceProperties,
    ...keepAllowed(parts.systemVersion),
  });

  return findings({
    source: 'sysdiagnose',
    device: deviceHint(entries),
    figures,
    usage: usageOf(parts, capture),
    // The ten-day graph has the percent used but not the hours unplugged, so it gives no rate.
    history: { readings: dailyReadings(parts, figures.designCapacityMah), usage: [] },
    config: Object.keys(entries).length > 0 ? { label: labelOf(entries), entries } : null,
    notes: figures.fullChargeCapacityMah === null ? [NO_HEALTH_NOTE] : [],
  });
}

function captureOf(folder: string): Capture | null {
  const match = FOLDER_TIME.exec(folder);
  if (!match) return null;
  const [, year, month, day, hour, minute, second, offset] = match;
  const localTime = `${year}-${month}-${day}T${hour}:${minute}:${second}`;
  const at = plausible('measuredAt', parseISO(`${localTime}${offset}`).getTime());
  return at === null ? null : { at, utcOffsetMs: parseISO(`${localTime}Z`).getTime() - at };
}

/** Takes each figure from the registry, or else from the newest row of history that has it. */
function presentFigures(parts: Parts, capture: Capture | null): BatteryFigures {
  const tables = [parts.dailyRows, parts.sampleRows, parts.designRows];
  const sources = [...parts.registry, ...tables.flatMap((rows) => newestRow(rows) ?? [])];
  const first = (name: FigureName) => sources.find((source) => source[name] !== null)?.[name];

  const figures = plausibleFigures({
    measuredAt: capture?.at ?? first('measuredAt'),
    designCapacityMah: first('designCapacityMah'),
    fullChargeCapacityMah: first('fullChargeCapacityMah'),
    cycleCount: first('cycleCount'),
    systemHealthPct: parts.systemHealthPct ?? first('systemHealthPct'),
    voltageMv: first('voltageMv'),
    temperatureC: first('temperatureC'),
    operatingHours: first('operatingHours'),
  });
  return contradictsItself(figures) ? { ...figures, fullChargeCapacityMah: null } : figures;
}

function usageOf({ graph }: Parts, capture: Capture | null): UsageSpan[] {
  if (graph === null) return [];
  return spansOfDay(utcDay(graph.middleAt + (capture?.utcOffsetMs ?? 0)), graph.drains);
}

function deviceHint({ modelId = null, modelName = null, memorySize }: FoundConfig): DeviceHint {
  return {
    system: modelId?.startsWith('Watch') ? 'watchos' : 'ios',
    signature: `sysdiagnose/${modelId ?? 'unknown'}`,
    modelId,
    modelName,
    ramGb: memorySize ? parseFloat(memorySize) : null,
  };
}

function labelOf({ modelName, modelId, systemVersion }: FoundConfig): string {
  const model = modelName ?? modelId ?? 'Apple device';
  return systemVersion ? `${model}, ${systemNameOf(modelId ?? '')} ${systemVersion}` : model;
}

/** The files say "iPhone OS", which is not the name that people know. */
function systemNameOf(modelId: string): string {
  if (modelId.startsWith('Watch')) return 'watchOS';
  return modelId.startsWith('iPad') ? 'iPadOS' : 'iOS';
}
