import * as z from 'zod';
import { END_BEFORE_START_ISSUE, isEndAfterStart } from '../calendar';
import { defineRequiredText, idSchema, instantSchema } from '../common';

export const SHIFT_STATUSES = ['assigned', 'accepted', 'declined'] as const;

export const shiftFieldsSchema = z.object({
  rotaName: defineRequiredText(100),
  memberId: idSchema,
  start: instantSchema,
  end: instantSchema,
});

export const newShiftSchema = shiftFieldsSchema
  .extend({ id: idSchema.optional() })
  .refine(isEndAfterStart, END_BEFORE_START_ISSUE);

export const shiftSchema = z.object({
  id: z.string(),
  rotaName: z.string(),
  /** For a declined shift, who declined it. Null once that member has left. */
  memberId: z.string().nullable(),
  start: z.string(),
  end: z.string(),
  status: z.enum(SHIFT_STATUSES),
  durationMin: z.number().int(),
  /** The member has another filled shift at the same time, on any rota. */
  hasClash: z.boolean(),
  createdAt: z.string(),
});

export type NewShift = z.infer<typeof newShiftSchema>;
export type Shift = z.infer<typeof shiftSchema>;
export type ShiftStatus = Shift['status'];
export type ShiftResponse = Exclude<ShiftStatus, 'assigned'>;
