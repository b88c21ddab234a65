/** Asks before the page is closed or reloaded. Returns how to stop. A phone app has no such event. */
export const guardPageExit = (): (() => void) => () => undefined;
