import { bookingsApi, CURRENT_SESSIONS, PAST_SESSIONS } from '../bookings';
import { childrenApi } from '../children';
import { NOTES_PER_PAGE, notesApi } from '../notes';
import { therapistsApi } from '../therapists';
import type { Thunk } from '../Thunk';
import { savedBookings, savedNotes, type Saved } from './Saved';

const afresh = { subscribe: false, forceRefetch: true } as const;

/** Children whose progress was never saved, or lacks a note or a goal that we know of. */
function outOfDate(saved: Saved, childId: string): boolean {
  const progress = saved.progress[childId];
  const child = saved.children?.find(({ id }) => id === childId);
  const noted = new Set(savedNotes(saved).map((note) => note.bookingId));
  const oldest = progress?.notes.at(-1)?.sessionAt ?? '';
  return (
    JSON.stringify(progress?.goals) !== JSON.stringify(child?.goals) ||
    savedBookings(saved).some(
      (booking) =>
        booking.childId === childId &&
        booking.status === 'completed' &&
        booking.startAt >= oldest &&
        !noted.has(booking.id),
    )
  );
}

/** Fetches what is worth having offline, whether or not its screens were opened. */
export const refreshSaved =
  (notes: 'allNotes' | 'newNotes'): Thunk =>
  async (dispatch, getState) => {
    const user = getState().auth.user;
    if (!user || user.role === 'admin') return;
    if (user.role === 'therapist') {
      await dispatch(therapistsApi.endpoints.myProfile.initiate(undefined, afresh));
      if (getState().saved.profile?.status !== 'approved') return;
    }

    const { bookings, clients } = bookingsApi.endpoints;
    await Promise.all([
      dispatch(bookings.initiate(CURRENT_SESSIONS, afresh)),
      dispatch(bookings.initiate(PAST_SESSIONS, afresh)),
      dispatch(childrenApi.endpoints.children.initiate(undefined, afresh)),
      user.role === 'therapist' && dispatch(clients.initiate(undefined, afresh)),
    ]);

    // A family keeps years of notes. A therapist, with many more children, keeps each one's latest.
    const limit = user.role === 'parent' && notes === 'allNotes' ? 200 : NOTES_PER_PAGE;
    // One at a time, to leave a slow connection free for the screen.
    for (const { id } of getState().saved.children ?? []) {
      const { saved, connection, auth } = getState();
      if (!connection.online || auth.user?.id !== user.id) return;
      if (notes === 'allNotes' || outOfDate(saved, id)) {
        await dispatch(
          notesApi.endpoints.progress.initiate({ params: { id }, query: { limit } }, afresh),
        );
      }
    }
  };
