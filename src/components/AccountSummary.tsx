import type { User } from '../types/accounts';
import type { Role } from '../types/route';
import { Row, Stack } from './Stack';
import { Tag, type TagLook } from './Tag';
import { Text } from './Text';
import { space, useWide } from './theme';

const looks: Record<Role, TagLook> = {
  parent: { label: 'Parent', tint: 'leaf' },
  therapist: { label: 'Therapist', tint: 'sky' },
  admin: { label: 'Admin', tint: 'plum' },
};

const columns = { flexDirection: 'row', alignItems: 'center', gap: space.md } as const;

/** An account's name, address and role, to stand beside its picture. */
export function AccountSummary({ account }: { account: User }) {
  const wide = useWide();
  return (
    <Stack style={wide ? columns : { gap: 2 }}>
      <Text variant="strong" style={wide && { flex: 3 }}>
        {account.displayName}
      </Text>
      <Text variant="small" tone="muted" style={wide && { flex: 3 }}>
        {account.email}
      </Text>
      <Row wrap gap="xs" style={wide && { flex: 2 }}>
        <Tag {...looks[account.role]} />
        {account.deletionRequestedAt && <Tag label="Asked for deletion" tint="coral" />}
      </Row>
    </Stack>
  );
}
