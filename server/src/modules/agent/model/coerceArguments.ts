import type { z } from 'zod';
import { parseLocalTime } from './localTimes';

type Container = Record<PropertyKey, unknown>;

// One pass for each level at which JSON can arrive as text.
const MAX_PASS_COUNT = 4;

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function coerceValue(
  value: unknown,
  issue: z.core.$ZodIssue,
  timeZone: string,
): unknown {
  const expectedType =
    issue.code === 'invalid_type' ? issue.expected : undefined;
  // Models fill the optional arguments that they do not use.
  if (value === null || value === '') {
    return undefined;
  }
  if (typeof value === 'number' && expectedType === 'string') {
    return String(value);
  }
  if (typeof value !== 'string') {
    return value;
  }
  if (expectedType === 'array' && !value.trimStart().startsWith('[')) {
    return [value];
  }
  if (expectedType || value === 'true') {
    return parseJson(value) ?? value;
  }
  return parseLocalTime(value, timeZone) ?? value;
}

/** Converts only the values that `schema` rejects, so valid text such as "0100" stays text. */
export function coerceArguments(
  schema: z.ZodType,
  args: object,
  timeZone: string,
): object {
  const coerced = structuredClone(args);
  for (let pass = 0; pass < MAX_PASS_COUNT; pass++) {
    for (const issue of schema.safeParse(coerced).error?.issues ?? []) {
      const key = issue.path.at(-1);
      const parent = issue.path
        .slice(0, -1)
        .reduce<Container | undefined>(
          (container, name) => container?.[name] as Container | undefined,
          coerced as Container,
        );
      if (parent && key !== undefined) {
        parent[key] = coerceValue(parent[key], issue, timeZone);
      }
    }
  }
  return coerced;
}
