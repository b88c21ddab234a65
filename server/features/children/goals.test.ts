import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { t } from '../../../src/locales/messages';
import { childRoutes, GOAL_LIMIT_HINT } from '../../../src/types/children';
import { at, startingSession } from '../../../test/support/sessions';
import { useSchool } from '../../../test/support/useSchool';

const school = await useSchool();

async function client() {
  const { family, therapist } = await startingSession(school);
  return {
    family,
    add: (title, more = {}) =>
      school.send(therapist, childRoutes.addGoal, {
        ...at(family.child),
        body: { id: randomUUID(), title, ...more },
      }),
    edit: (goal, body) => school.send(therapist, childRoutes.editGoal, { ...at(goal), body }),
  };
}

test('a therapist corrects a goal of 500 characters, but not over a newer correction', async () => {
  const { family, edit } = await client();
  const [goal] = family.child.goals;
  const title = 'r'.repeat(500);
  expect((await edit(goal, { title, baseRevision: 1 })).body).toEqual({
    ...goal,
    title,
    revision: 2,
  });
  expect((await edit(goal, { title: 'Other', baseRevision: 1 })).status).toBe(409);
  expect((await edit(goal, { title: `${title}r` })).status).toBe(422);
});

test('at ten goals, retiring or replacing one frees a place', async () => {
  const { family, add, edit } = await client();
  const [first, second] = family.child.goals;
  for (let count = 3; count <= 10; count++) await add(`Goal ${count}`);
  expect((await add('Eleventh')).body.message).toBe(t(GOAL_LIMIT_HINT));

  const replacing = { id: randomUUID(), replaces: first.id };
  expect([
    (await add('Eleventh', replacing)).status,
    (await add('Eleventh', replacing)).status,
  ]).toEqual([201, 201]);
  await edit(second, { active: false });
  expect((await add('Twelfth')).status).toBe(201);
  expect((await edit(second, { active: true })).body.message).toBe(t(GOAL_LIMIT_HINT));
});

test('a duplicate is refused by every route, and a retired goal is none', async () => {
  const { family, add, edit } = await client();
  const [first, second] = family.child.goals;
  const title = ' take  TURNS.';
  const fromForm = { goals: [first, second, { title }] };
  for (const reply of [
    await add(title),
    await edit(first, { title }),
    await school.send(family, childRoutes.editChild, { ...at(family.child), body: fromForm }),
  ]) {
    expect(reply.body.message).toBe('There is already a goal with these words.');
  }
  await edit(second, { active: false });
  expect((await add(title)).status).toBe(201);
});
