import type { Booking, Client } from '../../types/bookings';
import type { Child } from '../../types/children';
import type { Progress } from '../../types/notes';
import type { PrivateProfile } from '../../types/therapists';

/** The latest answers that are worth having offline. A part is missing until it has been fetched. */
export interface Saved {
  profile?: PrivateProfile;
  children?: Child[];
  current?: Booking[];
  past?: Booking[];
  clients?: Client[];
  /** By child: the goals, and the latest notes with their scores. */
  progress: Record<string, Progress>;
}

export const savedBookings = (saved: Saved): Booking[] => [
  ...(saved.current ?? []),
  ...(saved.past ?? []),
  ...(saved.clients ?? []).map((client) => client.session),
];

export const savedNotes = (saved: Saved): Progress['notes'] =>
  Object.values(saved.progress).flatMap((progress) => progress.notes);

export function latestNotes(progress: Progress, count: number): Progress {
  const notes = progress.notes.slice(0, count);
  const ids = new Set(notes.map((note) => note.id));
  return { ...progress, notes, scores: progress.scores.filter((score) => ids.has(score.noteId)) };
}
