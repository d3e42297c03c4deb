import type { ParsedInput } from '@worksprig/core/common';
import type * as operations from '@worksprig/core/contacts';
import { and, sql } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { lockAddresses } from './addressRecords';
import { buildSelectionCondition } from './selection';
import { contacts } from './tables';

export async function tagContacts(
  context: WorkspaceContext,
  { select, add, remove }: ParsedInput<typeof operations.tagContacts>,
) {
  const addedTags = sql`${sql.param(add.filter(tag => !remove.includes(tag)))}::text[]`;
  const removedTags = sql`${sql.param(remove)}::text[]`;
  const needsChange = sql`(not ${contacts.tags} @> ${addedTags} or ${contacts.tags} && ${removedTags})`;
  const newTags = sql`array(
    select tag from unnest(${contacts.tags} || ${addedTags}) with ordinality as merged(tag, position)
    where tag <> all(${removedTags}) group by tag order by min(position))`;
  await lockAddresses(context);
  const { rowCount } = await context.db
    .update(contacts)
    .set({ tags: newTags })
    .where(and(await buildSelectionCondition(context, select), needsChange));
  return { changed: rowCount ?? 0 };
}
