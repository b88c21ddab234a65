import { t, type Message } from '../../src/locales/messages';
import { errorStatus, type ErrorCode, type Verdict } from '../../src/types/errors';

/** A request that the server turns down. Its message is shown to the user as it is. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: Message | string,
    readonly fields?: Record<string, string>,
  ) {
    super(inWords(message));
    this.status = errorStatus[code];
  }
}

export const invalidField = (path: string, message: Message | string): Refusal =>
  new Refusal('invalid', message, { [path]: inWords(message) });

const inWords = (message: Message | string): string =>
  typeof message === 'string' ? message : t(message);

/** Someone else's record gets the same answer as one that does not exist. */
export const notFound = (what: string): Refusal =>
  new Refusal('not_found', `We could not find that ${what}.`);

/** The first row, or a 404 that names `what`. */
export function found<Row>(rows: readonly Row[], what: string): Row {
  const [row] = rows;
  if (row === undefined) throw notFound(what);
  return row;
}

export function enforce(verdict: Verdict): void {
  if (!verdict.allowed) throw new Refusal('not_allowed', verdict.reason);
}
