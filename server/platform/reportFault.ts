/**
 * Logs where an unexpected error arose, and never its message: a database error quotes the values
 * of its query, which may be a child's record.
 */
export function reportFault(during: string, error: unknown): void {
  const lines = [`Fault during ${during}`];
  for (let cause = error; cause instanceof Error; cause = cause.cause) {
    lines.push('code' in cause ? `${cause.name} ${String(cause.code)}` : cause.name);
    const trace = cause.stack?.replace(cause.message, '').split('\n') ?? [];
    lines.push(...trace.filter((line) => line.startsWith('    at ')));
  }
  console.error(lines.join('\n'));
}
