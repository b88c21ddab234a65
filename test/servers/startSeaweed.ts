import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Bucket } from '../../server/providers/storage/Bucket';
import { findProgram } from './findProgram';
import { freePort } from './freePort';
import { createBucket, type Store } from './newBucket';
import { startProgram } from './startProgram';

const PARTS = ['master', 'volume', 'filer', 's3'];
const PORT_FLAGS = PARTS.flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);

// Twice, since a second bucket gets no volume in the store's first 15 seconds or so.
async function takesWrites(store: Store): Promise<void> {
  for (const key of ['first', 'second']) {
    const bucket = new Bucket(await createBucket(store));
    await bucket.put(key, Buffer.alloc(4096), 4096).finally(() => bucket.client.destroy());
  }
}

/** An S3 store of its own, on free loopback ports and in a temporary folder. */
export async function startSeaweed(): Promise<{ store: Store; close(): Promise<void> }> {
  const weed = findProgram(
    ['weed'],
    'Install SeaweedFS with `micromamba create -p FOLDER -c conda-forge seaweedfs`, and add FOLDER/bin to the PATH.',
  );
  const folder = await mkdtemp(join(tmpdir(), 'okt-seaweed-'));
  const [accessKey, secretKey] = ['school', randomUUID()];
  const identity = { name: 'school', credentials: [{ accessKey, secretKey }], actions: ['Admin'] };
  await writeFile(join(folder, 's3.json'), JSON.stringify({ identities: [identity] }));

  const unique = new Set<number>();
  while (unique.size < PORT_FLAGS.length) unique.add(await freePort());
  const ports = Object.fromEntries([...unique].map((port, index) => [PORT_FLAGS[index], port]));
  const flags = Object.entries({
    ...ports,
    dir: folder,
    ip: '127.0.0.1',
    'ip.bind': '127.0.0.1',
    'master.telemetry': false,
    'master.peers': 'none',
    // Each bucket takes a volume.
    'volume.max': 500,
    'volume.minFreeSpace': '200MiB',
    'filer.localSocket': join(folder, 'filer.sock'),
    s3: true,
    's3.config': join(folder, 's3.json'),
    's3.localSocket': join(folder, 's3.sock'),
    's3.port.iceberg': 0,
  }).map(([name, value]) => `-${name}=${value}`);

  const store = {
    endpoint: `http://127.0.0.1:${ports['s3.port']}`,
    region: 'us-east-1',
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
  };
  const env = { HOME: folder, TMPDIR: folder, WEED_MASTER_VOLUME_GROWTH_COPY_1: '1' };
  const kill = await startProgram([weed, 'server', ...flags], { cwd: folder, env }, () =>
    takesWrites(store),
  );
  // No flag moves these into the folder.
  const sockets = PARTS.map(
    (part) => `/tmp/seaweedfs-${part}-grpc-${ports[`${part}.port.grpc`]}.sock`,
  );

  async function close(): Promise<void> {
    await kill();
    for (const path of [folder, ...sockets]) await rm(path, { recursive: true, force: true });
  }
  return { store, close };
}
