import { idSchema, instantSchema, localDateSchema } from '@nearpost/domain';
import fc from 'fast-check';

import { encodeCursor } from '../http/pagination';

const UNKNOWN_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
const RANDOM_SEED = 20_270_108;
const RANDOM_VALUES_PER_FIELD = 3;

export const VALUES_OF_EACH_TYPE = [undefined, null, true, 7, 'text', [], [[null]], { toString: 1 }];
const TEXTS = ['', 'a\0b', 'a\ud800b', `\\%_'"`, '9'.repeat(10), '0,90,1e999,-90', 'x'.repeat(5000)];
const IDS = ['', `${UNKNOWN_ID}\0`, '00000000-0000-0000-0000-000000000000', UNKNOWN_ID];
const NUMBERS = [
  -1,
  0,
  0.5,
  2 ** 15,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  Number.MAX_VALUE,
  Number.MIN_VALUE,
  'NaN',
];
const DATES = [
  '2027-02-30',
  '2027-13-01',
  '0000-01-01',
  '1970-01-01',
  '2999-12-31',
  '9999-12-31',
  'infinity',
];
const INSTANTS = [
  '2027-02-30T12:00:00Z',
  '2027-06-30T23:59:60Z',
  '2027-06-30T12:00:00+99:99',
  '0000-01-01T00:00:00Z',
  '1970-01-01T00:00:00+23:59',
  '2999-12-31T23:59:59-23:59',
  '+275760-09-13T00:00:00Z',
  'infinity',
];

export const MALFORMED_PATH_SEGMENTS = ['text', '-1', '%00', '%', '%ED%A0%80', '__proto__', UNKNOWN_ID];

export const MALFORMED_CURSORS = [
  '',
  '!',
  'x'.repeat(5000),
  ...[
    null,
    -1,
    0.5,
    Number.MAX_SAFE_INTEGER,
    '2027-02-30T12:00:00Z',
    ['2027-02-30T12:00:00Z', UNKNOWN_ID],
    ['2027-01-08T12:00:00Z', 'text'],
    ['a\0b', UNKNOWN_ID],
    { blockedAt: '0000-01-01T00:00:00Z', id: UNKNOWN_ID },
  ].map(encodeCursor),
];

function listValuesOfSameType(validValue: unknown): unknown[] {
  if (typeof validValue === 'number') return NUMBERS;
  if (Array.isArray(validValue)) return [Array(2).fill(validValue[0]), Array(501).fill(validValue[0])];
  if (typeof validValue !== 'string') return [];
  if (idSchema.safeParse(validValue).success) return IDS;
  if (instantSchema.safeParse(validValue).success) return INSTANTS;
  if (localDateSchema.safeParse(validValue).success) return DATES;
  return [...TEXTS, `${validValue}\0`, `${validValue}\udc00`];
}

export type Field = { path: string[]; value: unknown };

/** Lists the fields of `parent` at every depth. Of an array, it lists only the first element. */
function listFields(parent: unknown, parentPath: string[]): Field[] {
  if (typeof parent !== 'object' || parent === null) return [];
  return Object.entries(Array.isArray(parent) ? parent.slice(0, 1) : parent).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [{ path, value }, ...listFields(value, path)];
  });
}

export function listIdFields(input: unknown): Field[] {
  return listFields(input, []).filter(({ value }) => idSchema.safeParse(value).success);
}

function generateRandomValues(seed: number) {
  const arbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.double(), fc.jsonValue({ maxDepth: 2 }));
  return fc.sample(arbitrary, { seed, numRuns: RANDOM_VALUES_PER_FIELD });
}

/** Lists the replacements for each field of `input`. In a query, an array repeats the parameter. */
export function listMalformedFields(input: unknown, inputPath: string[] = []): Field[] {
  return listFields(input, inputPath).flatMap(({ path, value: validValue }, fieldIndex) =>
    [
      ...VALUES_OF_EACH_TYPE,
      [validValue, validValue],
      ...listValuesOfSameType(validValue),
      ...generateRandomValues(RANDOM_SEED + fieldIndex),
    ].map((value) => ({ path, value })),
  );
}

/** Returns a copy of `input` that has `value` at `path`. */
export function replaceField<Input>(input: Input, { path: [key, ...childPath], value }: Field): Input {
  const child = childPath.length === 0 ? value : replaceField(input?.[key], { path: childPath, value });
  return Object.assign(Array.isArray(input) ? [] : {}, input, { [key]: child });
}

export function describeField({ path, value }: Field) {
  return `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 100)}`;
}
