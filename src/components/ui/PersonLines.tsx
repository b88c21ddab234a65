import type { ReactNode } from 'react';
import { Row, Stack } from './Stack';
import { Caption, Text } from './Text';
import { space, useWide } from './theme';

interface Props {
  person: { displayName: string; email: string };
  /** Tags. */
  children: ReactNode;
}

const columns = { flexDirection: 'row', alignItems: 'center', gap: space.md } as const;

/** A name, an address and tags. On a wide window they line up like the columns of a table. */
export function PersonLines({ person, children }: Props) {
  const wide = useWide();
  return (
    <Stack style={wide ? columns : { gap: 2 }}>
      <Text variant="strong" style={wide && { flex: 1 }}>
        {person.displayName}
      </Text>
      <Caption style={wide && { flex: 1 }}>{person.email}</Caption>
      <Row wrap gap="xs" style={wide && { flex: 1 }}>
        {children}
      </Row>
    </Stack>
  );
}
