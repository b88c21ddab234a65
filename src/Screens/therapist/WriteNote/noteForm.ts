import * as z from 'zod';
import { goalTitle } from '../../../types/children';
import { noteValues } from '../../../types/drafts';
import { noteInput } from '../../../types/notes';

export const noteForm = z.object({
  summary: noteInput.shape.summary,
  homeActivities: noteInput.shape.homeActivities.unwrap(),
  goals: z.array(noteValues.shape.goals.element.extend({ title: goalTitle })),
});
