import type { LucideIcon } from 'lucide-react-native';
import type { Message } from '../../locales/messages';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { space, useColors, type Tint } from './theme';

/** A constant's label is a `Message`, until it is shown. */
export interface TagLook<Label extends string | Message = string> {
  label: Label;
  tint: Tint;
  icon?: LucideIcon;
}

const shape = {
  alignSelf: 'flex-start',
  maxWidth: '100%',
  borderRadius: 8,
  paddingHorizontal: space.sm,
  paddingVertical: 2,
} as const;

export function Tag({ label, tint, icon }: TagLook) {
  const { fill, ink } = useColors().tints[tint];
  return (
    <Row gap="xs" style={[shape, { backgroundColor: fill }]}>
      {icon && <Icon icon={icon} color={ink} size={16} />}
      <Text variant="label" color={ink}>
        {label}
      </Text>
    </Row>
  );
}
