import { msg, t, type Message } from '../../locales/messages';
import type { User } from '../../types/accounts';
import type { Role } from '../../types/route';
import { PersonLines } from '../ui/PersonLines';
import { Tag, type TagLook } from '../ui/Tag';

const looks: Record<Role, TagLook<Message>> = {
  parent: { label: msg('Parent'), tint: 'leaf' },
  therapist: { label: msg('Therapist'), tint: 'sky' },
  admin: { label: msg('Admin'), tint: 'plum' },
};

/** An account's name, address and role, to stand beside its picture. */
export function AccountSummary({ account }: { account: User }) {
  return (
    <PersonLines person={account}>
      <Tag {...looks[account.role]} label={t(looks[account.role].label)} />
      {account.suspendedAt && <Tag label={t('Suspended')} tint="coral" />}
      {account.deletionRequestedAt && <Tag label={t('Asked for deletion')} tint="coral" />}
    </PersonLines>
  );
}
