import { isIP } from 'node:net';
import { resolve } from 'node:path';
import * as z from 'zod';

const PORT_HINT = 'must be a whole number from 0 to 65535.';
const URL_HINT = 'must be an address with no path, such as https://therapy.example.org.';

const port = z
  .string()
  .regex(/^\d+$/, PORT_HINT)
  .transform(Number)
  .refine((value) => value <= 65535, PORT_HINT);

const host = z
  .string()
  .refine(
    (value) => isIP(value) !== 0 || z.hostname().safeParse(value).success,
    'must be an IP address or a host name, such as 127.0.0.1.',
  );

const origin = z
  .url({ protocol: /^https?$/, error: URL_HINT })
  .transform((value) => new URL(value))
  .refine((url) => url.href === `${url.origin}/`, URL_HINT)
  .transform((url) => url.origin);

const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const proxies = z
  .string()
  .transform((list) => list.split(',').map((entry) => entry.trim()))
  .refine(
    (entries) => entries.every((entry) => addressOrRange.safeParse(entry).success),
    'must list IP addresses or ranges, such as 127.0.0.1,10.0.0.0/8.',
  );

export const serverSettings = z
  .object({
    PORT: port.default(3000),
    HOST: host.default('127.0.0.1'),
    PUBLIC_URL: origin.optional(),
    DATA_DIR: z.string().default('data'),
    TRUST_PROXY: proxies.default([]),
  })
  .transform((given) => ({
    port: given.PORT,
    host: given.HOST,
    /** The origin that people reach the server at, where that is not its own address. */
    publicUrl: given.PUBLIC_URL,
    /** An absolute path. */
    dataDir: resolve(given.DATA_DIR),
    /** The reverse proxies whose X-Forwarded-For header is believed. */
    trustProxy: given.TRUST_PROXY,
  }));

export type ServerSettings = z.output<typeof serverSettings>;
