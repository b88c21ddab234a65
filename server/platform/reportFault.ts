import { log } from './log';

/**
 * Logs where an unexpected error arose, and never its message: a database error quotes the values
 * of its query, which may be a child's record.
 */
export function reportFault(during: string, error: unknown): void {
  const causes = [];
  for (let cause = error; cause instanceof Error; cause = cause.cause) {
    const trace = cause.stack?.replace(cause.message, '').split('\n') ?? [];
    causes.push({
      name: cause.name,
      code: 'code' in cause ? String(cause.code) : undefined,
      stack: trace.filter((line) => line.startsWith('    at ')).map((line) => line.trim()),
    });
  }
  log('error', 'fault', { during, causes });
}
