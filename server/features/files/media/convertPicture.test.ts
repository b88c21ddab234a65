import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { fileRoutes, photoRoutes } from '../../../../src/types/files';
import * as sample from '../../../../test/support/sampleFiles';
import { useSchool } from '../../../../test/support/useSchool';
import { ConversionQueue } from './ConversionQueue';

const school = await useSchool();

test('large photos take turns by account, and a small one passes them', async () => {
  const [busy, second, third] = [
    await school.family(),
    await school.family(),
    await school.family(),
  ];
  const upload = (family, body) =>
    school.call(family, fileRoutes.uploadFile, {
      params: { id: family.child.id, fileId: randomUUID() },
      query: { name: 'Photo' },
      body,
    });

  // The busy family's conversions start when the queue says, and are then held open.
  const started = [];
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const { run } = ConversionQueue.prototype;
  const queued = vi.spyOn(ConversionQueue.prototype, 'run');
  queued.mockImplementation(function (accountId, memory, work) {
    return run.call(this, accountId, memory, async () => {
      started.push(accountId);
      if (accountId === busy.user.id) await held;
      return work();
    });
  });
  const untilQueued = (count) =>
    expect.poll(() => queued.mock.calls, { timeout: 20_000 }).toHaveLength(count);

  const large = sample.heic(12, 8);
  const uploads = [upload(busy, large), upload(busy, large)];
  await untilQueued(2);
  const params = { id: second.child.id };
  uploads.push(school.call(second, photoRoutes.saveChildPhoto, { params, body: large }));
  await untilQueued(3);
  await upload(third, await sample.jpeg());
  release();
  await Promise.all(uploads);
  expect(started).toEqual([busy, third, second, busy].map(({ user }) => user.id));
});
