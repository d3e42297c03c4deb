import { buildFixturePage, FIXTURE_USER } from '../../../dev/app/fixtures';

export const AGREEMENT_ID = '00000000-0000-4000-8000-000000000081';
export const FILE_ID = '00000000-0000-4000-8000-000000000082';
export const INSTANT = '2027-01-04T09:00:00.000Z';

export const PREVIEW = {
  fileName: 'Lease.pdf',
  hasDigitalSignature: false,
  pages: [1, 2].map(pageNumber => ({
    width: 600,
    height: 800,
    url: `https://fixtures.example/pdf-pages/${pageNumber}`,
  })),
};

export function buildSigner(order, overrides = {}) {
  return {
    id: `00000000-0000-4000-8000-00000000009${order}`,
    agreementId: AGREEMENT_ID,
    name: 'Ada Byron',
    email: 'ada@example.com',
    order,
    status: 'pending',
    invitedAt: INSTANT,
    remindedAt: null,
    viewedAt: null,
    signedAt: null,
    declinedAt: null,
    ...overrides,
  };
}

export const SIGNATURE_FIELD = {
  id: '00000000-0000-4000-8000-000000000083',
  page: 1,
  x: 0.1,
  y: 0.5,
  w: 0.3,
  h: 0.06,
  signerId: buildSigner(1).id,
  kind: 'signature',
  label: '',
  isRequired: false,
};

/** Fixtures in which every read and write answers with one agreement. */
export function buildFixtures(overrides = {}) {
  const agreement = {
    id: AGREEMENT_ID,
    title: 'Lease',
    status: 'sent',
    senderId: FIXTURE_USER.id,
    fileRef: FILE_ID,
    completedFileRef: null,
    signers: [buildSigner(1)],
    fields: [SIGNATURE_FIELD],
    revision: 1,
    createdAt: INSTANT,
    updatedAt: INSTANT,
    sentAt: INSTANT,
    expiresAt: null,
    completedAt: null,
    message: '',
    expiryDays: 30,
    hasDigitalSignature: false,
    originalSha256: null,
    completedSha256: null,
    isSealed: false,
    voidReason: null,
    ...overrides,
  };
  const verbs = [
    'get',
    'create',
    'update',
    'send',
    'sign',
    'decline',
    'remind',
    'void',
    'correct_signer',
  ];
  return {
    ...Object.fromEntries(verbs.map(verb => [`agreements_${verb}`, agreement])),
    agreements_list: buildFixturePage(agreement),
    agreements_count: { open: 1, myTurn: 0, completed: 0 },
    agreements_preview: PREVIEW,
    agreements_preview_file: PREVIEW,
  };
}
