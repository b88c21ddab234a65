import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { HOUR } from '../../../src/rules/time';
import { childRoutes } from '../../../src/types/children';
import { noteRoutes } from '../../../src/types/notes';
import { at, kindsOf, startingSession } from '../../../test/support/sessions';
import { useSchool } from '../../../test/support/useSchool';

const school = await useSchool();

test('a correction keeps the earlier versions, and tells the family once', async () => {
  const { family, therapist, session } = await startingSession(school);
  const scores = [{ goalId: family.child.goals[0].id, score: 3 }];
  await school.note(therapist, session, { summary: 'First', scores });
  school.clock.advance(HOUR);
  for (const summary of ['Second', 'Second', 'Third'])
    await school.note(therapist, session, { summary });

  expect((await school.call(family, noteRoutes.noteHistory, at(session))).items).toMatchObject([
    { revision: 2, summary: 'Second', scores: [], savedAt: session.endAt },
    {
      revision: 1,
      summary: 'First',
      scores: [{ goalTitle: 'Say the r sound', score: 3 }],
      savedAt: session.startAt,
    },
  ]);
  expect((await kindsOf(school, family)).filter((kind) => kind.startsWith('note'))).toEqual([
    'note_corrected',
    'note_corrected',
    'note_posted',
  ]);
});

test('a note keeps the words of its goals, also when it is corrected', async () => {
  const { family, therapist, session } = await startingSession(school);
  const [{ id }] = family.child.goals;
  await school.note(therapist, session, { scores: [{ goalId: id, score: 3 }] });
  await school.call(family, childRoutes.editChild, {
    ...at(family.child),
    body: { goals: [{ id, title: 'Tie laces' }] },
  });

  const corrected = await school.note(therapist, session, { scores: [{ goalId: id, score: 4 }] });
  expect(corrected.scores).toEqual([{ goalId: id, goalTitle: 'Say the r sound', score: 4 }]);
});

test('the first page of progress charts every score', async () => {
  const { family, therapist, session } = await startingSession(school);
  const [{ id: goalId }] = family.child.goals;
  await school.note(therapist, session, { scores: [{ goalId, score: 0 }] });
  const next = await school.booking(family, therapist);
  school.clock.set(next.startAt);
  await school.note(therapist, next, { scores: [{ goalId, score: 7 }] });

  const page = await school.call(family, noteRoutes.progress, {
    ...at(family.child),
    query: { limit: 1 },
  });
  expect(page.notes).toHaveLength(1);
  expect(page.charts).toEqual([
    {
      goalId,
      points: [
        { at: session.startAt, score: 0 },
        { at: next.startAt, score: 7 },
      ],
    },
  ]);
});

test('a goal that a note added takes a correction from the same note', async () => {
  const { family, therapist, session } = await startingSession(school);
  const id = randomUUID();
  const save = (title) =>
    school.note(therapist, session, {
      newGoals: [{ id, title }],
      scores: [{ goalId: id, goalTitle: title, score: 1 }],
    });
  await save('Say teh s');
  expect((await save('Say the s')).scores).toMatchObject([{ goalTitle: 'Say the s' }]);
  expect((await school.call(family, childRoutes.child, at(family.child))).goals.at(-1).title).toBe(
    'Say the s',
  );
});
