import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import * as z from 'zod';

const SEED = 20270301;
const json = (values) => values.map((value) => JSON.stringify(value));
const cursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');

const texts = ['', ' ', 'a\0b', '\ud800', 'a\udfffb', `%_\\'";--`, '\u202e\r\n', '__proto__'];
const days = ['0000-01-01', '0001-01-01', '0099-12-31', '1969-12-31', '9999-12-31', '2027-02-30'];
const instants = days.flatMap((day) => [`${day}T00:00:00+23:59`, `${day}T23:59:59.9999999-23:59`]);
const sortKeys = [
  ...texts,
  ...days,
  ...days.map((day) => `${day}T23:59:59.9999999Z`),
  `2027-03-01T00:00:00.${'9'.repeat(400)}Z`,
  ...[-1, 0.5, 2 ** 31, 1e300, null],
];
const cursors = sortKeys.flatMap((key) => [[key], [key, randomUUID()]]).map(cursor);

const anywhere = [
  ...json([null, true, 0, 'text', [], {}, [null], 'x'.repeat(70_000)]),
  '1e999',
  '['.repeat(20_000) + ']'.repeat(20_000),
  '{"a":'.repeat(10_000) + '1' + '}'.repeat(10_000),
];

/** The values that are nearly right for `schema`, and so are likeliest to get past it. */
function nearMisses(name, schema) {
  const { type, format, minimum = 0, maximum = 2 ** 53, maxLength = 1000 } = schema;
  if (schema.anyOf) return schema.anyOf.flatMap((branch) => nearMisses(name, branch));
  if (name === 'cursor') return [...texts, ...cursors];
  if (schema.enum) return [...schema.enum, 'constructor'];
  if (format === 'uuid') return [randomUUID(), '00000000-0000-0000-0000-000000000000', 'a\0b'];
  if (format === 'date') return days;
  if (format === 'date-time') return instants;
  if (type === 'string') return [...texts, '\ufdfa'.repeat(maxLength), '😀'.repeat(maxLength / 2)];
  if (type === 'integer' || type === 'number') {
    return [minimum - 1, minimum, maximum, maximum + 1, 0.5, 2 ** 31, -1e308];
  }
  return [];
}

function* placesIn(schema, path = []) {
  yield { path, schema };
  for (const branch of [schema, ...(schema.anyOf ?? schema.oneOf ?? [])]) {
    if (branch.items) yield* placesIn(branch.items, [...path, 0]);
    for (const [name, inner] of Object.entries(branch.properties ?? {})) {
      yield* placesIn(inner, [...path, name]);
    }
  }
}

/** Each place in a zod schema, with each odd value for it as JSON text. The same on every run. */
export function oddValues(type) {
  const places = [...placesIn(z.toJSONSchema(type, { io: 'input' }))];
  return places.flatMap(({ path, schema }, index) => {
    const anything = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }));
    const drawn = fc.sample(anything, { seed: SEED + index, numRuns: 2 });
    const values = [...anywhere, ...json([...nearMisses(path.at(-1), schema), ...drawn])];
    return values.map((value) => ({ path, value }));
  });
}

const MARK = '<odd>';

function marked(whole, [key, ...rest]) {
  if (key === undefined) return MARK;
  const copy = typeof key === 'number' ? [...(whole ?? [])] : { ...whole };
  copy[key] = marked(copy[key], rest);
  return copy;
}

/** `whole` as JSON, with the odd value in its place. Some of them only JSON text can hold. */
export const withOdd = (whole, { path, value }) =>
  JSON.stringify(marked(whole, path)).replace(`"${MARK}"`, () => value);

/** Half a surrogate pair becomes the bytes that a careless encoder would write. */
export function inUrl(value) {
  const text = value.startsWith('"') ? JSON.parse(value) : value;
  const parts = [...text.slice(0, 4000)];
  return parts
    .map((part) => (part.isWellFormed() ? encodeURIComponent(part) : '%ED%A0%80'))
    .join('');
}
