/** Milliseconds since 1970. The server reads the time from nowhere else. */
export type Clock = () => number;

export const iso = (time: number): string => new Date(time).toISOString();
