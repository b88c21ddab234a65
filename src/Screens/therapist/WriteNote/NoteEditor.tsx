import { SubmitButton } from '../../../components/ui/form/SubmitButton';
import { TextField } from '../../../components/ui/form/TextField';
import { useRevisedForm } from '../../../components/ui/form/useRevisedForm';
import { Page } from '../../../components/ui/Page';
import { useToast } from '../../../components/ui/ToastProvider';
import { localDate, shortDateLabel } from '../../../components/ui/times';
import { NO_NOTE, noteShape, revisedNote } from '../../../rules/noteValues';
import { useAsk } from '../../../store/hooks';
import type { Booking } from '../../../types/bookings';
import type { Goal } from '../../../types/children';
import type { NoteDraft } from '../../../types/drafts';
import { noteRoutes, type SessionNote } from '../../../types/notes';
import { DraftStatus } from '../../../components/offline/DraftStatus';
import { whenNoteIsSent } from '../../../components/offline/draftWording';
import { useDraft } from '../../../components/offline/useDraft';
import { useNavigator } from '../../../components/navigation/useNavigator';
import { GoalScores } from './GoalScores';
import { noteForm } from './noteForm';
import { SessionHeading } from './SessionHeading';
import { useLastScores } from './useLastScores';

interface Props {
  booking: Booking;
  goals: Goal[];
  note: SessionNote | undefined;
  draft: NoteDraft | undefined;
}

export function NoteEditor({ booking, goals, note, draft }: Props) {
  const navigator = useNavigator();
  const toast = useToast();
  const ask = useAsk();
  const { id, childName, startAt } = booking;
  const lastScores = useLastScores(booking);

  const { form, submission, getBasis, changes } = useRevisedForm({
    schema: noteForm,
    shape: noteShape,
    latest: note ? revisedNote(note) : NO_NOTE,
    fetchLatest: () => ask(noteRoutes.note, { params: { id } }).then(revisedNote),
    resume: draft,
    save: (): Promise<void> =>
      send((delivery) => {
        toast(delivery === 'sent' ? 'Note saved. The family can read it now.' : whenNoteIsSent());
        navigator.goBack();
      }),
  });
  const { control } = form;
  const title = `Note for ${childName}, ${shortDateLabel(localDate(startAt))}`;
  const send = useDraft(form, id, (values) => ({
    id,
    kind: 'note',
    title,
    values,
    basis: getBasis(),
  }));

  return (
    <Page footer={<SubmitButton label="Save note" submission={submission} />}>
      <SessionHeading booking={booking} />
      {changes}
      <TextField
        control={control}
        name="summary"
        label="Session summary"
        hint={
          note
            ? 'The family is told of a correction, and can read the earlier version.'
            : 'The family reads this. Saving marks the session completed.'
        }
        multiline
      />
      <GoalScores form={form} goals={goals} lastScores={lastScores} />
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
