import { nanoid } from 'nanoid/non-secure';
import type { ConfigContent, DeviceConfig } from '@/domain/config/config';
import { unusedName } from '@/domain/names';
import type { Sql } from '@/ports/sql';
import { insertRows, updateRow } from './rows';

/** Newest first. */
export async function listConfigs(sql: Sql): Promise<DeviceConfig[]> {
  const rows = await sql.all<Omit<DeviceConfig, 'entries'> & { entries: string }>(
    'SELECT * FROM deviceConfig ORDER BY importedAt DESC, rowid DESC',
  );
  return rows.map((row) => ({ ...row, entries: JSON.parse(row.entries) }));
}

/** False if one with the same entries is saved already. */
export async function insertConfigIfNew(sql: Sql, config: ConfigContent, importedAt: number) {
  const saved = await listConfigs(sql);
  const entries = JSON.stringify(config.entries);
  if (saved.some((other) => JSON.stringify(other.entries) === entries)) return false;
  const label = unusedName(
    config.label,
    saved.map((other) => other.label),
  );
  await insertRows(sql, 'deviceConfig', [{ id: nanoid(), importedAt, label, entries }]);
  return true;
}

export function labelConfig(sql: Sql, id: string, label: string): Promise<void> {
  return updateRow(sql, 'deviceConfig', id, { label });
}

export function deleteConfig(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM deviceConfig WHERE id = ?', [id]);
}
