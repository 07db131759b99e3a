import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { LONGEST_NAME, nameForm } from '@/domain/names';
import { Field } from './Field';
import { FormPage } from './FormPage';

interface NameFormProps {
  label: string;
  hint: string;
  name: string;
  onSave(name: string): Promise<{ error?: unknown }>;
}

export function NameForm({ label, hint, name, onSave }: NameFormProps) {
  const form = useForm({ resolver: zodResolver(nameForm), defaultValues: { name } });
  return (
    <FormPage form={form} onSave={(typed) => onSave(typed.name)}>
      <Field
        control={form.control}
        name="name"
        label={label}
        hint={hint}
        maxLength={LONGEST_NAME}
      />
    </FormPage>
  );
}
