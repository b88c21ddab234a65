import { CreateBucketCommand } from '@aws-sdk/client-s3';
import { randomUUID } from 'node:crypto';
import { Bucket } from '../../server/providers/storage/Bucket';
import type { S3Settings } from '../../server/providers/storage/settings';

export type Store = Omit<S3Settings, 'bucket'>;

export async function createBucket(store: Store): Promise<S3Settings> {
  const settings = { ...store, bucket: `school-${randomUUID()}` };
  const { client } = new Bucket(settings);
  const create = new CreateBucketCommand({ Bucket: settings.bucket });
  await client.send(create).finally(() => client.destroy());
  return settings;
}

/** The settings of a new, empty bucket under `npm run test:postgres`. Otherwise nothing. */
export async function newBucket(): Promise<S3Settings | undefined> {
  const store = process.env.TEST_S3;
  return store ? createBucket(JSON.parse(store)) : undefined;
}
