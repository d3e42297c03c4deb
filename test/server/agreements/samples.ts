import { createAgreementTemplate } from '@worksprig/core/agreements';
import {
  createDraft,
  createSentAgreement,
  TYPED_SUBMISSION,
} from './support/agreements';
import { buildPdf } from './support/pdfs';

async function createDraftInput(owner) {
  const { id } = await createDraft(owner);
  return { id };
}

async function createSentInput(owner) {
  const { id } = await createSentAgreement(owner, { signers: [owner.user] });
  return { id };
}

async function createTemplateInput(owner) {
  const draft = await createDraft(owner, { signers: [{}] });
  const { id } = await owner.call(createAgreementTemplate, {
    agreementId: draft.id,
    title: 'Waiver',
  });
  return { id };
}

async function createFileInput(owner) {
  const { id } = await owner.upload('lease.pdf', await buildPdf());
  return { id };
}

export const operationSamples = {
  agreements_create: async owner => ({
    title: 'Lease',
    fileRef: (await createFileInput(owner)).id,
  }),
  agreements_get: createDraftInput,
  agreements_delete: createDraftInput,
  agreements_send: createDraftInput,
  agreements_preview: createDraftInput,
  agreements_list_events: createDraftInput,
  agreements_preview_file: createFileInput,
  agreements_download: async owner => ({
    ...(await createDraftInput(owner)),
    version: 'original',
  }),
  agreements_update: async owner => {
    const { id, signers, fields } = await createDraft(owner);
    return {
      id,
      title: 'Renamed',
      fileRef: (await createFileInput(owner)).id,
      message: 'Hello',
      expiryDays: 7,
      expiresAt: '2199-01-01T00:00:00.000Z',
      signers: signers.map(signer => ({ ...signer, name: 'Renamed' })),
      fields: fields.slice(1),
    };
  },
  agreements_remind: createSentInput,
  agreements_void: createSentInput,
  agreements_sign: async owner => ({
    ...(await createSentInput(owner)),
    ...TYPED_SUBMISSION,
  }),
  agreements_decline: async owner => ({
    ...(await createSentInput(owner)),
    reason: 'Wrong rent',
  }),
  agreements_correct_signer: async owner => {
    const { id, signers } = await createSentAgreement(owner);
    return { id, signerId: signers[0].id, email: 'corrected@example.com' };
  },
  agreements_create_template: async owner => ({
    agreementId: (await createDraft(owner)).id,
    title: 'Waiver',
  }),
  agreements_get_template: createTemplateInput,
  agreements_delete_template: createTemplateInput,
  agreements_send_template: async owner => ({
    ...(await createTemplateInput(owner)),
    signers: [{ name: 'Ada Byron', email: 'ada@example.com' }],
  }),
};

export const emailSamples = {
  buildSigningRequestEmail: {
    title: 'Lease',
    senderName: 'Olivia Owner',
    signerName: 'Ada Byron',
    message: 'As we discussed.',
    expiryText: '14 August 2027 at 09:00 BST',
    url: 'https://example.com/sign/token',
    isReminder: false,
  },
  buildAgreementCompletedEmail: {
    title: 'Lease',
    isAttached: true,
    downloadUrl: 'https://example.com/signed/token',
    downloadDays: 90,
    verificationUrl: 'https://example.com/verify',
  },
  buildAgreementVoidedEmail: { title: 'Lease', reason: 'Wrong rent' },
};
