import { msg, t, type Message } from '../../locales/messages';
import type { TherapistStatus } from '../../types/therapists';
import { Tag, type TagLook } from '../ui/Tag';

const looks: Record<TherapistStatus, TagLook<Message>> = {
  pending: { label: msg('Pending'), tint: 'marigold' },
  approved: { label: msg('Approved'), tint: 'leaf' },
  rejected: { label: msg('Rejected'), tint: 'coral' },
  suspended: { label: msg('Suspended'), tint: 'coral' },
};

export function TherapistStatusTag({ status }: { status: TherapistStatus }) {
  return <Tag {...looks[status]} label={t(looks[status].label)} />;
}
