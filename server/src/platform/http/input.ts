import {
  hasJsonBody,
  ROOT_FIELD,
  validateInput,
  type Operation,
} from '@worksprig/core/common';
import type { Request } from 'express';
import * as z from 'zod';
import { NotFoundError, ValidationError } from '../errors';

// NUL and unpaired surrogates, neither of which PostgreSQL can store.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;
const MAX_NESTING_DEPTH = 24;

function assertStorable(value: unknown, path: string[]): void {
  if (path.length > MAX_NESTING_DEPTH) {
    throw new ValidationError({ [ROOT_FIELD]: 'This is nested too deeply.' });
  }
  if (typeof value === 'string' && UNSTORABLE_CHARACTER_PATTERN.test(value)) {
    throw new ValidationError({
      [path.join('.') || ROOT_FIELD]:
        'This contains a character that can’t be saved.',
    });
  }
  if (typeof value === 'object' && value !== null) {
    for (const [key, child] of Object.entries(value)) {
      assertStorable(key, path);
      assertStorable(child, [...path, key]);
    }
  }
}

/** Throws a 422 with a message for each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  assertStorable(input, []);
  const result = validateInput(schema, input);
  if (!result.success) {
    throw new ValidationError(result.errors);
  }
  return result.value;
}

/** Query values are text. One that `schema` rejects as text is read as JSON: a number, boolean or list. */
function decodeQueryValue(schema: z.core.$ZodType, value: unknown): unknown {
  if (typeof value !== 'string' || z.safeParse(schema, value).success) {
    return value;
  }
  try {
    return JSON.parse(value);
  } catch {
    return value;
  }
}

function readQuery(
  operation: Operation,
  request: Request,
): Record<string, unknown> {
  const { query } = request;
  const fields: Record<string, unknown> = {};
  for (const [name, schema] of Object.entries(operation.input.shape)) {
    if (query[name]) {
      fields[name] = decodeQueryValue(schema, query[name]);
    }
  }
  return fields;
}

export function readOperationInput(
  operation: Operation,
  request: Request,
): Record<string, unknown> {
  for (const [name, value] of Object.entries(request.params)) {
    const isIdParameter = name === 'id' || name.endsWith('Id');
    if (
      isIdParameter &&
      !z.safeParse(operation.input.shape[name], value).success
    ) {
      throw new NotFoundError('record');
    }
  }
  const fields = hasJsonBody(operation)
    ? request.body
    : readQuery(operation, request);
  return parseInput(operation.input, { ...fields, ...request.params });
}
