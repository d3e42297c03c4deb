import type { BookingRequest } from '@worksprig/core/booking';
import { eq } from 'drizzle-orm';
import type { RequestContext, WorkspaceContext } from '../../platform/context';
import { matchWorkspace, requireRow } from '../../platform/database/queries';
import { ConflictError } from '../../platform/errors';
import type { RateLimit } from '../../platform/rateLimiter';
import { HOUR_MS } from '../../platform/time/clock';
import { lockCalendar } from '../calendar';
import { findOrCreateContact } from '../contacts';
import { startDoubleOptIn } from '../mailingLists';
import {
  buildRecordValues,
  consumeFreeMailQuota,
  createWorkspaceContext,
} from '../workspaces';
import { requireSlot } from './availability';
import { findPageMailingList, getPublicPage } from './bookingPages';
import { buildManageUrl } from './manageLink';
import { notifyHost, sendInvitation } from './notices';
import { scheduleReminder } from './reminderJob';
import { takeSeat } from './seats';
import { bookings } from './tables';

const CLIENT_LIMIT: RateLimit = {
  name: 'booking-ip',
  maxCount: 200,
  windowMs: HOUR_MS,
  message:
    'Too many bookings came from your network. Please try again in an hour.',
};

function pairAnswers(
  questions: string[],
  answers: BookingRequest['answers'] = [],
) {
  const answersByKey = new Map(Object.entries(answers));
  return questions.flatMap((question, index) => {
    const answer = answersByKey.get(
      Array.isArray(answers) ? String(index) : question,
    );
    return answer ? { question, answer } : [];
  });
}

/** A repeated submit must not take a second seat. One address may still book for several people. */
async function assertNotBooked(
  context: WorkspaceContext,
  eventId: string,
  { name, email }: BookingRequest,
): Promise<void> {
  const condition = matchWorkspace(
    context,
    bookings,
    eq(bookings.eventId, eventId),
    eq(bookings.email, email),
    eq(bookings.name, name),
  );
  if (await context.db.$count(bookings, condition)) {
    throw new ConflictError(
      'already_booked',
      'You have already booked this time. Your confirmation is in your email.',
    );
  }
}

/** Must run in a transaction. */
export async function bookSlot(
  requestContext: RequestContext,
  request: BookingRequest & { slug: string },
) {
  const { name, email } = request;
  const page = await getPublicPage(requestContext, request.slug);
  const context = await createWorkspaceContext(
    requestContext,
    page.workspaceId,
  );
  await lockCalendar(context);
  const slot = await requireSlot(context, page, request.start);
  if (slot.eventId) {
    await assertNotBooked(context, slot.eventId, request);
  }
  await context.rateLimiter.consume(
    CLIENT_LIMIT,
    `${page.id} ${context.http?.request.ip}`,
  );
  await consumeFreeMailQuota(context, email);

  const { id: contactId } = await findOrCreateContact(context, { name, email });
  const {
    id: eventId,
    start,
    end,
    place,
  } = await takeSeat(context, page, slot, { name, contactId });
  const rows = await context.db
    .insert(bookings)
    .values({
      ...buildRecordValues(context),
      pageId: page.id,
      eventId,
      contactId,
      name,
      email,
      start,
      end,
      place,
      timeZone: request.timeZone ?? page.timeZone,
      answers: pairAnswers(page.questions, request.answers),
    })
    .returning();
  const booking = { ...requireRow(rows, 'booking'), page };

  await sendInvitation(context, booking, 'confirmed');
  await scheduleReminder(context, booking);
  await notifyHost(context, booking, 'booked');
  const mailingList =
    request.joinMailingList && (await findPageMailingList(context, page));
  if (mailingList) {
    await startDoubleOptIn(context, mailingList, { name, email });
  }
  return { ...booking, manageUrl: buildManageUrl(context, booking) };
}
