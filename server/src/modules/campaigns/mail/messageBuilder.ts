import { applyMergeTags, type MergeContact } from '@worksprig/core/campaigns';
import escapeHtml from 'escape-html';
import { foldLines } from 'nodemailer/lib/mime-funcs';
import MimeNode from 'nodemailer/lib/mime-node';
import * as quotedPrintable from 'nodemailer/lib/qp';
import type { WorkspaceContext } from '../../../platform/context';
import type { BulkMessage } from '../../../platform/mail/bulkPool';
import { getMailDomain } from '../../../platform/mail/dkim';
import { buildUnsubscribeHeaders } from '../../../platform/mail/EmailLayout';
import { buildUnsubscribeUrl } from '../../../platform/mail/unsubscribeLink';
import { buildDeliveryToken } from '../deliveryToken';
import type { CampaignRow } from '../tables';
import {
  renderMailTemplate,
  SLOT_DELIMITER,
  type Personalization,
  type Slot,
} from './mailTemplate';

// "=_" cannot occur in quoted-printable text.
const BOUNDARY = '=_alternative';
const SOFT_LINE_BREAK = '=\r\n';
// One short of the limit of RFC 2045, which leaves room for a soft line break.
const LINE_LENGTH = 75;
const FULL_LINE_PATTERN = new RegExp(`.{${LINE_LENGTH}}(?=.)`, 'gy');
const UNESCAPED_TEXT_PATTERN = /^[\w:/.-]*$/;

export type MessageBuilder = (
  recipientId: string,
  contact: MergeContact,
) => BulkMessage;

function encodeBodyText(text: string): string {
  // Tokens and links need no escapes, and they are most of what differs by recipient.
  if (UNESCAPED_TEXT_PATTERN.test(text)) {
    return text.replace(FULL_LINE_PATTERN, `$&${SOFT_LINE_BREAK}`);
  }
  return quotedPrintable.wrap(
    quotedPrintable.encode(text.replace(/\r\n?|\n/g, '\r\n')),
    LINE_LENGTH,
  );
}

function formatHeader(
  name: string,
  value: string | { name: string; address: string },
): string {
  return foldLines(`${name}: ${MimeNode.encodeHeaderValue(name, value)}`);
}

/** Encodes the fixed text of a MIME part once. Soft line breaks join it to the slot values. */
function compilePart(
  mediaType: 'text/plain' | 'text/html',
  template: string,
  slots: Slot[],
) {
  const header = `--${BOUNDARY}\r\nContent-Type: ${mediaType}; charset=utf-8\r\nContent-Transfer-Encoding: quoted-printable\r\n\r\n`;
  const escapeValue = mediaType === 'text/html' ? escapeHtml : String;
  // Even entries are fixed text, and odd entries are slot indexes.
  const fragments = template
    .split(SLOT_DELIMITER)
    .map((text, index) =>
      index % 2 === 0 ? encodeBodyText(text) : Number(text),
    );
  return (values: Personalization) => {
    // Every link has the same slot for the delivery token, which is encoded only once.
    const encodedValues: string[] = [];
    const encodeSlot = (index: number) =>
      (encodedValues[index] ??= encodeBodyText(
        escapeValue(slots[index]?.(values)),
      ));
    const encodedFragments = fragments.map(fragment =>
      typeof fragment === 'number' ? encodeSlot(fragment) : fragment,
    );
    return header + encodedFragments.join(SOFT_LINE_BREAK);
  };
}

/** Renders and encodes a campaign once, so that each message costs only its own values. */
export async function createMessageBuilder(
  context: WorkspaceContext,
  campaign: CampaignRow,
): Promise<MessageBuilder> {
  const { settings, workspace, clock } = context;
  const { MAIL_FROM, BOUNCE_DOMAIN } = settings;
  const { html, text, slots, replyTo } = await renderMailTemplate(
    context,
    campaign,
  );
  const buildTextPart = compilePart('text/plain', text, slots);
  const buildHtmlPart = compilePart('text/html', html, slots);
  const senderDomain = getMailDomain(MAIL_FROM.address);
  const sharedHeaders = [
    formatHeader('From', {
      name: campaign.senderName,
      address: MAIL_FROM.address,
    }),
    formatHeader('Reply-To', replyTo),
    'MIME-Version: 1.0',
    `Content-Type: multipart/alternative; boundary="${BOUNDARY}"`,
    'Precedence: bulk',
  ].join('\r\n');

  return (recipientId, contact) => {
    const { email } = contact;
    const to = `${email.slice(0, email.lastIndexOf('@'))}@${getMailDomain(email)}`;
    const deliveryToken = buildDeliveryToken(campaign, recipientId);
    const unsubscribeUrl = buildUnsubscribeUrl(settings, {
      email,
      workspaceId: workspace.id,
      campaignId: campaign.id,
      recipientId,
    });
    const values = { contact, deliveryToken, unsubscribeUrl };
    const lines = [
      sharedHeaders,
      `To: ${to}`,
      formatHeader('Subject', applyMergeTags(campaign.subject, contact)),
      `Date: ${new Date(clock.now()).toUTCString().replace('GMT', '+0000')}`,
      `Message-ID: <${deliveryToken}@${senderDomain}>`,
      // Some relays replace both the envelope sender and the Message-ID.
      `X-Worksprig-Delivery: ${deliveryToken}`,
      ...Object.entries(buildUnsubscribeHeaders(unsubscribeUrl)).map(
        ([name, value]) => `${name}: ${value}`,
      ),
      '',
      buildTextPart(values),
      buildHtmlPart(values),
      `--${BOUNDARY}--\r\n`,
    ];
    const from = BOUNCE_DOMAIN
      ? `${deliveryToken}@${BOUNCE_DOMAIN}`
      : MAIL_FROM.address;
    return { envelope: { from, to }, source: lines.join('\r\n') };
  };
}
