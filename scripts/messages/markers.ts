/** The functions of `src/locales/messages.ts` whose first argument is a sentence. */
export const MARKERS = ['t', 'msg', 'hint'];
