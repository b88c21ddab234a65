import { createSlice, isFulfilled, type UnknownAction } from '@reduxjs/toolkit';
import { api, type Tag } from '../endpoints/api';

/** What the saved copy holds. A therapist's hours show in their profile, and a deletion takes drafts. */
const SAVED: unknown[] = [
  'bookings',
  'children',
  'deletions',
  'hours',
  'notes',
  'therapists',
] satisfies Tag[];

const touchesSaved = (tags: readonly unknown[]): boolean => tags.some((tag) => SAVED.includes(tag));

function isChange(action: UnknownAction): boolean {
  if (api.util.invalidateTags.match(action)) return touchesSaved(action.payload);
  if (!isFulfilled(action) || !action.type.includes('/executeMutation/')) return false;
  // A write that does not say what it changes may change anything.
  const { baseQueryMeta: changes } = action.meta as { baseQueryMeta?: Tag[] };
  return !changes || touchesSaved(changes);
}

/** Counts this device's changes to what is saved, so that the saved copy can follow them. */
export const changesSlice = createSlice({
  name: 'changes',
  initialState: 0,
  reducers: {},
  extraReducers: (builder) => builder.addMatcher(isChange, (count) => count + 1),
});
