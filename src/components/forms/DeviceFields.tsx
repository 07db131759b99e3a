import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import type { deviceForm } from '@/domain/battery/forms';
import { LONGEST_NAME } from '@/domain/names';
import { Group } from '../Group';
import { CheckField, Field } from './Field';

type Form = ReturnType<typeof deviceForm>;

interface DeviceFieldsProps {
  control: Control<z.input<Form>, unknown, z.output<Form>>;
  mayBeThisPhone: boolean;
}

export function DeviceFields({ control, mayBeThisPhone }: DeviceFieldsProps) {
  return (
    <>
      <Field
        control={control}
        name="designCapacityMah"
        label="Design capacity (mAh)"
        hint="The rated capacity in the maker’s specifications."
        keyboardType="number-pad"
      />
      <Field control={control} name="name" label="Device name" maxLength={LONGEST_NAME} />
      <Group>
        {mayBeThisPhone && (
          <CheckField
            control={control}
            name="isThisPhone"
            label="This phone"
            hint="Only this phone’s records are used for charging estimates."
          />
        )}
      </Group>
    </>
  );
}
