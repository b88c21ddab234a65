import { expect, test } from 'vitest';
import { DAY } from '../../src/rules/time';
import { bookingRoutes } from '../../src/types/bookings';
import { childRoutes } from '../../src/types/children';
import { noteRoutes } from '../../src/types/notes';
import { useSchool } from '../../test/support/useSchool';

const school = await useSchool();

const statusOf = async (as, route, id) => (await school.send(as, route, { params: { id } })).status;
const countOf = async (as, route) => (await school.call(as, route)).items.length;

test('a booking opens the child to its therapist, and cancelling closes it', async () => {
  const [family, therapist] = [await school.family(), await school.therapist()];
  expect(await statusOf(therapist, childRoutes.child, family.child.id)).toBe(404);

  const { id } = await school.booking(family, therapist);
  const sibling = await school.child(family);
  expect(await statusOf(therapist, childRoutes.child, family.child.id)).toBe(200);
  expect(await statusOf(therapist, childRoutes.child, sibling.id)).toBe(404);
  expect(await countOf(therapist, childRoutes.children)).toBe(1);

  await school.call(family, bookingRoutes.cancelBooking, { params: { id } });
  expect(await statusOf(therapist, noteRoutes.progress, family.child.id)).toBe(404);
  expect(await countOf(therapist, childRoutes.children)).toBe(0);
});

test('after 90 days therapists keep only the notes that they wrote', async () => {
  const family = await school.family();
  const [first, second] = [await school.therapist(), await school.therapist()];
  const theirs = await school.booking(family, second, { startAt: '2027-03-02T09:00:00Z' });
  const own = await school.booking(family, first, { startAt: '2027-03-03T09:00:00Z' });
  school.clock.set(own.endAt);
  await school.note(second, theirs);
  await school.note(first, own);

  school.clock.advance(90 * DAY - 1);
  expect(await statusOf(first, noteRoutes.progress, family.child.id)).toBe(200);
  expect(await statusOf(first, noteRoutes.note, theirs.id)).toBe(200);
  expect(await statusOf(first, bookingRoutes.booking, theirs.id)).toBe(404);

  school.clock.advance(1);
  expect(await statusOf(first, childRoutes.child, family.child.id)).toBe(404);
  expect(await statusOf(first, noteRoutes.progress, family.child.id)).toBe(404);
  expect(await statusOf(first, noteRoutes.note, theirs.id)).toBe(404);
  expect(await statusOf(first, noteRoutes.note, own.id)).toBe(200);
  expect(await countOf(first, bookingRoutes.clients)).toBe(0);
  await expect(school.note(first, own)).rejects.toThrow(/422.*90 days/);
});

test("lists hold nothing of other people's", async () => {
  await school.booking(await school.family(), await school.therapist());
  for (const stranger of [await school.parent(), await school.therapist()]) {
    expect(await countOf(stranger, childRoutes.children)).toBe(0);
    expect(await countOf(stranger, bookingRoutes.bookings)).toBe(0);
  }
});
