import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { MINUTE, SECOND } from '../../../src/rules/time';
import type { S3Settings } from './settings';
import type { ByteRange } from './Storage';

const CONNECT_LIMIT = 5 * SECOND;
const SILENCE_LIMIT = 20 * SECOND;
/** A download also falls silent whenever its reader pauses. */
const DOWNLOAD_PAUSE_LIMIT = 5 * MINUTE;

function connect(
  settings: S3Settings,
  limits: { socketTimeout: number; requestTimeout?: number },
): S3Client {
  const { endpoint, region, accessKeyId, secretAccessKey } = settings;
  // A download holds its connection for as long as its reader takes, so none may have to queue.
  const agent = { maxSockets: Infinity };
  return new S3Client({
    // With these four given, the library never asks a metadata service for anything.
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    forcePathStyle: true,
    maxAttempts: 2,
    // Many compatible stores do not know Amazon's newer checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    expectContinueHeader: false,
    requestHandler: {
      ...limits,
      connectionTimeout: CONNECT_LIMIT,
      throwOnRequestTimeout: true,
      httpAgent: agent,
      httpsAgent: agent,
    },
  });
}

/** The requests that the server makes of an S3-compatible store. */
export class Bucket {
  readonly client: S3Client;
  private readonly downloads: S3Client;
  private readonly name: string;

  constructor(settings: S3Settings, silenceLimit = SILENCE_LIMIT) {
    this.name = settings.bucket;
    this.client = connect(settings, { socketTimeout: silenceLimit });
    // `requestTimeout` ends with the reply's headers, and `socketTimeout` with its body.
    this.downloads = connect(settings, {
      requestTimeout: silenceLimit,
      socketTimeout: DOWNLOAD_PAUSE_LIMIT,
    });
  }

  async put(key: string, body: Uint8Array | Readable, size: number): Promise<void> {
    await this.client.send(
      new PutObjectCommand({ Bucket: this.name, Key: key, Body: body, ContentLength: size }),
    );
  }

  async putFile(key: string, path: string): Promise<void> {
    const { size } = await stat(path);
    const file = createReadStream(path);
    // The library pipes the file without listening for its errors.
    const unreadable = new Promise<never>((_, reject) => file.on('error', reject));
    await Promise.race([this.put(key, file, size), unreadable]).finally(() => file.destroy());
  }

  async get(key: string, range?: ByteRange): Promise<Readable | null> {
    const Range = range && `bytes=${range.start}-${range.end}`;
    try {
      const reply = await this.downloads.send(
        new GetObjectCommand({ Bucket: this.name, Key: key, Range }),
      );
      return reply.Body as Readable;
    } catch (error) {
      if (error instanceof NoSuchKey) return null;
      throw error;
    }
  }

  async remove(key: string): Promise<void> {
    await this.client.send(new DeleteObjectCommand({ Bucket: this.name, Key: key }));
  }

  async list(): Promise<string[]> {
    const keys: string[] = [];
    const pages = paginateListObjectsV2({ client: this.client }, { Bucket: this.name });
    for await (const { Contents = [] } of pages)
      keys.push(...Contents.flatMap(({ Key }) => Key ?? []));
    return keys;
  }
}
