import * as z from 'zod';

/**
 * The JSON Schema from which Fastify compiles a reply's serializer, which leaves out every field
 * that the contract does not name. OpenAPI 3.0's dialect says `nullable` where later ones say
 * `anyOf`, for which the serializer would validate each value to pick a branch.
 */
export function replySchema(reply: z.ZodType): object {
  return z.toJSONSchema(reply, { target: 'openapi-3.0' });
}
