import { randomUUID } from 'node:crypto';
import {
  createAgreement,
  createAgreementTemplate,
  sendAgreement,
  type SignerIdentity,
  type Stroke,
  type Submission,
} from '@worksprig/core/agreements';
import { storePdf } from '../../../server/src/modules/agreements';
import { requireCurrentSigner } from '../../../server/src/modules/agreements/assertions';
import { completeAgreement } from '../../../server/src/modules/agreements/completion';
import { loadAgreement } from '../../../server/src/modules/agreements/records';
import {
  recordDecline,
  recordSignature,
  recordView,
  type SigningTurn,
} from '../../../server/src/modules/agreements/signing';
import type { MemberContext } from '../../../server/src/platform/context';
import { runOperation } from '../../../server/src/platform/http/execute';
import {
  drawDemoPdf,
  listDemoFields,
  TEACHING_AGREEMENT,
  WAIVER,
  type DemoDocument,
} from './agreementDocuments';
import { DEMO_OWNER_EMAIL, rewindClock, type Demo } from './demoWorkspace';

const OWNER = { name: 'Maya Lindqvist', email: DEMO_OWNER_EMAIL };

export const GUEST_EVIDENCE: SigningTurn['evidence'] = {
  channel: 'link',
  ipAddress: '203.0.113.24',
  userAgent:
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) Mobile Safari/604.1',
};

const DRAWN_SIGNATURE = [
  '8,22 30,12 52,10 34,42 8,76 30,70 56,72',
  '76,48 62,56 66,72 80,64 76,48 90,58 104,52 98,44 90,58 98,72 114,62',
  '94,32',
  '106,30',
  '134,76 148,30 154,8 158,62 180,20 186,8 184,74 204,50 194,68 210,56 212,74 226,48 228,72 236,50 248,56 256,18 250,74 268,52 268,74 284,50 284,72 298,48 300,74 330,58',
  '236,40 276,34',
].map(text =>
  text.split(' ').map(point => point.split(',').map(Number)),
) as Stroke[];

/** Stores the PDF of `document`, and returns a function that drafts an agreement from it. */
export async function prepareDocument(
  owner: MemberContext,
  document: DemoDocument,
  message: string,
) {
  const file = await storePdf(owner, {
    name: `${document.title}.pdf`,
    bytes: await drawDemoPdf(document),
  });
  return (ageInDays: number, ...identities: SignerIdentity[]) => {
    const signers = identities.map((identity, index) => ({
      ...identity,
      id: randomUUID(),
      order: index + 1,
    }));
    return runOperation(rewindClock(owner, ageInDays), createAgreement, {
      title: document.title,
      fileRef: file.id,
      message,
      signers,
      fields: signers.flatMap((signer, index) =>
        listDemoFields(document, index, signer.id),
      ),
    });
  };
}

export async function seedAgreements({ owner }: Demo): Promise<void> {
  const draftWaiver = await prepareDocument(
    owner,
    WAIVER,
    'Welcome to Riverside! Please sign this before your first class.',
  );
  const draftContract = await prepareDocument(
    owner,
    TEACHING_AGREEMENT,
    'Here are the terms that we talked through.',
  );

  const sendDraft = ({ id, createdAt }: { id: string; createdAt: string }) =>
    runOperation(
      { ...owner, clock: { now: () => Date.parse(createdAt) } },
      sendAgreement,
      { id },
    );

  async function getTurn(
    { id }: { id: string },
    ageInDays: number,
  ): Promise<SigningTurn> {
    const context = rewindClock(owner, ageInDays);
    const agreement = await loadAgreement(context, id);
    return {
      context,
      agreement,
      signer: requireCurrentSigner(context, agreement),
      evidence: GUEST_EVIDENCE,
    };
  }

  async function viewAndSign(
    agreement: { id: string },
    ageInDays: number,
    submission: Omit<Submission, 'consent'>,
  ) {
    await recordView(await getTurn(agreement, ageInDays + 0.003));
    await recordSignature(await getTurn(agreement, ageInDays), {
      ...submission,
      consent: true,
    });
  }

  const declined = await sendDraft(
    await draftContract(
      9,
      { name: 'Priya Nair', email: 'priya@example.com' },
      OWNER,
    ),
  );
  await recordDecline(
    await getTurn(declined, 8.2),
    'I can only commit from September. Could we revisit this then?',
  );

  const completed = await sendDraft(
    await draftWaiver(2.4, { name: 'Zoë Martin', email: 'zoe@example.com' }),
  );
  const answers = ['Luc Martin', '+44 7700 900456', true];
  const inputFields = completed.fields.slice(0, answers.length);
  await viewAndSign(completed, 0.2, {
    signature: { strokes: DRAWN_SIGNATURE },
    values: Object.fromEntries(
      inputFields.map((field, index) => [field.id, answers[index] ?? '']),
    ),
  });
  await completeAgreement(rewindClock(owner, 0.2), completed.id);

  const partlySigned = await sendDraft(
    await draftContract(
      2.1,
      { name: 'Jonas Müller', email: 'jonas@example.com' },
      OWNER,
    ),
  );
  await viewAndSign(partlySigned, 0.9, {
    signature: { text: 'Jonas Müller' },
    values: {},
  });

  const viewed = await sendDraft(
    await draftWaiver(1.2, { name: 'Omar Haddad', email: 'omar@example.org' }),
  );
  await recordView(await getTurn(viewed, 1));

  await draftWaiver(0.1, { name: 'Tom Baker', email: 'tom@example.org' });
  for (const { id, title } of [partlySigned, completed]) {
    await runOperation(owner, createAgreementTemplate, {
      agreementId: id,
      title,
    });
  }
}
