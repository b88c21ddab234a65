import type { User } from '../types/accounts';
import type { Role } from '../types/route';
import { Row } from './Stack';
import { Tag, type TagLook } from './Tag';
import { Text } from './Text';

const looks: Record<Role, TagLook> = {
  parent: { label: 'Parent', tint: 'leaf' },
  therapist: { label: 'Therapist', tint: 'sky' },
  admin: { label: 'Admin', tint: 'plum' },
};

/** An account's name, address and role, to stand beside its picture. */
export function AccountSummary({ account }: { account: User }) {
  return (
    <>
      <Text variant="strong">{account.displayName}</Text>
      <Text variant="small" tone="muted">
        {account.email}
      </Text>
      <Row wrap gap="xs">
        <Tag {...looks[account.role]} />
        {account.deletionRequestedAt && <Tag label="Asked for deletion" tint="coral" />}
      </Row>
    </>
  );
}
