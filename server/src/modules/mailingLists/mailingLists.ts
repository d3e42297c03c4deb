import type { PageInput, ParsedInput } from '@worksprig/core/common';
import {
  suggestConsentWording,
  type MailingList,
} from '@worksprig/core/mailingLists';
import type * as operations from '@worksprig/core/mailingLists';
import { arrayContains, countDistinct, eq, gt, isNull } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { queryNewestRows } from '../../platform/database/paging';
import {
  mapSlugConflict,
  matchRecord,
  matchWorkspace,
  requireRow,
} from '../../platform/database/queries';
import { getInstant } from '../../platform/time/clock';
import { contacts } from '../contacts';
import { buildRecordValues } from '../workspaces';
import {
  mailingLists,
  optInRequests,
  UNIQUE_SLUG_CONSTRAINT,
  type MailingListRow,
} from './tables';

const mapDuplicateSlug = mapSlugConflict(UNIQUE_SLUG_CONSTRAINT);

export async function addListDetails(
  context: WorkspaceContext,
  list: MailingListRow,
): Promise<MailingList> {
  const { db, clock, settings } = context;
  const subscriberCount = await db.$count(
    contacts,
    matchWorkspace(
      context,
      contacts,
      arrayContains(contacts.tags, [list.tag]),
      eq(contacts.consent, 'opted_in'),
    ),
  );
  const pendingCounts = await db
    .select({ pendingCount: countDistinct(optInRequests.addressHash) })
    .from(optInRequests)
    .where(
      matchWorkspace(
        context,
        optInRequests,
        eq(optInRequests.mailingListId, list.id),
        isNull(optInRequests.confirmedAt),
        gt(optInRequests.expiresAt, getInstant(clock)),
      ),
    );
  return {
    ...list,
    ...requireRow(pendingCounts, 'count'),
    subscriberCount,
    url: `${settings.PUBLIC_URL}/join/${list.slug}`,
  };
}

export async function listMailingLists(
  context: WorkspaceContext,
  page: PageInput,
) {
  const { items, nextCursor } = await queryNewestRows(
    context.db,
    mailingLists,
    matchWorkspace(context, mailingLists),
    page,
  );
  return {
    items: await Promise.all(items.map(list => addListDetails(context, list))),
    nextCursor,
  };
}

export async function getMailingList(
  context: WorkspaceContext,
  { id }: { id: string },
): Promise<MailingListRow> {
  return requireRow(
    await context.db
      .select()
      .from(mailingLists)
      .where(matchRecord(context, mailingLists, id)),
    'mailing list',
  );
}

export async function createMailingList(
  context: WorkspaceContext,
  input: ParsedInput<typeof operations.createMailingList>,
) {
  const rows = await context.db
    .insert(mailingLists)
    .values({
      ...input,
      ...buildRecordValues(context),
      tag: input.tag ?? input.slug,
      consentWording:
        input.consentWording ?? suggestConsentWording(context.workspace.name),
    })
    .returning()
    .catch(mapDuplicateSlug);
  return addListDetails(context, requireRow(rows, 'mailing list'));
}

export async function updateMailingList(
  context: WorkspaceContext,
  input: ParsedInput<typeof operations.updateMailingList>,
) {
  const rows = await context.db
    .update(mailingLists)
    .set(input)
    .where(matchRecord(context, mailingLists, input.id))
    .returning()
    .catch(mapDuplicateSlug);
  return addListDetails(context, requireRow(rows, 'mailing list'));
}

export async function deleteMailingList(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  return requireRow(
    await context.db
      .delete(mailingLists)
      .where(matchRecord(context, mailingLists, id))
      .returning(),
    'mailing list',
  );
}
