import * as z from 'zod';

/** Messages keyed by dotted field path, such as `signers.0.email`. */
export type FieldErrors = Record<string, string>;

/** An RFC 9457 problem. Extension members, such as `current`, pass through. */
export const problemSchema = z.looseObject({
  title: z.string(),
  status: z.number().int(),
  code: z.string(),
  detail: z.string(),
  errors: z.record(z.string(), z.string()).optional(),
});

export type Problem = z.infer<typeof problemSchema>;
