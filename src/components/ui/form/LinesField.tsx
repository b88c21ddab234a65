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
import { t } from '../../../locales/messages';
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
  /** "Goal 2". Lines count from 1. */
  lineLabel: (number: number) => string;
  /** "Remove goal 2" */
  removeLabel: (number: number) => string;
  /** "Add a goal" or "Add another goal", given how many there are. */
  addLabel: (count: number) => string;
  max: number;
  /** A line is then a box that shows a few sentences. */
  long?: boolean;
  /** Follows a line's box. */
  renderBelow?: (index: number) => ReactNode;
}

/** A list of short texts that can be added to and removed from. Its values are `TextLine`s. */
export function LinesField<Values extends FieldValues>(props: Props<Values>) {
  const { control, name, max } = props;
  const { fields, append, remove } = useFieldArray({ control, name, keyName: 'key' });
  return (
    <Field label={props.label} hint={props.hint}>
      {fields.map((line, index) => (
        <LineInput
          key={line.key}
          control={control}
          name={`${name}.${index}.title` as Path<Values>}
          label={props.lineLabel(index + 1)}
          removeLabel={props.removeLabel(index + 1)}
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
          label={props.addLabel(fields.length)}
          disabledReason={
            fields.length >= max ? t('You can have up to {max, number}.', { max }) : undefined
          }
          onPress={() => append({ id: uuid(), title: '' } as FieldArray<Values, ArrayPath<Values>>)}
        />
      </Row>
    </Field>
  );
}

function LineInput<Values extends FieldValues>({
  label,
  removeLabel,
  long,
  onRemove,
  children,
  ...bound
}: Bound<Values> & {
  removeLabel: string;
  long?: boolean;
  onRemove: () => void;
  children: ReactNode;
}) {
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
        <IconButton icon={X} label={removeLabel} onPress={onRemove} />
      </Row>
      <FieldError message={fieldState.error?.message} />
      {children}
    </Stack>
  );
}
