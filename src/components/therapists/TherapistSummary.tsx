import { listLabel, t } from '../../locales/messages';
import type { TherapistProfile } from '../../types/therapists';
import { Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Caption, Text } from '../ui/Text';
import { space } from '../ui/theme';
import { therapyLooks } from './therapies';
import { VerifiedBadge } from './VerifiedBadge';

/** A therapist's name, badge, languages and therapies, to stand beside their picture. */
export function TherapistSummary({ therapist }: { therapist: TherapistProfile }) {
  return (
    <>
      <Row wrap gap="sm" style={{ rowGap: 0 }}>
        <Text variant="heading">{therapist.displayName}</Text>
        <VerifiedBadge therapist={therapist} />
      </Row>
      {therapist.languages.length > 0 && (
        <Caption>{t('Speaks {languages}', { languages: listLabel(therapist.languages) })}</Caption>
      )}
      <Row wrap gap="xs" style={{ marginTop: space.xs }}>
        {therapist.therapyTypes.map((type) => (
          <Tag key={type} {...therapyLooks[type]} label={t(therapyLooks[type].label)} />
        ))}
      </Row>
    </>
  );
}
