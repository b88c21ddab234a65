import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Field } from './Field';
import { Input, type InputProps } from './Input';

/** Ties a field to one value of a form. */
export interface Bound<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  hint,
  ...input
}: Bound<Values> & InputProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={input.label} hint={hint} error={fieldState.error?.message}>
      <Input
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        invalid={fieldState.invalid}
        {...input}
      />
    </Field>
  );
}
