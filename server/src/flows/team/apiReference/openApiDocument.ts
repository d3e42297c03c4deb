import { problemSchema, type Operation } from '@worksprig/core/common';
import type * as z from 'zod';
import { CONVENTIONS, describeAccess, getResourceName } from './descriptions';
import { convertSchema, splitInput, type JsonSchema } from './jsonSchemas';

/** Converts a schema. `name` is its key in `components.schemas`, should it need one. */
type AddSchema = (
  name: string,
  schema: z.ZodType,
  io: 'input' | 'output',
) => JsonSchema;

const BINARY_SCHEMA = { type: 'string', format: 'binary' };
const UPLOAD_SCHEMA = {
  type: 'object',
  properties: { file: BINARY_SCHEMA },
  required: ['file'],
};
const LOCAL_REFERENCE = '"$ref":"#';

const SHARED_COMPONENTS = {
  securitySchemes: {
    apiKey: {
      type: 'http',
      scheme: 'bearer',
      description: 'A key from Settings, under API keys.',
    },
    session: {
      type: 'http',
      scheme: 'bearer',
      description: 'The sessionToken from /auth/verify or /auth/refresh.',
    },
  },
  parameters: {
    WorkspaceId: {
      name: 'X-Workspace-Id',
      in: 'header',
      description:
        'Required for a session whose user belongs to several workspaces.',
      schema: { type: 'string', format: 'uuid' },
    },
    IdempotencyKey: {
      name: 'Idempotency-Key',
      in: 'header',
      description: 'A repeat with the same key returns the first response.',
      schema: { type: 'string' },
    },
  },
  responses: {
    Problem: {
      description: 'An RFC 9457 problem',
      content: {
        'application/problem+json': {
          schema: convertSchema(problemSchema, 'output'),
        },
      },
    },
  },
};

function buildParameters(operation: Operation, addSchema: AddSchema) {
  const { access, effect } = operation;
  const inputParts = splitInput(operation);
  const parameters: object[] = (['path', 'query'] as const).flatMap(location =>
    Object.entries<z.ZodType>(inputParts[location]?.shape ?? {}).map(
      ([name, field]) => {
        const schema = addSchema(`${operation.name}_${name}`, field, 'input');
        const isJsonEncoded =
          schema.type === 'array' || schema.type === 'object';
        return {
          name,
          in: location,
          required: location === 'path' || !field.safeParse(undefined).success,
          ...(isJsonEncoded
            ? { content: { 'application/json': { schema } } }
            : { schema }),
        };
      },
    ),
  );
  if (access === 'member' || access === 'owner') {
    parameters.push({ $ref: '#/components/parameters/WorkspaceId' });
  }
  if (effect !== 'read') {
    parameters.push({ $ref: '#/components/parameters/IdempotencyKey' });
  }
  return parameters;
}

function buildRequestBody(operation: Operation, addSchema: AddSchema) {
  if (operation.requestMediaType) {
    return {
      required: true,
      content: { [operation.requestMediaType]: { schema: UPLOAD_SCHEMA } },
    };
  }
  const { body } = splitInput(operation);
  return (
    body && {
      required: !body.safeParse({}).success,
      content: {
        'application/json': {
          schema: addSchema(`${operation.name}_request`, body, 'input'),
        },
      },
    }
  );
}

function buildResponses(
  { name, output, responseMediaType }: Operation,
  addSchema: AddSchema,
) {
  const content = responseMediaType
    ? { [responseMediaType]: { schema: BINARY_SCHEMA } }
    : {
        'application/json': {
          schema: addSchema(`${name}_response`, output, 'output'),
        },
      };
  return {
    200: { description: 'Success', content },
    default: { $ref: '#/components/responses/Problem' },
  };
}

function buildSecurity({ access, callers }: Operation) {
  if (access === 'public') {
    return [];
  }
  return callers.includes('key')
    ? [{ apiKey: [] }, { session: [] }]
    : [{ session: [] }];
}

export function buildOpenApiDocument(
  operations: Operation[],
  serverUrl: string,
) {
  const schemas: Record<string, JsonSchema> = {};
  const paths: Record<string, Record<string, object>> = {};

  // A recursive schema refers to its own root, which must become a location in this document.
  const addSchema: AddSchema = (name, schema, io) => {
    const jsonSchema = convertSchema(schema, io);
    const json = JSON.stringify(jsonSchema);
    if (!json.includes(LOCAL_REFERENCE)) {
      return jsonSchema;
    }
    const pointer = `/components/schemas/${name}`;
    schemas[name] = JSON.parse(
      json.replaceAll(LOCAL_REFERENCE, LOCAL_REFERENCE + pointer),
    );
    return { $ref: `#${pointer}` };
  };

  for (const operation of operations) {
    const pathItem = (paths[operation.path] ??= {});
    pathItem[operation.method.toLowerCase()] = {
      operationId: operation.name,
      summary: operation.summary,
      description: describeAccess(operation),
      tags: [getResourceName(operation)],
      security: buildSecurity(operation),
      parameters: buildParameters(operation, addSchema),
      requestBody: buildRequestBody(operation, addSchema),
      responses: buildResponses(operation, addSchema),
    };
  }
  return {
    openapi: '3.1.0',
    info: {
      title: 'Worksprig API',
      version: '1',
      description: CONVENTIONS.join('\n\n'),
    },
    servers: [{ url: serverUrl }],
    paths,
    components: { ...SHARED_COMPONENTS, schemas },
  };
}
