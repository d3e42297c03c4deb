import * as z from 'zod';
import {
  defineRequiredText,
  defineText,
  emailSchema,
  timeZoneSchema,
} from '../common';

export const PLANS = ['free', 'pro', 'team'] as const;
export const ROLES = ['owner', 'member'] as const;

export const workspaceFieldsSchema = z.object({
  name: defineRequiredText(100),
  timeZone: timeZoneSchema,
  postalAddress: defineText(300),
  replyTo: emailSchema,
});

export const workspaceSchema = z.object({
  id: z.string(),
  name: z.string(),
  timeZone: z.string(),
  postalAddress: z.string(),
  replyTo: z.string(),
  ownerId: z.string(),
  plan: z.enum(PLANS),
  creditBalance: z.number().int(),
  createdAt: z.string(),
  /** The caller's own rights in this workspace. */
  role: z.enum(ROLES),
  canApproveAgent: z.boolean(),
});

export const memberSchema = z.object({
  /** The same as `userId`. */
  id: z.string(),
  workspaceId: z.string(),
  userId: z.string(),
  name: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  canApproveAgent: z.boolean(),
  createdAt: z.string(),
});

export type Plan = (typeof PLANS)[number];
export type Role = (typeof ROLES)[number];
export type Workspace = z.infer<typeof workspaceSchema>;
export type Member = z.infer<typeof memberSchema>;

export const PLAN_LABELS: Record<Plan, string> = {
  free: 'Free',
  pro: 'Pro',
  team: 'Team',
};

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  member: 'Member',
};
