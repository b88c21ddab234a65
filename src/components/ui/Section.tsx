import type { ReactNode } from 'react';
import { Stack } from './Stack';
import { TitleWithHint } from './TitleWithHint';

interface Props {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function Section({ title, hint, children }: Props) {
  return (
    <Stack>
      <TitleWithHint variant="heading" title={title} hint={hint} />
      {children}
    </Stack>
  );
}
