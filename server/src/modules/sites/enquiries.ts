import { getRecordPath } from '@worksprig/core/common';
import type { Enquiry } from '@worksprig/core/sites';
import { eq } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { matchWorkspace } from '../../platform/database/queries';
import type { TimelineSource } from '../../platform/module';
import { addDays, getLocalDate } from '../../platform/time/zones';
import { createFollowUp, findOrCreateContact } from '../contacts';
import { notifyUser } from '../notifications';
import { buildRecordValues } from '../workspaces';
import { siteEnquiries } from './tables';

function matchContactEnquiries(context: WorkspaceContext, contactId: string) {
  return matchWorkspace(
    context,
    siteEnquiries,
    eq(siteEnquiries.contactId, contactId),
  );
}

export async function recordEnquiry(
  context: WorkspaceContext,
  { name, email, message }: Enquiry,
): Promise<void> {
  const { db, clock, workspace } = context;
  const contact = await findOrCreateContact(context, { name, email });
  await db
    .insert(siteEnquiries)
    .values({ ...buildRecordValues(context), contactId: contact.id, message });
  await createFollowUp(context, {
    contactId: contact.id,
    dueAt: addDays(getLocalDate(clock.now(), workspace.timeZone), 1),
    note: `Reply to enquiry: ${message}`,
  });
  await notifyUser(context, {
    userId: workspace.ownerId,
    kind: 'enquiry',
    subjectId: contact.id,
    title: `New enquiry from ${name.replace(/\s+/g, ' ')}`,
    body: message,
    path: getRecordPath({ type: 'contact', id: contact.id }),
  });
}

export const listEnquiryTimeline: TimelineSource = async (context, contact) => {
  const enquiries = await context.db
    .select()
    .from(siteEnquiries)
    .where(matchContactEnquiries(context, contact.id));
  return enquiries.map(({ id, message, createdAt }) => ({
    id,
    kind: 'enquiry',
    title: `Enquired: “${message}”`,
    at: createdAt,
    link: null,
  }));
};

export async function moveContactEnquiries(
  context: WorkspaceContext,
  sourceContactId: string,
  targetContactId: string,
): Promise<void> {
  await context.db
    .update(siteEnquiries)
    .set({ contactId: targetContactId })
    .where(matchContactEnquiries(context, sourceContactId));
}
