import { formatCount } from '@worksprig/core/common';
import { eq } from 'drizzle-orm';
import type { Router } from 'express';
import * as z from 'zod';
import type { Context } from '../../../platform/context';
import { parseInput } from '../../../platform/http/input';
import { PageShell } from '../../../platform/pages/PageShell';
import { sendPage } from '../../../platform/pages/sendPage';
import { createWorkspaceContext } from '../../workspaces';
import { formatUtc } from '../formatUtc';
import { loadAgreement } from '../records';
import { agreements } from '../tables';

type Details = Record<string, string>;

const querySchema = z.object({
  sha256: z
    .hash('sha256', { error: 'Give a SHA-256 of 64 hexadecimal digits.' })
    .toLowerCase()
    .optional(),
});

async function findCompletionDetails(
  baseContext: Context,
  sha256: string,
): Promise<Details | undefined> {
  const [row] = await baseContext.db
    .select()
    .from(agreements)
    .where(eq(agreements.completedSha256, sha256));
  if (!row?.completedAt) {
    return undefined;
  }
  const context = await createWorkspaceContext(baseContext, row.workspaceId);
  const { title, signers } = await loadAgreement(context, row.id);
  return {
    Agreement: title,
    'Sent by': context.workspace.name,
    'Signed by': formatCount(signers.length, 'person', 'people'),
    Completed: formatUtc(row.completedAt),
  };
}

function Verdict({ sha256, details }: { sha256: string; details?: Details }) {
  return (
    <section className="card verdict">
      <span
        className={details ? 'status-icon success' : 'status-icon'}
        aria-hidden="true"
      />
      <h1>
        {details ? 'This file was completed here' : 'This file doesn’t match'}
      </h1>
      <p className="muted">
        {details
          ? 'It is identical, byte for byte, to the PDF that we stored when everyone had signed.'
          : 'We hold no completed agreement with these exact bytes. Editing a PDF, or even saving it again, changes them, so try the file from the completion email.'}
      </p>
      <dl>
        {Object.entries({ ...details, 'SHA-256': sha256 }).map(
          ([label, value]) => (
            <div key={label}>
              <dt>{label}</dt>
              <dd>{value}</dd>
            </div>
          ),
        )}
      </dl>
    </section>
  );
}

function VerificationPage({
  sha256,
  details,
}: {
  sha256?: string;
  details?: Details;
}) {
  return (
    <PageShell
      title="Verify a signed PDF"
      stylesheets={['sign.css']}
      script="signVerify"
    >
      {sha256 && <Verdict sha256={sha256} details={details} />}
      <section className="card">
        {sha256 ? <h2>Verify another file</h2> : <h1>Verify a signed PDF</h1>}
        <p className="muted">
          Find out whether a file is exactly one that was completed here. It
          stays on your device: only its fingerprint is sent.
        </p>
        <label className="drop-zone">
          Choose a PDF, or drop it here
          <input type="file" id="file" accept="application/pdf,.pdf" />
        </label>
        <p className="alert" role="alert" id="read-error" hidden>
          That file couldn’t be read. Please choose it again.
        </p>
        <noscript>
          <p className="alert">
            Turn on JavaScript in your browser to verify a file.
          </p>
        </noscript>
      </section>
    </PageShell>
  );
}

export function registerVerificationRoute(
  router: Router,
  context: Context,
): void {
  router.get('/verify', async (request, response) => {
    const { sha256 } = parseInput(querySchema, request.query);
    const details = sha256
      ? await findCompletionDetails(context, sha256)
      : undefined;
    sendPage(response, <VerificationPage sha256={sha256} details={details} />);
  });
}
