import {
  createSentAgreement,
  readSigningUrl,
  TYPED_SUBMISSION,
} from '../../agreements/support/agreements';
import {
  buildBookingInput,
  createSamplePage,
  listSlotStarts,
} from '../../booking/samples';
import { generateEmail } from '../../support/testClient';

async function createSigningInput(owner, server) {
  const { signers } = await createSentAgreement(owner);
  const url = await readSigningUrl(server, signers[0]);
  return { token: url.split('/').at(-1) };
}

/** Like `operationSamples`, for the operations that need no credentials. */
export const publicSamples = {
  auth_email: () => ({ email: generateEmail() }),
  auth_verify: () => ({ email: generateEmail(), code: '123456' }),
  book_list_slots: async owner => ({
    slug: (await createSamplePage(owner)).slug,
  }),
  async book_slot(owner, server) {
    const page = await createSamplePage(owner);
    const starts = await listSlotStarts(server.guest, page);
    return buildBookingInput(page, starts.at(-1));
  },
  signing_mark_viewed: createSigningInput,
  signing_sign: async (owner, server) => ({
    ...(await createSigningInput(owner, server)),
    ...TYPED_SUBMISSION,
  }),
  signing_decline: async (owner, server) => ({
    ...(await createSigningInput(owner, server)),
    reason: 'Wrong dates',
  }),
};
