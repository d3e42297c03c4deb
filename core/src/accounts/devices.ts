import * as z from 'zod';
import {
  defineOperation,
  definePage,
  idObjectSchema,
  pageInputSchema,
} from '../common';

const deviceSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Whether the request came from this device. */
  isCurrent: z.boolean(),
  createdAt: z.string(),
  /** The last token refresh, which an open app makes hourly. */
  lastActiveAt: z.string(),
});

export type Device = z.infer<typeof deviceSchema>;

export const listDevices = defineOperation({
  name: 'devices_list',
  summary: 'List the devices on which the user is signed in',
  method: 'GET',
  path: '/devices',
  access: 'user',
  effect: 'read',
  input: pageInputSchema,
  output: definePage(deviceSchema),
});

export const deleteDevice = defineOperation({
  name: 'devices_delete',
  summary: 'End the sign-in of a device',
  method: 'DELETE',
  path: '/devices/{id}',
  access: 'user',
  effect: 'delete',
  input: idObjectSchema,
  output: idObjectSchema,
});
