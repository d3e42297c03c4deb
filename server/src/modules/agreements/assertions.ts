import { findCurrentSigner } from '@worksprig/core/agreements';
import type { FieldErrors } from '@worksprig/core/common';
import type { Context } from '../../platform/context';
import { ConflictError, ValidationError } from '../../platform/errors';
import { getInstant } from '../../platform/time/clock';
import type { AgreementRecord, SignerRow } from './tables';

export function assertNoErrors(errors: FieldErrors): void {
  if (Object.keys(errors).length > 0) {
    throw new ValidationError(errors);
  }
}

export function assertDraft(agreement: AgreementRecord): void {
  if (agreement.status !== 'draft') {
    throw new ConflictError(
      'already_sent',
      'This agreement has already been sent.',
    );
  }
}

/** True from the instant of expiry, even before the job has changed the status. */
export function isPastExpiry(
  { clock }: Context,
  { expiresAt }: Pick<AgreementRecord, 'expiresAt'>,
): boolean {
  return expiresAt !== null && expiresAt <= getInstant(clock);
}

/** Returns the signer whose turn it is, or throws a 409 when nobody can sign. */
export function requireCurrentSigner(
  context: Context,
  agreement: AgreementRecord,
): SignerRow {
  if (agreement.status === 'draft') {
    throw new ConflictError('not_sent', 'This agreement hasn’t been sent yet.');
  }
  const signer = findCurrentSigner(agreement);
  if (!signer || isPastExpiry(context, agreement)) {
    throw new ConflictError(
      'agreement_closed',
      'This agreement is no longer open for signing.',
    );
  }
  return signer;
}
