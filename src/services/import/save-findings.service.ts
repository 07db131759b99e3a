import { findRecordAt } from '@/db/records.repository';
import { insertUsage } from '@/db/usage.repository';
import type { DeviceChoice } from '@/domain/battery/device-choices';
import { tellsWear, withDate, type DatedFindings, type Findings } from '@/domain/import/findings';
import { samplesFrom } from '@/domain/import/records-from';
import type { Needs } from '../context';
import { findOwner, type Claim } from './find-owner.service';
import type { ImportOutcome } from './outcome';
import type { Asker } from './questions';
import { drainNewTo, storeReading } from './store-reading';

type Context = Needs<'db' | 'phone' | 'clock'>;

export interface Submission {
  name: string;
  findings: Findings;
  claim: Claim;
}

/** Settles every question first, then saves all that the file gave in one transaction. */
export async function saveFindings(
  context: Context,
  { name, findings, claim }: Submission,
  asker: Asker,
): Promise<ImportOutcome> {
  const origin = { sourceFileName: name, importedAt: context.clock.now() };
  const found = withDate(findings, origin.importedAt);

  const owner = tellsWear(found) ? await findOwner(context, found, claim, asker) : null;
  if (tellsWear(found) && !owner) return { kind: 'skipped' };
  const duplicate = owner && (await settleDuplicate(context, found, owner, asker));
  if (duplicate) return duplicate;

  return context.db.write(async (sql) => {
    const reading = owner && (await storeReading(sql, found, owner, origin));
    const configId = null;
    if (!reading && !configId) return { kind: 'duplicate', addedDrain: false };
    return { kind: 'added', reading, configId, notes: found.notes };
  });
}

/** Null where the reading is to be saved. A skipped duplicate still adds its own day's drain. */
async function settleDuplicate(
  { db }: Context,
  found: DatedFindings,
  { id, name: deviceName }: DeviceChoice,
  asker: Asker,
): Promise<ImportOutcome | null> {
  const { measuredAt } = found.figures;
  const twin = id === null ? null : await db.read((sql) => findRecordAt(sql, id, measuredAt));
  if (!twin) return null;

  const newDrain = await db.read((sql) => drainNewTo(sql, twin, found));
  const hasNewDrain = newDrain.length > 0;
  if (await asker.confirm({ kind: 'saveDuplicate', deviceName, measuredAt, hasNewDrain })) {
    return null;
  }
  await db.write((sql) => insertUsage(sql, samplesFrom(newDrain, twin)));
  return { kind: 'duplicate', addedDrain: hasNewDrain };
}
