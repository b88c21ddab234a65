import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { MINUTE } from '../../../src/rules/time';
import { bookingRoutes } from '../../../src/types/bookings';
import { noteRoutes as routes } from '../../../src/types/notes';
import { useSchool } from '../../../test/support/useSchool';

const school = await useSchool();

async function startedSession(child = {}) {
  const [family, therapist] = [await school.family({ child }), await school.therapist()];
  const session = await school.booking(family, therapist);
  school.clock.set(session.startAt);
  const params = { id: session.id };
  return {
    family,
    therapist,
    session,
    goalIds: family.child.goals.map((goal) => goal.id),
    save: (note = {}) =>
      school.send(therapist, routes.saveNote, { params, body: { summary: 'Good.', ...note } }),
    status: async () => (await school.call(family, bookingRoutes.booking, { params })).status,
    progress: (query = {}) =>
      school.call(family, routes.progress, { params: { id: family.child.id }, query }),
  };
}

test('a note completes the session and adds a point for each goal worked on', async () => {
  const { session, goalIds, save, status, progress } = await startedSession();
  const summary = '<b>Said "r"</b> 100%\nОтлично 🎉';
  const { body } = await save({
    summary,
    scores: [
      { goalId: goalIds[0], score: 0 },
      { goalId: goalIds[1], score: null },
    ],
  });
  expect(body).toMatchObject({
    summary,
    editedAt: null,
    scores: [{ goalTitle: 'Say the r sound', score: 0 }],
  });
  expect(await status()).toBe('completed');
  expect(await progress()).toMatchObject({
    notes: [body],
    scores: [{ goalId: goalIds[0], noteId: body.id, score: 0, recordedAt: session.startAt }],
  });
});

test('no note before the start, or for a cancelled session', async () => {
  const { therapist, session, save } = await startedSession();
  school.clock.advance(-1);
  expect((await save()).body.message).toContain('once the session has started');
  school.clock.advance(1);
  await school.call(therapist, bookingRoutes.cancelBooking, { params: { id: session.id } });
  expect((await save()).body.message).toContain('cancelled');
});

test('a note sent again, with its new goal, is one note and is not marked as edited', async () => {
  const { save, progress } = await startedSession();
  const goal = { id: randomUUID(), title: 'Wave' };
  const note = { newGoals: [goal], scores: [{ goalId: goal.id, score: 7 }] };
  const [first, second] = await Promise.all([save(note), save(note)]);
  school.clock.advance(MINUTE);
  expect([second, await save(note)]).toEqual([first, first]);
  expect(await progress()).toMatchObject({
    goals: [{}, {}, goal],
    scores: [{ score: 7 }],
    notes: [{ editedAt: null }],
  });
});

test('any change to the text or the scores is an edit', async () => {
  const {
    goalIds: [goalId],
    save,
  } = await startedSession();
  let note = {};
  const { id, createdAt } = (await save(note)).body;
  for (const change of [
    { summary: 'Better.' },
    { homeActivities: 'Read.' },
    { scores: [{ goalId, score: 3 }] },
    { scores: [{ goalId, score: 4 }] },
    { scores: [] },
  ]) {
    school.clock.advance(MINUTE);
    note = { ...note, ...change };
    expect((await save(note)).body).toMatchObject({
      ...note,
      id,
      createdAt,
      editedAt: new Date(school.clock.now()).toISOString(),
    });
  }
});

test('a refused note saves nothing', async () => {
  const foreignId = (await school.family()).child.goals[0].id;
  const nineGoals = Array.from({ length: 9 }, (_, n) => ({ title: `Goal ${n}` }));
  const {
    goalIds: [goalId],
    save,
    status,
    progress,
  } = await startedSession({ goals: nineGoals });
  const newGoal = () => ({ id: randomUUID(), title: 'Wave' });
  const before = await progress();

  for (const [note, field] of [
    [{ summary: ' ' }, 'summary'],
    [{ scores: [{ goalId, score: 11 }] }, 'scores.0.score'],
    [{ scores: [{ goalId, score: 2.5 }] }, 'scores.0.score'],
    [
      {
        scores: [
          { goalId, score: 1 },
          { goalId, score: 2 },
        ],
      },
      'scores.1.score',
    ],
    [{ newGoals: [newGoal()], scores: [{ goalId: foreignId, score: 1 }] }, 'scores.0.score'],
    [{ newGoals: [{ id: foreignId, title: 'Wave' }] }, 'newGoals.0.title'],
    [{ newGoals: [newGoal(), newGoal()] }, 'newGoals.1.title'],
  ]) {
    const reply = await save(note);
    expect([reply.status, Object.keys(reply.body.fields)]).toEqual([422, [field]]);
  }
  expect([await status(), await progress()]).toEqual(['booked', before]);
});

test('progress follows the sessions, however late a note is written', async () => {
  const {
    family,
    therapist,
    session,
    goalIds: [goalId],
    progress,
  } = await startedSession();
  const second = await school.booking(family, therapist);
  const third = await school.booking(family, therapist);
  school.clock.set(third.endAt);
  for (const [held, score] of [
    [third, 3],
    [session, 1],
    [second, 2],
  ]) {
    await school.note(therapist, held, { scores: [{ goalId, score }] });
  }
  const points = ({ scores }) => scores.map(({ score }) => score);

  const all = await progress();
  expect(points(all)).toEqual([1, 2, 3]);
  expect(all.notes.map((note) => note.bookingId)).toEqual([third.id, second.id, session.id]);
  const latest = await progress({ limit: 2 });
  const earlier = await progress({ limit: 2, cursor: latest.nextCursor });
  expect([points(latest), points(earlier), earlier.nextCursor]).toEqual([[2, 3], [1], undefined]);
});
