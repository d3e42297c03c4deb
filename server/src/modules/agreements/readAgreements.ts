import type * as operations from '@worksprig/core/agreements';
import { splitSearchWords, type ParsedInput } from '@worksprig/core/common';
import { and, eq, like, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../platform/context';
import { queryNewestRows } from '../../platform/database/paging';
import { buildContainsPattern } from '../../platform/database/queries';
import { ConflictError } from '../../platform/errors';
import type { Download } from '../../platform/http/handler';
import { buildFileDownload, getFile } from '../files';
import {
  buildAgreementVisibility,
  buildMyTurnCondition,
  IS_OPEN,
} from './access';
import { listEvents } from './history';
import { listSigners, loadAgreement } from './records';
import { agreements, type AgreementRecord } from './tables';

type ListInput = ParsedInput<typeof operations.listAgreements>;
type StatusFilter = NonNullable<ListInput['status']>;

function buildStatusCondition(
  context: MemberContext,
  status: StatusFilter,
): SQL {
  if (status === 'my_turn') {
    return buildMyTurnCondition(context);
  }
  return status === 'open' ? IS_OPEN : eq(agreements.status, status);
}

export async function listAgreements(
  context: MemberContext,
  { q = '', status, ...pageInput }: ListInput,
) {
  const condition = and(
    buildAgreementVisibility(context),
    status && buildStatusCondition(context, status),
    ...splitSearchWords(q).map(word =>
      like(agreements.searchText, buildContainsPattern(word)),
    ),
  );
  const { items, nextCursor } = await queryNewestRows(
    context.db,
    agreements,
    condition,
    pageInput,
  );
  const signers = await listSigners(
    context,
    items.map(item => item.id),
  );
  return {
    items: items.map(item => ({
      ...item,
      signers: signers.filter(signer => signer.agreementId === item.id),
    })),
    nextCursor,
  };
}

export async function countAgreements(context: MemberContext) {
  const countByStatus = (status: StatusFilter) =>
    context.db.$count(
      agreements,
      and(
        buildAgreementVisibility(context),
        buildStatusCondition(context, status),
      ),
    );
  return {
    open: await countByStatus('open'),
    myTurn: await countByStatus('my_turn'),
    completed: await countByStatus('completed'),
  };
}

export function getAgreement(
  context: MemberContext,
  { id }: { id: string },
): Promise<AgreementRecord> {
  return loadAgreement(context, id, {
    condition: buildAgreementVisibility(context),
  });
}

export async function listAgreementEvents(
  context: MemberContext,
  input: { id: string },
) {
  const agreement = await getAgreement(context, input);
  return { items: await listEvents(context, agreement.id) };
}

export async function downloadAgreement(
  context: MemberContext,
  { id, version }: ParsedInput<typeof operations.downloadAgreement>,
): Promise<Download> {
  const agreement = await getAgreement(context, { id });
  const fileId =
    version === 'original' ? agreement.fileRef : agreement.completedFileRef;
  if (!fileId) {
    throw new ConflictError(
      'not_completed',
      'The signed PDF is ready once everyone has signed.',
    );
  }
  return buildFileDownload(context, await getFile(context, fileId));
}
