import type { SegmentCriteria, SegmentRule } from '@worksprig/core/contacts';
import {
  and,
  arrayContains,
  eq,
  gte,
  lt,
  not,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import {
  buildContainsPattern,
  matchWorkspace,
} from '../../platform/database/queries';
import type { ContactActivity } from '../../platform/module';
import { addDays, getDayStart } from '../../platform/time/zones';
import { contacts } from './tables';

/** Matches the contacts that another module reports, such as an event's attendees. */
export function buildActivityCondition(
  context: WorkspaceContext,
  source: ContactActivity,
  recordId?: string,
): SQL {
  const buildQuery = context.bindings.modules
    .map(serverModule => serverModule.contactIdQueries?.[source])
    .find(Boolean);
  if (!buildQuery) {
    throw new Error(
      `No module has a contactIdQueries entry for source ${source}`,
    );
  }
  // Unlike NOT IN, a negated EXISTS is planned as an anti-join.
  return sql`exists (
    select from (${buildQuery(context.workspace.id, recordId)}) as activity(contact_id)
    where activity.contact_id = ${contacts.id})`;
}

function buildTextCondition(
  text: SQLWrapper,
  { op, value }: { op: 'equals' | 'contains'; value: string },
): SQL {
  return op === 'equals'
    ? sql`lower(${text}) = lower(${value})`
    : sql`${text} ilike ${buildContainsPattern(value)}`;
}

function buildPositiveCondition(
  context: WorkspaceContext,
  rule: SegmentRule,
): SQL {
  const { timeZone } = context.workspace;
  switch (rule.field) {
    case 'tag':
      return arrayContains(contacts.tags, [rule.value]);
    case 'consent':
      return eq(contacts.consent, rule.value);
    case 'createdAt':
      // The named day itself is neither before nor after.
      return rule.op === 'before'
        ? lt(contacts.createdAt, getDayStart(rule.value, timeZone))
        : gte(
            contacts.createdAt,
            getDayStart(addDays(rule.value, 1), timeZone),
          );
    case 'opened':
    case 'clicked':
    case 'booked':
    case 'signed':
      return buildActivityCondition(context, rule.field, rule.value);
    case 'custom':
      return buildTextCondition(
        sql`(${contacts.customFields} ->> ${rule.name}::text)`,
        rule,
      );
    default:
      return buildTextCondition(contacts[rule.field], rule);
  }
}

/** Matches the workspace's contacts that meet `criteria`. No rules match everyone. */
export function buildSegmentCondition(
  context: WorkspaceContext,
  { match, rules }: SegmentCriteria,
): SQL {
  const conditions = rules.map(rule => {
    const condition = buildPositiveCondition(context, rule);
    return rule.op === 'lacks' ? not(condition) : condition;
  });
  return matchWorkspace(
    context,
    contacts,
    match === 'all' ? and(...conditions) : or(...conditions),
  );
}
