import { bookingRequestSchema } from '@worksprig/core/booking';
import type { Response, Router } from 'express';
import {
  runInTransaction,
  type Context,
  type WorkspaceContext,
} from '../../../platform/context';
import { parseInput } from '../../../platform/http/input';
import { parseFormBody, sendPage } from '../../../platform/pages/sendPage';
import { formatRangeInZone, getLocalDate } from '../../../platform/time/zones';
import { getUser } from '../../accounts';
import { assertPageActive } from '../bookingPages';
import {
  assertGuestCanChange,
  cancelAsGuest,
  canGuestChange,
  rescheduleAsGuest,
} from '../changeBookings';
import { resolveManageToken } from '../manageLink';
import { buildInvitation } from '../notices';
import type { BookingWithPage } from '../readBookings';
import { findUnsharedEventId } from '../seats';
import { buildInitialForm, handleFormPost, type FormState } from './formState';
import {
  CancelBookingPage,
  ClosedBookingPage,
  ConfirmedBookingPage,
} from './ManagePage';
import { SchedulePage } from './SchedulePage';
import { loadSlotMonth } from './slotMonth';

const rescheduleSchema = bookingRequestSchema.pick({
  start: true,
  timeZone: true,
});

async function sendRescheduleForm(
  context: WorkspaceContext,
  response: Response,
  booking: BookingWithPage,
  form: FormState,
): Promise<void> {
  const { page } = booking;
  assertGuestCanChange(context, booking);
  assertPageActive(page);
  const host = await getUser(context, page.hostId);
  const ignoredEventId = await findUnsharedEventId(context, booking);
  const month = await loadSlotMonth(
    context,
    { page, ignoredEventId },
    form.values,
  );
  sendPage(
    response,
    <SchedulePage
      businessName={context.workspace.name}
      page={page}
      hostName={host.name}
      month={month}
      form={form}
      currentTime={formatRangeInZone(booking, booking.timeZone)}
    />,
  );
}

/** Mail scanners open links, so only a POST changes a booking. */
export function registerManageRoutes(
  router: Router,
  serverContext: Context,
): void {
  const resolveToken = (token: string) =>
    resolveManageToken(serverContext, token);

  router.get('/booking/:token', async (request, response) => {
    const { context, ...pageProps } = await resolveToken(request.params.token);
    const Page = canGuestChange(context, pageProps.booking)
      ? ConfirmedBookingPage
      : ClosedBookingPage;
    sendPage(
      response,
      <Page businessName={context.workspace.name} {...pageProps} />,
    );
  });

  router.get('/booking/:token/invitation.ics', async (request, response) => {
    const { context, booking } = await resolveToken(request.params.token);
    const { content } = await buildInvitation(context, booking);
    response
      .set('Cache-Control', 'no-store')
      .attachment('invitation.ics')
      .send(content);
  });

  router.get('/booking/:token/cancel', async (request, response) => {
    const { context, ...pageProps } = await resolveToken(request.params.token);
    const Page = canGuestChange(context, pageProps.booking)
      ? CancelBookingPage
      : ClosedBookingPage;
    sendPage(
      response,
      <Page businessName={context.workspace.name} {...pageProps} />,
    );
  });

  router.post('/booking/:token/cancel', async (request, response) => {
    const { context, booking, managePath } = await resolveToken(
      request.params.token,
    );
    await runInTransaction(context, transaction =>
      cancelAsGuest(transaction, booking.id),
    );
    response.redirect(303, managePath);
  });

  router.get('/booking/:token/reschedule', async (request, response) => {
    const { context, booking } = await resolveToken(request.params.token);
    await sendRescheduleForm(
      context,
      response,
      booking,
      buildInitialForm(request, {
        timeZone: booking.timeZone,
        date: getLocalDate(Date.parse(booking.start), booking.timeZone),
      }),
    );
  });

  router.post(
    '/booking/:token/reschedule',
    parseFormBody,
    async (request, response) => {
      const { context, booking, managePath } = await resolveToken(
        request.params.token,
      );
      await handleFormPost(request, response, {
        async submit(values) {
          const input = parseInput(rescheduleSchema, values);
          await runInTransaction(context, transaction =>
            rescheduleAsGuest(transaction, booking.id, input),
          );
          return managePath;
        },
        sendForm: form => sendRescheduleForm(context, response, booking, form),
      });
    },
  );
}
