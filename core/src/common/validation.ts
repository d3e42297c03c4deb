import type * as z from 'zod';
import { formatCount, formatNumber } from './formatting';
import type { FieldErrors } from './problem';

export type ValidationResult<Value> =
  { success: true; value: Value } | { success: false; errors: FieldErrors };

/** The key of an error that concerns the whole input rather than one field. */
export const ROOT_FIELD = 'input';

const REQUIRED_MESSAGE = 'This is required.';

const TYPE_MESSAGES: Record<string, string> = {
  number: 'Enter a number.',
  int: 'Enter a whole number.',
  string: 'Enter text.',
  boolean: 'Choose yes or no.',
  array: 'Give a list.',
};

function describeBound(
  origin: string,
  comparison: string,
  bound: number,
): string {
  if (origin === 'string') {
    return `Use ${comparison} ${formatCount(bound, 'character')}.`;
  }
  return `${origin === 'array' ? 'Add' : 'Enter'} ${comparison} ${formatNumber(bound)}.`;
}

/** User-facing default messages. A message set on the schema takes precedence. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'invalid_type':
      if (issue.input === undefined || issue.input === null) {
        return REQUIRED_MESSAGE;
      }
      return TYPE_MESSAGES[issue.expected] ?? 'This is not valid.';
    case 'too_small':
      return issue.input === ''
        ? REQUIRED_MESSAGE
        : describeBound(issue.origin, 'at least', Number(issue.minimum));
    case 'too_big':
      return describeBound(issue.origin, 'at most', Number(issue.maximum));
    case 'invalid_value':
      return `Choose one of: ${issue.values.join(', ')}.`;
    default:
      return 'This is not valid.';
  }
}

/** Validates `input` with the same messages in forms and on the server. */
export function validateInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): ValidationResult<z.output<Schema>> {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) {
    return { success: true, value: result.data };
  }
  const errors: FieldErrors = {};
  for (const issue of result.error.issues) {
    errors[issue.path.join('.') || ROOT_FIELD] ??= issue.message;
  }
  return { success: false, errors };
}
