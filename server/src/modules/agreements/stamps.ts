import type { AgreementField, Signature } from '@worksprig/core/agreements';
import { eq } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { matchWorkspace } from '../../platform/database/queries';
import { formatInZone } from '../../platform/time/zones';
import type { Mark, Stamp } from './pdf/types';
import { signatures, type SignatureRow } from './tables';

export function listSignatures(
  context: WorkspaceContext,
  agreementId: string,
): Promise<SignatureRow[]> {
  return context.db
    .select()
    .from(signatures)
    .where(
      matchWorkspace(
        context,
        signatures,
        eq(signatures.agreementId, agreementId),
      ),
    );
}

export function buildSignatureMark(signature: Signature): Mark {
  return 'strokes' in signature
    ? { type: 'strokes', strokes: signature.strokes }
    : { type: 'script', text: signature.text };
}

function buildMark(field: AgreementField, row: SignatureRow): Mark | undefined {
  const value = row.fieldValues[field.id];
  switch (field.kind) {
    case 'signature':
    case 'initials':
      return buildSignatureMark(row[field.kind]);
    case 'date':
      return {
        type: 'text',
        text: formatInZone(Date.parse(row.createdAt), row.timeZone, {
          dateStyle: 'long',
        }),
      };
    case 'text':
      return value ? { type: 'text', text: String(value) } : undefined;
    case 'checkbox':
      return value ? { type: 'check' } : undefined;
  }
}

/** One stamp for each field that its signer has filled in. */
export function buildStamps(
  fields: AgreementField[],
  rows: SignatureRow[],
): Stamp[] {
  return fields.flatMap(field => {
    const row = rows.find(({ signerId }) => signerId === field.signerId);
    const mark = row && buildMark(field, row);
    return mark ? [{ pageIndex: field.page - 1, box: field, mark }] : [];
  });
}
