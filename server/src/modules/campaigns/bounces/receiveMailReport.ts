import type { Readable } from 'node:stream';
import { MEGABYTE } from '@worksprig/core/common';
import {
  requireHttp,
  type Context,
  type MemberContext,
} from '../../../platform/context';
import type { Settings } from '../../../platform/settings';
import { createWorkspaceContext } from '../../workspaces';
import { findDeliveryKey } from '../deliveryToken';
import { recordComplaint, recordDeliveryBounce } from '../recipientEvents';
import { parseMailReport } from './parseMailReport';

// A report's own fields and the quoted headers come first, so the rest can be dropped.
const MAX_PARSED_BYTES = MEGABYTE;

interface ReportOrigin {
  /** The address that the report was delivered to. */
  envelopeRecipient?: string;
  /** Limits the report to the campaigns of one workspace. */
  workspaceId?: string;
}

export function hasBounceRoute(settings: Settings): boolean {
  return Boolean(settings.BOUNCE_PORT ?? settings.BOUNCE_DOMAIN);
}

async function readLeadingBytes(stream: Readable): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of stream) {
    if (byteCount < MAX_PARSED_BYTES) {
      chunks.push(chunk);
      byteCount += chunk.length;
    }
  }
  return Buffer.concat(chunks);
}

/** Reports are easily forged, so only a delivery token, never an address, selects the recipient. */
export async function receiveMailReport(
  context: Context,
  stream: Readable,
  { envelopeRecipient = '', workspaceId }: ReportOrigin,
) {
  const { kind, quotedText } = await parseMailReport(
    await readLeadingBytes(stream),
  );
  if (kind !== 'bounce' && kind !== 'complaint') {
    return 'ignored';
  }
  const key = await findDeliveryKey(
    context,
    `${envelopeRecipient}\n${quotedText}`,
  );
  if (!key || (workspaceId && key.workspaceId !== workspaceId)) {
    return 'unmatched';
  }
  const recordReport =
    kind === 'bounce' ? recordDeliveryBounce : recordComplaint;
  await recordReport(
    await createWorkspaceContext(context, key.workspaceId),
    key,
  );
  return kind;
}

export async function submitMailReport(context: MemberContext) {
  const result = await receiveMailReport(
    context,
    requireHttp(context).request,
    { workspaceId: context.workspace.id },
  );
  return { result } as const;
}
