/** One version of a record, as its form holds it. */
export interface Revised<Values> {
  revision: number;
  values: Values;
  /** Says what else about the record bears on saving. If it is news, a save stops for it to be read. */
  standing?: string;
}

/** The version that an edit started from. */
export interface Basis<Values> extends Revised<Values> {
  /** What has been sent since. Any of it may have arrived, and is then nobody else's change. */
  sent?: Values[];
}

/** A piece of a record that can change apart from the rest, such as one goal. */
export interface Part {
  label: string;
  /** How it reads. Parts that read the same are the same, and an empty one is no part. */
  text: string;
  value: unknown;
  /** Free text, of which two versions can both be kept. */
  prose?: boolean;
}

export type Parts = Record<string, Part>;

/** Takes a form's values apart, and puts them together again. */
export interface Shape<Values> {
  split(values: Values): Parts;
  join(parts: Parts): Values;
}

/** A part that was changed in two ways. Either side may have removed it. */
export interface Clash {
  key: string;
  label: string;
  mine?: Part;
  theirs?: Part;
}

export type Side = 'mine' | 'theirs' | 'both';
