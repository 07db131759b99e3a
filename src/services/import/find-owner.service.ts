import { listDevices } from '@/db/devices.repository';
import { devicesWithSignature, neighboursAt } from '@/db/records.repository';
import { carriesOn, newCycleFall } from '@/domain/battery/continuity';
import type { Device } from '@/domain/battery/device';
import {
  deviceChoices,
  newThisPhone,
  suitsPhone,
  type DeviceChoice,
} from '@/domain/battery/device-choices';
import { signatureOf, statedDesignSource, type DatedFindings } from '@/domain/import/findings';
import type { Needs } from '../context';
import type { Asker } from './questions';

type Context = Needs<'db' | 'phone'>;

/** What the user has already said about whose battery it is. */
export type Claim = 'thisPhone' | 'otherDevice' | 'none';

/** The device that a reading belongs to, asking where there is doubt. Null if the user skips. */
export async function findOwner(
  context: Context,
  found: DatedFindings,
  claim: Claim,
  asker: Asker,
): Promise<DeviceChoice | null> {
  const saved = await context.db.read(listDevices);
  const declinedIds: string[] = [];
  const ask = () =>
    asker.chooseDevice({
      kind: 'whose',
      figures: found.figures,
      modelName: found.device?.modelName ?? null,
      choices: deviceChoices(found, saved, context.phone, declinedIds),
    });

  let owner = (await presumeOwner(context, found, claim, saved)) ?? (await ask());
  while (owner?.id && !(await fitsHistory(context, found, { ...owner, id: owner.id }, asker))) {
    declinedIds.push(owner.id);
    owner = await ask();
  }
  return owner;
}

async function presumeOwner(context: Context, found: DatedFindings, claim: Claim, saved: Device[]) {
  if (claim === 'otherDevice') return null;

  const { designCapacityMah } = found.figures;
  if (designCapacityMah === null) return recogniseDevice(context, found, saved);

  const isFirstPlainFile = found.device === null && saved.length === 0;
  if (claim === 'thisPhone' || (isFirstPlainFile && suitsPhone(context.phone, designCapacityMah))) {
    const thisPhone = saved.find((device) => device.isThisPhone);
    return thisPhone ?? newThisPhone(context.phone, designCapacityMah, statedDesignSource(found));
  }
  return recogniseDevice(context, found, saved);
}

/** Files hold no identifier that the app keeps, so a device is known by how its figures run on. */
async function recogniseDevice({ db }: Context, found: DatedFindings, saved: Device[]) {
  const { figures } = found;
  const ids = await db.read((sql) => devicesWithSignature(sql, signatureOf(found)));
  const lookalikes = await Promise.all(
    saved
      .filter((device) => ids.includes(device.id))
      .map(async (device) => {
        const neighbours = await db.read((sql) => neighboursAt(sql, device.id, figures.measuredAt));
        return { device, neighbours };
      }),
  );

  const following = lookalikes.filter(({ neighbours }) => carriesOn(figures, neighbours));
  const maybeReplaced = lookalikes.filter(({ neighbours }) => newCycleFall(figures, neighbours));
  const [only, rival] = following.length > 0 ? following : maybeReplaced;
  return only && !rival ? only.device : null;
}

async function fitsHistory(
  { db }: Context,
  { figures }: DatedFindings,
  { id, name }: Device,
  asker: Asker,
): Promise<boolean> {
  const neighbours = await db.read((sql) => neighboursAt(sql, id, figures.measuredAt));
  const fall = newCycleFall(figures, neighbours);
  return fall === null || asker.confirm({ kind: 'batteryReplaced', deviceName: name, fall });
}
