import type * as z from 'zod';

/** A check for settings that work only as a whole set. It names each one that is missing. */
export function requireTogether<Name extends string>(...sets: (readonly Name[])[]) {
  return (given: Partial<Record<Name, unknown>>, context: z.RefinementCtx): void => {
    for (const names of sets) {
      const present = names.find((name) => given[name]);
      if (!present) continue;
      for (const missing of names.filter((name) => !given[name])) {
        const message = `must be set, because ${present} is.`;
        context.addIssue({ code: 'custom', path: [missing], message });
      }
    }
  };
}
