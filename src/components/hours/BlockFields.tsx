import X from 'lucide-react-native/icons/x';
import { useController, type Control, type FieldValues } from 'react-hook-form';
import { t } from '../../locales/messages';
import { FieldError } from '../ui/form/Field';
import { Input } from '../ui/form/Input';
import { IconButton } from '../ui/IconButton';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { space, useNarrow } from '../ui/theme';
import type { HoursValues } from './hoursForm';

interface Props {
  control: Control<HoursValues, unknown, FieldValues>;
  index: number;
  /** Tells this block from the others, such as "Monday" or "Monday 2". */
  name: string;
  onRemove: () => void;
}

// With the usual padding, a small phone would cut "12:00 pm" short.
const sharesLine = { flex: 1, paddingHorizontal: 2, textAlign: 'center' } as const;

export function BlockFields({ control, index, name, onRemove }: Props) {
  const narrow = useNarrow();
  const start = useController({ control, name: `blocks.${index}.startMinute` });
  const end = useController({ control, name: `blocks.${index}.endMinute` });

  const input = ({ field, fieldState }: typeof start | typeof end, label: string) => (
    <Input
      ref={field.ref}
      label={label}
      value={field.value}
      onChangeText={field.onChange}
      invalid={fieldState.invalid}
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      style={narrow ? { width: '100%' } : sharesLine}
    />
  );

  return (
    <Stack gap="xs">
      <Row gap="xs" wrap={narrow} style={!narrow && { marginEnd: -space.md }}>
        {input(start, t('{name} from', { name }))}
        <Text style={{ flexShrink: 0 }}>{t('to')}</Text>
        {input(end, t('{name} until', { name }))}
        <IconButton icon={X} label={t('Remove {name} hours', { name })} onPress={onRemove} />
      </Row>
      <FieldError message={(start.fieldState.error ?? end.fieldState.error)?.message} />
    </Stack>
  );
}
