let painted: Promise<void> | undefined;

/** Waits until the first screen is painted, so that work which it starts does not hold it back. */
export function firstPaint(): Promise<void> {
  return (painted ??= new Promise((resolve) => {
    // A tab in the background gets no frames.
    if (document.hidden) return resolve();
    document.addEventListener('visibilitychange', () => resolve(), { once: true });
    requestAnimationFrame(() => requestAnimationFrame(() => resolve()));
  }));
}
