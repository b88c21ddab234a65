import type { TherapistStatus } from '../../types/therapists';
import { Tag, type TagLook } from '../ui/Tag';

const looks: Record<TherapistStatus, TagLook> = {
  pending: { label: 'Pending', tint: 'marigold' },
  approved: { label: 'Approved', tint: 'leaf' },
  rejected: { label: 'Rejected', tint: 'coral' },
  suspended: { label: 'Suspended', tint: 'coral' },
};

export function TherapistStatusTag({ status }: { status: TherapistStatus }) {
  return <Tag {...looks[status]} />;
}
