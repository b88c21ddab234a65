import type { FieldValues } from 'react-hook-form';
import { ChoiceField } from './Choices';
import type { Bound } from './TextField';

export const rewordings = ['corrects', 'replaces'] as const;
export const REWORDING_HINT = 'Choose whether this is the same goal or a new one.';

const options = [
  { value: 'corrects', label: 'Same goal, better words' },
  { value: 'replaces', label: 'A new goal' },
];

/** Asked when the words of a goal that has scores are changed. */
export function RewordingField<Values extends FieldValues>(bound: Omit<Bound<Values>, 'label'>) {
  return (
    <ChoiceField
      {...bound}
      label="Is this still the same goal?"
      hint="The same goal keeps its chart. A new one starts afresh, and the old chart stays under Progress."
      options={options}
    />
  );
}
