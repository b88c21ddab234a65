import type { ReactNode } from 'react';
import { Stack } from './Stack';
import { makeStyles, radius, space } from './theme';

export function Card({ children }: { children: ReactNode }) {
  return <Stack style={useStyles().card}>{children}</Stack>;
}

const useStyles = makeStyles((colors) => ({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
