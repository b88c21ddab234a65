import { skipToken } from '@reduxjs/toolkit/query';
import { Loaded, Pending } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { canWriteNote } from '../../rules/sessions';
import { useBookingQuery } from '../../store/bookings';
import { useChildQuery } from '../../store/children';
import { useNow } from '../../store/hooks';
import { useNoteQuery } from '../../store/notes';
import type { Booking } from '../../types/bookings';
import type { Draft } from '../../types/drafts';
import type { ScreenProps } from '../../types/navigation';
import { useStoredDraft } from '../shared/offline/useDraft';
import { useLatestOnOpen } from '../shared/useLatestOnOpen';
import { NoteEditor } from './NoteEditor';
import { toNoteValues, type NoteValues } from './noteForm';
import { StrandedDraft } from './StrandedDraft';

export function WriteNoteScreen({ route }: ScreenProps<'WriteNote'>) {
  const booking = useLatestOnOpen(useBookingQuery({ params: route.params }));
  const draft = useStoredDraft(route.params.id);
  if (draft && booking.error) return <StrandedDraft draft={draft} reason={booking.error.message} />;
  return <Loaded query={booking}>{(data) => <NoteFor booking={data} draft={draft} />}</Loaded>;
}

function NoteFor({ booking, draft }: { booking: Booking; draft: Draft | undefined }) {
  const verdict = canWriteNote(booking, useNow());
  const written = booking.status === 'completed';
  const child = useLatestOnOpen(
    useChildQuery(booking.childId ? { params: { id: booking.childId } } : skipToken),
  );
  const note = useLatestOnOpen(useNoteQuery(written ? { params: { id: booking.id } } : skipToken));

  if (!verdict.allowed) {
    if (draft) return <StrandedDraft draft={draft} reason={verdict.reason} />;
    return (
      <Page>
        <Notice message={verdict.reason} />
      </Page>
    );
  }
  if (draft) return <NoteEditor booking={booking} initial={draft.values as NoteValues} />;

  // After 90 days the child's goals are closed to the therapist, but their own note is not.
  if (!child.currentData && child.error?.code !== 'not_found') return <Pending query={child} />;
  if (written && !note.currentData) return <Pending query={note} />;

  const initial = toNoteValues(child.currentData?.goals ?? [], note.currentData);
  return <NoteEditor booking={booking} initial={initial} />;
}
