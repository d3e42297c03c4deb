import { generateKeyPairSync } from 'node:crypto';
import { previewCampaign, sendCampaignTest } from '@worksprig/core/campaigns';
import fc from 'fast-check';
import { dkimVerify } from 'mailauth';
import { simpleParser } from 'mailparser';
import { describe, expect, test } from 'vitest';
import { createMessageBuilder } from '../../../server/src/modules/campaigns/mail/messageBuilder';
import { getCampaignRow } from '../../../server/src/modules/campaigns/queries';
import { createSampleContact } from '../contacts/samples';
import { uploadSampleImage } from '../files/samples';
import { extractLink } from '../support/testAccounts';
import { startTestServer } from '../support/testServer';
import { createSampleCampaign } from './samples';
import {
  arrangeDelivery,
  arrangeDraft,
  deliverCampaign,
} from './support/campaignHelpers';

const { privateKey, publicKey } = generateKeyPairSync('rsa', {
  modulusLength: 2048,
  privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  publicKeyEncoding: { type: 'spki', format: 'der' },
});
const server = await startTestServer({
  environment: { DKIM_PRIVATE_KEY: privateKey },
});

async function verifySignature(message) {
  const records = {
    'worksprig._domainkey.worksprig.example': [
      [`v=DKIM1; k=rsa; p=${publicKey.toString('base64')}`],
    ],
  };
  const { results } = await dkimVerify(message.raw, {
    resolver: async name => records[name],
  });
  return results[0];
}

describe('DKIM', () => {
  test('an independent verifier accepts a campaign, with both unsubscribe headers signed', async () => {
    const { message } = await arrangeDelivery(server);

    const { status, signingHeaders } = await verifySignature(message);

    expect(status.result).toBe('pass');
    expect(signingHeaders.keys.toLowerCase().split(/:\s*/)).toEqual(
      expect.arrayContaining(['list-unsubscribe', 'list-unsubscribe-post']),
    );
  });

  test('a sign-in code is signed too', async () => {
    const { user } = await server.signIn();
    const [message] = await server.readMail(user.email);

    expect((await verifySignature(message)).status.result).toBe('pass');
  });
});

describe('the message', () => {
  test('headers decode to the typed subject and one sender', async () => {
    const { owner, message } = await arrangeDelivery(server, {
      subject: "Zoë's tea & cake",
      senderName: "D'Arcy, Lane & Co",
    });

    expect(message.subject).toBe("Zoë's tea & cake");
    expect(message.from.value).toEqual([
      { name: "D'Arcy, Lane & Co", address: 'mail@worksprig.example' },
    ]);
    expect(message.replyTo.text).toBe(owner.user.email);
  });

  test('both parts carry the identity and the unsubscribe link', async () => {
    const { message } = await arrangeDelivery(server);
    const identity = 'Harbour Studio, 1 Quay Street, Bristol';

    expect(message.text).toContain(identity);
    expect(message.html).toContain(identity);
    expect(message.html).toContain(extractLink(message, '/unsubscribe/'));
  });

  test('the images of a sent campaign load without credentials', async () => {
    const { owner, contact } = await arrangeDelivery(server);
    const image = await uploadSampleImage(owner);

    const { message } = await deliverCampaign(server, owner, contact, {
      bodyBlocks: [{ type: 'image', fileId: image.id, alt: 'Studio' }],
    });

    const [, imageUrl] = /<img src="([^"]+)"/.exec(message.html);
    expect((await server.guest.request('GET', imageUrl)).status).toBe(200);
  });

  test('merge tags use fields, custom fields and fallbacks', async () => {
    const text =
      '{{firstName}}, {{ Company | us }}, {{lastName|friend}}, {{constructor|none}}';
    const { message } = await arrangeDelivery(
      server,
      { subject: text, bodyBlocks: [{ type: 'text', text }] },
      { firstName: 'Zoë', customFields: { Company: 'Acme' } },
    );

    expect(message.subject).toBe('Zoë, Acme, friend, none');
    expect(message.html).toContain('Zoë, Acme, friend, none</p>');
  });

  test('markup in a contact field stays text', async () => {
    const { message } = await arrangeDelivery(
      server,
      {},
      { firstName: '<b>**Al**</b>' },
    );

    expect(message.html).toContain('Hi &lt;b&gt;**Al**&lt;/b&gt;');
  });

  test('a line break in a merged value adds no header', async () => {
    const { message } = await arrangeDelivery(
      server,
      { subject: 'Hi {{firstName}}' },
      { firstName: 'Al\r\nX-Added: yes' },
    );

    expect(message.headers.has('x-added')).toBe(false);
  });

  test('any text survives encoding, in 7-bit lines of legal length', async () => {
    const { owner, id } = await arrangeDraft(server, 0);
    const row = await getCampaignRow(owner.context, id);
    const textArbitrary = fc
      .string({
        unit: fc.constantFrom(...'a =.\n\té林😀'),
        maxLength: 200,
        size: 'max',
      })
      .map(text => `<${text}>`);

    await fc.assert(
      fc.asyncProperty(
        textArbitrary,
        textArbitrary,
        async (text, firstName) => {
          const buildMessage = await createMessageBuilder(owner.context, {
            ...row,
            bodyBlocks: [
              { type: 'heading', text: `${text} {{firstName}} ${text}` },
            ],
          });
          const { source } = buildMessage(id, {
            email: 'a@bücher.example',
            firstName,
          });
          const bodyLines = source
            .slice(source.indexOf('\r\n\r\n'))
            .split('\r\n');

          expect((await simpleParser(source)).text).toContain(
            `${text} ${firstName} ${text}`,
          );
          expect(source).toMatch(/^[\t\r\n -~]+$/);
          expect(bodyLines.filter(line => line.length > 76)).toEqual([]);
        },
      ),
      { seed: 1, numRuns: 50 },
    );
  });
});

describe('preview and test', () => {
  test('a preview is merged for the chosen contact', async () => {
    const { owner, id } = await arrangeDraft(server, 0);
    const contact = await createSampleContact(owner, { firstName: 'Inês' });

    const { html } = await owner.call(previewCampaign, {
      id,
      contactId: contact.id,
    });

    expect(html).toContain('Hi Inês');
  });

  test('a test reaches a member without credits, and its image loads', async () => {
    const owner = await server.createOwner();
    const image = await uploadSampleImage(owner);
    const { id } = await createSampleCampaign(owner, {
      bodyBlocks: [{ type: 'image', fileId: image.id, alt: 'Studio' }],
    });

    const message = await server.readNextMail(owner.user.email, () =>
      owner.call(sendCampaignTest, { id }),
    );

    const [, imageUrl] = /<img src="([^"]+)"/.exec(message.html);
    expect(message.subject).toBe('[Test] Spring timetable');
    expect((await server.guest.request('GET', imageUrl)).status).toBe(200);
  });

  test('a test to someone outside the workspace is refused', async () => {
    const { owner, id } = await arrangeDraft(server, 0);
    const { user } = await server.signIn();

    const response = await owner.send(sendCampaignTest, {
      id,
      memberIds: [user.id],
    });

    expect(response.status).toBe(404);
  });
});
