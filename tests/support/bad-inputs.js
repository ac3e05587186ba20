import { MAX_JSON_BODY_BYTES } from '@common/api/limits';

// JSON.stringify overflows the stack at this depth, so the text replaces a marker afterwards.
const DEEP_JSON = '['.repeat(20_000) + ']'.repeat(20_000);
const DEEP_JSON_MARKER = '<deep nesting>';

const BAD_TEXTS = ['', 'a\0b', '\ud800', '9'.repeat(600)];
const BAD_JSON_VALUES = [{}, [[]], -1, 0.5, 1e308, DEEP_JSON_MARKER];

const BAD_TEXTS_BY_PATH = [
  [/\.cursor$/, ['next', '-1', '1_', '1e3', '9'.repeat(16), `${'9'.repeat(15)}_1`]],
  [/\.limit$/, ['0', '-1', '1.5', '201', '1e309', 'NaN']],
  [
    /\.(from|to|birthDate)$/,
    [
      'yesterday',
      '1990-02-30',
      '2026-02-30T00:00:00Z',
      '0000-01-01T00:00:00Z',
      '+275760-09-13T00:00:00Z',
    ],
  ],
  [/(params\.id|card\.id|Id)$/, ['1', "' or 1=1 --", 'g'.repeat(36)]],
  [/(Usd|\.qty|Qty)$/, ['-1', '1e2', 'NaN', 'Infinity', '0x10', '١٠', `0.${'1'.repeat(19)}`]],
  [/(params|body)\.symbol$/, ['UNLISTED', '__proto__']],
];

const UNREADABLE_BODIES = [
  '',
  '{',
  '{"a":1,}',
  '\0',
  '{"__proto__":{"a":1}}',
  JSON.stringify({ padding: 'a'.repeat(MAX_JSON_BODY_BYTES) }),
];
const MISSHAPEN_BODIES = ['null', '[]', '{}', '"text"', '1e999', DEEP_JSON];

function listNestedPaths(value, path) {
  if (typeof value !== 'object' || value instanceof Blob) return [path];
  return [
    path,
    ...Object.keys(value).flatMap((name) => listNestedPaths(value[name], [...path, name])),
  ];
}

/** Returns the path of every value in `input`, and of every optional field that it leaves out. */
function listFieldPaths(route, input) {
  return ['params', 'query', 'body'].flatMap((part) =>
    Object.keys({ ...route[part]?.shape, ...input[part] }).flatMap((name) =>
      listNestedPaths(input[part]?.[name], [part, name]),
    ),
  );
}

function replaceAtPath(container, [name, ...rest], value) {
  const replacement = rest.length > 0 ? replaceAtPath(container[name], rest, value) : value;
  return Array.isArray(container)
    ? container.with(name, replacement)
    : { ...container, [name]: replacement };
}

function listBadValues(route, path) {
  const isJson = path[0] === 'body' && !route.multipart;
  return [
    ...BAD_TEXTS,
    ...BAD_TEXTS_BY_PATH.flatMap(([pattern, texts]) => (pattern.test(path.join('.')) ? texts : [])),
    ...(isJson ? BAD_JSON_VALUES : []),
  ];
}

function buildBadInput(input, path, value) {
  const badInput = replaceAtPath(input, path, value);
  if (value !== DEEP_JSON_MARKER) return badInput;
  return { ...badInput, rawBody: JSON.stringify(badInput.body).replace(`"${value}"`, DEEP_JSON) };
}

function describeChange(path, value) {
  return `${path.join('.')} = ${JSON.stringify(value).slice(0, 40)}`;
}

/** Returns `[description, input]` pairs, each of which is the valid `input` with one thing wrong. */
export function listBadInputs(key, route, input) {
  const rawBodies = [
    ...(key.startsWith('GET ') ? [] : UNREADABLE_BODIES),
    ...(route.body ? MISSHAPEN_BODIES : []),
  ];
  return [
    ...rawBodies.map((rawBody) => [describeChange(['body'], rawBody), { ...input, rawBody }]),
    ...listFieldPaths(route, input).flatMap((path) =>
      listBadValues(route, path).map((value) => [
        describeChange(path, value),
        buildBadInput(input, path, value),
      ]),
    ),
  ];
}
