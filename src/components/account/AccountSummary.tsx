import type { User } from '../../types/accounts';
import type { Role } from '../../types/route';
import { PersonLines } from '../ui/PersonLines';
import { Tag, type TagLook } from '../ui/Tag';

const looks: Record<Role, TagLook> = {
  parent: { label: 'Parent', tint: 'leaf' },
  therapist: { label: 'Therapist', tint: 'sky' },
  admin: { label: 'Admin', tint: 'plum' },
};

/** An account's name, address and role, to stand beside its picture. */
export function AccountSummary({ account }: { account: User }) {
  return (
    <PersonLines person={account}>
      <Tag {...looks[account.role]} />
      {account.suspendedAt && <Tag label="Suspended" tint="coral" />}
      {account.deletionRequestedAt && <Tag label="Asked for deletion" tint="coral" />}
    </PersonLines>
  );
}
