import { Text as NativeText, type TextProps } from 'react-native';
import { useColors } from './theme';
import { faces, typeStyle, type Face } from './typography';

interface Props extends TextProps {
  variant?: keyof typeof faces;
  tone?: 'ink' | 'muted' | 'accent' | 'danger';
  color?: string;
  centered?: boolean;
}

export function Text({ variant = 'body', tone = 'ink', color, centered, style, ...rest }: Props) {
  const colors = useColors();
  const face: Face = faces[variant];
  const mostScale = rest.maxFontSizeMultiplier ?? face.mostScale;
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <NativeText
      {...(isHeading && { role: 'heading', 'aria-level': variant === 'title' ? 1 : 2 })}
      maxFontSizeMultiplier={mostScale}
      style={[
        typeStyle({ ...face, mostScale }),
        { color: color ?? colors[tone], flexShrink: 1 },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
