import * as z from 'zod';
import { defineOperation, emptySchema } from '../common';

export const getHealth = defineOperation({
  name: 'health_get',
  summary:
    'Check the server and its database, and read how long the oldest due job has waited',
  method: 'GET',
  path: '/health',
  access: 'public',
  effect: 'read',
  input: emptySchema,
  output: z.object({
    status: z.literal('ok'),
    queueAgeSeconds: z.number().int(),
  }),
});
