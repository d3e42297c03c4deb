import {
  getAgreement,
  listAgreements,
  listAgreementTemplates,
  remindSigner,
  sendAgreement,
  sendAgreementTemplate,
  type Agreement,
} from '@worksprig/core/agreements';
import { formatCount } from '@worksprig/core/common';
import type { MemberContext } from '../../../platform/context';
import { matchRecord } from '../../../platform/database/queries';
import { ConflictError, ValidationError } from '../../../platform/errors';
import { runOperation } from '../../../platform/http/execute';
import { agreements, getAgreementTemplate } from '../../agreements';
import { defineWriteTool } from './writeTool';

const SIGNING_ORDER_NOTE =
  'Each signer is emailed a link when it’s their turn.';

/** The lock keeps an edit from slipping in between the fingerprint check and the send. */
async function lockAgreement(
  context: MemberContext,
  id: string,
): Promise<Agreement> {
  await context.db
    .select({ id: agreements.id })
    .from(agreements)
    .where(matchRecord(context, agreements, id))
    .for('no key update');
  return runOperation(context, getAgreement, { id });
}

export const AGREEMENT_TOOLS = [
  defineWriteTool(sendAgreement, {
    async propose(context, { id }) {
      const { title, status, signers, message, revision } = await lockAgreement(
        context,
        id,
      );
      if (status !== 'draft') {
        throw new ConflictError(
          'agreement_sent',
          'This agreement has already been sent.',
        );
      }
      return {
        title: `Send “${title}” to ${formatCount(signers.length, 'signer')}`,
        target: { type: 'agreement', id, name: title },
        after: {
          signers: signers.map(({ name, email }) => ({ name, email })),
          message,
        },
        notes: [SIGNING_ORDER_NOTE],
        version: revision,
      };
    },
    listOperation: listAgreements,
  }),

  defineWriteTool(sendAgreementTemplate, {
    async propose(context, input) {
      const template = await getAgreementTemplate(context, input);
      if (input.signers.length !== template.openRoleCount) {
        throw new ValidationError({
          signers: `This template needs ${formatCount(template.openRoleCount, 'signer')}.`,
        });
      }
      const namedSigners = [...input.signers];
      const signers = template.roles.map(
        role => role.member ?? namedSigners.shift(),
      );
      return {
        title: `Send “${template.title}” to ${formatCount(signers.length, 'signer')}`,
        after: {
          title: input.title,
          signers,
          message: input.message ?? template.message,
        },
        notes: [SIGNING_ORDER_NOTE],
      };
    },
    listOperation: listAgreementTemplates,
  }),

  defineWriteTool(remindSigner, {
    async propose(context, { id }) {
      const { title, status, signers } = await lockAgreement(context, id);
      const signer = signers.find(candidate => candidate.status !== 'signed');
      if (!signer || (status !== 'sent' && status !== 'partially_signed')) {
        throw new ConflictError(
          'agreement_closed',
          'This agreement isn’t waiting for a signature.',
        );
      }
      return {
        title: `Remind ${signer.name} to sign “${title}”`,
        target: { type: 'agreement', id, name: title },
        after: { email: signer.email },
        notes: ['They get an email with a link to sign.'],
      };
    },
    listOperation: listAgreements,
  }),
];
