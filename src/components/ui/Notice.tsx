import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { radius, space, useColors, useNarrow } from './theme';
import { useAnnouncement } from './useAnnouncement';

const kinds = {
  info: { tint: 'sky', icon: Info, role: undefined },
  warning: { tint: 'marigold', icon: TriangleAlert, role: undefined },
  success: { tint: 'leaf', icon: CircleCheck, role: 'status' },
  error: { tint: 'coral', icon: CircleAlert, role: 'alert' },
} as const;

interface Props {
  kind?: keyof typeof kinds;
  icon?: LucideIcon;
  /** Nothing is drawn without one. */
  message: string | undefined;
}

const box = { alignItems: 'flex-start', padding: space.md, borderRadius: radius.field } as const;

const stacked = { flexWrap: 'wrap', rowGap: space.xs } as const;

export function Notice({ kind = 'info', icon, message }: Props) {
  const look = kinds[kind];
  const { fill, ink } = useColors().tints[look.tint];
  const narrow = useNarrow();
  useAnnouncement(look.role && message);
  if (!message) return null;
  return (
    <Row
      accessible
      role={look.role}
      gap="sm"
      style={[box, narrow && stacked, { backgroundColor: fill }]}
    >
      <Icon icon={icon ?? look.icon} color={ink} size={20} />
      <Text variant="small" color={ink}>
        {message}
      </Text>
    </Row>
  );
}
