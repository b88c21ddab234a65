import { Text as NativeText, type TextProps } from 'react-native';
import { useColors } from './theme';
import { typography } from './typography';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: 'ink' | 'muted' | 'accent' | 'danger';
  color?: string;
  centered?: boolean;
}

export function Text({ variant = 'body', tone = 'ink', color, centered, style, ...rest }: Props) {
  const colors = useColors();
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <NativeText
      {...(isHeading && { role: 'heading', 'aria-level': variant === 'title' ? 1 : 2 })}
      style={[
        typography[variant],
        { color: color ?? colors[tone], flexShrink: 1 },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
