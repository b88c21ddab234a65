/** A phone draws on another thread, so nothing needs to wait for it. */
export const firstPaint = (): Promise<void> => Promise.resolve();
