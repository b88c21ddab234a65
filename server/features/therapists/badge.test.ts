import { expect, test } from 'vitest';
import { accountRoutes } from '../../../src/types/accounts';
import { notificationRoutes } from '../../../src/types/notifications';
import { therapistRoutes } from '../../../src/types/therapists';
import { sampleProfile } from '../../../test/support/builders';
import { at, kindsOf } from '../../../test/support/sessions';
import { useSchool } from '../../../test/support/useSchool';

const school = await useSchool();
const admin = await school.admin();
const review = ({ user }, body) =>
  school.send(admin, therapistRoutes.reviewTherapist, { ...at(user), body });
const profileOf = (therapist) => school.call(therapist, therapistRoutes.myProfile);
const staffNews = async ({ user }) =>
  (await school.call(admin, notificationRoutes.notifications)).items
    .filter(({ therapist }) => therapist?.id === user.id)
    .map(({ kind }) => kind);

async function verified() {
  const therapist = await school.therapist();
  await review(therapist, { verified: true });
  return therapist;
}

test.each(['rejected', 'suspended'])('the badge does not survive being %s', async (status) => {
  const therapist = await verified();
  await review(therapist, { status, reason: 'Lapsed' });
  expect((await review(therapist, { verified: true })).status).toBe(422);
  expect((await review(therapist, { status: 'approved' })).body.verified).toBe(false);
  expect(await kindsOf(school, therapist)).toEqual([
    'therapist_approved',
    `therapist_${status}`,
    'badge_given',
  ]);
});

test('a new name takes the badge, tells staff, and makes an open review stale', async () => {
  const therapist = await verified();
  const rename = (displayName) =>
    school.call(therapist, accountRoutes.changeName, { body: { displayName } });
  await rename(therapist.user.displayName);
  const before = await profileOf(therapist);
  expect(before.verified).toBe(true);

  await rename('Someone Else');
  expect((await profileOf(therapist)).verified).toBe(false);
  expect(await staffNews(therapist)).toEqual(['badge_needs_check']);
  expect((await review(therapist, { verified: true, baseRevision: before.revision })).status).toBe(
    409,
  );
});

test('staff are told of an application once, and again after a rejection', async () => {
  const applicant = await school.applicant();
  const save = () =>
    school.call(applicant, therapistRoutes.saveProfile, {
      body: { ...sampleProfile, bio: 'More' },
    });
  await save();
  expect(await staffNews(applicant)).toEqual(['therapist_applied']);

  await review(applicant, { status: 'rejected', reason: 'No registration' });
  await save();
  expect(await staffNews(applicant)).toEqual(['therapist_applied', 'therapist_applied']);
});
