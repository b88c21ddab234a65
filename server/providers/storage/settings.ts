import * as z from 'zod';
import { requireTogether } from '../../platform/requireTogether';

const ENDPOINT_HINT =
  "must be the store's address with no bucket or path, such as https://s3.example.org.";

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export const storageSettings = z
  .object({
    S3_ENDPOINT: z
      .url({ protocol: /^https?$/, error: ENDPOINT_HINT })
      .transform((value) => new URL(value))
      .refine((url) => url.href === `${url.origin}/`, ENDPOINT_HINT)
      .transform((url) => url.origin)
      .optional(),
    S3_BUCKET: z
      .string()
      .regex(/^[a-z\d][a-z\d.-]{1,61}[a-z\d]$/, "must be a bucket's name, such as school-files.")
      .optional(),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    S3_REGION: z
      .string()
      .regex(/^[a-z\d]+(-[a-z\d]+)*$/i, "must be a region's name, such as eu-west-2.")
      .default('us-east-1'),
  })
  .superRefine(
    requireTogether(['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY']),
  )
  .transform((given): { s3?: S3Settings } => {
    const { S3_ENDPOINT: endpoint, S3_BUCKET: bucket, S3_REGION: region } = given;
    const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = given;
    if (!endpoint || !bucket || !accessKeyId || !secretAccessKey) return {};
    return { s3: { endpoint, region, bucket, accessKeyId, secretAccessKey } };
  });
