import { listBlockFileIds } from '@worksprig/core/blocks';
import { applyMergeTags, type MergeContact } from '@worksprig/core/campaigns';
import type * as operations from '@worksprig/core/campaigns';
import type { ParsedInput } from '@worksprig/core/common';
import type { MemberContext, WorkspaceContext } from '../../platform/context';
import { buildUnsubscribeHeaders } from '../../platform/mail/EmailLayout';
import { enqueueMessage } from '../../platform/mail/outbox';
import { buildUnsubscribeUrl } from '../../platform/mail/unsubscribeLink';
import { getContact } from '../contacts';
import {
  buildPublicImageUrl,
  buildSignedFileUrl,
  setFileReferences,
} from '../files';
import { consumeFreeMailQuota, getMember } from '../workspaces';
import { renderCampaign } from './mail/renderCampaign';
import { getCampaignRow } from './queries';

export const PREVIEW_UNSUBSCRIBE_PATH = '/mail/preview';

const EMPTY_CONTACT: MergeContact = {
  email: '',
  firstName: '',
  lastName: '',
  phone: null,
  customFields: {},
};

/** Merges one contact, or else the fallbacks, and leaves links untracked. */
async function createSampleResolver(
  context: WorkspaceContext,
  contactId: string | undefined,
) {
  const contact = contactId
    ? await getContact(context, { id: contactId })
    : EMPTY_CONTACT;
  return {
    resolveText: (text: string) => applyMergeTags(text, contact),
    resolveLink: (url: string) => url,
  };
}

export async function previewCampaign(
  context: WorkspaceContext,
  { id, contactId }: ParsedInput<typeof operations.previewCampaign>,
) {
  const campaign = await getCampaignRow(context, id);
  const resolver = await createSampleResolver(context, contactId);
  const { html, text } = await renderCampaign(context, campaign, {
    ...resolver,
    buildImageUrl: buildSignedFileUrl,
    unsubscribeUrl: context.settings.PUBLIC_URL + PREVIEW_UNSUBSCRIBE_PATH,
    trailer: <base target="_blank" />,
  });
  return {
    senderName: campaign.senderName,
    subject: resolver.resolveText(campaign.subject),
    previewText: resolver.resolveText(campaign.previewText),
    html,
    text,
  };
}

export async function sendCampaignTest(
  context: MemberContext,
  {
    id,
    contactId,
    memberIds = [context.actor.userId],
  }: ParsedInput<typeof operations.sendCampaignTest>,
) {
  const { settings, workspace } = context;
  const campaign = await getCampaignRow(context, id);
  const resolver = await createSampleResolver(context, contactId);
  const uniqueMemberIds = new Set(memberIds);
  await setFileReferences(
    context,
    { type: 'campaignTest', id },
    listBlockFileIds(campaign.bodyBlocks),
    { isPublic: true },
  );
  for (const memberId of uniqueMemberIds) {
    const { email } = await getMember(context, memberId);
    await consumeFreeMailQuota(context, email);
    const unsubscribeUrl = buildUnsubscribeUrl(settings, {
      email,
      workspaceId: workspace.id,
    });
    const content = await renderCampaign(context, campaign, {
      ...resolver,
      buildImageUrl: buildPublicImageUrl,
      unsubscribeUrl,
    });
    await enqueueMessage(context, {
      ...content,
      from: {
        name: campaign.senderName || workspace.name,
        address: settings.MAIL_FROM.address,
      },
      to: email,
      subject: `[Test] ${resolver.resolveText(campaign.subject)}`,
      headers: buildUnsubscribeHeaders(unsubscribeUrl),
    });
  }
  return { sent: uniqueMemberIds.size };
}
