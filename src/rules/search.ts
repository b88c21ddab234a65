// What a search overlooks. The database folds stored text with these same patterns.

/** Accents, Hebrew and Arabic vowel signs, and invisible marks. */
export const OVERLOOKED =
  '[\\u0300-\\u036f\\u0591-\\u05bd\\u05bf\\u05c1\\u05c2\\u0640\\u064b-\\u065f\\u0670' +
  '\\u00ad\\u200b-\\u200f\\u202a-\\u202e\\u2066-\\u2069]';

/** Letters that Unicode does not take apart, and apostrophes, with what people type for them. */
export const LOOKALIKES = { from: 'øØłŁđĐıħĦ’‘ʼʻ', to: "oOlLdDihH''''" };

// eslint-disable-next-line no-misleading-character-class -- each mark is meant to match by itself
const overlooked = new RegExp(OVERLOOKED, 'g');
const lookalike = new RegExp(`[${LOOKALIKES.from}]`, 'g');

const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(overlooked, '')
    .replace(lookalike, (letter) => LOOKALIKES.to.charAt(LOOKALIKES.from.indexOf(letter)));

export const searchWords = (search: string): string[] => fold(search).match(/\S+/g) ?? [];

/** Whether `text` holds every word of `search`. */
export function holdsWords(text: string, search: string): boolean {
  const folded = fold(text).toLowerCase();
  return searchWords(search).every((word) => folded.includes(word.toLowerCase()));
}
