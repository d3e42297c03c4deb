import * as z from 'zod';
import { APP_AND_KEY, defineOperation, emptySchema } from '../common';

// The first screen loads this file, so it names the few fields that it shows and imports no other area.

export const FIRST_STEP_NAMES = [
  'contacts',
  'bookingPage',
  'site',
  'campaign',
  'team',
] as const;

const homeEventSchema = z.object({
  id: z.string(),
  title: z.string(),
  start: z.string(),
  end: z.string(),
  /** Identifies the occurrence of a repeating event. */
  startDate: z.string(),
  allDay: z.boolean(),
  place: z.string(),
  source: z.string(),
});

const homeShiftSchema = z.object({
  id: z.string(),
  rotaName: z.string(),
  start: z.string(),
  end: z.string(),
  status: z.enum(['assigned', 'accepted', 'declined']),
});

const homeFollowUpSchema = z.object({
  id: z.string(),
  contactId: z.string(),
  contactName: z.string(),
  note: z.string(),
  dueAt: z.string(),
  isOverdue: z.boolean(),
});

const homeApprovalSchema = z.object({
  id: z.string(),
  runId: z.string(),
  title: z.string(),
  requesterName: z.string(),
});

/** `count` is the total, of which `items` holds the first few. */
function defineCountedList<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ count: z.number().int(), items: z.array(itemSchema) });
}

const homeSchema = z.object({
  /** Today, in the caller's time zone. */
  date: z.string(),
  balance: z.number().int(),
  /** Null for an API key. */
  approvals: defineCountedList(homeApprovalSchema).nullable(),
  /** Null for an API key. */
  focusStreak: z.number().int().nullable(),
  events: z.array(homeEventSchema),
  shifts: z.array(homeShiftSchema),
  /** On any day: the caller's unanswered shifts and, for the owner, the declined ones. */
  openShifts: z.array(homeShiftSchema),
  followUps: defineCountedList(homeFollowUpSchema),
  /** Empty once every step is done, or the workspace is no longer new. */
  firstSteps: z.array(
    z.object({ name: z.enum(FIRST_STEP_NAMES), isDone: z.boolean() }),
  ),
});

export type Home = z.infer<typeof homeSchema>;
export type FirstStepName = (typeof FIRST_STEP_NAMES)[number];

export const getHome = defineOperation({
  name: 'home_get',
  summary:
    'Read the credit balance and what needs the caller’s attention today',
  method: 'GET',
  path: '/home',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: emptySchema,
  output: homeSchema,
});
