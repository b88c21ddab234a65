import { t } from '../../locales/messages';
import type { TherapistProfile } from '../../types/therapists';
import { Fact } from '../ui/Fact';
import { supportAreaLabels } from './therapies';

export function TherapistFacts({ therapist }: { therapist: TherapistProfile }) {
  const areas = therapist.supportAreas.map((area) => t(supportAreaLabels[area]));
  return (
    <>
      <Fact label={t('About')} value={therapist.bio} />
      <Fact label={t('Qualifications')} value={therapist.qualifications.join('\n')} />
      <Fact label={t('Can help with')} value={areas.join('\n')} />
      <Fact
        label={t('Session length')}
        value={t('{minutes, plural, one {# minute} other {# minutes}}', {
          minutes: therapist.sessionMinutes,
        })}
      />
    </>
  );
}
