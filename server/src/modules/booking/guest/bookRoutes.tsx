import { bookingRequestSchema } from '@worksprig/core/booking';
import type { RequestHandler, Response, Router } from 'express';
import { runInTransaction, type Context } from '../../../platform/context';
import { parseInput } from '../../../platform/http/input';
import { parseFormBody, sendPage } from '../../../platform/pages/sendPage';
import { getUser } from '../../accounts';
import { createWorkspaceContext } from '../../workspaces';
import { findPageMailingList, getPublicPage } from '../bookingPages';
import { bookSlot } from '../bookSlot';
import type { BookingPageRow } from '../tables';
import { buildInitialForm, handleFormPost, type FormState } from './formState';
import { GuestFields, SchedulePage } from './SchedulePage';
import { loadSlotMonth } from './slotMonth';

async function sendBookingForm(
  serverContext: Context,
  response: Response,
  page: BookingPageRow,
  form: FormState,
): Promise<void> {
  const context = await createWorkspaceContext(serverContext, page.workspaceId);
  const host = await getUser(context, page.hostId);
  const mailingList = await findPageMailingList(context, page);
  const month = await loadSlotMonth(context, { page }, form.values);
  sendPage(
    response,
    <SchedulePage
      businessName={context.workspace.name}
      page={page}
      hostName={host.name}
      month={month}
      form={form}
    >
      <GuestFields
        form={form}
        questions={page.questions}
        consentWording={mailingList?.consentWording}
      />
    </SchedulePage>,
  );
}

/** The API's operation has the same address, and takes every request but a browser's form post. */
const skipApiRequest: RequestHandler = (request, _response, next) => {
  const isFormPost =
    request.is('urlencoded') && request.accepts(['json', 'html']) === 'html';
  next(isFormPost ? undefined : 'route');
};

export function registerBookRoutes(router: Router, context: Context): void {
  router.get('/book/:slug', async (request, response) => {
    const page = await getPublicPage(context, request.params.slug);
    await sendBookingForm(context, response, page, buildInitialForm(request));
  });

  router.post<'/book/:slug'>(
    '/book/:slug',
    skipApiRequest,
    parseFormBody,
    async (request, response) => {
      const page = await getPublicPage(context, request.params.slug);
      await handleFormPost(request, response, {
        async submit(values) {
          const input = parseInput(bookingRequestSchema, {
            ...values,
            answers: page.questions.map(
              (_, index) => values[`answers.${index}`] ?? '',
            ),
            joinMailingList: values.joinMailingList !== undefined,
          });
          const booking = await runInTransaction(
            { ...context, http: { request, response } },
            transaction => bookSlot(transaction, { ...input, slug: page.slug }),
          );
          return booking.manageUrl;
        },
        sendForm: form => sendBookingForm(context, response, page, form),
      });
    },
  );
}
