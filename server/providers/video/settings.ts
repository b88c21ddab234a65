import * as z from 'zod';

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

export const videoSettings = z
  .object({ ICE_SERVERS: iceServers.default([]) })
  .transform((given) => ({ iceServers: given.ICE_SERVERS }));
