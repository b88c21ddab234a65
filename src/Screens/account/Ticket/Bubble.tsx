import { View } from 'react-native';
import { Stack } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { leaf, makeStyles, space } from '../../../components/ui/theme';

interface Props {
  author: string;
  /** When it was sent, or why it has not been. */
  detail: string;
  body: string;
  /** From the reader's side of the conversation. */
  ours: boolean;
}

export function Bubble({ author, detail, body, ours }: Props) {
  const styles = useStyles();
  return (
    <Stack gap="xs" style={{ alignItems: ours ? 'flex-end' : 'flex-start' }}>
      <Text variant="small" tone="muted">
        <Text variant="label">{author}</Text> · {detail}
      </Text>
      <View style={[styles.bubble, ours && styles.ours]}>
        <Text selectable>{body}</Text>
      </View>
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  bubble: {
    ...leaf,
    maxWidth: '90%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  ours: {
    borderBottomStartRadius: leaf.borderRadius,
    borderBottomEndRadius: leaf.borderBottomStartRadius,
    borderColor: colors.tints.plum.fill,
    backgroundColor: colors.tints.plum.fill,
  },
}));
