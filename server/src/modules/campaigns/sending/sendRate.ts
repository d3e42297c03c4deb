import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Context } from '../../../platform/context';
import { requireRow } from '../../../platform/database/queries';
import { sendRateReservations } from '../tables';

/** Waits until `messageCount` more messages fit `SMTP_RATE`, or until `signal` aborts. */
export async function waitForSendRate(
  { db, settings }: Context,
  messageCount: number,
  signal: AbortSignal,
): Promise<void> {
  if (!settings.SMTP_RATE) {
    return;
  }
  const { id, reservedUntil } = sendRateReservations;
  const duration = sql`make_interval(secs => ${messageCount / settings.SMTP_RATE})`;
  const rows = await db
    .insert(sendRateReservations)
    .values({ id: 1, reservedUntil: sql`now() + ${duration}` })
    .onConflictDoUpdate({
      target: id,
      set: {
        reservedUntil: sql`greatest(${reservedUntil}, now()) + ${duration}`,
      },
    })
    .returning({
      delayMs:
        sql`extract(epoch from ${reservedUntil} - ${duration} - now()) * 1000`.mapWith(
          Number,
        ),
    });
  const { delayMs } = requireRow(rows, 'reservation');
  // The timer rejects only on abort, which the caller reads from `signal`.
  await delay(delayMs, undefined, { signal }).catch(() => {});
}
