import {
  hasJsonBody,
  listPathParameters,
  type Operation,
} from '@worksprig/core/common';
import * as z from 'zod';

export type JsonSchema = z.core.JSONSchema.JSONSchema;

/** In the `input` form a field with a default is optional, and in the `output` form it is required. */
export function convertSchema(
  schema: z.ZodType,
  io: 'input' | 'output',
): JsonSchema {
  return {
    ...z.toJSONSchema(schema, {
      io,
      unrepresentable: 'any',
      override({ jsonSchema }) {
        // A generated client must keep working when a response gains a field.
        if (io === 'output' && jsonSchema.additionalProperties === false) {
          delete jsonSchema.additionalProperties;
        }
      },
    }),
    $schema: undefined,
  };
}

/** Splits the input of `operation` by the part of the request that carries each field. */
export function splitInput(operation: Operation) {
  const pathNames = listPathParameters(operation);
  const fields = Object.entries(operation.input.shape);
  const path = z.object(
    Object.fromEntries(fields.filter(([name]) => pathNames.includes(name))),
  );
  const rest = z.object(
    Object.fromEntries(fields.filter(([name]) => !pathNames.includes(name))),
  );
  return hasJsonBody(operation) ? { path, body: rest } : { path, query: rest };
}
