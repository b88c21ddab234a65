import { expect, test } from 'vitest';
import { availabilityRoutes } from '../../../src/types/availability';
import { bookingRoutes } from '../../../src/types/bookings';
import { childRoutes } from '../../../src/types/children';
import { therapistRoutes as routes } from '../../../src/types/therapists';
import { sampleProfile } from '../../../test/support/builders';
import { useSchool } from '../../../test/support/useSchool';
import { walkPages } from '../../../test/support/walkPages';

const school = await useSchool();
const parent = await school.parent();

const search = async (query = {}) =>
  (await school.call(parent, routes.findTherapists, { query })).items.map((item) => item.userId);

test('a therapist is hidden and cannot be booked until approved', async () => {
  const applicant = await school.applicant();
  const params = { id: applicant.user.id };
  expect(await search()).not.toContain(params.id);
  expect((await school.send(parent, routes.therapist, { params })).status).toBe(404);
  expect((await school.send(parent, availabilityRoutes.slots, { params })).status).toBe(404);
  await expect(
    school.booking(await school.family(), applicant, { startAt: '2027-03-03T09:00:00Z' }),
  ).rejects.toThrow('404');

  await school.review(applicant, 'approved');
  expect(await search()).toContain(params.id);
  const { body } = await school.send(parent, routes.therapist, { params });
  expect(body).toEqual({
    ...sampleProfile,
    userId: params.id,
    photoUrl: null,
    revision: 3,
    displayName: 'Maya Therapist',
    status: 'approved',
    timezone: 'UTC',
    verified: false,
  });
});

test('both filters must match', async () => {
  const add = async (therapyTypes, supportAreas) =>
    (await school.therapist({ profile: { therapyTypes, supportAreas } })).user.id;
  const both = await add(['speech', 'play'], ['healthcare']);
  const playOnly = await add(['play'], []);
  expect((await search({ therapyType: 'play' })).sort()).toEqual([both, playOnly].sort());
  expect(await search({ therapyType: 'play', supportArea: 'healthcare' })).toEqual([both]);
  expect(await search({ therapyType: '', supportArea: 'healthcare' })).toEqual([both]);
  expect(await search({ therapyType: 'behavioral', supportArea: 'healthcare' })).toEqual([]);
});

test('pages hold everyone once, by name, and for an admin pending first', async () => {
  for (const displayName of ['Zed', 'amal', 'Bo', 'Bo', 'Bo']) {
    await school.therapist({ displayName, profile: { therapyTypes: ['music_dance'] } });
  }
  await school.applicant({ displayName: 'Zz Pending' });
  const listed = await walkPages(school, parent, routes.findTherapists, {
    therapyType: 'music_dance',
  });
  expect(listed.map((item) => item.displayName)).toEqual(['amal', 'Bo', 'Bo', 'Bo', 'Zed']);

  const admin = await school.admin();
  const all = await walkPages(school, admin, routes.allTherapists);
  expect(all).toEqual((await school.call(admin, routes.allTherapists)).items);
  expect(all[0].displayName).toBe('Zz Pending');
});

test('a profile keeps its text as typed, and cannot approve itself', async () => {
  const applicant = await school.applicant();
  const typed = { qualifications: ['MSc, "Hons" {2019} \\', 'NULL'], languages: ['日本語'] };
  const { body } = await school.send(applicant, routes.saveProfile, {
    body: { ...sampleProfile, ...typed, status: 'approved' },
  });
  expect(body).toMatchObject({ ...typed, status: 'pending' });
});

test('a rejection needs a reason, and editing the profile applies again', async () => {
  const applicant = await school.applicant();
  await expect(school.review(applicant, 'rejected')).rejects.toThrow(/422.*"reason"/);
  await school.review(applicant, 'rejected', 'Please add your registration.');
  expect(await school.call(applicant, routes.myProfile)).toMatchObject({
    status: 'rejected',
    statusReason: 'Please add your registration.',
  });
  expect(await school.call(applicant, routes.saveProfile, { body: sampleProfile })).toMatchObject({
    status: 'pending',
    statusReason: null,
  });
});

test('rejecting an approved therapist cancels coming sessions and ends access at once', async () => {
  const [family, therapist] = [await school.family(), await school.therapist()];
  const past = await school.booking(family, therapist);
  await school.booking(family, therapist, { startAt: '2027-03-02T15:00:00Z' });
  school.clock.set(past.endAt);
  const token = await school.tokenOf(therapist);

  await school.review(therapist, 'rejected', 'Registration has lapsed.');
  const { items } = await school.call(family, bookingRoutes.bookings);
  expect(items.map((item) => item.status)).toEqual(['no_show', 'cancelled']);
  expect(
    (await school.send(token, childRoutes.child, { params: { id: family.child.id } })).status,
  ).toBe(403);
});
