import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { CodeField as Cells } from 'react-native-confirmation-code-field';
import { CODE_LENGTH } from '../../../types/accounts';
import { plainDigits } from '../../../types/typedText';
import { Text } from '../Text';
import { makeStyles, space } from '../theme';
import { useControlStyles } from './controlStyles';
import { Field } from './Field';
import type { Bound } from './TextField';

/** A whole code that is pasted takes the place of whatever was typed before it. */
function digitsAfter(before: string, typed: string): string {
  const digits = plainDigits(typed).replace(/\D/g, '');
  const added = digits.slice(before.length);
  return (added.length >= CODE_LENGTH ? added : digits).slice(0, CODE_LENGTH);
}

export function CodeField<Values extends FieldValues>({
  onEdit,
  onFull,
  ...bound
}: Bound<Values> & { onEdit: () => void; onFull: () => void }) {
  const { field, fieldState } = useController(bound);
  const control = useControlStyles();
  const styles = useStyles();

  function change(typed: string): void {
    const code = digitsAfter(field.value, typed);
    if (code === field.value) return;
    field.onChange(code);
    onEdit();
    if (code.length === CODE_LENGTH) onFull();
  }

  return (
    <Field label={bound.label} hint={bound.hint} error={fieldState.error?.message}>
      <Cells
        ref={field.ref}
        aria-label={bound.label}
        aria-invalid={fieldState.invalid}
        value={field.value}
        onChangeText={change}
        onSubmitEditing={onFull}
        cellCount={CODE_LENGTH}
        // The library's own limit would cut a pasted "004 217" short.
        maxLength={undefined}
        // With the caret hidden, some Android phones offer no Paste.
        caretHidden={false}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        rootStyle={styles.cells}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[
              control.box,
              styles.cell,
              isFocused && styles.focused,
              fieldState.invalid && !isFocused && control.invalid,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.5}>
              {symbol}
            </Text>
          </View>
        )}
      />
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  cells: { gap: space.sm, maxWidth: 400 },
  cell: {
    flex: 1,
    minHeight: 64,
    paddingHorizontal: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  focused: { borderColor: colors.accent, borderWidth: 3 },
}));
