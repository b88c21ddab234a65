import type { LucideIcon } from 'lucide-react-native';
import { useController, type FieldValues } from 'react-hook-form';
import { Row } from '../Stack';
import { useEvenCells } from '../useEvenCells';
import { Chip } from './Chip';
import { Field } from './Field';
import type { Bound } from './TextField';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  accessibilityLabel?: string;
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  selected: readonly Value[];
  multiple?: boolean;
  /** Lines short options up in even columns, each at least this wide. */
  cellWidth?: number;
  onPress: (value: Value) => void;
}

export function Choices<Value>({
  label,
  options,
  selected,
  multiple,
  cellWidth,
  onPress,
}: Props<Value>) {
  const { onLayout, cell } = useEvenCells(cellWidth);
  return (
    <Row
      wrap
      gap="sm"
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      onLayout={onLayout}
    >
      {options.map(({ value, ...look }) => (
        <Chip
          key={String(value)}
          role={multiple ? 'checkbox' : 'radio'}
          checked={selected.includes(value)}
          onPress={() => onPress(value)}
          style={cell}
          {...look}
        />
      ))}
    </Row>
  );
}

/** Picks one option, or several when the form's value is a list. */
export function ChoiceField<Values extends FieldValues>({
  options,
  label,
  hint,
  ...bound
}: Bound<Values> & { options: readonly Option<unknown>[] }) {
  const { field, fieldState } = useController(bound);
  const multiple = Array.isArray(field.value);
  const selected: unknown[] = multiple ? field.value : [field.value];
  const toggled = (value: unknown) =>
    selected.includes(value) ? selected.filter((other) => other !== value) : [...selected, value];

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Choices
        label={label}
        options={options}
        selected={selected}
        multiple={multiple}
        onPress={(value) => field.onChange(multiple ? toggled(value) : value)}
      />
    </Field>
  );
}
