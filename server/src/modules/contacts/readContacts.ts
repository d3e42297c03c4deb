import type { PageInput } from '@worksprig/core/common';
import type { ContactFilter } from '@worksprig/core/contacts';
import { count, sql } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { queryNewestRows } from '../../platform/database/paging';
import {
  matchRecord,
  matchWorkspace,
  requireRow,
} from '../../platform/database/queries';
import { buildSelectionCondition } from './selection';
import { contacts, type ContactRow } from './tables';

const FIELD_SAMPLE_ROW_COUNT = 200;

export async function getContact(
  context: WorkspaceContext,
  { id }: { id: string },
): Promise<ContactRow> {
  return requireRow(
    await context.db
      .select()
      .from(contacts)
      .where(matchRecord(context, contacts, id)),
    'contact',
  );
}

export async function listContacts(
  context: WorkspaceContext,
  input: ContactFilter & PageInput,
) {
  return queryNewestRows(
    context.db,
    contacts,
    await buildSelectionCondition(context, input),
    input,
  );
}

export async function countContacts(
  context: WorkspaceContext,
  filter: ContactFilter,
) {
  const rows = await context.db
    .select({
      total: count(),
      optedIn:
        sql`count(*) filter (where ${contacts.consent} = 'opted_in')`.mapWith(
          Number,
        ),
    })
    .from(contacts)
    .where(await buildSelectionCondition(context, filter));
  return requireRow(rows, 'count');
}

export async function listContactTags(context: WorkspaceContext) {
  // Contacts share few distinct tag lists, so grouping first leaves few arrays to unnest.
  const { rows } = await context.db.execute<{ tag: string; count: number }>(sql`
    select tag, sum(contact_count)::int as count
    from (
      select ${contacts.tags}, count(*) as contact_count
      from ${contacts} where ${matchWorkspace(context, contacts)} and ${contacts.tags} <> '{}'
      group by ${contacts.tags}
    ) as tag_lists, unnest(tag_lists.tags) as tag
    group by tag order by count desc, tag limit 1000`);
  return { items: rows };
}

/** The custom field names of the contacts that match `condition`, in alphabetical order. */
export async function listCustomFieldNames(
  context: WorkspaceContext,
  condition = matchWorkspace(context, contacts),
): Promise<string[]> {
  async function listOtherNames(knownNames: string[], rowLimit: number | null) {
    const { rows } = await context.db.execute<{ name: string }>(sql`
      select distinct jsonb_object_keys(custom_fields) as name
      from (
        select ${contacts.customFields}
        from ${contacts}
        where ${condition} and ${contacts.customFields} - ${sql.param(knownNames)}::text[] <> '{}'
        limit ${rowLimit}
      ) as matches`);
    return rows.map(row => row.name);
  }

  // A sample has nearly every name, so the full scan has few rows left to expand.
  const sampleNames = await listOtherNames([], FIELD_SAMPLE_ROW_COUNT);
  const otherNames =
    sampleNames.length > 0 ? await listOtherNames(sampleNames, null) : [];
  return [...new Set([...sampleNames, ...otherNames])].sort((first, second) =>
    first.localeCompare(second),
  );
}

export async function listCustomFields(context: WorkspaceContext) {
  const names = await listCustomFieldNames(context);
  return { items: names.map(name => ({ name })) };
}
