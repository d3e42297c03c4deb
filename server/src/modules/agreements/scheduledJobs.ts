import { findCurrentSigner } from '@worksprig/core/agreements';
import { and, lte } from 'drizzle-orm';
import {
  runInTransaction,
  type Context,
  type WorkspaceContext,
} from '../../platform/context';
import { defineScheduledJob, EVERY_MINUTE } from '../../platform/jobs/job';
import { getInstant } from '../../platform/time/clock';
import { createWorkspaceContext } from '../workspaces';
import { IS_OPEN } from './access';
import { isPastExpiry } from './assertions';
import { recordEvent } from './history';
import { notifySender, sendReminder } from './notices';
import { loadAgreement, updateAgreementRow, updateSignerRow } from './records';
import { agreements, signers, type AgreementRecord } from './tables';

/** Runs `update` on each agreement under its lock. `update` must check again that it is due. */
async function updateEachAgreement(
  baseContext: Context,
  keys: { workspaceId: string; id: string }[],
  update: (
    context: WorkspaceContext,
    agreement: AgreementRecord,
  ) => Promise<void>,
): Promise<void> {
  for (const { workspaceId, id } of keys) {
    await runInTransaction(baseContext, async transaction => {
      const context = await createWorkspaceContext(transaction, workspaceId);
      await update(
        context,
        await loadAgreement(context, id, { isForUpdate: true }),
      );
    });
  }
}

async function expireAgreement(
  context: WorkspaceContext,
  agreement: AgreementRecord,
): Promise<void> {
  const signer = findCurrentSigner(agreement);
  if (signer) {
    await updateAgreementRow(context, agreement.id, { status: 'expired' });
    await recordEvent(context, agreement.id, 'Expired');
    await notifySender(context, agreement, {
      title: `“${agreement.title}” has expired`,
      body: `${signer.name} didn’t sign in time. You can send it again as a new agreement.`,
    });
  }
}

async function sendDueReminder(
  context: WorkspaceContext,
  agreement: AgreementRecord,
): Promise<void> {
  const now = getInstant(context.clock);
  const signer = agreement.signers.find(
    ({ reminderDueAt }) => reminderDueAt && reminderDueAt <= now,
  );
  if (!signer) {
    return;
  }
  await updateSignerRow(context, signer, { reminderDueAt: null });
  if (
    signer === findCurrentSigner(agreement) &&
    !isPastExpiry(context, agreement)
  ) {
    await sendReminder(context, agreement, signer);
  }
}

export const expireAgreementsJob = defineScheduledJob(
  'agreements_expire',
  EVERY_MINUTE,
  async context => {
    const keys = await context.db
      .select({ workspaceId: agreements.workspaceId, id: agreements.id })
      .from(agreements)
      .where(
        and(IS_OPEN, lte(agreements.expiresAt, getInstant(context.clock))),
      );
    await updateEachAgreement(context, keys, expireAgreement);
  },
);

export const remindSignersJob = defineScheduledJob(
  'agreements_remind',
  EVERY_MINUTE,
  async context => {
    const keys = await context.db
      .select({ workspaceId: signers.workspaceId, id: signers.agreementId })
      .from(signers)
      .where(lte(signers.reminderDueAt, getInstant(context.clock)));
    await updateEachAgreement(context, keys, sendDueReminder);
  },
);
