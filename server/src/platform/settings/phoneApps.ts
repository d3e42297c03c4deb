import * as z from 'zod';

export const phoneAppSettingsSchema = z.object({
  APPLE_TEAM_ID: z.string().optional(),
});
