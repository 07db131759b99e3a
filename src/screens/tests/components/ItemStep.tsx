import Check from 'lucide-react-native/icons/check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import X from 'lucide-react-native/icons/x';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Action, ActionRow } from '@/components/Action';
import { Explainer } from '@/components/Explainer';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { Field } from '@/components/forms/Field';
import { OpenSettingsAction } from '@/components/OpenSettingsAction';
import { Page } from '@/components/Page';
import { StepTrack } from '@/components/StepTrack';
import { Body, Headline } from '@/components/Type';
import {
  ITEM_NAMES,
  LONGEST_NOTE,
  PERMISSION_DENIED,
  TEST_ITEMS,
  type TestItem,
  type TestResult,
} from '@/domain/inspection/report';
import { useSaveResultMutation } from '@/state/reports.api';
import { useHasJustAppeared } from '../hooks/use-has-just-appeared';
import { usePermission } from '../hooks/use-permission';
import { ITEMS } from '../items';
import { NoAnswer } from './NoAnswer';

interface ItemStepProps {
  reportId: string;
  item: TestItem;
  onDone(): void;
}

export function ItemStep({ reportId, item, onDone }: ItemStepProps) {
  const { Trial, needs, lookFor } = ITEMS[item];
  const [saveResult, { isLoading }] = useSaveResultMutation();
  const hasJustAppeared = useHasJustAppeared();
  const form = useForm({ defaultValues: { note: '' } });
  const { permission, askAgain } = usePermission(needs, () =>
    saveResult({ reportId, item, result: 'fail', note: PERMISSION_DENIED }),
  );

  async function judge(result: TestResult) {
    const { error } = await saveResult({
      reportId,
      item,
      result,
      note: form.getValues('note').trim(),
    });
    if (!error) onDone();
  }

  const judgement = { isInRow: true, isDisabled: isLoading || hasJustAppeared };
  const judgements = (
    <ActionRow>
      <Action {...judgement} label="Skip" onPress={() => judge('skipped')} />
      <Action {...judgement} label="Fail" icon={X} tone="risky" onPress={() => judge('fail')} />
      <Action {...judgement} label="Pass" icon={Check} tone="main" onPress={() => judge('pass')} />
    </ActionRow>
  );

  const isDenied = permission === 'denied';
  return (
    <Page footer={isDenied ? <Action label="Continue" onPress={onDone} /> : judgements}>
      <StepTrack index={TEST_ITEMS.indexOf(item)} count={TEST_ITEMS.length} />
      <View className="gap-1 px-1">
        <Headline className="text-3xl">{ITEM_NAMES[item]}</Headline>
        <Body className="text-muted">{lookFor}</Body>
      </View>
      {permission === 'granted' && <Trial />}
      {permission === 'failed' && <NoAnswer />}
      {isDenied ? (
        <Explainer
          icon={ShieldOff}
          title={PERMISSION_DENIED}
          text="This item is marked Fail, with that note. Allow access in the system settings, then retest."
        >
          <OpenSettingsAction />
          <Action label="Retest" onPress={askAgain} />
        </Explainer>
      ) : (
        <Field
          control={form.control}
          name="note"
          label="Note"
          placeholder="Optional"
          maxLength={LONGEST_NOTE}
        />
      )}
      <DiscardGuard isUnsaved={form.formState.isDirty} />
    </Page>
  );
}
