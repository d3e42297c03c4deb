import { listBlockFileIds } from '@worksprig/core/blocks';
import type { ReactNode } from 'react';
import type { WorkspaceContext } from '../../../platform/context';
import {
  EmailLayout,
  formatTextFooter,
} from '../../../platform/mail/EmailLayout';
import { renderDocument } from '../../../platform/pages/sendPage';
import { getImages, type buildPublicImageUrl } from '../../files';
import { getSenderIdentity } from '../../workspaces';
import type { CampaignRow } from '../tables';
import { MailBlock, type ContentResolver } from './MailBlock';
import { formatBlockText } from './plainText';

// Twice the column's width, for high-density screens.
const IMAGE_WIDTH = 1280;

interface RenderOptions extends Omit<ContentResolver, 'resolveImage'> {
  unsubscribeUrl: string;
  buildImageUrl: typeof buildPublicImageUrl;
  /** Markup after the last block. */
  trailer?: ReactNode;
}

export async function renderCampaign(
  context: WorkspaceContext,
  { subject, previewText, bodyBlocks }: CampaignRow,
  options: RenderOptions,
) {
  const sender = await getSenderIdentity(context);
  const images = await getImages(context, listBlockFileIds(bodyBlocks));
  const resolver: ContentResolver = {
    ...options,
    resolveImage: fileId => ({
      url: options.buildImageUrl(context, fileId, IMAGE_WIDTH),
      width: images.get(fileId)?.width,
    }),
  };
  const footer = {
    senderName: sender.name,
    senderAddress: sender.postalAddress || sender.replyTo,
    unsubscribeUrl: options.unsubscribeUrl,
    unsubscribeLabel: 'Unsubscribe',
  };
  const html = renderDocument(
    <EmailLayout
      title={resolver.resolveText(subject)}
      previewText={resolver.resolveText(previewText)}
      footer={footer}
    >
      {bodyBlocks.map((block, index) => (
        <MailBlock key={index} block={block} resolver={resolver} />
      ))}
      {options.trailer}
    </EmailLayout>,
  );
  const textSections = [
    ...bodyBlocks.map(block => formatBlockText(block, resolver)),
    formatTextFooter(footer),
  ];
  return {
    html,
    text: textSections.filter(Boolean).join('\n\n'),
    replyTo: sender.replyTo,
  };
}
