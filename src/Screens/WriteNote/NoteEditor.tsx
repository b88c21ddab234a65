import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useSubmit } from '../../components/form/useSubmit';
import { Page } from '../../components/Page';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Tile } from '../../components/Tile';
import { useToast } from '../../components/ToastProvider';
import { therapyLooks } from '../../components/wording/therapies';
import { localDate, shortDateLabel, whenLabel } from '../../components/wording/times';
import { useNow } from '../../store/hooks';
import type { Booking } from '../../types/bookings';
import { DraftStatus } from '../shared/offline/DraftStatus';
import { useDraft } from '../shared/offline/useDraft';
import { useNavigator } from '../shared/useNavigator';
import { GoalScores } from './GoalScores';
import { noteForm, type NoteValues } from './noteForm';
import { useLastScores } from './useLastScores';

export function NoteEditor({ booking, initial }: { booking: Booking; initial: NoteValues }) {
  const navigator = useNavigator();
  const toast = useToast();
  const now = useNow();
  const lastScores = useLastScores(booking);
  const form = useForm({ resolver: zodResolver(noteForm), defaultValues: initial });
  const { control } = form;
  const { id, childName, startAt } = booking;
  const title = `Note for ${childName}, ${shortDateLabel(localDate(startAt))}`;
  const send = useDraft(form, { id, kind: 'note', title });
  const submission = useSubmit(form, (body) =>
    send({ params: { id }, body }, (delivery) => {
      toast(
        delivery === 'sent'
          ? 'Note saved. The family can read it now.'
          : 'Note kept on this device. It will be sent when you are back online.',
      );
      navigator.goBack();
    }),
  );

  return (
    <Page footer={<SubmitButton label="Save note" submission={submission} />}>
      <Row>
        <Tile {...therapyLooks[booking.therapyType]} />
        <Stack grow style={{ gap: 0 }}>
          <Text variant="heading">{booking.childName}</Text>
          <Text tone="muted">{whenLabel(booking.startAt, now)}</Text>
        </Stack>
      </Row>
      <TextField
        control={control}
        name="summary"
        label="Session summary"
        hint="The family reads this. Saving marks the session completed."
        multiline
      />
      <GoalScores control={control} lastScores={lastScores} />
      <TextField
        control={control}
        name="homeActivities"
        label="Home activities"
        hint="Optional. What the family can try before next time."
        multiline
      />
      <DraftStatus id={id} onDiscard={navigator.goBack} />
    </Page>
  );
}
