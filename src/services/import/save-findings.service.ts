import { insertConfigIfNew } from '@/db/configs.repository';
import { findRecordAt } from '@/db/records.repository';
import { insertUsage } from '@/db/usage.repository';
import type { DeviceChoice } from '@/domain/battery/device-choices';
import type { UsageSample } from '@/domain/drain/usage';
import {
  isMisdated,
  tellsWear,
  withDate,
  type DatedFindings,
  type Findings,
} from '@/domain/import/findings';
import { objectionTo, samplesFrom } from '@/domain/import/records-from';
import { noBatteryData, refusal } from '@/domain/import/refusal';
import type { Sql } from '@/ports/sql';
import type { Needs } from '../context';
import { findOwner, type Claim } from './find-owner.service';
import { addedOrDuplicate, type ImportOutcome } from './outcome';
import type { Asker } from './questions';
import { drainNewTo, storeReading } from './store-reading';

type Context = Needs<'db' | 'phone' | 'clock'>;

export interface Submission {
  name: string;
  findings: Findings;
  claim: Claim;
}

const FUTURE_DATE = refusal(
  'This reading is dated in the future.',
  'Correct its date, or this phone’s clock.',
);

/** Settles every question first, then saves all that the file gave in one transaction. */
export async function saveFindings(
  context: Context,
  { name, findings, claim }: Submission,
  asker: Asker,
): Promise<ImportOutcome> {
  const origin = { sourceFileName: name, importedAt: context.clock.now() };
  const found = withDate(findings, origin.importedAt);
  const storeConfig = async (sql: Sql) =>
    found.config !== null && insertConfigIfNew(sql, found.config, origin.importedAt);

  async function saveConfigAlone(notes: string[]): Promise<ImportOutcome> {
    if (!found.config) return noBatteryData(notes.join(' '));
    return addedOrDuplicate({
      reading: null,
      addedConfig: await context.db.write(storeConfig),
      notes,
    });
  }

  if (isMisdated(found, origin.importedAt)) return FUTURE_DATE;
  if (!tellsWear(found)) return saveConfigAlone(found.notes);
  const owner = await findOwner(context, found, claim, asker);
  if (!owner) return { kind: 'skipped' };
  const objection = objectionTo(found, owner.designCapacityMah);
  if (objection) return saveConfigAlone([objection]);

  const drainOnly = await skipAsDuplicate(context, found, owner, asker);
  return context.db.write(async (sql) => {
    const addedConfig = await storeConfig(sql);
    if (drainOnly) {
      await insertUsage(sql, drainOnly);
      return { kind: 'duplicate', addedDrain: drainOnly.length > 0 };
    }
    const reading = await storeReading(sql, found, owner, origin);
    return { kind: 'added', reading, addedConfig, notes: found.notes };
  });
}

/** Null where the reading is to be saved. For a skipped duplicate, the drain that it still adds. */
async function skipAsDuplicate(
  { db }: Context,
  found: DatedFindings,
  { id, name: deviceName }: DeviceChoice,
  asker: Asker,
): Promise<UsageSample[] | null> {
  const { measuredAt } = found.figures;
  const twin = id === null ? null : await db.read((sql) => findRecordAt(sql, id, measuredAt));
  if (!twin) return null;

  const newDrain = await db.read((sql) => drainNewTo(sql, twin, found));
  const hasNewDrain = newDrain.length > 0;
  const savesAnyway = await asker.confirm({
    kind: 'saveDuplicate',
    deviceName,
    measuredAt,
    hasNewDrain,
  });
  return savesAnyway ? null : samplesFrom(newDrain, twin);
}
