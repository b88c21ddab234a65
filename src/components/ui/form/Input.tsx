import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useColors, useNarrow } from '../theme';
import { useControlStyles } from './controlStyles';

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  /** Starts at one line, and grows to show all of its text. */
  grows?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, invalid, grows, style, ...rest }: InputProps) {
  const styles = useControlStyles();
  const colors = useColors();
  const narrow = useNarrow();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      multiline={grows}
      style={[
        styles.box,
        grows && styles.growing,
        rest.multiline && [styles.multiline, narrow && styles.taller],
        invalid && styles.invalid,
        style,
      ]}
      {...rest}
    />
  );
}
