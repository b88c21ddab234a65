import type { ReactNode } from 'react';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function Section({ title, hint, children }: Props) {
  return (
    <Stack>
      <Stack gap="xs">
        <Text variant="heading">{title}</Text>
        {hint ? (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Stack>
  );
}
