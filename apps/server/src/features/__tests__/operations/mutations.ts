/** Generates the changes that turn a valid request into a malformed one. */
import fc from 'fast-check';

const MALFORMED_TEXTS = ['\0', '\ud800', '\r\n"\\%_\u202e', '\ufdfa'.repeat(25)];
const HUGE_NUMBERS = [-1, 1e-320, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, '1e999'];
const WRONG_TYPES = [undefined, null, true, '', [[]], { toString: 0, valueOf: 0, length: 1e9 }];
const OUT_OF_RANGE_TEXTS = ['9'.repeat(5000), '0000-01-01T00:00:00+23:59'];

/** Every field receives all of these before any generated mutation. */
export const FIXED_MUTATIONS = [
  ...MALFORMED_TEXTS.map(insertion => ({ insertion })),
  ...[...HUGE_NUMBERS, ...WRONG_TYPES, ...OUT_OF_RANGE_TEXTS].map(replacement => ({ replacement })),
];

const codeUnitArbitrary = fc.nat(0xffff).map(code => String.fromCharCode(code));
const textArbitrary = fc.string({
  unit: fc.oneof(codeUnitArbitrary, fc.constantFrom(...MALFORMED_TEXTS)),
  minLength: 1,
});

export const mutationArbitrary = fc.oneof(
  fc.record({ insertion: textArbitrary }),
  fc.record({ replacement: fc.oneof(textArbitrary, fc.double(), fc.jsonValue({ maxDepth: 2 })) })
);

export const urlSuffixArbitrary = fc.constantFrom('%', '%00', '%ED%A0%80', '%C0%AF', '?%=%&&=');

export const headerArbitrary = fc
  .tuple(
    fc.constantFrom(
      ['Authorization', 'Bearer e30.e30.'],
      ['Cookie', 'halaqa_download=%'],
      ['Range', 'bytes=99999999999999999999-'],
      ['Range', 'bytes=-'],
      ['Content-Type', 'multipart/form-data; boundary='],
      ['Accept-Encoding', 'gzip;q=']
    ),
    fc.string()
  )
  .map(([[name, prefix], suffix]) => ({ [name]: prefix + suffix }));

export const rawBodyArbitrary = fc.oneof(
  fc.uint8Array({ minLength: 1 }),
  fc.constantFrom(
    '{"a":',
    '1e999',
    '{"__proto__":{"a":1}}',
    '['.repeat(50_000) + ']'.repeat(50_000)
  )
);

function listNestedPaths(value, path) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap(key => [
    [...path, key],
    ...listNestedPaths(value[key], [...path, key]),
  ]);
}

/** The key paths of each path parameter and query parameter, the body, and each value inside it. */
export function listFieldPaths(request) {
  const paths = ['params', 'query', 'body'].flatMap(part => listNestedPaths(request[part], [part]));
  return request.body ? [...paths, ['body']] : paths;
}

/** Returns a copy of `value` with `mutation` applied at the key path. */
export function applyMutation(value, [key, ...remainingKeys], mutation) {
  if (key !== undefined) {
    const copy = Array.isArray(value) ? [...value] : { ...value };
    copy[key] = applyMutation(value[key], remainingKeys, mutation);
    return copy;
  }
  if (!mutation.insertion) return mutation.replacement;
  const text = String(value);
  return text.slice(0, 1) + mutation.insertion + text.slice(1);
}
