import * as z from 'zod';

export const sealingSettingsSchema = z.object({
  SEAL_CERTIFICATE_FILE: z.string().optional(),
});
