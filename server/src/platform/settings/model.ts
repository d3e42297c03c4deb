import * as z from 'zod';
import { defineInteger, defineUrl } from './fields';

export const modelSettingsSchema = z.object({
  MODEL_URL: defineUrl(/^https?$/, 'http://127.0.0.1:8080/v1').optional(),
  // A server with a single model, such as llama.cpp, accepts any name.
  MODEL_NAME: z.string().default('default'),
  MODEL_API_KEY: z.string().optional(),
  // The default is below the app's write timeout.
  MODEL_TIMEOUT_SECONDS: defineInteger(1, 240).default(55),
});
