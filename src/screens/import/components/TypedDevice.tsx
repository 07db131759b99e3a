import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Action, ActionRow } from '@/components/Action';
import { DeviceFields } from '@/components/forms/DeviceFields';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { Page } from '@/components/Page';
import { Headline } from '@/components/Type';
import type { DeviceChoice } from '@/domain/battery/device-choices';
import { deviceForm } from '@/domain/battery/forms';
import type { WhoseQuestion } from '@/services/import/questions';
import { useServices } from '@/state/hooks';

interface TypedDeviceProps {
  question: WhoseQuestion;
  onChoose(choice: DeviceChoice | null): void;
}

export function TypedDevice({ question, onChoose }: TypedDeviceProps) {
  const { phone } = useServices();
  const statedMah = question.figures.designCapacityMah;
  const isThisPhone = question.choices.mayTypeThisPhone && statedMah === null;
  const name = question.modelName ?? (isThisPhone ? phone.modelName : null) ?? '';
  const form = useForm({
    resolver: zodResolver(deviceForm(question.figures.fullChargeCapacityMah)),
    defaultValues: { name, designCapacityMah: String(statedMah ?? ''), isThisPhone },
  });
  const save = form.handleSubmit((typed) =>
    onChoose({ ...typed, id: null, designSource: 'typed', ratedCycles: null }),
  );

  return (
    <Page
      footer={
        <ActionRow>
          <Action isInRow label="Skip" onPress={() => onChoose(null)} />
          <Action isInRow label="Save" tone="main" onPress={save} />
        </ActionRow>
      }
    >
      <Headline>Whose battery is this?</Headline>
      <DeviceFields control={form.control} mayBeThisPhone={isThisPhone} />
      <DiscardGuard isUnsaved={form.formState.isDirty} />
    </Page>
  );
}
