import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useContext, type ReactNode } from 'react';
import { Icon } from '../Icon';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { useColors, useNarrow } from '../theme';
import { TitleWithHint } from '../TitleWithHint';
import { useAnnouncement } from '../useAnnouncement';
import { ShownErrorsContext } from '../shownErrors';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string | undefined }) {
  const colors = useColors();
  const narrow = useNarrow();
  const shown = useContext(ShownErrorsContext);
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row
      ref={(view) => (view ? shown?.add(view) : undefined)}
      accessible
      role="alert"
      gap="xs"
      style={{ alignItems: 'flex-start' }}
    >
      {!narrow && <Icon icon={CircleAlert} color={colors.danger} size={20} />}
      <Text variant="label" tone="danger">
        {message}
      </Text>
    </Row>
  );
}

/** The label, hint and error around any control. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Stack gap="sm">
      <TitleWithHint variant="strong" title={label} hint={hint} />
      {children}
      <FieldError message={error} />
    </Stack>
  );
}
