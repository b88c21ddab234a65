import { Stack } from './Stack';
import { Caption, Text } from './Text';

interface Props {
  variant: 'heading' | 'strong';
  title: string;
  hint?: string;
}

export function TitleWithHint({ variant, title, hint }: Props) {
  return (
    <Stack style={{ gap: 2 }}>
      <Text variant={variant}>{title}</Text>
      {hint ? <Caption>{hint}</Caption> : null}
    </Stack>
  );
}
