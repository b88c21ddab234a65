import { randomUUID } from 'node:crypto';
import { afterEach, expect, test, vi } from 'vitest';
import { DAY } from '../../../src/rules/time';
import { MAX_CHILDREN, childRoutes as routes } from '../../../src/types/children';
import { useSchool } from '../../../test/support/useSchool';

const school = await useSchool();
afterEach(() => vi.unstubAllEnvs());

const ari = { name: 'Ari', dateOfBirth: '2020-03-01' };
const add = (as, details = {}) =>
  school.send(as, routes.addChild, { body: { ...ari, ...details } });
const edit = (family, body) =>
  school.send(family, routes.editChild, { params: { id: family.child.id }, body });
const listOf = async (as) => (await school.call(as, routes.children)).items;

async function familyWithScoredGoal() {
  const [family, therapist] = [await school.family(), await school.therapist()];
  const session = await school.booking(family, therapist);
  school.clock.set(session.startAt);
  const note = await school.note(therapist, session, {
    scores: [{ goalId: family.child.goals[0].id, score: 4 }],
  });
  return { family, therapist, note };
}

test('a date of birth never passes through a time zone', async () => {
  const family = await school.family({ child: ari });
  for (const zone of ['America/Los_Angeles', 'Pacific/Auckland']) {
    vi.stubEnv('TZ', zone);
    const [{ dateOfBirth }] = await listOf(family);
    expect((await edit(family, { dateOfBirth })).body.dateOfBirth).toBe('2020-03-01');
  }
  school.clock.set('2027-03-01T12:00:00Z');
  expect((await add(family, { dateOfBirth: '2027-03-02' })).status).toBe(201);
});

test.each([
  [{ name: '  ' }, 'name'],
  [{ name: 'a'.repeat(61) }, 'name'],
  [{ dateOfBirth: '2021-02-29' }, 'dateOfBirth'],
  [{ dateOfBirth: '2027-03-05' }, 'dateOfBirth'],
  [{ dateOfBirth: '2008-01-01' }, 'dateOfBirth'],
  [{ goals: [{ title: 'Wave' }, { title: '' }] }, 'goals.1.title'],
  [{ goals: Array(11).fill({ title: 'Wave' }) }, 'goals'],
])('%j is refused beside %s, and nothing is saved', async (details, field) => {
  const parent = await school.parent();
  const { status, body } = await add(parent, details);
  expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  expect(await listOf(parent)).toEqual([]);
});

test('a pupil who has turned 18 can still be edited, and other fields stay', async () => {
  const family = await school.family({
    child: { dateOfBirth: '2009-03-10', conditions: ['ADHD'] },
  });
  school.clock.advance(30 * DAY);
  expect((await edit(family, { name: 'Ariel', dateOfBirth: '2009-03-10' })).body).toEqual({
    ...family.child,
    name: 'Ariel',
    revision: 2,
  });
  expect((await edit(family, {})).status).toBe(200);
  expect((await edit(family, { dateOfBirth: '2009-03-09' })).status).toBe(422);
});

test('a child sent twice is added once, and the id is useless to anyone else', async () => {
  const parent = await school.parent();
  const details = { id: randomUUID(), goals: [{ title: 'Wave' }] };
  const [first, second] = await Promise.all([add(parent, details), add(parent, details)]);
  expect(second).toEqual(first);
  expect((await add(await school.parent(), { ...details, name: 'Other' })).status).toBe(409);
  expect(await listOf(parent)).toEqual([first.body]);
});

test('simultaneous additions stop at the limit', async () => {
  const parent = await school.parent();
  await Promise.all(Array.from({ length: MAX_CHILDREN + 2 }, () => add(parent)));
  expect(await listOf(parent)).toHaveLength(MAX_CHILDREN);
});

test('a removed goal is archived if it has scores, and deleted if not', async () => {
  const { family } = await familyWithScoredGoal();
  const [scored] = family.child.goals;
  expect((await edit(family, { goals: [{ title: 'Wave' }] })).body.goals).toMatchObject([
    { id: scored.id, active: false },
    { title: 'Wave', active: true },
  ]);
  const renamed = { id: scored.id, title: 'Say r in words' };
  expect((await edit(family, { goals: [renamed] })).body.goals).toEqual([
    { ...scored, ...renamed, scored: true, revision: 4 },
  ]);
});

test("naming another child's goal changes neither child", async () => {
  const [family, other] = [await school.family(), await school.family()];
  const { status } = await edit(family, {
    name: 'Noa',
    goals: [{ id: other.child.goals[0].id, title: 'Mine' }],
  });
  expect(status).toBe(422);
  expect([await listOf(family), await listOf(other)]).toEqual([[family.child], [other.child]]);
});
