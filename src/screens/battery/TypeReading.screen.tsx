import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { CheckField, Field } from '@/components/forms/Field';
import { FormPage } from '@/components/forms/FormPage';
import { Group } from '@/components/Group';
import { plausibleFigures } from '@/domain/battery/figures';
import { typedReadingForm } from '@/domain/battery/forms';
import { findings } from '@/domain/import/findings';
import { useAppDispatch, useFormat, useServices } from '@/state/hooks';
import { submitReading } from '@/state/import.thunks';

const EMPTY = {
  designCapacityMah: '',
  fullChargeCapacityMah: '',
  cycleCount: '',
  voltageMv: '',
  temperatureC: '',
  measuredAt: '',
  isThisPhone: true,
};

export function TypeReadingScreen() {
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const { temperature } = useFormat().units;
  const schema = typedReadingForm(temperature, clock.now());
  const form = useForm({ resolver: zodResolver(schema), defaultValues: EMPTY });
  const { control } = form;

  function save({ isThisPhone, ...typed }: z.output<typeof schema>) {
    return dispatch(
      submitReading({
        name: 'Typed reading',
        findings: findings({ source: 'typed', figures: plausibleFigures(typed) }),
        claim: isThisPhone ? 'thisPhone' : 'otherDevice',
      }),
    );
  }

  return (
    <FormPage form={form} onSave={save}>
      <Field
        control={control}
        name="designCapacityMah"
        label="Design capacity (mAh)"
        hint="What the battery held when new."
        keyboardType="number-pad"
      />
      <Field
        control={control}
        name="fullChargeCapacityMah"
        label="Full charge capacity (mAh)"
        hint="What it holds now."
        keyboardType="number-pad"
      />
      <Field control={control} name="cycleCount" label="Cycle count" keyboardType="number-pad" />
      <Field
        control={control}
        name="voltageMv"
        label="Voltage (V)"
        placeholder="Optional"
        keyboardType="decimal-pad"
      />
      <Field
        control={control}
        name="temperatureC"
        label={`Temperature (${temperature === 'celsius' ? '°C' : '°F'})`}
        placeholder="Optional"
        keyboardType="numbers-and-punctuation"
      />
      <Field
        control={control}
        name="measuredAt"
        label="Date (YYYY-MM-DD)"
        placeholder="Today"
        keyboardType="numbers-and-punctuation"
      />
      <Group>
        <CheckField control={control} name="isThisPhone" label="This phone’s battery" />
      </Group>
    </FormPage>
  );
}
