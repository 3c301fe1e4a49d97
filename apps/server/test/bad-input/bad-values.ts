import * as fc from 'fast-check';

const NESTING_DEPTH = 10_000;
const DEEP_ARRAY = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
const DEEP_OBJECT = `${'{"a":'.repeat(NESTING_DEPTH)}0${'}'.repeat(NESTING_DEPTH)}`;

// Values are JSON text, because JSON.stringify can produce neither 1e999 nor the deep values.
const BAD_NUMBERS = ['-1', '0.5', '5e-324', '2147483648', '9007199254740991', '1e999'];
const BAD_DATES = ['0000-01-01', '2001-02-29', '9999-12-31', '+275760-09-13'];
const DATE_PATTERN = /^\d{4}-\d\d-\d\d/;

const RANDOM_VALUES = await fc.sample(
  fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'grapheme' }),
    fc.jsonValue({ maxDepth: 2 }),
  ),
  { seed: 7, numRuns: 100 },
);

/** Returns two of the seeded random values, as JSON text. */
export function listRandomValues(offset: number): string[] {
  return [offset, offset + 1].map((index) =>
    JSON.stringify(RANDOM_VALUES[index % RANDOM_VALUES.length]),
  );
}

function listBadStrings(text: string) {
  const badDates = DATE_PATTERN.test(text) ? BAD_DATES : [];
  return [
    '',
    `${text}\0`,
    `${text}\ud800`,
    text.padEnd(20_000, text),
    'constructor',
    `'"\\{%$1,\uffff`,
    ...badDates.map((date) => text.replace(DATE_PATTERN, date)),
  ];
}

/** Lists replacements for a field whose valid value is `value`, as JSON text. */
export function listBadFieldValues(value: unknown): string[] {
  if (typeof value === 'string') {
    return ['null', '{"toString":0}', ...listBadStrings(value).map((text) => JSON.stringify(text))];
  }
  if (typeof value === 'number') {
    return ['null', '"1"', ...BAD_NUMBERS];
  }
  if (Array.isArray(value)) {
    return ['null', '[]', JSON.stringify(Array(1000).fill(value[0])), DEEP_ARRAY];
  }
  return ['null', '"true"', '{}', DEEP_OBJECT];
}

/** Lists replacements for a path or query parameter whose valid value is `text`, URL-encoded. */
export function listBadUrlValues(text: string): string[] {
  // A limit, an expiry time and a cursor start with a number.
  const numberPattern = /^\d+(?=_|$)/;
  const badNumbers = numberPattern.test(text) ? [...BAD_NUMBERS, '0', '99999999999999'] : [];
  return [
    '',
    `${text}%00`,
    `${text}%ED%A0%80`,
    `..%2F${text}`,
    text.toUpperCase(),
    text.padEnd(5000, text),
    ...badNumbers.map((number) => text.replace(numberPattern, number)),
  ];
}

export function listBadHeaderValues(text: string): string[] {
  return ['', `${text}\0\xff`, text.padEnd(8000, 'a')];
}

/** Whole bodies, each with its content type. */
export const BAD_BODIES: [contentType: string, body: string | Buffer][] = [
  ['application/json', ''],
  ['application/json', 'null'],
  ['application/json', '{"a":'],
  ['application/json', '{"__proto__":{"role":"moderator"}}'],
  ['application/json', DEEP_ARRAY],
  ['application/json', Buffer.alloc(16 * 1024 * 1024, ' ')],
  ['application/x-www-form-urlencoded', 'identifier=%00&identifier=%ED%A0%80&code[]=%'],
  ['text/plain', 'text'],
  ['image/jpeg', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0x00])],
  [';;/', '{}'],
];
