import * as z from 'zod';
import { defineUrl } from './fields';

export const modelSettingsSchema = z.object({
  MODEL_URL: defineUrl(/^https?$/, 'http://127.0.0.1:8080/v1').optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_API_KEY: z.string().optional(),
});
