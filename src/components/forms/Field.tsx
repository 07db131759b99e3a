import { Description } from 'heroui-native/description';
import { FieldError } from 'heroui-native/field-error';
import { Input } from 'heroui-native/input';
import { Label } from 'heroui-native/label';
import { TextField } from 'heroui-native/text-field';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { CheckRow } from '../Row';
import { useAnnouncement } from '../use-announcement';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

type InputProps = Pick<TextInputProps, 'keyboardType' | 'placeholder' | 'maxLength'>;

export function Field<Values extends FieldValues, Output>(
  props: Binding<Values, Output> & InputProps,
) {
  const { control, name, label, hint, ...inputProps } = props;
  const { field, fieldState } = useController({ control, name });
  useAnnouncement(fieldState.error?.message);
  return (
    <TextField isInvalid={fieldState.invalid}>
      <Label>{label}</Label>
      <Input
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        returnKeyType="done"
        className="text-base"
        {...inputProps}
      />
      {hint && <Description hideOnInvalid>{hint}</Description>}
      <FieldError>{fieldState.error?.message}</FieldError>
    </TextField>
  );
}

export function CheckField<Values extends FieldValues, Output>(props: Binding<Values, Output>) {
  const { field } = useController({ control: props.control, name: props.name });
  return (
    <CheckRow
      title={props.label}
      description={props.hint}
      isChecked={field.value}
      onPress={() => field.onChange(!field.value)}
    />
  );
}
