import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { HOUR } from '../../../src/rules/time';
import { bookingRoutes } from '../../../src/types/bookings';
import { childRoutes } from '../../../src/types/children';
import { deletionRoutes } from '../../../src/types/deletion';
import { fileRoutes } from '../../../src/types/files';
import { noteRoutes } from '../../../src/types/notes';
import { staffRoutes } from '../../../src/types/staff';
import { pdf } from '../../../test/support/sampleFiles';
import { at, kindsOf, startingSession } from '../../../test/support/sessions';
import { useSchool } from '../../../test/support/useSchool';
import { children } from '../../tables/children';

const dataDir = await mkdtemp(join(tmpdir(), 'okt-child-deletion-test-'));
const school = await useSchool({ settings: { dataDir } });
afterAll(() => rm(dataDir, { recursive: true }));
const { call, send } = school;
const admin = await school.admin();
const statusOf = async (...request) => (await send(...request)).status;
const queue = async (search) =>
  (await call(admin, deletionRoutes.childDeletions, { query: { search } })).items;

/** A child with a note, a shared file and a coming session, whose parent has just deleted them. */
async function deletedChild() {
  const { family, therapist, session } = await startingSession(school);
  await school.note(therapist, session);
  const coming = await school.booking(family, therapist);
  const upload = {
    params: { id: family.child.id, fileId: randomUUID() },
    query: { name: 'a.pdf' },
    body: pdf(),
  };
  const file = await call(family, fileRoutes.uploadFile, upload);
  await call(family, fileRoutes.shareFile, {
    ...at(file),
    body: { sharedWith: [therapist.user.id] },
  });
  for (let count = 0; count < 2; count++)
    await call(family, childRoutes.deleteChild, at(family.child));
  return { family, therapist, session, coming, file };
}

test('a child who has had no session is erased at once, and the therapist sees a cancellation', async () => {
  const [family, therapist] = [await school.family(), await school.therapist()];
  await school.booking(family, therapist, { startAt: '2027-03-02T09:00:00Z' });
  school.clock.advance(2 * HOUR);
  await call(family, childRoutes.deleteChild, at(family.child));

  expect(await school.db.$count(children, eq(children.id, family.child.id))).toBe(0);
  expect((await call(therapist, bookingRoutes.bookings)).items).toMatchObject([
    { status: 'cancelled', childId: null, childName: null },
  ]);
});

test('a child who has had a session leaves the apps at once, and waits for staff', async () => {
  const { family, therapist, session, coming, file } = await deletedChild();

  expect((await call(family, childRoutes.children)).items).toEqual([]);
  expect((await call(family, bookingRoutes.bookings)).items).toEqual([]);
  for (const who of [family, therapist]) {
    expect(await statusOf(who, noteRoutes.progress, at(family.child))).toBe(404);
    expect(await statusOf(who, fileRoutes.fileContent, at(file))).toBe(404);
  }
  expect([
    await statusOf(family, noteRoutes.note, at(session)),
    await statusOf(therapist, noteRoutes.note, at(session)),
  ]).toEqual([404, 200]);
  expect((await call(therapist, bookingRoutes.booking, at(coming))).status).toBe('cancelled');

  expect(await queue(family.user.email)).toMatchObject([
    { id: family.child.id, name: 'Ari', deletionRequestedAt: session.startAt },
  ]);
  expect(await call(admin, staffRoutes.overview)).toMatchObject({
    deletions: 1,
    firstDeletionRequestedAt: session.startAt,
  });
  expect(await kindsOf(school, admin)).toEqual(['deletion_requested']);
});

test('the family can undo it, and staff can then no longer complete it', async () => {
  const { family, session, file } = await deletedChild();
  expect((await call(family, deletionRoutes.myChildDeletions)).items).toMatchObject([
    { id: family.child.id },
  ]);
  await call(family, deletionRoutes.undoChildDeletion, at(family.child));

  expect(await statusOf(admin, deletionRoutes.completeChildDeletion, at(family.child))).toBe(404);
  expect([
    await statusOf(family, noteRoutes.note, at(session)),
    await statusOf(family, fileRoutes.fileContent, at(file)),
  ]).toEqual([200, 200]);
  expect(await queue(family.user.email)).toEqual([]);
});

test("once it is completed, the therapist's device is told which drafts to wipe, even if suspended", async () => {
  const { family, therapist, session, coming } = await deletedChild();
  await school.review(therapist, 'suspended');
  const ids = [session.id, coming.id];
  const erased = async () =>
    (await call(therapist, deletionRoutes.findErased, { body: { ids } })).ids;
  expect(await erased()).toEqual([]);

  await call(admin, deletionRoutes.completeChildDeletion, at(family.child));
  expect(await erased()).toEqual(ids);
  expect(await statusOf(family, deletionRoutes.undoChildDeletion, at(family.child))).toBe(404);
});

test('an upload that was cancelled is not kept, whether it came before or comes after', async () => {
  const family = await school.family();
  const [early, late] = [randomUUID(), randomUUID()].map((fileId) => ({
    params: { id: family.child.id, fileId },
  }));
  const upload = (target) =>
    statusOf(family, fileRoutes.uploadFile, { ...target, query: { name: 'a.pdf' }, body: pdf() });
  await upload(early);
  for (const target of [early, late]) await call(family, fileRoutes.cancelUpload, target);

  expect(await upload(late)).toBe(409);
  expect((await call(family, fileRoutes.files, at(family.child))).items).toEqual([]);
});
