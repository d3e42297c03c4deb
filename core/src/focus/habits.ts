import * as z from 'zod';
import {
  dateSchema,
  defineOperation,
  definePage,
  defineRequiredText,
  idObjectSchema,
  idSchema,
  pageInputSchema,
} from '../common';

/** Within one page, so that the app caches every habit with one request. */
export const MAX_HABIT_COUNT = 100;

const nameSchema = defineRequiredText(100);
const checkInInputSchema = idObjectSchema.extend({ date: dateSchema });

const habitSchema = z.object({
  id: z.string(),
  userId: z.string(),
  name: z.string(),
  checkIns: z.array(z.string()),
  streak: z.number().int(),
  bestStreak: z.number().int(),
  createdAt: z.string(),
});

export type Habit = z.infer<typeof habitSchema>;

export const listHabits = defineOperation({
  name: 'habits_list',
  summary: 'List your habits, oldest first',
  method: 'GET',
  path: '/habits',
  access: 'user',
  effect: 'read',
  input: pageInputSchema,
  output: definePage(habitSchema),
});

export const getHabit = defineOperation({
  name: 'habits_get',
  summary: 'Read a habit',
  method: 'GET',
  path: '/habits/{id}',
  access: 'user',
  effect: 'read',
  input: idObjectSchema,
  output: habitSchema,
});

export const createHabit = defineOperation({
  name: 'habits_create',
  summary: 'Add a habit',
  method: 'POST',
  path: '/habits',
  access: 'user',
  effect: 'write',
  input: z.object({ id: idSchema.optional(), name: nameSchema }),
  output: habitSchema,
});

export const updateHabit = defineOperation({
  name: 'habits_update',
  summary: 'Rename a habit',
  method: 'PATCH',
  path: '/habits/{id}',
  access: 'user',
  effect: 'write',
  input: idObjectSchema.extend({ name: nameSchema }),
  output: habitSchema,
});

export const deleteHabit = defineOperation({
  name: 'habits_delete',
  summary: 'Delete a habit and its check-ins',
  method: 'DELETE',
  path: '/habits/{id}',
  access: 'user',
  effect: 'delete',
  input: idObjectSchema,
  output: idObjectSchema,
});

export const addCheckIn = defineOperation({
  name: 'habits_add_check_in',
  summary: 'Check a habit off for today or a past date',
  method: 'PUT',
  path: '/habits/{id}/check-ins/{date}',
  access: 'user',
  effect: 'write',
  input: checkInInputSchema,
  output: habitSchema,
});

export const removeCheckIn = defineOperation({
  name: 'habits_remove_check_in',
  summary: 'Undo a check-in',
  method: 'DELETE',
  path: '/habits/{id}/check-ins/{date}',
  access: 'user',
  effect: 'delete',
  input: checkInInputSchema,
  output: habitSchema,
});

export const QUEUEABLE_HABIT_OPERATIONS = [
  createHabit,
  updateHabit,
  deleteHabit,
  addCheckIn,
  removeCheckIn,
];
