import type { Saved } from '../endpoints/Saved';

/** Android's storage reads entries of up to 2 MB, and base64 adds a third to this. */
export const SAVED_BYTES = 1_200_000;

// redux-persist turns a value into JSON twice.
const storedSize = (value: unknown): number =>
  new TextEncoder().encode(JSON.stringify(JSON.stringify(value))).length;

/** Keeps what fits: coming sessions and children first, and then each child's latest notes. */
export function withinBudget(saved: Saved): Saved {
  if (storedSize(saved) <= SAVED_BYTES) return saved;

  let room = SAVED_BYTES - storedSize(saved.profile ?? null) - 1000;
  const fits = (value: unknown): boolean => (room -= storedSize(value)) >= 0;

  const kept: Saved = {
    profile: saved.profile,
    current: saved.current?.filter(fits),
    children: saved.children?.filter(fits),
    note_due: saved.note_due?.filter(fits),
    clients: saved.clients?.filter(fits),
    past: saved.past?.slice(0, 100).filter(fits),
    progress: {},
  };
  const records = Object.entries(saved.progress)
    .map(([id, all]) => ({ id, all, kept: { ...all, notes: [] } as typeof all }))
    .filter((record) => fits([record.id, record.kept]));

  const mostNotes = Math.max(0, ...records.map(({ all }) => all.notes.length));
  for (let age = 0; age < mostNotes && room > 0; age++) {
    for (const record of records) {
      const note = record.all.notes[age];
      if (note && fits(note)) record.kept.notes.push(note);
    }
  }
  return {
    ...kept,
    progress: Object.fromEntries(records.map((record) => [record.id, record.kept])),
  };
}
