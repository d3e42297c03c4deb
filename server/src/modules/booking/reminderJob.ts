import { and, eq, gt, isNull } from 'drizzle-orm';
import * as z from 'zod';
import { runInTransaction, type Context } from '../../platform/context';
import { defineJob, enqueueJob } from '../../platform/jobs/job';
import {
  DAY_MS,
  formatInstant,
  getInstant,
  HOUR_MS,
} from '../../platform/time/clock';
import { createWorkspaceContext, enqueueWorkspaceEmail } from '../workspaces';
import { buildGuestEmail } from './notices';
import { getBooking } from './readBookings';
import { bookings, type BookingRow } from './tables';

/** The first of these that is still ahead applies. */
const REMINDER_LEAD_TIMES_MS = [DAY_MS, HOUR_MS];

export const bookingReminderJob = defineJob({
  name: 'bookings_remind',
  payload: z.object({
    workspaceId: z.string(),
    id: z.string(),
    sequence: z.number(),
  }),
  run: (jobContext, { workspaceId, id, sequence }) =>
    runInTransaction(jobContext, async transaction => {
      const now = getInstant(transaction.clock);
      // A move or a cancellation raises `sequence`, which retires this job.
      const dueRows = await transaction.db
        .update(bookings)
        .set({ remindedAt: now })
        .where(
          and(
            eq(bookings.workspaceId, workspaceId),
            eq(bookings.id, id),
            eq(bookings.sequence, sequence),
            isNull(bookings.remindedAt),
            gt(bookings.start, now),
          ),
        )
        .returning({ id: bookings.id });
      if (dueRows.length > 0) {
        const context = await createWorkspaceContext(transaction, workspaceId);
        await enqueueWorkspaceEmail(
          context,
          buildGuestEmail(context, await getBooking(context, id), 'reminder'),
        );
      }
    }),
});

export async function scheduleReminder(
  context: Context,
  { workspaceId, id, sequence, start }: BookingRow,
): Promise<void> {
  const remindAtMs = REMINDER_LEAD_TIMES_MS.map(
    leadTimeMs => Date.parse(start) - leadTimeMs,
  ).find(epochMs => epochMs > context.clock.now());
  if (remindAtMs) {
    await enqueueJob(
      context,
      bookingReminderJob,
      { workspaceId, id, sequence },
      { key: id, runAt: formatInstant(remindAtMs) },
    );
  }
}
