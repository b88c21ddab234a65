import { Stack } from './Stack';
import { Text } from './Text';

/** A labelled value. Nothing is drawn for an empty one. */
export function Fact({ label, value }: { label: string; value: string | null | undefined }) {
  if (!value) return null;
  return (
    <Stack style={{ gap: 0 }}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </Stack>
  );
}
