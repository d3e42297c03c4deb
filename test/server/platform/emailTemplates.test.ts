import { describe, expect, test } from 'vitest';
import { enqueueWorkspaceEmail } from '../../../server/src/modules/workspaces';
import { enqueueUserEmail } from '../../../server/src/platform/mail/outbox';
import { emailSamples } from '../support/samples';
import { extractLink } from '../support/testAccounts';
import { generateEmail } from '../support/testClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const owner = await server.createOwner();

const templates = Object.values(
  import.meta.glob('../../../server/src/**/emails.ts', { eager: true }),
)
  .flatMap(Object.entries)
  .map(([name, buildContent]) => ({ name, buildContent }));

function deliverEmail(enqueue, content) {
  const to = generateEmail();
  return server.readNextMail(to, () => enqueue(owner.context, { to, content }));
}

describe.each(templates)('$name', ({ name, buildContent }) => {
  test.each([
    {
      sender: 'the server',
      enqueue: enqueueUserEmail,
      identity: 'Sent by Worksprig, localhost',
    },
    {
      sender: 'a workspace',
      enqueue: enqueueWorkspaceEmail,
      identity: 'Sent by Harbour Studio, 1 Quay Street, Bristol',
    },
  ])(
    'has the identity and unsubscribe link of $sender',
    async ({ enqueue, identity }) => {
      expect(emailSamples).toHaveProperty(name);

      const message = await deliverEmail(
        enqueue,
        buildContent(emailSamples[name]),
      );

      expect(message.text).toContain(identity);
      expect(message.html).toContain(identity);
      expect(message.html).toContain(extractLink(message, '/unsubscribe/'));
    },
  );
});

test('markup in content stays text', async () => {
  const message = await deliverEmail(enqueueUserEmail, {
    subject: 'Hello',
    heading: '<script>x</script>',
    paragraphs: [],
  });

  expect(message.html).toContain('&lt;script&gt;');
});

test('a line break in a subject adds no header', async () => {
  const message = await deliverEmail(enqueueUserEmail, {
    subject: 'Hello\r\nX-Added: yes',
    heading: 'Hello',
    paragraphs: [],
  });

  expect(message.headers.has('x-added')).toBe(false);
});
