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
import type { ScreenProps } from '../../types/navigation';
import { useLatestOnOpen } from '../shared/useLatestOnOpen';
import { NoteEditor } from './NoteEditor';
import { toNoteValues } from './noteForm';

export function WriteNoteScreen({ route }: ScreenProps<'WriteNote'>) {
  const booking = useLatestOnOpen(useBookingQuery({ params: route.params }));
  return <Loaded query={booking}>{(data) => <NoteFor booking={data} />}</Loaded>;
}

function NoteFor({ booking }: { booking: Booking }) {
  const verdict = canWriteNote(booking, useNow());
  const written = booking.status === 'completed';
  const child = useLatestOnOpen(
    useChildQuery(booking.childId ? { params: { id: booking.childId } } : skipToken),
  );
  const note = useLatestOnOpen(useNoteQuery(written ? { params: { id: booking.id } } : skipToken));

  if (!verdict.allowed) {
    return (
      <Page>
        <Notice message={verdict.reason} />
      </Page>
    );
  }
  // After 90 days the child's goals are closed to the therapist, but their own note is not.
  if (!child.currentData && child.error?.code !== 'not_found') return <Pending query={child} />;
  if (written && !note.currentData) return <Pending query={note} />;

  const initial = toNoteValues(child.currentData?.goals ?? [], note.currentData);
  return <NoteEditor booking={booking} initial={initial} />;
}
