import { Notice } from '../../../components/ui/Notice';
import { t } from '../../../locales/messages';
import type { PrivateProfile } from '../../../types/therapists';

export function BadgeWarning({ profile }: { profile: PrivateProfile }) {
  if (!profile.verified) return null;
  return (
    <Notice
      kind="warning"
      message={t(
        'Changing your qualifications removes your verified badge until the school has checked them again.',
      )}
    />
  );
}
