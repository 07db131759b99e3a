import { z } from 'zod';
import { parseInstant } from '@/domain/import/plain/instant';
import { parseQuantity, type QuantityName } from '@/domain/import/plain/quantity';
import { nameForm } from '@/domain/names';
import { capacitiesAgree, type Capacities } from './health';

const CAPACITY_HELP = 'Enter a capacity in mAh, such as 3349.';
const DISAGREE = {
  path: ['designCapacityMah'],
  message: 'That is too far from the full charge capacity to be the same battery.',
};

/** Typed figures are read by the same rules as those in a file. */
function figure(name: QuantityName, help: string, unit = '') {
  return z
    .string()
    .transform((text) => parseQuantity(name, text, unit))
    .pipe(z.number(help));
}

function optional<Value>(field: z.ZodType<Value, string>) {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(field.nullable());
}

export const designCapacityForm = z.object({
  designCapacityMah: figure('designCapacityMah', CAPACITY_HELP),
});

export function typedReadingForm(temperatureUnit: string, now: number) {
  const pastDate = z
    .string()
    .transform((text): unknown => parseInstant(text))
    .pipe(z.number('Write the date as YYYY-MM-DD.').max(now, 'That date is in the future.'));
  return designCapacityForm
    .extend({
      fullChargeCapacityMah: figure('fullChargeCapacityMah', CAPACITY_HELP),
      cycleCount: figure('cycleCount', 'Enter the number of cycles, such as 412.'),
      voltageMv: optional(figure('voltageMv', 'Enter a voltage such as 3.85.')),
      temperatureC: optional(
        figure('temperatureC', 'Enter a battery’s temperature.', temperatureUnit),
      ),
      measuredAt: optional(pastDate),
      isThisPhone: z.boolean(),
    })
    .refine(capacitiesAgree, DISAGREE);
}

/** `fullChargeCapacityMah` is what the battery is known to hold, if anything is. */
export function deviceForm(fullChargeCapacityMah: number | null) {
  const fitsBattery = ({ designCapacityMah }: Pick<Capacities, 'designCapacityMah'>) =>
    fullChargeCapacityMah === null || capacitiesAgree({ designCapacityMah, fullChargeCapacityMah });
  return designCapacityForm
    .extend({ ...nameForm.shape, isThisPhone: z.boolean() })
    .refine(fitsBattery, DISAGREE);
}
