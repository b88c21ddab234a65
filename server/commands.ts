import { createPasswordLink } from './features/accounts/links';
import type { Clock } from './platform/clock';
import type { Db } from './platform/database/openDatabase';
import { OperatorError } from './platform/OperatorError';

export interface CommandContext {
  db: Db;
  clock: Clock;
  /** The origin that links start with. */
  url: string;
}

interface Command {
  parameters: string[];
  summary: string;
  /** Returns the text to print. */
  run(context: CommandContext, ...args: string[]): Promise<string>;
}

const commands = new Map<string, Command>([
  [
    'reset-password',
    {
      parameters: ['EMAIL'],
      summary: 'Print a one-time link that sets a new password',
      async run({ db, clock, url }, email) {
        const path = await createPasswordLink(db, email, clock());
        if (!path) throw new OperatorError(`No account has the address ${email}.`);
        return `This link sets a new password. It works once, within 24 hours:\n${url}${path}`;
      },
    },
  ],
]);

/** Checks an operator's words, and returns the work that they ask for. */
export function parseCommand([name = '', ...args]: string[]): (
  context: CommandContext,
) => Promise<string> {
  const command = commands.get(name);
  if (command?.parameters.length !== args.length) throw new OperatorError(usage());
  return (context) => command.run(context, ...args);
}

function usage(): string {
  const lines = [...commands].map(
    ([name, { parameters, summary }]) => `  ${[name, ...parameters].join(' ')}    ${summary}`,
  );
  return ['Usage:', ...lines].join('\n');
}
