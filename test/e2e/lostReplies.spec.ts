import { randomUUID } from 'node:crypto';
import { availabilityRoutes } from '../../src/types/availability';
import { bookingRoutes } from '../../src/types/bookings';
import { childRoutes } from '../../src/types/children';
import { fileRoutes } from '../../src/types/files';
import { therapistRoutes } from '../../src/types/therapists';
import { everyDay, sampleProfile } from '../support/builders';
import { pdf } from '../support/sampleFiles';
import { at, startingSession } from '../support/sessions';
import { expect, test } from './support/fixtures';
import { button, fill } from './support/steps';

const type = (fields) => (page) => fill(page, fields);
const tap = (name) => (page) => button(page, name).click();
const pick = (role, name) => (page) => page.getByRole(role, { name }).click();

/** Each form, with what is typed into it and what another device changes while it is open. */
const forms = {
  'a child': ({ school, family }) => ({
    who: family,
    path: `/children/${family.child.id}`,
    steps: [type({ "Child's name": 'Ariel' })],
    save: 'Save',
    elsewhere: () =>
      school.call(family, childRoutes.editChild, {
        ...at(family.child),
        body: { notes: 'Likes trains.' },
      }),
    read: () => school.call(family, childRoutes.child, at(family.child)),
    both: { name: 'Ariel', notes: 'Likes trains.', revision: 3 },
  }),
  'weekly hours': ({ school, therapist }) => ({
    who: therapist,
    path: '/hours',
    steps: [type({ 'Monday from': '10am' })],
    save: 'Save hours',
    elsewhere: () =>
      school.call(therapist, availabilityRoutes.saveAvailability, {
        body: { blocks: everyDay().slice(0, 2) },
      }),
    read: () => school.call(therapist, availabilityRoutes.myAvailability),
    both: { items: [{ startMinute: 540 }, { startMinute: 600 }], revision: 4 },
  }),
  "a therapist's profile": ({ school, therapist }) => ({
    who: therapist,
    path: '/profile',
    steps: [type({ 'About you': 'New words.' })],
    save: 'Save profile',
    elsewhere: () =>
      school.call(therapist, therapistRoutes.saveProfile, {
        body: { ...sampleProfile, sessionMinutes: 30 },
      }),
    read: () => school.call(therapist, therapistRoutes.myProfile),
    both: { bio: 'New words.', sessionMinutes: 30, revision: 5 },
  }),
  'a new goal': ({ school, family, therapist }) => ({
    who: therapist,
    path: `/clients/${family.child.id}`,
    steps: [tap('Add a goal'), type({ Goal: 'Whistle' })],
    save: 'Save goal',
    elsewhere: () =>
      school.call(family, childRoutes.addGoal, {
        ...at(family.child),
        body: { id: randomUUID(), title: 'Wave' },
      }),
    read: () => school.call(family, childRoutes.child, at(family.child)),
    both: { goals: [{}, {}, { title: 'Wave' }, { title: 'Whistle' }], revision: 3 },
  }),
  "a file's sharing": async ({ school, family, therapist }) => {
    const other = await school.therapist({ displayName: 'Noor Other' });
    await school.booking(family, other);
    const params = { id: family.child.id, fileId: randomUUID() };
    const file = await school.call(family, fileRoutes.uploadFile, {
      params,
      query: { name: 'a.pdf' },
      body: pdf(),
    });
    return {
      who: family,
      path: `/children/${family.child.id}/files`,
      steps: [tap('Share: a.pdf'), pick('checkbox', 'Noor Other')],
      save: 'Save',
      elsewhere: () =>
        school.call(family, fileRoutes.shareFile, {
          ...at(file),
          body: { sharedWith: [therapist.user.id] },
        }),
      read: () => school.call(family, fileRoutes.file, at(file)),
      both: { sharedWith: [other.user.id, therapist.user.id].sort(), revision: 3 },
    };
  },
  'an outcome': ({ school, therapist, session }) => ({
    who: therapist,
    path: `/sessions/${session.id}`,
    steps: [tap('Record another outcome'), pick('radio', 'School closed')],
    save: 'Save',
    read: () => school.call(therapist, bookingRoutes.booking, at(session)),
    both: { outcome: 'school_closed', revision: 2 },
  }),
};

for (const [name, describeForm] of Object.entries(forms)) {
  test(`${name} is saved once, through a double tap and a lost reply`, async ({
    school,
    openDevice,
  }) => {
    const { who, path, steps, save, elsewhere, read, both } = await describeForm({
      school,
      ...(await startingSession(school)),
    });
    const page = await openDevice(who);
    await page.goto(path);
    for (const step of steps) await step(page);
    await elsewhere?.();

    let lost = false;
    let tapped;
    const bothTaps = new Promise((resolve) => (tapped = resolve));
    await page.route('**/api/**', async (route) => {
      if (lost || route.request().method() === 'GET') return route.fallback();
      // Held, so that on a slow machine too the second tap comes while the first is under way.
      await bothTaps;
      const response = await route.fetch();
      if (!response.ok()) return route.fulfill({ response });
      lost = true;
      return route.abort();
    });
    await button(page, save).dblclick();
    tapped();
    const doubt = page.getByText(/this may not be saved/);
    await expect(doubt).toBeVisible();
    expect(await read()).toMatchObject(both);

    await button(page, save).click();
    const saved = /(Profile|Goal) saved\.|Your hours are saved|^Recorded:|^Shared with.*Noor/;
    await expect(page.getByText(saved).first()).toBeVisible();
    await expect(doubt).toHaveCount(0);
    expect(await read()).toMatchObject(both);
  });
}
