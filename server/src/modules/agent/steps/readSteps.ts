import { getUserName } from '@worksprig/core/accounts';
import {
  agentStepSchema,
  type AgentStep,
  type StepReference,
} from '@worksprig/core/agent';
import { LIMITS, type PageInput } from '@worksprig/core/common';
import { getContactName } from '@worksprig/core/contacts';
import { inArray, sql } from 'drizzle-orm';
import type { MemberContext } from '../../../platform/context';
import { queryNewestRows } from '../../../platform/database/paging';
import {
  matchIds,
  matchRecord,
  matchWorkspace,
} from '../../../platform/database/queries';
import { contacts, segments } from '../../contacts';
import { mailingLists } from '../../mailingLists';
import { listMembers } from '../../workspaces';
import { getStepRow, getVisibleRun, getVisibleStep } from '../rows';
import { agentSteps, type RunRow, type StepRow } from '../tables';

const CARD_CONTACT_COUNT = 5;
const ID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

export function presentStep(
  { actor }: MemberContext,
  run: RunRow,
  step: StepRow,
): AgentStep {
  // A read ran with its user's rights, which may exceed those of a member who only approves.
  const canSeeResult =
    step.kind === 'write' ||
    actor.role === 'owner' ||
    actor.userId === run.userId;
  return agentStepSchema.parse({
    ...step,
    ...step.log,
    result: canSeeResult ? step.result : null,
    isEdited: step.log.originalArgs !== undefined,
    targets: null,
  });
}

async function queryTargetContacts(
  context: MemberContext,
  stepId: string,
  pageInput: PageInput,
) {
  const targetIds = context.db
    .select({ id: sql`unnest(${agentSteps.contactIds})` })
    .from(agentSteps)
    .where(matchRecord(context, agentSteps, stepId));
  const page = await queryNewestRows(
    context.db,
    contacts,
    matchWorkspace(context, contacts, inArray(contacts.id, targetIds)),
    pageInput,
  );
  const items = page.items.map(contact => ({
    id: contact.id,
    name: getContactName(contact),
    email: contact.email,
    tags: contact.tags,
  }));
  return { ...page, items };
}

async function listReferences(
  context: MemberContext,
  step: StepRow,
): Promise<StepReference[]> {
  const { db } = context;
  const ids: string[] =
    JSON.stringify(step.log.preview).match(ID_PATTERN) ?? [];
  if (ids.length === 0) {
    return [];
  }
  const members = await listMembers(context, { limit: LIMITS.pageSize });
  const records = members.items
    .filter(({ id }) => ids.includes(id))
    .map(member => ({ id: member.id, name: getUserName(member) }));
  for (const table of [segments, mailingLists]) {
    records.push(
      ...(await db
        .select({ id: table.id, name: table.name })
        .from(table)
        .where(matchWorkspace(context, table, matchIds(table.id, ids)))),
    );
  }
  const contactRows = await db
    .select()
    .from(contacts)
    .where(matchWorkspace(context, contacts, matchIds(contacts.id, ids)));
  return [
    ...records.map(record => ({ ...record, isContact: false })),
    ...contactRows.map(contact => ({
      id: contact.id,
      name: getContactName(contact),
      isContact: true,
    })),
  ];
}

export async function readStepTargets(context: MemberContext, step: StepRow) {
  const firstContacts = step.log.preview?.contactCount
    ? (
        await queryTargetContacts(context, step.id, {
          limit: CARD_CONTACT_COUNT,
        })
      ).items
    : [];
  return { firstContacts, references: await listReferences(context, step) };
}

export async function getStep(
  context: MemberContext,
  { id }: { id: string },
): Promise<AgentStep> {
  const step = await getStepRow(context, id);
  const run = await getVisibleRun(context, step.runId);
  return {
    ...presentStep(context, run, step),
    targets: await readStepTargets(context, step),
  };
}

export async function listStepContacts(
  context: MemberContext,
  { id, ...pageInput }: PageInput & { id: string },
) {
  await getVisibleStep(context, id);
  return queryTargetContacts(context, id, pageInput);
}
