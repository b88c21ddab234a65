import { useContext } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { MostTextScale } from './Pinned';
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
  const mostWherePinned = useContext(MostTextScale);
  const mostScale = rest.maxFontSizeMultiplier ?? mostWherePinned ?? face.mostScale;
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <NativeText
      {...(isHeading && { role: 'heading', 'aria-level': variant === 'title' ? 1 : 2 })}
      maxFontSizeMultiplier={mostScale}
      style={[
        typeStyle({ ...face, mostScale }),
        { color: color ?? colors[tone], flexShrink: 1, minWidth: 0, maxWidth: '100%' },
        centered && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}

/** The small, quiet line that goes with something more important. */
export const Caption = (props: Props) => <Text variant="small" tone="muted" {...props} />;
