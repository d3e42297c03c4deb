import { randomUUID } from 'node:crypto';
import {
  createAgreement,
  getAgreement,
  sendAgreement,
} from '@worksprig/core/agreements';
import { extractLink } from '../../support/testAccounts';
import { generateEmail } from '../../support/testClient';
import { buildPdf } from './pdfs';

export const TYPED_SUBMISSION = {
  consent: true,
  signature: { text: 'Ada Byron' },
};
export const SIGNATURE_BOX = { x: 0.1, y: 0.5, w: 0.3, h: 0.06 };

/**
 * `signers` holds partial identities. Each of `fields` names its signer by `signerIndex`,
 * and by default each signer has one signature field.
 */
export async function createDraft(
  sender,
  {
    pdf,
    signers: identities = [{ name: 'Ada Byron' }, { name: 'Ben Pike' }],
    fields,
    ...content
  } = {},
) {
  const file = await sender.upload('lease.pdf', pdf ?? (await buildPdf()));
  const signers = identities.map(
    ({ name = 'Ada Byron', email = generateEmail('signer') }, index) => ({
      id: randomUUID(),
      name,
      email,
      order: index + 1,
    }),
  );
  const fieldOverrides =
    fields ??
    signers.map((_, signerIndex) => ({
      signerIndex,
      y: 0.5 + 0.1 * signerIndex,
    }));
  return sender.call(createAgreement, {
    title: 'Lease',
    fileRef: file.id,
    signers,
    fields: fieldOverrides.map(({ signerIndex = 0, ...field }) => ({
      page: 1,
      kind: 'signature',
      signerId: signers[signerIndex].id,
      ...SIGNATURE_BOX,
      ...field,
    })),
    ...content,
  });
}

export async function createSentAgreement(sender, options) {
  const { id } = await createDraft(sender, options);
  return sender.call(sendAgreement, { id });
}

/** The link in the newest signing request to `signer`. */
export async function readSigningUrl(server, signer) {
  const messages = await server.readMail(signer.email);
  return extractLink(
    messages.findLast(message => /please sign/i.test(message.subject)),
    '/sign/',
  );
}

export async function readSubjects(server, { email }) {
  return (await server.readMail(email)).map(message => message.subject);
}

export async function signByEmail(
  server,
  signer,
  submission = {},
  headers = {},
) {
  const url = await readSigningUrl(server, signer);
  return server.guest.request('POST', url, {
    body: { ...TYPED_SUBMISSION, ...submission },
    headers,
  });
}

export async function readCompletedPdf(server, sender, { id }) {
  await server.runJobs();
  const { completedFileRef } = await sender.call(getAgreement, { id });
  if (!completedFileRef) {
    throw new Error(`completedFileRef is null for agreement ${id}`);
  }
  return (await sender.request('GET', `/files/${completedFileRef}`)).bytes;
}

/** Sends an agreement, has each signer submit `submission` or their typed name, and returns the result. */
export async function createCompletedAgreement(
  server,
  sender,
  { submission, ...options } = {},
) {
  const agreement = await createSentAgreement(sender, options);
  for (const signer of agreement.signers) {
    await signByEmail(server, signer, {
      signature: { text: signer.name },
      ...submission,
    });
  }
  const pdf = await readCompletedPdf(server, sender, agreement);
  return {
    pdf,
    agreement: await sender.call(getAgreement, { id: agreement.id }),
  };
}
