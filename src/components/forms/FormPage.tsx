import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { Action } from '../Action';
import { Page } from '../Page';
import { DiscardGuard } from './DiscardGuard';

interface FormPageProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Resolves as a mutation does. With an error, the page stays open and keeps what was typed. */
  onSave(values: Output): Promise<{ error?: unknown }>;
  children: ReactNode;
}

/** A pushed screen with fields and a Save button. It closes once the save has worked. */
export function FormPage<Values extends FieldValues, Output>(props: FormPageProps<Values, Output>) {
  const { form, onSave, children } = props;
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const { isDirty, isSubmitting } = form.formState;

  // Leaves only after the guard below has been switched off.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const save = form.handleSubmit(async (values) => setIsSaved(!(await onSave(values)).error));
  return (
    <Page footer={<Action label="Save" tone="main" isDisabled={isSubmitting} onPress={save} />}>
      {children}
      <DiscardGuard isUnsaved={isDirty && !isSaved} />
    </Page>
  );
}
