// Really transfers between a temporary folder and the test server, with each system's quirks.
import { jest } from '@jest/globals';
import { createReadStream, existsSync, mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import { readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { Platform } from 'react-native';

const PREFIX = 'ReactNativeBlobUtil-file://';

/** The phone's disk. It exists only while it holds something. */
export const DISK = join(tmpdir(), `phone-disk-${process.pid}`);
export const CACHE = join(DISK, 'cache');

export const transfers: { method: string; url: string; headers: object; cancelled: boolean }[] = [];

/** What the app gave to the system's viewer. */
export const handedOver: { path: string; bytes: Buffer }[] = [];

export const filesOnDisk = () =>
  existsSync(DISK)
    ? readdirSync(DISK, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => entry.name)
    : [];

export function writeToDisk(path: string, bytes: Uint8Array) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, bytes);
}

export const emptyDisk = () => rmSync(DISK, { recursive: true, force: true });

export function reset() {
  emptyDisk();
  transfers.length = handedOver.length = 0;
}

function uploadPath(body: string) {
  const path = body.slice(PREFIX.length);
  if (Platform.OS === 'ios') return decodeURIComponent(path.split(/[#?]/)[0]);
  if (!existsSync(path)) writeToDisk(path, Buffer.alloc(0));
  return path;
}

const fetchTo = (target?: string) => (method, url, headers, body?: string) => {
  const transfer = { method, url, headers, cancelled: false };
  transfers.push(transfer);
  const listeners: Record<string, (bytes: number) => void> = { sent() {}, received() {} };
  const outgoing = request(url, { method, headers, agent: false });

  const task = new Promise((resolve, reject) => {
    outgoing.on('error', reject).on('response', (incoming) => {
      buffer(incoming).then((bytes) => {
        // Like the real one, it saves and resolves whatever the status.
        if (target) writeToDisk(target, bytes);
        listeners.received(bytes.length);
        resolve({
          info: () => ({ status: incoming.statusCode, headers: incoming.headers }),
          json: () => JSON.parse(bytes.toString()),
        });
      }, reject);
    });
    if (!body) return outgoing.end();
    const path = uploadPath(body);
    if (!headers['Transfer-Encoding']) outgoing.setHeader('content-length', statSync(path).size);
    const source = createReadStream(path).on('error', reject);
    source.on('data', () => listeners.sent(source.bytesRead)).pipe(outgoing);
  });

  return Object.assign(task, {
    uploadProgress: (listener) => (listeners.sent = listener),
    progress: (listener) => (listeners.received = listener),
    cancel() {
      transfer.cancelled = true;
      outgoing.destroy(new Error('canceled'));
    },
  });
};

const handOver = async (path: string) => handedOver.push({ path, bytes: readFileSync(path) });

jest.doMock('react-native-blob-util', () => ({
  wrap: (path) => PREFIX + path,
  fetch: fetchTo(),
  config: ({ path }) => ({ fetch: fetchTo(path) }),
  fs: {
    dirs: { CacheDir: CACHE },
    exists: async (path) => existsSync(path),
    stat: async (path) => ({ size: statSync(path).size }),
    unlink: async (path) => rmSync(path, { recursive: true, force: true }),
  },
  ios: { presentPreview: handOver, presentOptionsMenu: handOver },
  android: { actionViewIntent: handOver, getSDCardApplicationDir: async () => join(DISK, 'sd') },
}));
