import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Field } from '@/components/forms/Field';
import { FormPage } from '@/components/forms/FormPage';
import { Body } from '@/components/Type';
import { Warning } from '@/components/Warning';
import { designCapacityForm } from '@/domain/battery/forms';
import { useReadThisPhoneMutation } from '@/state/battery.api';
import { GAUGE_PROBLEMS } from './gauge-wording';

/** Asked once, before the first reading from an Android phone's own gauge. */
export function DesignCapacityScreen() {
  const [readThisPhone, { data: outcome }] = useReadThisPhoneMutation();
  const problem = outcome && GAUGE_PROBLEMS[outcome];
  const form = useForm({
    resolver: zodResolver(designCapacityForm),
    defaultValues: { designCapacityMah: '' },
  });

  async function read({ designCapacityMah }: { designCapacityMah: number }) {
    const { data } = await readThisPhone(designCapacityMah);
    return { error: data !== 'saved' };
  }

  return (
    <FormPage form={form} onSave={read}>
      <Body className="text-muted">
        Android does not tell apps what the battery held when new. You only need to type it once.
      </Body>
      <Field
        control={form.control}
        name="designCapacityMah"
        label="Design capacity (mAh)"
        hint="Look in Settings under About phone, or in the maker’s specifications."
        keyboardType="number-pad"
      />
      {problem && <Warning>{problem}</Warning>}
    </FormPage>
  );
}
