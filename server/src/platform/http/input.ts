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
// Validation holds the event loop for each invalid value, and 2 MB of JSON can hold a million.
const MAX_VALUE_COUNT = 250_000;
const MAX_ARRAY_LENGTH = 50_000;
const MAX_OBJECT_KEY_COUNT = 2000;
const MAX_ERROR_COUNT = 100;

/** Refuses input that is too complex to validate quickly, or that has text PostgreSQL cannot store. */
function assertProcessable(input: unknown): void {
  const path: string[] = [];
  let valueCount = 0;

  function visitValue(value: unknown): void {
    if (typeof value === 'string' && UNSTORABLE_CHARACTER_PATTERN.test(value)) {
      throw new ValidationError({
        [path.join('.') || ROOT_FIELD]:
          'This contains a character that can’t be saved.',
      });
    }
    if (typeof value === 'object' && value !== null) {
      visitChildren(value);
    }
  }

  function visitChildren(parent: object): void {
    if (path.length >= MAX_NESTING_DEPTH) {
      throw new ValidationError({ [ROOT_FIELD]: 'This is nested too deeply.' });
    }
    const [childCount, maxChildCount] = Array.isArray(parent)
      ? [parent.length, MAX_ARRAY_LENGTH]
      : [Object.keys(parent).length, MAX_OBJECT_KEY_COUNT];
    valueCount += childCount;
    if (childCount > maxChildCount || valueCount > MAX_VALUE_COUNT) {
      throw new ValidationError({
        [path.join('.') || ROOT_FIELD]: 'This has too many entries.',
      });
    }
    for (const [key, child] of Object.entries(parent)) {
      visitValue(key);
      path.push(key);
      visitValue(child);
      path.pop();
    }
  }

  visitValue(input);
}

/** Throws a 422 with a message for each invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  assertProcessable(input);
  const result = validateInput(schema, input);
  if (!result.success) {
    throw new ValidationError(
      Object.fromEntries(
        Object.entries(result.errors).slice(0, MAX_ERROR_COUNT),
      ),
    );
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
