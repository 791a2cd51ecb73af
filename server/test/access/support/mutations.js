import { listFields } from './operations.js';

// A mutation is `{description, mutateRequest}`, and makes one part of a valid request malformed.

const NESTING_DEPTH = 15_000;
const NESTED_ARRAYS = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
const NESTED_OBJECTS = `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`;
const EXTREME_NUMBERS = ['-1', '2147483648', '1e308', '1e999', '1e-320'];

// Keyed by a schema's `format`, or else its `type`. Values are JSON text, since JSON.stringify
// cannot produce 1e999 or this depth of nesting.
const JSON_VALUES = {
  any: ['null', 'true', '1.5', '"text"', '{"toString":1,"length":1}', NESTED_ARRAYS],
  string: ['""', '"a\\u0000b"', '"a\\ud800b"', `"${'x'.repeat(5000)}"`],
  email: ['"a\\u0000b@example.com"', '"a\\ud800b@example.com"'],
  date: ['"2027-02-30"', '"2027-13-01"', '"0000-01-01"', '"1900-01-01"', '"2999-12-31"'],
  uuid: ['"\\u0000"', '"00000000-0000-0000-0000-000000000000"'],
  integer: EXTREME_NUMBERS,
  number: EXTREME_NUMBERS,
  array: ['[]'],
  object: ['{}', '{"__proto__":{"role":"verifier"}}', NESTED_OBJECTS],
};

const URL_VALUES = {
  any: ['', 'text', 'a%00b', '%E0%A4%A', '%ED%A0%80'],
  string: ['%25_%5C', '%27%22('],
  date: JSON_VALUES.date.map((json) => JSON.parse(json)),
  uuid: ['00000000-0000-0000-0000-000000000000'],
  integer: EXTREME_NUMBERS,
  number: EXTREME_NUMBERS,
};

const WELL_FORMED_CURSORS = ['2027-02-30', 'a\0b', '1e999'].flatMap((value) =>
  [1, 2, 3].map((length) =>
    Buffer.from(JSON.stringify(Array(length).fill(value))).toString('base64url'),
  ),
);

const MALFORMED_BODIES = {
  'no body': { body: undefined },
  'truncated JSON': { contentType: 'application/json', body: '{"text":' },
  'a text body': { contentType: 'text/plain', body: 'text' },
  'a form body': { contentType: 'application/x-www-form-urlencoded', body: 'a[b]=%' },
  'an unknown charset': { contentType: 'application/json; charset=utf-99', body: '{}' },
};

const PLACEHOLDER = '<placeholder>';

const selectValues = (valuesByType, { format, type }) => [
  ...valuesByType.any,
  ...(valuesByType[format] ?? valuesByType[type] ?? []),
];

function replaceAtPath(container, [key, ...remainingKeys], value) {
  if (key === undefined) {
    return value;
  }
  const child = replaceAtPath(container?.[key], remainingKeys, value);
  return key === 0 ? [child] : { ...container, [key]: child };
}

const createParameterMutation = (location, values) => ({
  description: `${location} ${JSON.stringify(values)}`,
  mutateRequest: (request) => ({ ...request, [location]: { ...request[location], ...values } }),
});

const createFieldMutation = (path, json) => ({
  description: `${['body', ...path].join('.')}=${json.slice(0, 40)}`,
  mutateRequest(request) {
    const template = JSON.stringify(replaceAtPath(request.body, path, PLACEHOLDER));
    return { ...request, body: template.replace(`"${PLACEHOLDER}"`, json) };
  },
});

const listParameterMutations = ({ parameters }) =>
  parameters.flatMap(({ in: location, name, schema }) =>
    [...selectValues(URL_VALUES, schema), `1&${name}=2`].map((value) =>
      createParameterMutation(location, { [name]: value }),
    ),
  );

/** A filter can select another sort key, so each cursor is also sent with each filter value. */
function listCursorMutations({ parameters }) {
  if (!parameters.some(({ name }) => name === 'cursor')) {
    return [];
  }
  const filters = parameters.flatMap(
    ({ name, schema }) => schema.enum?.map((value) => ({ [name]: value })) ?? [],
  );
  return [{}, ...filters].flatMap((filter) =>
    WELL_FORMED_CURSORS.map((cursor) => createParameterMutation('query', { ...filter, cursor })),
  );
}

function listBodyMutations({ requestBody }) {
  return Object.entries(requestBody ? MALFORMED_BODIES : {}).map(([description, values]) => ({
    description,
    mutateRequest: (request) => ({ ...request, ...values }),
  }));
}

function listFieldMutations({ requestBody }) {
  const bodySchema = requestBody?.content['application/json']?.schema;
  return (bodySchema ? listFields(bodySchema) : []).flatMap(({ path, schema }) =>
    selectValues(JSON_VALUES, schema).map((json) => createFieldMutation(path, json)),
  );
}

export const listMutations = (operation) => [
  ...listParameterMutations(operation),
  ...listCursorMutations(operation),
  ...listBodyMutations(operation),
  ...listFieldMutations(operation),
];
