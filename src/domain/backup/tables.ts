import { z } from 'zod';
import { FIGURE_LIMITS, type FigureName } from '@/domain/battery/figures';
import { CAPACITY_METHODS, DESIGN_SOURCES, RECORD_SOURCES } from '@/domain/battery/record';
import { SESSION_STATES } from '@/domain/charging/session';
import { allowedEntries } from '@/domain/config/config';
import { isPlausibleSpan, SCENARIOS } from '@/domain/drain/usage';
import { parseJson } from '@/domain/import/json';
import { autoInfoSchema } from '@/domain/inspection/auto-info';
import { RESULTS, TEST_ITEMS } from '@/domain/inspection/report';

const figure = (name: FigureName) =>
  z.number().min(FIGURE_LIMITS[name].min).max(FIGURE_LIMITS[name].max);

const id = z.string().min(1);
const flag = z.literal([0, 1]);
const instant = z.int().min(0).max(FIGURE_LIMITS.measuredAt.max);
const amount = z.number().nonnegative();
const level = z.int().min(0).max(100);
const capacity = figure('designCapacityMah').int();
const voltage = figure('voltageMv').int().nullable();

/** The rows of a backup, as they are stored. Each table comes after those that it refers to. */
export const ROW_SCHEMAS = {
  device: z.object({
    id,
    name: z.string(),
    isThisPhone: flag,
    designCapacityMah: capacity,
    designSource: z.enum(DESIGN_SOURCES),
    ratedCycles: z.int().positive().nullable(),
    batteryReplacedAt: instant.nullable(),
  }),
  batteryRecord: z.object({
    id,
    deviceId: id,
    importedAt: instant,
    measuredAt: instant,
    source: z.enum(RECORD_SOURCES),
    sourceFileName: z.string(),
    signature: z.string().nullable(),
    designCapacityMah: capacity,
    designSource: z.enum(DESIGN_SOURCES),
    fullChargeCapacityMah: capacity,
    capacityMethod: z.enum(CAPACITY_METHODS),
    cycleCount: figure('cycleCount').int().nullable(),
    systemHealthPct: figure('systemHealthPct').nullable(),
    voltageMv: voltage,
    voltageMinMv: voltage,
    voltageMaxMv: voltage,
    temperatureC: figure('temperatureC').nullable(),
    operatingHours: figure('operatingHours').nullable(),
  }),
  usageSample: z
    .object({
      id,
      recordId: id,
      deviceId: id,
      day: z.iso.date(),
      scenario: z.enum(SCENARIOS),
      startAt: instant,
      endAt: instant,
      levelDropPct: amount,
    })
    .refine(isPlausibleSpan),
  chargeSession: z.object({
    id,
    startedAt: instant,
    endedAt: instant.nullable(),
    state: z.enum(SESSION_STATES),
    isOfThisPhone: flag,
    chargerName: z.string().nullable(),
    referenceRecordId: id.nullable(),
    capacityMah: capacity.nullable(),
    voltageMv: voltage,
    voltageMinMv: voltage,
    voltageMaxMv: voltage,
    startLevelPct: level.nullable(),
    endLevelPct: level.nullable(),
    avgPctPerMin: amount.nullable(),
    uncertainty: amount.nullable(),
    estCurrentMa: amount.nullable(),
    estPowerW: amount.nullable(),
    measuredCurrentMa: amount.nullable(),
  }),
  chargeSample: z.object({
    id,
    sessionId: id,
    at: instant,
    levelPct: level,
    plugged: flag,
    afterBackground: flag,
    measuredCurrentMa: amount.nullable(),
  }),
  testSession: z.object({
    id,
    startedAt: instant,
    state: z.enum(['inProgress', 'completed']),
    isOfThisPhone: flag,
    autoInfo: z.string().refine((text) => autoInfoSchema.safeParse(parseJson(text)).success),
  }),
  testItemResult: z.object({
    sessionId: id,
    item: z.enum(TEST_ITEMS),
    result: z.enum(RESULTS),
    note: z.string(),
    testedAt: instant.nullable(),
  }),
  storageSnapshot: z.object({
    id,
    date: z.iso.date(),
    isOfThisPhone: flag,
    totalBytes: amount.int(),
    freeBytes: amount.int(),
    photosBytes: amount.int().nullable(),
    videosBytes: amount.int().nullable(),
  }),
  deviceConfig: z.object({
    id,
    importedAt: instant,
    label: z.string(),
    entries: z.string().transform((text) => JSON.stringify(allowedEntries(parseJson(text)))),
  }),
};

export type TableName = keyof typeof ROW_SCHEMAS;
export type Tables = { [Name in TableName]: z.infer<(typeof ROW_SCHEMAS)[Name]>[] };

export const TABLE_NAMES = Object.keys(ROW_SCHEMAS) as TableName[];
