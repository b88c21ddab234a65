import { OperatorError } from './OperatorError';

/** Runs a program's main function. A failure is printed and ends the process with status 1. */
export async function runProgram(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}

/** Ctrl-C can arrive twice, from the terminal and from npm, so later signals are ignored. */
export function closeOnSignal(close: () => Promise<void>): void {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      closing ??= runProgram(close).then(() => process.exit(0));
    });
  }
}
