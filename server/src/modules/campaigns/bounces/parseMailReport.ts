import { simpleParser, type ParsedMail } from 'mailparser';
import {
  findEnhancedStatus,
  isSenderStatus,
} from '../../../platform/mail/smtpConnection';

// The other feedback types, such as auth-failure and not-spam, are no complaint by a reader.
const COMPLAINT_TYPES = ['abuse', 'fraud', 'opt-out'];

interface Classification {
  /** `senderRefusal` is a final failure that says nothing about the address. */
  kind: 'bounce' | 'senderRefusal' | 'delay' | 'complaint' | 'other';
  /** The enhanced status code of a failure or a delay. */
  status?: string;
}

export interface MailReport extends Classification {
  /** The headers and decoded parts, where a report quotes the original message. */
  quotedText: string;
}

function readPart(mail: ParsedMail, typePattern: RegExp): string | undefined {
  return mail.attachments
    .find(part => typePattern.test(part.contentType))
    ?.content.toString();
}

/** The first word of the field `name`, in lower case. */
function readKeyword(fields: string, name: string): string {
  const match = new RegExp(`^${name}:\\s*([\\w.-]+)`, 'im').exec(fields);
  return match?.[1]?.toLowerCase() ?? '';
}

function classifyFailure(
  status: string | undefined,
  diagnosticStatus?: string,
): Classification {
  const concernsSender =
    isSenderStatus(status) || isSenderStatus(diagnosticStatus);
  return { kind: concernsSender ? 'senderRefusal' : 'bounce', status };
}

/** RFC 3464: a group of fields for the message, then one for each recipient. */
function classifyDeliveryStatus(content: string): Classification {
  const groups = content.split(/\r?\n\r?\n/);
  const findGroup = (action: string) =>
    groups.find(fields => readKeyword(fields, 'Action') === action);
  const failure = findGroup('failed');
  if (failure) {
    return classifyFailure(
      readKeyword(failure, 'Status'),
      findEnhancedStatus(failure.split(/^Diagnostic-Code:/im)[1]),
    );
  }
  const delay = findGroup('delayed');
  return delay
    ? { kind: 'delay', status: readKeyword(delay, 'Status') }
    : { kind: 'other' };
}

function classifyMail(mail: ParsedMail): Classification {
  const feedback = readPart(mail, /^message\/feedback-report$/);
  if (feedback) {
    const type = readKeyword(feedback, 'Feedback-Type');
    return { kind: COMPLAINT_TYPES.includes(type) ? 'complaint' : 'other' };
  }
  const deliveryStatus = readPart(mail, /^message\/(global-)?delivery-status$/);
  if (deliveryStatus) {
    return classifyDeliveryStatus(deliveryStatus);
  }
  // Exim and Gmail set this header on final failures only.
  return mail.headers.has('x-failed-recipients')
    ? classifyFailure(findEnhancedStatus(mail.text))
    : { kind: 'other' };
}

/** Reads only machine-readable reports. Prose, such as an auto-reply, is `other`. */
export async function parseMailReport(source: Buffer): Promise<MailReport> {
  const mail = await simpleParser(source, {
    keepDeliveryStatus: true,
    skipHtmlToText: true,
    skipTextToHtml: true,
    skipImageLinks: true,
  }).catch(() => undefined);
  // The parser rejects a message past its limits, such as on the size of a header.
  if (!mail) {
    return { kind: 'other', quotedText: '' };
  }
  const quotedText = [
    ...mail.headerLines.map(header => header.line),
    ...mail.attachments.map(part => part.content.toString('latin1')),
    mail.text,
  ].join('\n');
  return { ...classifyMail(mail), quotedText };
}
