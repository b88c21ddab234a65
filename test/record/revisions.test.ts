import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { availabilityRoutes } from '../../src/types/availability';
import { bookingRoutes } from '../../src/types/bookings';
import { childRoutes } from '../../src/types/children';
import { fileRoutes } from '../../src/types/files';
import { noteRoutes } from '../../src/types/notes';
import { therapistRoutes } from '../../src/types/therapists';
import { ticketRoutes } from '../../src/types/tickets';
import { everyDay, sampleProfile } from '../support/builders';
import { pdf } from '../support/sampleFiles';
import { at, startingSession } from '../support/sessions';
import { useSchool } from '../support/useSchool';

const school = await useSchool();

/** Each gives who edits, how the record is read and saved, and two changes to it. */
const records = {
  async 'a note'({ therapist, session }) {
    await school.note(therapist, session);
    return [
      therapist,
      noteRoutes.note,
      noteRoutes.saveNote,
      at(session),
      { summary: 'One' },
      { summary: 'Two' },
    ];
  },
  'a child': ({ family }) => [
    family,
    childRoutes.child,
    childRoutes.editChild,
    at(family.child),
    { goals: [{ title: 'Wave' }] },
    { name: 'Ariel' },
  ],
  'weekly hours': ({ therapist }) => [
    therapist,
    availabilityRoutes.myAvailability,
    availabilityRoutes.saveAvailability,
    {},
    { blocks: everyDay(8, 12).reverse() },
    { blocks: [] },
  ],
  'a profile': ({ therapist }) => [
    therapist,
    therapistRoutes.myProfile,
    therapistRoutes.saveProfile,
    {},
    { ...sampleProfile, bio: 'One' },
    sampleProfile,
  ],
  'an outcome': ({ therapist, session }) => [
    therapist,
    bookingRoutes.booking,
    bookingRoutes.setOutcome,
    at(session),
    { outcome: 'school_closed' },
    { outcome: 'child_absent' },
  ],
  async 'a file'({ family, therapist }) {
    const params = { id: family.child.id, fileId: randomUUID() };
    const file = await school.call(family, fileRoutes.uploadFile, {
      params,
      query: { name: 'a.pdf' },
      body: pdf(),
    });
    return [
      family,
      fileRoutes.file,
      fileRoutes.shareFile,
      at(file),
      { sharedWith: [therapist.user.id] },
      { sharedWith: [] },
    ];
  },
  'a review': async ({ therapist }) => [
    await school.admin(),
    therapistRoutes.therapistForReview,
    therapistRoutes.reviewTherapist,
    at(therapist.user),
    { status: 'suspended', reason: 'Lapsed' },
    { status: 'approved' },
  ],
};

test.each(Object.keys(records))(
  '%s takes a change again, and none from an older copy',
  async (name) => {
    const [who, read, write, input, first, second] = await records[name](
      await startingSession(school),
    );
    const save = (change, baseRevision) =>
      school.send(who, write, { ...input, body: { ...change, baseRevision } });
    const { revision } = await school.call(who, read, input);

    const saved = await save(first, revision);
    expect(saved).toMatchObject({ status: 200, body: { revision: revision + 1 } });
    expect(await save(first, revision)).toEqual(saved);
    expect(await save(second, revision)).toMatchObject({ status: 409, body: { code: 'stale' } });
    expect(await school.call(who, read, input)).toEqual(saved.body);
    expect((await save(second, revision + 1)).status).toBe(200);
  },
);

test('of two first notes sent together, one is saved and the other is stale', async () => {
  const { therapist, session } = await startingSession(school);
  const save = (summary) =>
    school.send(therapist, noteRoutes.saveNote, {
      ...at(session),
      body: { summary, baseRevision: 0 },
    });
  const replies = await Promise.all([save('One'), save('Two')]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test("a goal that a note adds makes the parent's open form stale", async () => {
  const { family, therapist, session } = await startingSession(school);
  await school.note(therapist, session, { newGoals: [{ id: randomUUID(), title: 'Whistle' }] });
  const body = { goals: family.child.goals, baseRevision: family.child.revision };
  expect(
    (await school.send(family, childRoutes.editChild, { ...at(family.child), body })).status,
  ).toBe(409);
});

test('a ticket is not closed over a message that was not seen', async () => {
  const [parent, admin] = [await school.parent(), await school.admin()];
  const message = () => ({ id: randomUUID(), subject: 'Sound', body: 'We hear nothing.' });
  const seen = await school.call(parent, ticketRoutes.createTicket, { body: message() });
  const latest = await school.call(parent, ticketRoutes.replyToTicket, {
    ...at(seen),
    body: message(),
  });
  const close = async ({ revision }) =>
    (
      await school.send(admin, ticketRoutes.closeTicket, {
        ...at(seen),
        body: { baseRevision: revision },
      })
    ).status;
  expect([await close(seen), await close(latest), await close(latest)]).toEqual([409, 200, 200]);
});
