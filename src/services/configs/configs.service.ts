import { deleteConfig, labelConfig, listConfigs } from '@/db/configs.repository';
import { writeConfigJson, type DeviceConfig } from '@/domain/config/config';
import { localDay } from '@/domain/time';
import type { Needs } from '../context';

export function loadConfigs({ db }: Needs<'db'>) {
  return db.read(listConfigs);
}

export function renameConfig({ db }: Needs<'db'>, { id, name }: { id: string; name: string }) {
  return db.write((sql) => labelConfig(sql, id, name));
}

export function removeConfig({ db }: Needs<'db'>, id: string) {
  return db.write((sql) => deleteConfig(sql, id));
}

export function shareConfig({ shareSheet }: Needs<'shareSheet'>, config: DeviceConfig) {
  return shareSheet.shareText({
    fileName: `cellgauge-configuration-${localDay(config.importedAt)}.json`,
    mimeType: 'application/json',
    text: writeConfigJson(config),
  });
}
