import type { Phone } from '@/domain/phone';
import { modelsLike, modelsWithId, type AppleModel } from './apple-models';
import type { Device, DeviceHint } from './device';
import type { BatteryFigures } from './figures';
import type { DesignSource } from './record';

/** A saved device, or with a null id one that is saved when the user picks it. */
export type DeviceChoice = Omit<Device, 'id'> & { id: string | null };

export interface DeviceChoices {
  thisPhone: DeviceChoice[];
  others: DeviceChoice[];
  /** From the model table, for a file that states no design capacity. */
  models: DeviceChoice[];
  /** Whether a design capacity typed by the user may be this phone's. */
  mayTypeThisPhone: boolean;
}

interface Subject {
  device: DeviceHint | null;
  figures: BatteryFigures;
}

// A device is offered only if its health would come out in this range.
const LIKELY_HEALTH = { lowest: 0.4, highest: 1.12 };
// Replacement batteries and rounded specifications stay this near to the table.
const SAME_SIZE_WITHIN = 0.15;

/** The answers to offer for "Whose battery is this?". */
export function deviceChoices(
  subject: Subject,
  saved: Device[],
  phone: Phone,
  declinedIds: string[],
): DeviceChoices {
  const { device: hint, figures } = subject;
  const { designCapacityMah, fullChargeCapacityMah } = figures;
  const fits = (choice: DeviceChoice) => {
    if (choice.id !== null && declinedIds.includes(choice.id)) return false;
    const health = (fullChargeCapacityMah ?? choice.designCapacityMah) / choice.designCapacityMah;
    return health >= LIKELY_HEALTH.lowest && health <= LIKELY_HEALTH.highest;
  };

  const mayBeThisPhone = couldHaveWritten(phone, hint);
  const savedThisPhone = saved.find((device) => device.isThisPhone);
  const thisPhone = savedThisPhone ? [savedThisPhone] : thisPhoneDrafts(phone, designCapacityMah);
  const others: DeviceChoice[] = saved.filter((device) => !device.isThisPhone).filter(fits);
  if (designCapacityMah !== null) others.push(otherDeviceDraft(hint, designCapacityMah));

  return {
    thisPhone: mayBeThisPhone ? thisPhone.filter(fits) : [],
    others,
    models: hint && designCapacityMah === null ? modelsLike(hint).map(fromModel).filter(fits) : [],
    mayTypeThisPhone: mayBeThisPhone && !savedThisPhone,
  };
}

/** False only where the model table says that this phone's battery is of quite another size. */
export function suitsPhone(phone: Phone, designCapacityMah: number): boolean {
  const [model] = modelsWithId(phone.modelId);
  return !model || Math.abs(designCapacityMah / model.designCapacityMah - 1) <= SAME_SIZE_WITHIN;
}

/** This phone as a new device. For its later logs, the model table outranks a file but not the user. */
export function newThisPhone(
  phone: Phone,
  designCapacityMah: number,
  designSource: DesignSource,
): DeviceChoice {
  const [model, variant] = modelsWithId(phone.modelId);
  if (model && !variant && designSource !== 'typed')
    return { ...fromModel(model), isThisPhone: true };
  return {
    id: null,
    name: phone.modelName ?? 'This phone',
    isThisPhone: true,
    designCapacityMah,
    designSource,
    ratedCycles: model?.ratedCycles ?? null,
  };
}

function thisPhoneDrafts(phone: Phone, statedDesignMah: number | null): DeviceChoice[] {
  if (statedDesignMah !== null) return [newThisPhone(phone, statedDesignMah, 'file')];
  return modelsWithId(phone.modelId).map((model) => ({ ...fromModel(model), isThisPhone: true }));
}

function otherDeviceDraft(hint: DeviceHint | null, designCapacityMah: number): DeviceChoice {
  const [model] = modelsWithId(hint?.modelId ?? null);
  return {
    id: null,
    name: hint?.modelName ?? model?.name ?? 'Another device',
    isThisPhone: false,
    designCapacityMah,
    designSource: 'file',
    ratedCycles: model?.ratedCycles ?? null,
  };
}

function fromModel({ name, designCapacityMah, ratedCycles }: AppleModel): DeviceChoice {
  const designSource = 'modelTable';
  return { id: null, name, isThisPhone: false, designCapacityMah, designSource, ratedCycles };
}

function couldHaveWritten(phone: Phone, hint: DeviceHint | null): boolean {
  if (!hint) return true;
  return hint.system === phone.system && (hint.modelId ?? phone.modelId) === phone.modelId;
}
