import { readFileSync } from 'node:fs';

const openApiDocument = JSON.parse(
  readFileSync(new URL('../../../openapi.json', import.meta.url), 'utf8'),
);

/** Maps each route of openapi.json, such as `GET /jobs/{id}`, to its operation. */
export const OPERATIONS = Object.fromEntries(
  Object.entries(openApiDocument.paths).flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => [
      `${method.toUpperCase()} ${path}`,
      operation,
    ]),
  ),
);

export const ROUTES = Object.keys(OPERATIONS);

/** Lists `{path, schema}` for the value that `schema` describes, and for each value nested in it. */
export function listFields(schema, path = []) {
  if (schema.$ref) {
    return listFields(openApiDocument.components.schemas[schema.$ref.split('/').at(-1)], path);
  }
  const [firstVariant] = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];
  if (firstVariant) {
    return listFields(firstVariant, path);
  }
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {});
  return [
    { path, schema },
    ...children.flatMap(([key, childSchema]) => listFields(childSchema, [...path, key])),
  ];
}
