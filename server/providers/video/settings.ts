import * as z from 'zod';
import { requireTogether } from '../../platform/requireTogether';

const ICE_HINT =
  'must be a JSON list such as [{"urls":"stun:turn.example.org"}]. A turn: address also needs "username" and "credential".';

const iceUrl = z.string().regex(/^(stun|turn)s?:[^\s/]+$/);

const iceServer = z
  .object({
    urls: z.union([iceUrl, z.array(iceUrl).min(1)]),
    username: z.string().optional(),
    credential: z.string().optional(),
  })
  // A browser refuses to make any call at all if a TURN server lacks these.
  .refine(
    ({ urls, username, credential }) =>
      [urls].flat().every((url) => url.startsWith('stun')) || Boolean(username && credential),
  );
export type IceServer = z.infer<typeof iceServer>;

const iceServers = z.string().transform((json, context) => {
  try {
    return z.array(iceServer).max(10).parse(JSON.parse(json));
  } catch {
    context.addIssue(ICE_HINT);
    return z.NEVER;
  }
});

const APP_ID_HINT = "must be the project's AppID, a whole number.";

const variables = z.object({
  ICE_SERVERS: iceServers.default([]),
  TURN_URLS: z
    .string()
    .transform((list) => list.split(',').map((url) => url.trim()))
    .refine(
      (urls) => urls.length <= 10 && urls.every((url) => iceUrl.safeParse(url).success),
      'must list at most 10 addresses, such as turn:turn.example.org,turns:turn.example.org.',
    )
    .optional(),
  TURN_SECRET: z.string().min(16, 'must have at least 16 characters.').optional(),
  ZEGO_APP_ID: z
    .string()
    .regex(/^[1-9]\d*$/, APP_ID_HINT)
    .transform(Number)
    .refine((id) => id < 2 ** 32, APP_ID_HINT)
    .optional(),
  ZEGO_SERVER_SECRET: z
    .string()
    .regex(/^[!-~]{32}$/, "must be the project's ServerSecret, which has 32 characters.")
    .optional(),
  ZEGO_SERVER_URL: z
    .url({
      protocol: /^wss$/,
      hostname: z.regexes.domain,
      error: "must be the project's server address, starting with wss://.",
    })
    .optional(),
});

const sets = [
  ['TURN_URLS', 'TURN_SECRET'],
  ['ZEGO_APP_ID', 'ZEGO_SERVER_SECRET', 'ZEGO_SERVER_URL'],
] as const;

export interface TurnSettings {
  urls: string[];
  secret: string;
}

export interface ZegoSettings {
  appId: number;
  serverSecret: string;
  serverUrl: string;
}

export interface VideoSettings {
  iceServers: IceServer[];
  turn?: TurnSettings;
  zego?: ZegoSettings;
}

export const videoSettings = variables
  .superRefine(requireTogether(...sets))
  .transform((given): VideoSettings => {
    const { TURN_URLS: urls, TURN_SECRET: secret } = given;
    const {
      ZEGO_APP_ID: appId,
      ZEGO_SERVER_SECRET: serverSecret,
      ZEGO_SERVER_URL: serverUrl,
    } = given;
    return {
      iceServers: given.ICE_SERVERS,
      ...(urls && secret && { turn: { urls, secret } }),
      ...(appId && serverSecret && serverUrl && { zego: { appId, serverSecret, serverUrl } }),
    };
  });
