import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { TestServer } from './test-server.js';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

/** Valid values of the fields whose format the OpenAPI schema does not state. */
const VALUES_BY_FIELD = {
  phone: '+5511976540000',
  birthDate: '1995-03-20',
  city: 'Recife, PE',
  code: '234567',
  time: '10:00',
  startTime: '10:00',
  endTime: '12:00',
  timeZone: 'America/Manaus',
};

function resolveSchema(schema) {
  if (schema.$ref) return resolveSchema(document.components.schemas[schema.$ref.split('/').pop()]);
  return schema.type ? schema : resolveSchema((schema.allOf ?? schema.anyOf)[0]);
}

function createValidValue(unresolvedSchema, fieldName, knownValues) {
  const schema = resolveSchema(unresolvedSchema);
  if (fieldName in knownValues) return knownValues[fieldName];
  if (schema.enum) return schema.enum[0];
  if (schema.format === 'uuid') return randomUUID();
  if (schema.format === 'date') return new Date().toISOString().slice(0, 10);
  if (schema.format === 'date-time') return new Date().toISOString();
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([name, property]) => [
          name,
          createValidValue(property, name, knownValues),
        ]),
      );
    case 'array':
      return [createValidValue(schema.items, fieldName, knownValues)];
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    case 'boolean':
      return true;
    default:
      return 'ABCD2345';
  }
}

/** Yields `[path, copy]` for `value` and each of its nested fields, replaced by `replacement`. */
function* replaceEachField(value, replacement, path) {
  yield [path, replacement];
  if (typeof value !== 'object' || value === null) return;
  for (const [key, field] of Object.entries(value)) {
    for (const [fieldPath, copy] of replaceEachField(field, replacement, `${path}.${key}`)) {
      yield [fieldPath, Object.assign(structuredClone(value), { [key]: copy })];
    }
  }
}

function encodeParameter(value) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return encodeURIComponent(String(text).toWellFormed());
}

function createUrl(pathTemplate, parameters, values) {
  const query = parameters
    .filter((parameter) => parameter.in === 'query' && parameter.name in values)
    .map(({ name }) => `${name}=${encodeParameter(values[name])}`);
  const path = pathTemplate.replaceAll(/{(\w+)}/g, (_, name) => encodeParameter(values[name]));
  return `${path}?${query.join('&')}`;
}

const operations = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, { parameters, requestBody }]) => ({
    method,
    path,
    parameters: parameters.filter((parameter) => ['path', 'query'].includes(parameter.in)),
    bodySchema: requestBody?.content['application/json']?.schema,
  })),
);

/** Every operation of the OpenAPI file that takes a parameter or a JSON body. */
export const operationsWithInput = operations.filter(
  ({ parameters, bodySchema }) => parameters.length > 0 || bodySchema,
);

function createParameterValues(parameters, knownValues) {
  return Object.fromEntries(
    parameters
      .filter(({ name, required }) => required || ['lat', 'lng'].includes(name))
      .map(({ name, schema }) => [name, createValidValue(schema, name, knownValues)]),
  );
}

/** A valid URL for every GET operation of the OpenAPI file. */
export function listReadUrls(server: TestServer) {
  return operations
    .filter(({ method }) => method === 'get')
    .map(({ path, parameters }) => {
      const knownValues = { ...VALUES_BY_FIELD, ...findRecordIds(server, path) };
      return createUrl(path, parameters, createParameterValues(parameters, knownValues));
    });
}

/** A request that passes validation for every operation of the OpenAPI file that is not a GET. */
export function listWriteRequests(server: TestServer) {
  return operations
    .filter(({ method }) => method !== 'get')
    .map(({ method, path, parameters, bodySchema }) => {
      const knownValues = { ...VALUES_BY_FIELD, ...findRecordIds(server, path) };
      return {
        method,
        path,
        url: createUrl(path, parameters, createParameterValues(parameters, knownValues)),
        body: bodySchema && createValidValue(bodySchema, 'body', knownValues),
      };
    });
}

/** Yields one request per field of `operation`: valid, except that the field is `replacement`. */
export function* createMalformedRequests(operation, replacement, recordIds) {
  const { path, parameters, bodySchema } = operation;
  const knownValues = { ...VALUES_BY_FIELD, ...recordIds };
  const body = bodySchema && createValidValue(bodySchema, 'body', knownValues);
  const values = createParameterValues(parameters, knownValues);

  for (const { name } of parameters) {
    yield {
      field: name,
      url: createUrl(path, parameters, { ...values, [name]: replacement }),
      body,
    };
  }
  if (!body) return;
  for (const [field, malformedBody] of replaceEachField(body, replacement, 'body')) {
    yield { field, url: createUrl(path, parameters, values), body: malformedBody };
  }
}

const TABLES_BY_PATH = [
  [/^\/analysis/, 'analyses'],
  [/^\/products/, 'products'],
  [/^\/professionals/, 'professionals'],
  [/^\/reviews/, 'reviews'],
  [/^\/me\/listing\/slots/, 'slots'],
] as const;

/** Ids that exist, so that a request gets past its lookup and reaches the other fields. */
export function findRecordIds({ database }: TestServer, path: string) {
  const findId = (table: string) =>
    database.connection.prepare(`select id from ${table} order by rowid desc`).pluck().get();
  const table = TABLES_BY_PATH.find(([pattern]) => pattern.test(path))?.[1] ?? 'appointments';
  return {
    id: findId(table),
    slotId: findId('slots'),
    productId: findId('products'),
    appointmentId: findId('appointments'),
  };
}
