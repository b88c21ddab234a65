import type { ReactNode } from 'react';
import { Row, Stack } from './Stack';
import { makeStyles, radius, space, useNarrow, useWide } from './theme';

interface Props {
  children: ReactNode;
  /** Buttons, which stand beside the content on a wide window and beneath it elsewhere. */
  actions?: ReactNode;
}

export function Card({ children, actions }: Props) {
  const styles = useStyles();
  const narrow = useNarrow();
  const wide = useWide();
  if (wide && actions) {
    return (
      <Row gap="xl" style={styles.card}>
        <Stack grow>{children}</Stack>
        <Stack gap="sm" style={styles.beside}>
          {actions}
        </Stack>
      </Row>
    );
  }
  return (
    <Stack style={[styles.card, narrow && styles.tight]}>
      {children}
      {actions}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  tight: { padding: space.md },
  beside: { width: 240 },
}));
