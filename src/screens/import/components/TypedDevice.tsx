import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Action } from '@/components/Action';
import { DeviceFields } from '@/components/forms/DeviceFields';
import type { DeviceChoice } from '@/domain/battery/device-choices';
import { deviceForm } from '@/domain/battery/forms';
import type { WhoseQuestion } from '@/services/import/questions';
import { useServices } from '@/state/hooks';

interface TypedDeviceProps {
  question: WhoseQuestion;
  onChoose(choice: DeviceChoice): void;
}

export function TypedDevice({ question, onChoose }: TypedDeviceProps) {
  const { phone } = useServices();
  const isThisPhone = question.choices.mayTypeThisPhone;
  const name = question.modelName ?? (isThisPhone ? phone.modelName : null) ?? '';
  const form = useForm({
    resolver: zodResolver(deviceForm(question.figures.fullChargeCapacityMah)),
    defaultValues: { name, designCapacityMah: '', isThisPhone },
  });
  const save = form.handleSubmit((typed) =>
    onChoose({ ...typed, id: null, designSource: 'typed', ratedCycles: null }),
  );

  return (
    <>
      <DeviceFields control={form.control} mayBeThisPhone={isThisPhone} />
      <Action label="Save" tone="main" onPress={save} />
    </>
  );
}
