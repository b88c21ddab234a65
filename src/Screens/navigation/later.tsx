import * as laterScreens from './laterScreens';

type Later = typeof laterScreens;

/** A phone has every screen in its one bundle. */
export const later = <Name extends keyof Later>(name: Name): Later[Name] => laterScreens[name];

export const prefetchLater = (): (() => void) | undefined => undefined;
