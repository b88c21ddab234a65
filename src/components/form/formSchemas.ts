import * as z from 'zod';
import { id } from '../../types/fields';

/** The values of a `LinesField`. Blank lines are allowed while typing, and dropped on saving. */
export const linesOf = (title: z.ZodString) =>
  z
    .array(
      z.object({
        id: id.optional(),
        title: z.string().superRefine((typed, context) => {
          const issue = typed.trim() && title.safeParse(typed).error?.issues[0];
          if (issue) context.addIssue({ code: 'custom', message: issue.message });
        }),
      }),
    )
    .transform((lines) => lines.filter((line) => line.title.trim()));

export const titlesOf = (title: z.ZodString) =>
  linesOf(title).transform((lines) => lines.map((line) => line.title));
