import type { FieldErrors } from '@worksprig/core/common';
import type { Request, Response } from 'express';
import * as z from 'zod';
import { convertToProblemError } from '../../../platform/http/errorHandler';

const valuesSchema = z
  .record(z.string(), z.string().optional().catch(undefined))
  .catch({});

/** What the guest last submitted, and why it was refused. */
export interface FormState {
  values: z.infer<typeof valuesSchema>;
  errors: FieldErrors;
}

/** A link chooses the day and the zone, and can fill in or tick nothing. */
export function buildInitialForm(
  request: Request,
  defaults: FormState['values'] = {},
): FormState {
  const { date, timeZone } = valuesSchema.parse({
    ...defaults,
    ...request.query,
  });
  return { values: { date, timeZone }, errors: {} };
}

interface FormHandlers {
  /** Returns the address to go on to. */
  submit(values: FormState['values']): Promise<string>;
  sendForm(form: FormState): Promise<void>;
}

/** A refused submission shows the form again, with what was typed. */
export async function handleFormPost(
  request: Request,
  response: Response,
  { submit, sendForm }: FormHandlers,
): Promise<void> {
  const values = valuesSchema.parse({ ...request.body });
  try {
    response.redirect(303, await submit(values));
  } catch (error) {
    const problem = convertToProblemError(error)?.problem;
    if (!problem) {
      throw error;
    }
    const errors = problem.errors ?? { start: problem.detail };
    response.status(problem.status);
    await sendForm({ values, errors });
  }
}
