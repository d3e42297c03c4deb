import * as z from 'zod';
import { defineText, emailSchema, timeZoneSchema } from '../common';

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  timeZone: z.string(),
  createdAt: z.string(),
});

export const signInCodeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the six-digit code.');

export const codeCredentialsSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  /** Ignored, like `timeZone`, when the account already exists. */
  referralCode: defineText(40).optional(),
  timeZone: timeZoneSchema.optional(),
});

export const sessionGrantSchema = z.object({
  sessionToken: z.string(),
  /** Absent when the client asked for an HttpOnly cookie instead. */
  refreshToken: z.string().optional(),
  user: userSchema,
});

export type User = z.infer<typeof userSchema>;
export type CodeCredentials = z.infer<typeof codeCredentialsSchema>;
export type SessionGrant = z.infer<typeof sessionGrantSchema>;

export function getUserName(user: Pick<User, 'name' | 'email'>): string {
  return user.name || user.email;
}
