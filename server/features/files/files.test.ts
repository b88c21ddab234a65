import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import contentDisposition from 'content-disposition';
import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, afterEach, beforeEach, describe, expect, test } from 'vitest';
import { t } from '../../../src/locales/messages';
import { checkFile, DOCX, MEGABYTE } from '../../../src/rules/files';
import { DAY } from '../../../src/rules/time';
import { childRoutes } from '../../../src/types/children';
import { deletionRoutes } from '../../../src/types/deletion';
import { fileRoutes, photoRoutes } from '../../../src/types/files';
import { therapistRoutes } from '../../../src/types/therapists';
import { newBucket } from '../../../test/servers/newBucket';
import * as sample from '../../../test/support/sampleFiles';
import { MONDAY_MORNING, startSchool } from '../../../test/support/school';
import { walkPages } from '../../../test/support/walkPages';
import { iso } from '../../platform/clock';
import { createStorage } from '../../providers/storage/createStorage';
import { users } from '../../tables/accounts';
import { blobs } from '../../tables/blobs';
import { files } from '../../tables/files';
import { blobReferences } from '../blobs/removeUnusedBlobs';
import { BLOB_HOLD } from '../blobs/withNewBlob';

const dataDir = await mkdtemp(join(tmpdir(), 'okt-files-test-'));
const s3 = await newBucket();
const bucket = s3 && createStorage({ s3 });
const folder = join(dataDir, s3 ? 'spool' : 'files');
const school = await startSchool({ settings: { dataDir, s3 } });
const origin = await school.listen();
const therapist = await school.therapist();
const WAIT = { timeout: 20_000 };
let family;

beforeEach(async () => {
  school.clock.set(MONDAY_MORNING);
  family = await school.family();
});
afterEach(async () => {
  const params = { id: family.child.id };
  await school.send(family, childRoutes.deleteChild, { params });
  await school.send(await school.admin(), deletionRoutes.completeChildDeletion, { params });
});
afterAll(async () => {
  school.app.server.closeAllConnections();
  await school.close();
  await rm(dataDir, { recursive: true });
});

const stored = async () => [
  ...(await readdir(folder).catch(() => [])),
  ...(bucket ? await bucket.list() : []),
];
const bearer = async (as) => ({ authorization: `Bearer ${await school.tokenOf(as)}` });
const address = (name = 'File', id = randomUUID()) =>
  `${origin}/api/children/${family.child.id}/files/${id}?name=${encodeURIComponent(name)}`;

async function upload(body, { name, id, type = 'application/octet-stream' } = {}) {
  const headers = { ...(await bearer(family)), 'content-type': type };
  const reply = await fetch(address(name, id), { method: 'PUT', headers, body });
  return { status: reply.status, ...(await reply.json()) };
}

async function download(url, as = family, headers = {}) {
  const reply = await fetch(origin + url, { headers: { ...(await bearer(as)), ...headers } });
  const bytes = Buffer.from(await reply.arrayBuffer());
  return { status: reply.status, headers: Object.fromEntries(reply.headers), bytes };
}

const openUpload = async (headers = {}) =>
  request(address(), {
    method: 'PUT',
    agent: false,
    headers: { ...(await bearer(family)), ...headers },
  });

const share = ({ id }, ...people) =>
  school.send(family, fileRoutes.shareFile, {
    params: { id },
    body: { sharedWith: people.map(({ user }) => user.id) },
  });

const list = (as, filters) =>
  walkPages(
    school,
    as,
    { ...fileRoutes.files, path: `/children/${family.child.id}/files` },
    filters,
  );

describe('uploading', () => {
  test.each(['Отчёт 100%.pdf', '評価 #2.pdf', ' Café "a+b" 🙂.pdf'])(
    'keeps the name %s',
    async (name) => {
      const { headers, bytes } = await download((await upload(sample.pdf(), { name })).url);
      expect(await list(family)).toMatchObject([{ name, sharedWith: [] }]);
      expect(contentDisposition.parse(headers['content-disposition'])).toMatchObject({
        type: 'attachment',
        parameters: { filename: name },
      });
      expect(headers['content-security-policy']).toContain('sandbox');
      expect(headers).toMatchObject({
        'x-content-type-options': 'nosniff',
        'cache-control': 'no-store',
      });
      expect(bytes).toEqual(sample.pdf());
    },
  );

  test.each([
    ['a.HEIC', 'image/heic', sample.heic, 'image/jpeg', 'a.HEIC.jpg'],
    ['b.HEIC', 'image/heic', sample.jpeg, 'image/jpeg', 'b.HEIC.jpg'],
    ['評価 #2.docx', 'application/octet-stream', sample.docx, DOCX, '評価 #2.docx'],
    ['c.doc', 'application/json', sample.doc, 'application/msword', 'c.doc'],
    ['d.html', 'text/plain', sample.png, 'image/png', 'd.html.png'],
    ['e.pdf', 'not a type', sample.pdf, 'application/pdf', 'e.pdf'],
  ])('goes by the bytes of %s, declared as %s', async (name, type, make, mime, savedAs) => {
    const file = await upload(await make(), { name, type });
    expect(file).toMatchObject({ status: 201, name, mime });
    const { headers, bytes } = await download(file.url);
    expect([headers['content-type'], bytes.length]).toEqual([mime, file.sizeBytes]);
    expect(contentDisposition.parse(headers['content-disposition']).parameters.filename).toBe(
      savedAs,
    );
  });

  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'turns orientation %i upright, with no location',
    async (turn) => {
      const original = await sample.jpeg(turn);
      expect((await sharp(original).metadata()).orientation).toBe(turn);
      const file = await upload(original);
      const picture = sharp((await download(file.url)).bytes);
      const { width, height, exif } = await picture.metadata();
      expect([width, height, exif]).toEqual([60, 40, undefined]);
      expect((await picture.raw().toBuffer())[0]).toBeGreaterThan(200);
    },
  );

  test('shrinks a 200-megapixel JPEG', { timeout: 60_000 }, async () => {
    const huge = await sample.plain(16_320, 12_240).jpeg({ optimiseCoding: false }).toBuffer();
    const file = await upload(huge);
    expect((await sharp((await download(file.url)).bytes).metadata()).width).toBe(5773);
    expect((await sharp((await download(file.thumbnailUrl)).bytes).metadata()).width).toBe(320);
  });

  test.each([
    ['isom', 'video/mp4'],
    ['qt  ', 'video/quicktime'],
  ])('wipes every location from the brand %s', async (brand, mime) => {
    const original = Buffer.concat([sample.video({ brand }), Buffer.from(sample.LOCATION)]);
    const file = await upload(original);
    expect(file).toMatchObject({ kind: 'video', mime, sizeBytes: original.length });
    const { bytes } = await download(file.url);
    expect(bytes.toString('latin1')).not.toMatch(/12\.3456|ISO6709|GPS/);
    expect(bytes.indexOf(sample.FRAME.repeat(100))).toBe(original.indexOf(sample.FRAME));
  });

  const cut = (make, bytes) => async () => (await make()).subarray(0, -bytes);
  test.each([
    ['a ZIP', sample.zip, 415, 'PDF, DOC or DOCX'],
    ['an SVG', () => '<svg xmlns="http://www.w3.org/2000/svg"/>', 415, 'JPEG'],
    ['nothing', () => '', 422, 'empty'],
    ['a cut JPEG', cut(sample.jpeg, 30), 422, 'damaged'],
    ['a cut HEIC', cut(() => sample.heic(2, 2), 20), 422, 'damaged'],
    ['a cut video', cut(sample.video, 200), 422, 'damaged'],
    ['a cut PDF', cut(sample.pdf, 50), 422, 'damaged'],
    ['a cut DOCX', cut(sample.docx, 30), 422, 'damaged'],
    ['a cut DOC', cut(sample.doc, 512), 422, 'damaged'],
    ['a PNG of 400 megapixels', () => sample.pngClaiming(20_000), 413, 'megapixels'],
    ['a HEIC of 67 megapixels', () => sample.heic(16, 16), 413, 'megapixels'],
    ['a PDF over 20 MB', () => sample.pdf(20 * MEGABYTE), 413, '20 MB'],
    ['a 150 MB video', () => sample.video({ frameBytes: 150 * MEGABYTE }), 413, '100 MB'],
  ])('refuses %s and keeps nothing', async (_, make, status, words) => {
    expect(await upload(await make())).toMatchObject({
      status,
      message: expect.stringContaining(words),
    });
    expect([await stored(), await list(family)]).toEqual([[], []]);
  });

  test('never fails on a video with a wrong byte', async () => {
    const wrongByte = fc.asyncProperty(fc.nat(450), fc.nat(255), async (position, value) => {
      const bytes = sample.video({ frameBytes: 7 }).fill(value, position, position + 1);
      expect([201, 415, 422]).toContain((await upload(bytes)).status);
    });
    await fc.assert(wrongByte, { seed: 1, numRuns: 30 });
  });

  test.each([
    [1, 201],
    [101, 413],
  ])('answers a chunked %i MB with %i', async (megabytes, status) => {
    const sending = await openUpload();
    sending.write(sample.video({ frameBytes: megabytes * MEGABYTE }));
    const [reply] = await once(sending.end(), 'response');
    expect(await json(reply)).toHaveProperty(status === 201 ? 'url' : 'message');
    expect(reply.statusCode).toBe(status);
  });

  test('keeps nothing of uploads that are cut off, and takes ten at once', async () => {
    const open = await Promise.all(Array.from({ length: 10 }, () => openUpload()));
    for (const sending of open) sending.on('error', () => {}).write(sample.pdf());
    await expect.poll(stored, WAIT).toHaveLength(10);
    await school.runJobs();
    expect(await stored()).toHaveLength(10);
    expect(await upload(sample.pdf())).toMatchObject({ status: 429 });
    for (const sending of open) sending.destroy();
    await expect.poll(stored, WAIT).toEqual([]);
    expect(await list(family)).toEqual([]);
  });

  test('stores a resent file once, for the owner alone', async () => {
    const send = (id) => upload(sample.pdf(), { id });
    const id = randomUUID();
    const [first, second] = await Promise.all([send(id), send(id)]);
    expect([second, await send(id)]).toEqual([first, first]);
    const [name, ...others] = await stored();
    expect(others).toEqual([]);
    if (s3) expect((await fetch(`${s3.endpoint}/${s3.bucket}/${name}`)).status).toBe(403);
    else expect((await stat(join(folder, name))).mode & 0o77).toBe(0);
  });

  test("stops at the family's total", async () => {
    for (let count = 0; count < 10; count++) await upload(sample.pdf());
    await school.db.update(files).set({ sizeBytes: 1024 * MEGABYTE });
    expect((await upload(sample.pdf())).message).toContain('10 GB');
  });

  test('the app can tell before sending', () => {
    expect(checkFile({ name: 'a.MOV', sizeBytes: 100 * MEGABYTE }).allowed).toBe(true);
    expect(t(checkFile({ name: 'a.MOV', sizeBytes: 100 * MEGABYTE + 1 }).reason)).toContain(
      '100 MB',
    );
    expect(t(checkFile({ name: 'a.zip' }).reason)).toContain('PDF');
    expect(checkFile({ name: 'Scan' }).allowed).toBe(true);
  });
});

test('a download honours Range', async () => {
  const { url, sizeBytes } = await upload(sample.pdf());
  const part = (range) => download(url, family, { range });
  expect(await part('bytes=1-3')).toMatchObject({
    status: 206,
    bytes: Buffer.from('PDF'),
    headers: { 'content-range': `bytes 1-3/${sizeBytes}` },
  });
  expect((await part('bytes=-6')).bytes.toString()).toBe('%%EOF\n');
  expect((await part(`bytes=${sizeBytes}-`)).status).toBe(416);
});

describe('sharing', () => {
  test('a therapist has a file only while it is shared', async () => {
    const { id: bookingId } = await school.booking(family, therapist);
    const [file] = [
      await upload(await sample.png()),
      await upload(sample.pdf()),
      await upload(sample.pdf()),
    ];
    const seen = async () => [
      (await download(file.url, therapist)).status,
      (await download(file.thumbnailUrl, therapist)).status,
      (await list(therapist)).length,
      (await list(family, { bookingId })).length,
    ];
    expect(await seen()).toEqual([404, 404, 0, 0]);
    await share(file, therapist);
    expect(await seen()).toEqual([200, 200, 1, 1]);
    await share(file);
    expect(await seen()).toEqual([404, 404, 0, 0]);
    expect(await list(family)).toHaveLength(3);
  });

  test("is only with the child's therapists, and lapses with their care", async () => {
    const file = await upload(sample.pdf());
    const listed = async () =>
      (await school.call(family, fileRoutes.childTherapists, { params: { id: family.child.id } }))
        .items;
    expect([(await share(file, therapist)).status, await listed()]).toEqual([422, []]);
    await school.booking(family, therapist);
    expect(await listed()).toMatchObject([{ userId: therapist.user.id, current: true }]);
    await share(file, therapist);
    school.clock.advance(100 * DAY);
    expect((await download(file.url, therapist)).status).toBe(404);
    expect(await listed()).toMatchObject([{ current: false }]);
  });
});

describe('stored bytes', () => {
  test('go with a file, a replaced photo and a child', async () => {
    const params = { id: family.child.id };
    const body = await sample.jpeg(6);
    const [file] = [await upload(body), await upload(sample.pdf())];
    await school.call(family, fileRoutes.deleteFile, { params: { id: file.id } });
    expect([(await download(file.url)).status, (await stored()).length]).toEqual([404, 1]);

    const first = await school.call(family, photoRoutes.saveChildPhoto, { params, body });
    await school.call(family, photoRoutes.saveChildPhoto, { params, body });
    const { photoUrl } = await school.call(family, childRoutes.child, { params });
    expect(photoUrl).not.toBe(first.photoUrl);
    expect(await sharp((await download(photoUrl)).bytes).metadata()).toMatchObject({
      width: 512,
      height: 512,
    });
    expect(await stored()).toHaveLength(2);
    await school.call(family, childRoutes.deleteChild, { params });
    expect(await stored()).toEqual([]);
  });

  test('go with an account, whose photo parents cannot see before approval', async () => {
    const applicant = await school.applicant();
    await school.call(applicant, photoRoutes.saveMyPhoto, { body: await sample.png() });
    const { photoUrl } = await school.call(applicant, therapistRoutes.myProfile);
    expect([
      (await download(photoUrl, applicant)).status,
      (await download(photoUrl)).status,
    ]).toEqual([200, 404]);
    await school.db.delete(users).where(eq(users.id, applicant.user.id));
    await school.runJobs();
    expect(await stored()).toEqual([]);
  });

  test('that a crash left go when their hold ends', async () => {
    await upload(sample.pdf());
    const [kept, id] = [await stored(), randomUUID()];
    await school.db.insert(blobs).values({ id, heldUntil: iso(MONDAY_MORNING + BLOB_HOLD) });
    await writeFile(join(folder, `${id}.part`), 'half');
    school.clock.advance(BLOB_HOLD);
    await school.runJobs();
    expect(await stored()).toEqual(kept);
  });

  test('are kept by every column that refers to them', async () => {
    const { rows } = await school.db.execute(
      sql`select 1 from pg_constraint where confrelid = 'stored_objects'::regclass`,
    );
    expect(blobReferences).toHaveLength(rows.length);
  });
});
