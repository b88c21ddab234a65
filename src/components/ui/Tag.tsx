import type { LucideIcon } from 'lucide-react-native';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { space, useColors, type Tint } from './theme';

export interface TagLook {
  label: string;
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
