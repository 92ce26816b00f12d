import { z } from 'zod';
import { type Endpoint, pathFields, UPLOAD_TYPE } from './endpoint';
import { endpoints } from './endpoints';
import { Problem } from './errors';

type JsonSchema = z.core.JSONSchema.JSONSchema;

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): JsonSchema {
  const { $schema: _dialect, ...described } = z.toJSONSchema(schema, { io, unrepresentable: 'any' });
  return described;
}

function describeInput(endpoint: Endpoint): object {
  const { properties = {}, required = [] } = jsonSchema(endpoint.input, 'input');
  const inPath = pathFields(endpoint);
  const placeOf = (name: string): string =>
    inPath.includes(name)
      ? 'path'
      : endpoint.method === 'GET' || (endpoint.upload && name !== 'bytes')
        ? 'query'
        : 'body';
  const fields = Object.entries(properties);
  const body = fields.filter(([name]) => placeOf(name) === 'body');

  const parameters: object[] = fields
    .filter(([name]) => placeOf(name) !== 'body')
    .map(([name, schema]) => ({ name, in: placeOf(name), required: required.includes(name), schema }));
  if (endpoint.kind === 'command') parameters.push({ $ref: '#/components/parameters/IdempotencyKey' });
  if (body.length === 0) return { parameters };
  if (endpoint.upload) return { parameters, requestBody: { required: true, content: { [UPLOAD_TYPE]: {} } } };

  const schema = {
    type: 'object',
    properties: Object.fromEntries(body),
    required: required.filter((name) => placeOf(name) === 'body'),
  };
  return { parameters, requestBody: { required: true, content: { 'application/json': { schema } } } };
}

function describeOperation(operationId: string, endpoint: Endpoint): object {
  const { access, download } = endpoint;
  const content = download
    ? { [download]: {} }
    : { 'application/json': { schema: jsonSchema(endpoint.output, 'output') } };
  return {
    operationId,
    summary: endpoint.summary,
    description: `For: ${access === 'anyone' ? access : access.join(', ')}.`,
    security: access === 'anyone' ? [] : [{ token: [] }],
    ...describeInput(endpoint),
    responses: {
      200: { description: 'Done', content },
      default: { $ref: '#/components/responses/Refused' },
    },
  };
}

export function openApiDocument(version: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, endpoint] of Object.entries(endpoints)) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: describeOperation(name, endpoint) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Errand Booking', version },
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      parameters: {
        IdempotencyKey: {
          name: 'Idempotency-Key',
          in: 'header',
          required: true,
          description: 'New for each intent, and the same for each retry of it.',
          schema: { type: 'string', minLength: 8, maxLength: 100 },
        },
      },
      responses: {
        Refused: {
          description: 'Refused, with a stable code',
          content: { 'application/problem+json': { schema: jsonSchema(Problem, 'output') } },
        },
      },
    },
  };
}
