import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { checkFile, checkPhoto, downloadName } from '../../../../src/rules/files';
import { fileRoutes, photoRoutes } from '../../../../src/types/files';
import * as sample from '../../../../test/support/sampleFiles';
import { useSchool } from '../../../../test/support/useSchool';

const dataDir = await mkdtemp(join(tmpdir(), 'okt-formats-test-'));
const school = await useSchool({ settings: { dataDir } });
let family;

beforeEach(async () => {
  family = await school.family();
});
afterAll(() => rm(dataDir, { recursive: true }));

async function upload(body) {
  const params = { id: family.child.id, fileId: randomUUID() };
  const reply = await school.send(family, fileRoutes.uploadFile, {
    params,
    query: { name: 'File' },
    body,
  });
  if (reply.status !== 201) return { status: reply.status, message: reply.body.message };
  const bytes = await school.call(family, fileRoutes.fileContent, {
    params: { id: params.fileId },
  });
  expect(bytes.length).toBe(reply.body.sizeBytes);
  return { status: 201, ...reply.body, bytes };
}

const refusal = (status, words) => ({ status, message: expect.stringContaining(words) });
const joined = (...parts) => Buffer.concat(parts.map((part) => Buffer.from(part)));

/** Its size, and which corners are dark in the blue channel, which red and black both are. */
async function looks(bytes) {
  const { data, info } = await sharp(bytes)
    .extractChannel('blue')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const corners = {
    topLeft: 0,
    topRight: width - 1,
    bottomLeft: data.length - width,
    bottomRight: data.length - 1,
  };
  return [width, height, ...Object.keys(corners).filter((name) => data[corners[name]] < 50)];
}

describe('a PDF', () => {
  test.each([
    ['a blank line', '\r\n'],
    ["a web server's warning", '<br /><b>Notice</b>: Undefined index\n'],
    ['1,023 spaces', ' '.repeat(1023)],
  ])('is kept as it is after %s', async (_, start) => {
    const bytes = joined(start, sample.pdf());
    expect(await upload(bytes)).toMatchObject({ mime: 'application/pdf', bytes });
  });

  test('is refused where readers would not find its header or its end', async () => {
    expect((await upload(joined(' '.repeat(1024), sample.pdf()))).status).toBe(415);
    expect((await upload(sample.zip('a.pdf', sample.pdf().toString()))).status).toBe(415);
    expect((await upload(joined('\n', sample.pdf().subarray(0, -50)))).status).toBe(422);
  });
});

describe.each([false, true])('a JPEG, progressive: %s', (progressive) => {
  const make = async () =>
    sharp(await sample.jpeg(6))
      .keepExif()
      .jpeg({ progressive })
      .toBuffer();

  test.each([1, 2])('is whole without %i of the bytes of its end marker', async (lacking) => {
    const whole = await make();
    const file = await upload(whole.subarray(0, -lacking));
    expect(file).toEqual(expect.objectContaining({ bytes: (await upload(whole)).bytes }));
  });

  test('is refused when cut within a scan or between two', async () => {
    const whole = await make();
    const scan = Buffer.of(0xff, 0xda);
    const lastScan = whole.lastIndexOf(scan);
    const lastTable = whole.lastIndexOf(Buffer.of(0xff, 0xc4));
    for (const end of [whole.indexOf(scan) + 20, lastTable, lastScan, lastScan + 5, -4]) {
      expect(await upload(whole.subarray(0, end))).toEqual(refusal(422, 'damaged'));
    }
  });
});

describe.each(['avif', 'tiff'])('a picture in %s', (format) => {
  const make = async () =>
    sharp(await sample.jpeg(6))
      .keepMetadata()
      .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${sample.LOCATION}</x:xmpmeta>`)
      .toFormat(format)
      .toBuffer();

  test('becomes an upright JPEG with no location', async () => {
    const original = await make();
    expect(original.includes(sample.LOCATION)).toBe(true);
    const file = await upload(original);
    expect(file).toMatchObject({ kind: 'photo', mime: 'image/jpeg' });
    expect(await looks(file.bytes)).toEqual([60, 40, 'topLeft']);
    const { exif, xmp } = await sharp(file.bytes).metadata();
    expect([exif, xmp]).toEqual([undefined, undefined]);
  });

  test('can be a profile photo', async () => {
    const params = { id: family.child.id };
    await school.call(family, photoRoutes.saveChildPhoto, { params, body: await make() });
    const portrait = await school.call(family, photoRoutes.childPhoto, { params });
    expect(await looks(portrait)).toEqual([512, 512, 'topLeft']);
  });

  test('is refused when cut', async () => {
    const whole = await sharp(await sample.png())
      .toFormat(format)
      .toBuffer();
    expect(await upload(whole.subarray(0, -20))).toEqual(refusal(422, 'damaged'));
  });
});

describe('an AVIF', () => {
  async function branded(brand) {
    const bytes = await sharp(await sample.png())
      .avif()
      .toBuffer();
    return bytes.fill(brand, 8, 12);
  }

  test('is read under the brand that it shares with HEIC', async () => {
    expect(await looks((await upload(await branded('mif1'))).bytes)).toEqual([60, 40, 'topLeft']);
  });

  test('is refused with the cause when it moves or is too large', async () => {
    expect(await upload(await branded('avis'))).toEqual(refusal(415, 'moves'));
    const large = await sample.plain(5100, 5000).avif({ effort: 0 }).toBuffer();
    expect(await upload(large)).toEqual(refusal(413, '25 megapixels'));
  });
});

test("a HEIC keeps its pixels and their colours, whatever follows the file's end", async () => {
  const { bytes } = await upload(joined(sample.heic(2, 1), 'Notes that a phone added'));
  expect(await looks(bytes)).toEqual([1024, 512, 'topLeft']);
  expect((await sharp(bytes).raw().toBuffer())[0]).toBeGreaterThan(200);
});

describe('a TIFF', () => {
  const [ROLE, BITS, COMPRESSION, ORIENTATION, LINES_AN_INCH] = [254, 258, 259, 274, 283];
  const threePages = sample.tiff(
    { shade: 100 },
    { tags: { [ROLE]: 1 } },
    { shade: 150, tags: { [ORIENTATION]: 6 } },
    { shade: 200 },
  );

  test('of several pages becomes a PDF of them all, in order and upright', async () => {
    const file = await upload(threePages);
    expect(file).toMatchObject({ kind: 'document', mime: 'application/pdf' });
    const text = file.bytes.toString('latin1');
    const pages = [...text.matchAll(/stream\n(\xff\xd8.*?)\nendstream/gs)].map(([, page]) =>
      Buffer.from(page, 'latin1'),
    );
    expect(text).toContain('/Count 3');
    expect(await Promise.all(pages.map(looks))).toEqual([
      [64, 40, 'topLeft'],
      [40, 64, 'topRight'],
      [64, 40, 'topLeft'],
    ]);
    const shadeOf = async (page) => (await sharp(page).raw().toBuffer()).at(-1);
    expect(await Promise.all(pages.map(shadeOf))).toEqual([100, 150, 200]);
  });

  test('of several pages is no profile photo', async () => {
    const input = { params: { id: family.child.id }, body: threePages };
    const { status, body } = await school.send(family, photoRoutes.saveChildPhoto, input);
    expect({ status, message: body.message }).toEqual(refusal(415, '3 pages'));
  });

  test('of one page and its preview stays a picture', async () => {
    const file = await upload(sample.tiff({ tags: { [ROLE]: 1, [ORIENTATION]: 3 } }, {}));
    expect([file.kind, await looks(file.bytes)]).toEqual(['photo', [64, 40, 'topLeft']]);
  });

  test("from a fax keeps its sharp lines and the paper's shape", async () => {
    const file = await upload(sample.tiff({ tags: { [BITS]: 1, [LINES_AN_INCH]: 100 } }));
    expect([file.mime, await looks(file.bytes)]).toEqual(['image/png', [64, 80, 'topLeft']]);
  });

  test('is read in its 64-bit form', async () => {
    const big = await sharp(await sample.png())
      .tiff({ bigtiff: true })
      .toBuffer();
    expect(await looks((await upload(big)).bytes)).toEqual([60, 40, 'topLeft']);
  });

  test.each([
    ['is cut within its last page', threePages.subarray(0, -100), 422, 'damaged'],
    ['is cut between pages', threePages.subarray(0, sample.tiff({}).length), 422, 'damaged'],
    ['has 101 pages', sample.tiff(...Array(101).fill({})), 413, '100 pages'],
    ['has old-style JPEG', sample.tiff({ tags: { [COMPRESSION]: 6 } }), 415, 'compression'],
  ])('is refused whole when it %s', async (_, bytes, status, words) => {
    const stored = () => readdir(join(dataDir, 'files')).catch(() => []);
    const before = await stored();
    expect(await upload(bytes)).toEqual(refusal(status, words));
    expect(await stored()).toEqual(before);
  });
});

describe('a WebM', () => {
  test.each([
    ['webm', true, 'video/webm'],
    ['webm', false, 'video/webm'],
    ['matroska', true, 'video/x-matroska'],
  ])('loses every location as %s, recorded: %s', async (docType, recorded, mime) => {
    const notes = recorded ? '' : sample.LOCATION;
    const original = joined(sample.webm({ docType, recorded, clusters: 200 }), notes);
    const file = await upload(original);
    expect(file).toMatchObject({ kind: 'video', mime, sizeBytes: original.length });
    expect(file.bytes.toString('latin1')).not.toMatch(/12\.3456|LOCATION|gpx|codec 17/);
    const from = original.indexOf(sample.FRAME);
    const to = original.lastIndexOf('sound') + 5;
    expect(file.bytes.subarray(from, to).equals(original.subarray(from, to))).toBe(true);
    expect(file.bytes.toString('latin1')).toMatch(/codec 1.*codec 2/s);
    // What took the place of the locations is well formed.
    expect((await upload(file.bytes)).bytes.equals(file.bytes)).toBe(true);
  });

  test.each([true, false])('is refused when cut, recorded: %s', async (recorded) => {
    const whole = sample.webm({ recorded });
    for (const end of [whole.lastIndexOf(sample.FRAME), whole.indexOf('1f43b675', 0, 'hex')]) {
      expect(await upload(whole.subarray(0, end))).toEqual(refusal(422, 'damaged'));
    }
  });

  test('is refused with no picture', async () => {
    expect(await upload(sample.webm({ hasPicture: false }))).toEqual(refusal(415, 'a video'));
  });
});

test.each([
  ['WebM', sample.webm({ frameBytes: 7 }), 690],
  ['TIFF', sample.tiff({}, {}), 150],
])('a %s with a wrong byte never makes the server fail', async (_, whole, within) => {
  const wrongByte = fc.asyncProperty(fc.nat(within), fc.nat(255), async (position, value) => {
    const { status } = await upload(Buffer.from(whole).fill(value, position, position + 1));
    expect([201, 413, 415, 422]).toContain(status);
  });
  await fc.assert(wrongByte, { seed: 1, numRuns: 60 });
});

test('the app lets them through, and saves them under a name that opens', () => {
  const photos = [{ name: 'a.TIF' }, { name: 'a.tiff' }, { name: 'a', mime: 'image/avif' }];
  const videos = [{ name: 'a.webm' }, { name: 'a', mime: 'video/x-matroska;codecs=avc1,opus' }];
  for (const photo of photos) expect(checkPhoto(photo).allowed).toBe(true);
  for (const file of [...photos, ...videos]) expect(checkFile(file).allowed).toBe(true);
  for (const video of videos) expect(checkPhoto(video).allowed).toBe(false);
  expect(downloadName({ name: 'a.webm', mime: 'video/x-matroska' })).toBe('a.webm');
  expect(downloadName({ name: 'a.tif', mime: 'application/pdf' })).toBe('a.tif.pdf');
});
