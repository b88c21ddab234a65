import type { FieldValues } from 'react-hook-form';
import { msg, t } from '../../../locales/messages';
import { ChoiceField } from './Choices';
import type { Bound } from './TextField';

export const rewordings = ['corrects', 'replaces'] as const;
export const REWORDING_HINT = msg('Choose whether this is the same goal or a new one.');

/** Asked when the words of a goal that has scores are changed. */
export function RewordingField<Values extends FieldValues>(bound: Omit<Bound<Values>, 'label'>) {
  return (
    <ChoiceField
      {...bound}
      label={t('Is this still the same goal?')}
      hint={t(
        'The same goal keeps its chart. A new one starts afresh, and the old chart stays under Progress.',
      )}
      options={[
        { value: 'corrects', label: t('Same goal, better words') },
        { value: 'replaces', label: t('A new goal') },
      ]}
    />
  );
}
