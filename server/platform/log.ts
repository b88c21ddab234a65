type Level = 'info' | 'warn' | 'error';

/**
 * Writes one line of JSON: `info` to standard output, and the rest to standard error. `details`
 * must hold nothing that a person sent or that says who they are.
 */
export function log(level: Level, event: string, details: object = {}): void {
  console[level](JSON.stringify({ time: new Date().toISOString(), level, event, ...details }));
}
