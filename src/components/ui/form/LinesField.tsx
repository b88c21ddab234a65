import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import {
  useController,
  useFieldArray,
  type ArrayPath,
  type FieldArray,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Row, Stack } from '../Stack';
import { Field, FieldError } from './Field';
import { Input } from './Input';
import type { Bound } from './TextField';

export interface TextLine {
  id?: string;
  title: string;
}

export const toLines = (titles: string[]): TextLine[] => titles.map((title) => ({ title }));

interface Props<Values extends FieldValues> extends Omit<Bound<Values>, 'name'> {
  name: ArrayPath<Values>;
  /** What one line is, such as "goal". */
  noun: string;
  max: number;
  /** A line is then a box that shows a few sentences. */
  long?: boolean;
  /** Follows a line's box. */
  renderBelow?: (index: number) => ReactNode;
}

/** A list of short texts that can be added to and removed from. Its values are `TextLine`s. */
export function LinesField<Values extends FieldValues>(props: Props<Values>) {
  const { control, name, noun, max } = props;
  const { fields, append, remove } = useFieldArray({ control, name, keyName: 'key' });
  return (
    <Field label={props.label} hint={props.hint}>
      {fields.map((line, index) => (
        <LineInput
          key={line.key}
          control={control}
          name={`${name}.${index}.title` as Path<Values>}
          label={`${noun.charAt(0).toUpperCase()}${noun.slice(1)} ${index + 1}`}
          long={props.long}
          onRemove={() => remove(index)}
        >
          {props.renderBelow?.(index)}
        </LineInput>
      ))}
      <Row>
        <Button
          kind="secondary"
          icon={Plus}
          label={`Add ${fields.length ? 'another' : 'a'} ${noun}`}
          disabledReason={fields.length >= max ? `You can have up to ${max}.` : undefined}
          onPress={() => append({ id: uuid(), title: '' } as FieldArray<Values, ArrayPath<Values>>)}
        />
      </Row>
    </Field>
  );
}

function LineInput<Values extends FieldValues>({
  label,
  long,
  onRemove,
  children,
  ...bound
}: Bound<Values> & { long?: boolean; onRemove: () => void; children: ReactNode }) {
  const { field, fieldState } = useController(bound);
  return (
    <Stack gap="xs">
      <Row gap="xs">
        <Input
          ref={field.ref}
          label={label}
          value={field.value}
          onChangeText={field.onChange}
          invalid={fieldState.invalid}
          grows={long}
          style={{ flex: 1 }}
        />
        <IconButton icon={X} label={`Remove ${label.toLowerCase()}`} onPress={onRemove} />
      </Row>
      <FieldError message={fieldState.error?.message} />
      {children}
    </Stack>
  );
}
