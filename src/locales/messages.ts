import { setupI18n } from '@lingui/core';
import { compileMessage, type CompiledMessage } from '@lingui/message-utils/compileMessage';

type Values = Record<string, string | number>;

/** A sentence that is not in any language yet. Its id is its English, in ICU's message format. */
export interface Message {
  id: string;
  values?: Values;
}

/** English needs no catalogue. Its dates put the day first. */
export const i18n = setupI18n({ locale: 'en', locales: ['en-GB'], messages: { en: {} } });

const compiled = new Map<string, CompiledMessage>();
i18n.setMessagesCompiler((source) => {
  if (!compiled.has(source)) compiled.set(source, compileMessage(source));
  return compiled.get(source)!;
});

/** For a sentence that is made before its reader is known: in a constant, a rule or the server. */
export const msg = (id: string, values?: Values): Message => ({ id, values });

// Lingui decodes "\x41" in the finished sentence, which would change a name that holds it.
const keepBackslashes = (value: string | number): string | number =>
  typeof value === 'string' ? value.replaceAll('\\', '\\x5c') : value;

/** A sentence in the reader's language. */
export function t(message: Message | string, given?: Values): string {
  const { id, values = {} } =
    typeof message === 'string' ? { id: message, values: given } : message;
  const kept = Object.entries(values).map(([name, value]) => [name, keepBackslashes(value)]);
  return i18n._(id, Object.fromEntries(kept));
}

export interface Hint {
  error: () => string;
}

/** For a zod schema: what it says of a wrong value, in the language of whoever gave it. */
export const hint = (message: Message | string, values?: Values): Hint => ({
  error: () => t(message, values),
});

/** "Ana, Ben, Cem". Phones have no `Intl.ListFormat`. */
export const listLabel = (items: string[]): string =>
  items.length ? items.reduce((list, item) => t('{list}, {item}', { list, item })) : '';
