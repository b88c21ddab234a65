const real = { now: Date.now, setTimeout, clearTimeout };
const pending = new Map<unknown, { dueAt: number; run: () => void }>();
let skipped = 0;

/**
 * Time runs by itself, since requests are real, and can also be skipped. Jest's fake timers would
 * have Testing Library race through its waits while a reply is still on its way.
 */
export function installDeviceClock() {
  Date.now = () => real.now() + skipped;
  globalThis.clearTimeout = (timer) => {
    pending.delete(timer);
    real.clearTimeout(timer);
  };
  globalThis.setTimeout = ((callback, delay = 0, ...args) => {
    const run = () => {
      clearTimeout(timer);
      callback(...args);
    };
    const timer = real.setTimeout(run, delay);
    pending.set(timer, { dueAt: Date.now() + delay, run });
    return timer;
  }) as typeof setTimeout;
}

/** Moves the phone's clock on, and runs the timeouts that fall due. */
export function skipDeviceTime(milliseconds: number) {
  skipped += milliseconds;
  for (const [timer, { dueAt, run }] of [...pending]) {
    if (dueAt <= Date.now() && pending.has(timer)) run();
  }
}

/** A closed app's timers end with it. The store's cache keeps some for a minute. */
export function dropTimers() {
  for (const timer of pending.keys()) clearTimeout(timer);
}
