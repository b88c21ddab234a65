import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { Field } from './Field';
import { Input } from './Input';
import type { Bound } from './TextField';

const PARTS = [
  { key: 'day', label: 'Day', flex: 2 },
  { key: 'month', label: 'Month', flex: 2 },
  { key: 'year', label: 'Year', flex: 3 },
] as const;

const twoDigits = (typed: string): string => typed.trim().padStart(2, '0');

/** Three labelled boxes for a `YYYY-MM-DD` value, so that 01/02 is never read the wrong way. */
export function DateField<Values extends FieldValues>({ label, hint, ...bound }: Bound<Values>) {
  const { field, fieldState } = useController(bound);
  const [typed, setTyped] = useState(() => {
    const [year = '', month = '', day = ''] = String(field.value).split('-');
    return { day, month, year };
  });

  const change = (next: typeof typed) => {
    setTyped(next);
    field.onChange(`${next.year.trim()}-${twoDigits(next.month)}-${twoDigits(next.day)}`);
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
            <Text variant="small" tone="muted" maxFontSizeMultiplier={1.5} aria-hidden>
              {part}
            </Text>
            <Input
              ref={key === 'day' ? field.ref : undefined}
              label={part}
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
