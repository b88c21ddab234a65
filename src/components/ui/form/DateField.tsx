import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { msg, t } from '../../../locales/messages';
import { plainDigits } from '../../../types/typedText';
import { Row, Stack } from '../Stack';
import { Caption } from '../Text';
import { Field } from './Field';
import { Input } from './Input';
import type { Bound } from './TextField';

const PARTS = [
  { key: 'day', label: msg('Day'), flex: 2 },
  { key: 'month', label: msg('Month'), flex: 2 },
  { key: 'year', label: msg('Year'), flex: 3 },
] as const;

type Typed = Record<(typeof PARTS)[number]['key'], string>;

const digitsOf = (typed: string): string => plainDigits(typed).trim();

const dateOf = ({ day, month, year }: Typed): string =>
  `${digitsOf(year)}-${digitsOf(month).padStart(2, '0')}-${digitsOf(day).padStart(2, '0')}`;

function partsOf(date: string): Typed {
  const [year = '', month = '', day = ''] = date.split('-');
  return { day, month, year };
}

/** Three labelled boxes for a `YYYY-MM-DD` value, so that 01/02 is never read the wrong way. */
export function DateField<Values extends FieldValues>({ label, hint, ...bound }: Bound<Values>) {
  const { field, fieldState } = useController(bound);
  const [own, setOwn] = useState<Typed>();
  // The form may be given another date, such as one that was saved elsewhere.
  const typed = own && dateOf(own) === field.value ? own : partsOf(String(field.value));
  const change = (next: Typed) => {
    setOwn(next);
    field.onChange(dateOf(next));
  };

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Row
        gap="sm"
        role="group"
        aria-label={label}
        style={{ maxWidth: 360, alignItems: 'flex-end' }}
      >
        {PARTS.map(({ key, label: part, flex }) => (
          <Stack key={key} gap="xs" style={{ flex }}>
            <Caption maxFontSizeMultiplier={1.5} aria-hidden>
              {t(part)}
            </Caption>
            <Input
              ref={key === 'day' ? field.ref : undefined}
              label={t(part)}
              inputMode="numeric"
              value={typed[key]}
              invalid={fieldState.invalid}
              onChangeText={(text) => change({ ...typed, [key]: text })}
            />
          </Stack>
        ))}
      </Row>
    </Field>
  );
}
