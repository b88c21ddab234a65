import { useState } from 'react';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Choices } from '../../components/form/Choices';
import { Field } from '../../components/form/Field';
import { Select } from '../../components/form/Select';
import { Loaded, type Query } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Section } from '../../components/Section';
import { SlotPicker } from '../../components/SlotPicker';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TherapistFacts } from '../../components/TherapistFacts';
import { TherapistSummary } from '../../components/TherapistSummary';
import { therapyOptions } from '../../components/wording/therapies';
import { deviceZone, otherZoneLabel, whenLabel, zoneLabel } from '../../components/wording/times';
import { isShortNotice } from '../../rules/sessions';
import { useNow } from '../../store/hooks';
import type { Slot } from '../../types/availability';
import type { Child } from '../../types/children';
import type { Page as PageOf } from '../../types/fields';
import type { TherapistProfile, TherapyType } from '../../types/therapists';
import { useOfflineReason } from '../shared/offline/useOfflineReason';
import { useChosenSlot } from '../shared/useChosenSlot';
import { useNavigator } from '../shared/useNavigator';
import { useBook } from './useBook';

interface Props {
  therapist: TherapistProfile;
  family: Child[];
  slots: Query<PageOf<Slot>>;
  wantedTherapy: TherapyType | undefined;
}

export function BookingForm({ therapist, family, slots, wantedTherapy }: Props) {
  const navigator = useNavigator();
  const now = useNow();
  const offline = useOfflineReason('book');
  const { book, sending } = useBook();
  const [childId, setChildId] = useState<string>();
  const [chosenTherapy, setChosenTherapy] = useState(wantedTherapy);
  const [startAt, choose] = useChosenSlot(slots.currentData?.items, sending);

  const { therapyTypes, displayName, userId } = therapist;
  const child = family.find(({ id }) => id === childId) ?? family[0];
  const therapyType = therapyTypes.find((type) => type === chosenTherapy) ?? therapyTypes[0];
  const zonesDiffer = otherZoneLabel(now, therapist.timezone);

  const action = child ? (
    <>
      <Notice kind="error" message={sending.error?.message} />
      {startAt && isShortNotice(startAt, now) && (
        <Notice kind="warning" message="This is under 24 hours away, so it cannot be cancelled." />
      )}
      {startAt && (
        <Text variant="small" tone="muted">
          {displayName} will see {child.name}'s profile, goals and notes until 90 days after your
          last session.
        </Text>
      )}
      <Button
        label={startAt ? `Confirm ${whenLabel(startAt, now)}` : 'Confirm'}
        busy={sending.isLoading}
        disabledReason={offline ?? (startAt && therapyType ? undefined : 'Choose a time first')}
        onPress={() =>
          startAt &&
          therapyType &&
          book({ childId: child.id, therapistId: userId, therapyType, startAt })
        }
      />
    </>
  ) : (
    <Button label="Add your child to book" onPress={() => navigator.navigate('AddChild')} />
  );

  return (
    <Page footer={action}>
      <Row>
        <Avatar name={displayName} photoUrl={therapist.photoUrl} size={72} />
        <Stack grow style={{ gap: 2 }}>
          <TherapistSummary therapist={therapist} />
        </Stack>
      </Row>
      {child && family.length > 1 && (
        <Field label="Who is it for?">
          <Select
            label="Who is it for?"
            options={family.map(({ id, name }) => ({ value: id, label: name }))}
            value={child.id}
            onChange={setChildId}
          />
        </Field>
      )}
      {therapyTypes.length > 1 && (
        <Field label="Which therapy?">
          <Choices
            label="Which therapy?"
            options={therapyOptions.filter(({ value }) => therapyTypes.includes(value))}
            selected={therapyType ? [therapyType] : []}
            onPress={setChosenTherapy}
          />
        </Field>
      )}
      <Section
        title="Choose a time"
        hint={`${therapist.sessionMinutes} minutes, by video.${zonesDiffer ? ` Shown in ${zoneLabel(deviceZone())}.` : ''}`}
      >
        <Loaded query={slots}>
          {({ items }) => <SlotPicker slots={items} now={now} value={startAt} onChange={choose} />}
        </Loaded>
      </Section>
      <Card>
        <TherapistFacts therapist={therapist} />
      </Card>
    </Page>
  );
}
