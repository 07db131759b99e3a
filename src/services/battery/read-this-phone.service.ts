import { findThisPhone } from '@/db/devices.repository';
import { latestOfThisPhone } from '@/db/records.repository';
import { newThisPhone } from '@/domain/battery/device-choices';
import { isTooLowToEstimate, readGauge } from '@/domain/battery/gauge';
import { findings, withDate } from '@/domain/import/findings';
import { HOUR_MS } from '@/domain/time';
import type { Needs } from '../context';
import { storeReading } from '../import/store-reading';
import { readPower, readRawGauge } from './power.service';

type Context = Needs<'db' | 'battery' | 'clock' | 'phone'>;

/** Saves a record from Android's own gauge. The design capacity is typed only the first time. */
export async function readThisPhone(context: Context, typedDesignMah: number | null) {
  const { db, clock, phone } = context;
  const typed = typedDesignMah === null ? null : newThisPhone(phone, typedDesignMah, 'typed');
  const owner = (await db.read(findThisPhone)) ?? typed;
  const [gauge, { levelPct }] = await Promise.all([readRawGauge(context), readPower(context)]);
  if (!owner) return isTooLowToEstimate(levelPct) ? 'levelTooLow' : 'needsDesignCapacity';

  const reading = readGauge(gauge, levelPct, owner.designCapacityMah);
  if (reading.kind !== 'figures') return reading.kind;

  const latest = await db.read(latestOfThisPhone);
  if (latest?.source === 'thisPhone' && Math.abs(clock.now() - latest.measuredAt) < HOUR_MS)
    return 'tooSoon';

  const origin = { sourceFileName: 'Read from this phone', importedAt: clock.now() };
  const found = findings({
    source: 'thisPhone',
    figures: reading.figures,
    capacityMethod: 'estimated',
  });
  await db.write((sql) => storeReading(sql, withDate(found, origin.importedAt), owner, origin));
  return 'saved';
}
