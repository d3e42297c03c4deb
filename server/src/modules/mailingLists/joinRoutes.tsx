import { slugSchema } from '@worksprig/core/common';
import { subscriberSchema } from '@worksprig/core/mailingLists';
import { eq } from 'drizzle-orm';
import type { Response, Router } from 'express';
import { runInTransaction, type Context } from '../../platform/context';
import { requireRow } from '../../platform/database/queries';
import { ProblemError } from '../../platform/errors';
import { parseInput } from '../../platform/http/input';
import {
  parseFormBody,
  sendMessagePage,
  sendPage,
} from '../../platform/pages/sendPage';
import type { RateLimit } from '../../platform/rateLimiter';
import { MINUTE_MS } from '../../platform/time/clock';
import { createWorkspaceContext } from '../workspaces';
import { startDoubleOptIn } from './doubleOptIn';
import { HONEYPOT_FIELD, JoinPage } from './JoinPage';
import { mailingLists } from './tables';

// High enough for a queue of people at one stand, who share a network.
const IP_LIMIT: RateLimit = {
  name: 'join-ip',
  maxCount: 30,
  windowMs: 30 * MINUTE_MS,
  message:
    'There have been too many sign-ups from your network. Please try again in half an hour.',
};

async function resolveSlug(context: Context, slug: string) {
  const rows = await context.db
    .select()
    .from(mailingLists)
    .where(eq(mailingLists.slug, slugSchema.catch('').parse(slug)));
  const list = requireRow(rows, 'sign-up form');
  const workspaceContext = await createWorkspaceContext(
    context,
    list.workspaceId,
  );
  return {
    list,
    workspaceContext,
    businessName: workspaceContext.workspace.name,
  };
}

function sendClosedPage(response: Response, businessName: string): void {
  sendMessagePage(response.status(410), {
    title: 'Sign-ups are closed',
    message: 'This list isn’t taking new subscribers at the moment.',
    businessName,
  });
}

export function registerJoinRoutes(router: Router, context: Context): void {
  router.get('/join/:slug', async (request, response) => {
    const { list, businessName } = await resolveSlug(
      context,
      request.params.slug,
    );
    if (!list.active) {
      sendClosedPage(response, businessName);
      return;
    }
    sendPage(response, <JoinPage list={list} businessName={businessName} />);
  });

  router.post('/join/:slug', parseFormBody, async (request, response) => {
    const { list, workspaceContext, businessName } = await resolveSlug(
      context,
      request.params.slug,
    );
    if (!list.active) {
      sendClosedPage(response, businessName);
      return;
    }
    const { body = {} } = request;
    try {
      const subscriber = parseInput(subscriberSchema, body);
      await context.rateLimiter.consume(
        IP_LIMIT,
        `${list.workspaceId} ${request.ip}`,
      );
      if (!body[HONEYPOT_FIELD]) {
        await runInTransaction(workspaceContext, transaction =>
          startDoubleOptIn(transaction, list, subscriber),
        );
      }
      sendMessagePage(response, {
        title: 'Check your inbox',
        message: `To finish, open the link that we sent to ${subscriber.email}. If you can’t find it, look in your spam folder.`,
        businessName,
        isSuccess: true,
      });
    } catch (error) {
      if (!(error instanceof ProblemError)) {
        throw error;
      }
      const { status, errors, detail } = error.problem;
      sendPage(
        response.status(status),
        <JoinPage
          list={list}
          businessName={businessName}
          values={body}
          errors={errors}
          alert={errors ? undefined : detail}
        />,
      );
    }
  });
}
