import {
  findCurrentSigner,
  getAgreement,
  isAwaitingCompletion,
  previewAgreement,
  previewPdf,
  type AgreementSummary,
  type Signer,
} from '@worksprig/core/agreements';
import { useUser, useWorkspace } from '../accounts/useSession';
import { useOperationQuery } from '../useOperationQuery';

const COMPLETION_POLL_INTERVAL_MS = 1000;
const SIGNING_POLL_INTERVAL_MS = 15_000;
// A page's signed URL is valid for at least an hour, so it is not worth keeping offline.
const PREVIEW_OPTIONS = { refetchInterval: 30 * 60_000, isCached: false };

function getPollInterval(
  agreement: AgreementSummary | undefined,
): number | false {
  if (agreement && isAwaitingCompletion(agreement)) {
    return COMPLETION_POLL_INTERVAL_MS;
  }
  return agreement && findCurrentSigner(agreement)
    ? SIGNING_POLL_INTERVAL_MS
    : false;
}

export function useAgreement(id: string | undefined) {
  return useOperationQuery(getAgreement, id ? { id } : undefined, {
    refetchInterval: query => getPollInterval(query.state.data),
  });
}

export function useAgreementPreview(id: string) {
  return useOperationQuery(previewAgreement, { id }, PREVIEW_OPTIONS);
}

export function usePdfPreview(fileId: string | undefined) {
  return useOperationQuery(
    previewPdf,
    fileId ? { id: fileId } : undefined,
    PREVIEW_OPTIONS,
  );
}

/** The user as a signer of `agreement`, while it is their turn. */
export function useOwnTurn(
  agreement: AgreementSummary | undefined,
): Signer | undefined {
  const { email } = useUser();
  const signer = agreement && findCurrentSigner(agreement);
  return signer?.email === email ? signer : undefined;
}

export function useCanManage(agreement: AgreementSummary): boolean {
  const user = useUser();
  return useWorkspace().role === 'owner' || agreement.senderId === user.id;
}
