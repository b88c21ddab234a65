import type { TherapistProfile } from '../../types/therapists';
import { Fact } from '../ui/Fact';
import { supportAreaLabels } from './therapies';

export function TherapistFacts({ therapist }: { therapist: TherapistProfile }) {
  const areas = therapist.supportAreas.map((area) => supportAreaLabels[area]);
  return (
    <>
      <Fact label="About" value={therapist.bio} />
      <Fact label="Qualifications" value={therapist.qualifications.join('\n')} />
      <Fact label="Can help with" value={areas.join('\n')} />
      <Fact label="Session length" value={`${therapist.sessionMinutes} minutes`} />
    </>
  );
}
