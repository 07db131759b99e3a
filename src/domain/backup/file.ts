import { z } from 'zod';
import { pickLoosely, type JsonObject } from '@/domain/import/json';
import { refusal, type Refusal } from '@/domain/import/refusal';
import type { Pace } from '@/domain/pace';
import { ROW_SCHEMAS, TABLE_NAMES, type Tables } from './tables';

export const BACKUP_FORMAT = 'cellgauge-backup';
const BACKUP_VERSION = 1;

const headerSchema = z.object({
  phoneModelId: z.string().nullable(),
  temperatureUnit: z.enum(['celsius', 'fahrenheit']),
  byteUnit: z.enum(['decimal', 'binary']),
});

export interface Backup extends z.infer<typeof headerSchema> {
  kind: 'backup';
  tables: Tables;
}

/** One JSON object, with a row on each line. */
export async function writeBackup(
  { kind, tables, ...header }: Backup,
  pace: Pace,
): Promise<string> {
  const fields = Object.entries({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...header });
  const members = fields.map(([name, value]) => `"${name}": ${JSON.stringify(value)}`);
  for (const name of TABLE_NAMES) {
    const lines = [];
    for (const row of tables[name]) {
      lines.push(JSON.stringify(row));
      await pace();
    }
    members.push(`"${name}": [\n${lines.join(',\n')}\n]`);
  }
  return `{\n${members.join(',\n')}\n}\n`;
}

/** One bad row refuses the whole file, so that a restore is never quietly partial. */
export async function readBackup(document: JsonObject, pace: Pace): Promise<Backup | Refusal> {
  const { version, ...lists } = pickLoosely(document, ['version', ...TABLE_NAMES]);
  if (Number(version) > BACKUP_VERSION) {
    return refusal('This backup is from a newer Cellgauge.', 'Update the app, then restore it.');
  }
  const header = parseLoosely(headerSchema, document);
  if (!header.success) return damagedBackup('Its header cannot be read.');

  const tables: Record<string, unknown[]> = {};
  for (const name of TABLE_NAMES) {
    const list = lists[name];
    if (!Array.isArray(list)) return damagedBackup(`It has no “${name}” list.`);
    const rows: unknown[] = (tables[name] = []);
    for (const entry of list) {
      const { data, error } = parseLoosely(ROW_SCHEMAS[name], entry);
      if (error) {
        const field = String(error.issues[0]?.path[0] ?? 'values');
        return damagedBackup(`Row ${rows.length + 1} of “${name}” has a wrong “${field}”.`);
      }
      rows.push(data);
      await pace();
    }
  }
  if (hasOrphans(tables as Tables))
    return damagedBackup('Some of its rows belong to rows that are missing.');
  return { kind: 'backup', ...header.data, tables: tables as Tables };
}

function parseLoosely<Schema extends z.ZodObject>(schema: Schema, value: unknown) {
  return z.safeParse(schema, pickLoosely(value, Object.keys(schema.shape)));
}

function hasOrphans(tables: Tables): boolean {
  const lacks = (parents: { id: string }[], wantedIds: string[]) => {
    const ids = new Set(parents.map((parent) => parent.id));
    return wantedIds.some((id) => !ids.has(id));
  };
  const { device, batteryRecord, usageSample, chargeSession, chargeSample } = tables;
  return (
    lacks(
      device,
      [...batteryRecord, ...usageSample].map((row) => row.deviceId),
    ) ||
    lacks(
      batteryRecord,
      usageSample.map((row) => row.recordId),
    ) ||
    lacks(
      batteryRecord,
      chargeSession.flatMap((row) => row.referenceRecordId ?? []),
    ) ||
    lacks(
      chargeSession,
      chargeSample.map((row) => row.sessionId),
    ) ||
    lacks(
      tables.testSession,
      tables.testItemResult.map((row) => row.sessionId),
    )
  );
}

function damagedBackup(cause: string): Refusal {
  return refusal('This backup is damaged, so nothing was restored.', cause);
}
