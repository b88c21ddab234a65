import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { Button } from '../../../components/ui/Button';
import { Caption } from '../../../components/ui/Text';
import { t } from '../../../locales/messages';
import type { PrivateProfile } from '../../../types/therapists';
import type { Reviewing } from './useReviewing';

export function BadgeControl({
  therapist: { verified },
  reviewing,
}: {
  therapist: PrivateProfile;
  reviewing: Reviewing;
}) {
  return (
    <>
      <Caption centered>
        {t('The verified badge tells families that the school has checked these qualifications.')}
      </Caption>

      <Button
        kind={verified ? 'secondary' : 'primary'}
        icon={verified ? undefined : BadgeCheck}
        label={verified ? t('Remove the badge') : t('Give the badge')}
        busy={reviewing.busy}
        onPress={() => reviewing.send({ verified: !verified })}
      />
    </>
  );
}
