import type { Basis, Clash, Part, Parts, Revised, Shape, Side } from '../types/revisions';

/** Beyond these, an old send would be taken for someone else's change, and asked about. */
const SENDS_REMEMBERED = 5;

const textOf = (part: Part | undefined): string => part?.text ?? '';

const keysOf = (...versions: Parts[]): string[] => [...new Set(versions.flatMap(Object.keys))];

export const textPart = (label: string, value: string): Part => ({
  label,
  text: value.trim(),
  value,
});

export const prosePart = (label: string, value: string): Part => ({
  ...textPart(label, value),
  prose: true,
});

/** A part for each member of a set, so that adding one never clashes with removing another. */
export const memberParts = (prefix: string, label: string, members: string[]): Parts =>
  Object.fromEntries(members.map((member) => [prefix + member, textPart(label, member)]));

/** The values of the parts whose keys start with `prefix`. */
export const valuesUnder = <Value>(parts: Parts, prefix: string): Value[] =>
  Object.entries(parts).flatMap(([key, part]) =>
    key.startsWith(prefix) ? [part.value as Value] : [],
  );

export function readsSame<Values>(shape: Shape<Values>, one: Values, other: Values): boolean {
  const [a, b] = [shape.split(one), shape.split(other)];
  return keysOf(a, b).every((key) => textOf(a[key]) === textOf(b[key]));
}

export const withSent = <Values>(basis: Basis<Values>, values: Values): Basis<Values> => ({
  ...basis,
  sent: [...(basis.sent ?? []), values].slice(-SENDS_REMEMBERED),
});

const knownParts = <Values>(shape: Shape<Values>, { values, sent = [] }: Basis<Values>): Parts[] =>
  [values, ...sent].map(shape.split);

/** Names the parts of `theirs` that someone else has changed since `basis`. */
export function changedElsewhere<Values>(
  shape: Shape<Values>,
  basis: Basis<Values>,
  theirs: Values,
): string[] {
  const known = knownParts(shape, basis);
  const saved = shape.split(theirs);
  const labels = keysOf(saved, ...known)
    .filter((key) => !known.some((parts) => textOf(parts[key]) === textOf(saved[key])))
    .flatMap((key) => [saved, ...known].find((parts) => parts[key])?.[key]?.label ?? []);
  return [...new Set(labels)];
}

export interface Merge<Values> {
  clashes: Clash[];
  /** Both sides' changes. A clash that `choices` does not settle keeps mine. */
  resolve(choices?: Record<string, Side>): Values;
}

/** Joins what was typed here with what was saved elsewhere, since both began from `basis`. */
export function merge<Values>(
  shape: Shape<Values>,
  basis: Basis<Values>,
  typed: Values,
  saved: Values,
): Merge<Values> {
  const known = knownParts(shape, basis);
  const [mine, theirs] = [shape.split(typed), shape.split(saved)];
  const keys = keysOf(mine, theirs);

  function sideOf(key: string): Side | 'clash' {
    const [my, their] = [textOf(mine[key]), textOf(theirs[key])];
    const before = known.map((parts) => textOf(parts[key]));
    if (my === their) return 'mine';
    if (before.every((text) => text === my)) return 'theirs';
    return before.includes(their) ? 'mine' : 'clash';
  }

  function partOf(key: string, side: Side | 'clash'): Part | undefined {
    const [my, their] = [mine[key], theirs[key]];
    if (side === 'both' && my && their) return prosePart(my.label, `${their.text}\n\n${my.text}`);
    return side === 'theirs' ? their : my;
  }

  return {
    clashes: keys
      .filter((key) => sideOf(key) === 'clash')
      .map((key) => ({
        key,
        label: (theirs[key] ?? mine[key])?.label ?? '',
        mine: mine[key],
        theirs: theirs[key],
      })),
    resolve(choices = {}) {
      const parts: Parts = {};
      for (const key of keys) {
        const part = partOf(key, choices[key] ?? sideOf(key));
        if (part) parts[key] = part;
      }
      return shape.join(parts);
    },
  };
}

/**
 * Merges with each of the `versions` since `basis` in turn, and gives nothing on a clash. Only this
 * tells a send that never arrived from one that did and was then taken back.
 */
export function mergeThrough<Values>(
  shape: Shape<Values>,
  basis: Basis<Values>,
  typed: Values,
  [version, ...later]: Revised<Values>[],
): Values | undefined {
  if (!version) return typed;
  const { clashes, resolve } = merge(shape, basis, typed, version.values);
  if (clashes.length > 0) return undefined;
  const sent = basis.sent?.map((each) => merge(shape, basis, each, version.values).resolve());
  return mergeThrough(shape, { ...version, sent }, resolve(), later);
}
