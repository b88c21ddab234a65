import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { t } from '../../locales/messages';
import { showsBadge } from '../../rules/badge';
import type { TherapistProfile } from '../../types/therapists';
import { Stack } from '../ui/Stack';
import { Tag } from '../ui/Tag';

export function VerifiedBadge({ therapist }: { therapist: TherapistProfile }) {
  if (!showsBadge(therapist)) return null;
  return (
    <Stack>
      <Tag label={t('Verified')} tint="plum" icon={BadgeCheck} />
    </Stack>
  );
}
