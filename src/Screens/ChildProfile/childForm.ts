import type * as z from 'zod';
import { linesOf } from '../../components/form/formSchemas';
import { checkBirthDate } from '../../rules/birthDate';
import { childInput, goalTitle, type Child } from '../../types/children';

export const COMMON_CONDITIONS = [
  'Autism',
  'ADHD',
  'Down syndrome',
  'Cerebral palsy',
  'Global developmental delay',
  'Learning disability',
];

/** The date of birth is checked only when it is new, so that an older pupil can still be edited. */
export const childForm = (child: Child | undefined, now: number) =>
  childInput.extend({
    dateOfBirth: childInput.shape.dateOfBirth.superRefine((date, context) => {
      const verdict = checkBirthDate(date, now);
      if (!verdict.allowed && date !== child?.dateOfBirth) context.addIssue(verdict.reason);
    }),
    goals: linesOf(goalTitle),
  });

export const toChildValues = (child?: Child): z.input<ReturnType<typeof childForm>> => ({
  name: child?.name ?? '',
  dateOfBirth: child?.dateOfBirth ?? '',
  conditions: child?.conditions ?? [],
  notes: child?.notes ?? '',
  goals: child?.goals.filter((goal) => goal.active).map(({ id, title }) => ({ id, title })) ?? [
    { title: '' },
  ],
});
