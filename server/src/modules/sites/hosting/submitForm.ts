import type { SiteBlock } from '@worksprig/core/blocks';
import { subscriberSchema } from '@worksprig/core/mailingLists';
import { enquirySchema } from '@worksprig/core/sites';
import type { Request, Response } from 'express';
import {
  runInTransaction,
  type WorkspaceContext,
} from '../../../platform/context';
import { NotFoundError, ProblemError } from '../../../platform/errors';
import { parseInput } from '../../../platform/http/input';
import type { RateLimit } from '../../../platform/rateLimiter';
import { DAY_MS, MINUTE_MS } from '../../../platform/time/clock';
import { getMailingList, startDoubleOptIn } from '../../mailingLists';
import { recordEnquiry } from '../enquiries';
import { getFormName, HONEYPOT_FIELD } from '../rendering/SiteForms';
import { findPage, resolveLink, type SiteView } from '../rendering/siteView';
import { sendUncachedPage } from './responses';

const IP_LIMIT: RateLimit = {
  name: 'site-form-ip',
  maxCount: 20,
  windowMs: 30 * MINUTE_MS,
  message:
    'Too many forms have been sent from your network. Please try again in half an hour.',
};

const WORKSPACE_ENQUIRY_LIMIT: RateLimit = {
  name: 'site-enquiry-workspace',
  maxCount: 300,
  windowMs: DAY_MS,
  message: 'We can’t take more messages today. Please try again tomorrow.',
};

interface FormRequest {
  request: Request;
  response: Response;
  view: SiteView;
  path: string;
}

async function storeSubmission(
  context: WorkspaceContext,
  block: SiteBlock,
  body: unknown,
): Promise<void> {
  if (block.type === 'mailingList' && block.mailingListId) {
    const list = await getMailingList(context, { id: block.mailingListId });
    if (!list.active) {
      throw new ProblemError(
        410,
        'list_closed',
        'This list isn’t taking new subscribers at the moment.',
      );
    }
    await startDoubleOptIn(context, list, parseInput(subscriberSchema, body));
  } else {
    const enquiry = parseInput(enquirySchema, body);
    await context.rateLimiter.consume(
      WORKSPACE_ENQUIRY_LIMIT,
      context.workspace.id,
    );
    await recordEnquiry(context, enquiry);
  }
}

export async function submitForm(
  context: WorkspaceContext,
  { request, response, view, path }: FormRequest,
): Promise<void> {
  const { body = {} } = request;
  const blocks = findPage(view, path)?.blocks ?? [];
  // Matched by name, because a publish may have moved the block since the page was loaded.
  const blockIndex = blocks.findIndex(
    candidate => getFormName(candidate) === String(body.form),
  );
  const block = blocks[blockIndex];
  if (!block) {
    throw new NotFoundError('form');
  }
  try {
    await context.rateLimiter.consume(
      IP_LIMIT,
      `${context.workspace.id} ${request.ip}`,
    );
    if (!body[HONEYPOT_FIELD]) {
      await runInTransaction(context, transaction =>
        storeSubmission(transaction, block, body),
      );
    }
    response.redirect(
      303,
      `${resolveLink(view, path)}?sent=${blockIndex}#form-${blockIndex}`,
    );
  } catch (error) {
    if (!(error instanceof ProblemError)) {
      throw error;
    }
    const { status, errors, detail } = error.problem;
    sendUncachedPage(response.status(status), view, path, {
      blockIndex,
      values: body,
      errors,
      alert: errors ? undefined : detail,
    });
  }
}
