import { sendCampaign, submitMailReport } from '@worksprig/core/campaigns';
import { getContact, updateContact } from '@worksprig/core/contacts';
import getPort from 'get-port';
import nodemailer from 'nodemailer';
import { afterAll, describe, expect, test } from 'vitest';
import { campaignsModule } from '../../../server/src/modules/campaigns';
import { startTestServer } from '../support/testServer';
import { createSampleCampaign } from './samples';
import { arrangeDelivery, deliverCampaign } from './support/campaignHelpers';

const port = await getPort();
const server = await startTestServer({
  environment: { BOUNCE_PORT: String(port), BOUNCE_DOMAIN: 'bounces.example' },
});
// A test server has the web role, in which no listener starts.
afterAll(await campaignsModule.startListener(server.context));
const listenerClient = nodemailer.createTransport({ host: '127.0.0.1', port });

function buildReport(reportType, fields, quotedHeaders = 'Subject: Hello') {
  return [
    `Content-Type: multipart/report; report-type=${reportType}; boundary=part`,
    '',
    '--part',
    `Content-Type: message/${reportType}`,
    '',
    ...fields,
    '--part',
    'Content-Type: text/rfc822-headers',
    '',
    quotedHeaders,
    '--part--',
  ].join('\r\n');
}

function buildStatusReport(
  message,
  { action = 'failed', status = '5.1.1', quotedHeaders } = {},
) {
  const fields = [
    'Reporting-MTA: dns; mx.example.com',
    '',
    `Final-Recipient: rfc822; ${message.recipient}`,
    `Action: ${action}`,
    `Status: ${status}`,
  ];
  return buildReport('delivery-status', fields, quotedHeaders);
}

function sendToListener(to, raw) {
  return listenerClient.sendMail({ envelope: { from: '', to }, raw });
}

function readContact({ owner, contact }) {
  return owner.call(getContact, { id: contact.id });
}

describe('the bounce listener', () => {
  test('a repeated failure report counts one bounce', async () => {
    const delivery = await arrangeDelivery(server);
    const { message, readStats } = delivery;

    await sendToListener(message.sender, buildStatusReport(message));
    await sendToListener(message.sender, buildStatusReport(message));

    expect(await readStats()).toMatchObject({
      sent: 1,
      delivered: 0,
      bounced: 1,
    });
    expect(await readContact(delivery)).toMatchObject({ bounceCount: 1 });
  });

  test('three bounces exclude the contact', async () => {
    const { owner, contact } = await arrangeDelivery(server);
    for (let count = 0; count < 3; count++) {
      const { message } = await deliverCampaign(server, owner, contact);
      await sendToListener(message.sender, buildStatusReport(message));
    }
    const { id } = await createSampleCampaign(owner);

    const { body } = await owner.send(sendCampaign, { id });

    expect(body.code).toBe('no_recipients');
  });

  test('three out-of-office replies are no bounce', async () => {
    const delivery = await arrangeDelivery(server);

    for (let count = 0; count < 3; count++) {
      await sendToListener(
        delivery.message.sender,
        'Auto-Submitted: auto-replied\r\nSubject: Away\r\n\r\nAction: failed\r\n',
      );
    }

    expect(await readContact(delivery)).toMatchObject({ bounceCount: 0 });
  });

  test.for([
    { action: 'delayed', status: '4.4.7' },
    { action: 'failed', status: '5.7.26' },
  ])('$action with status $status is no bounce', async fields => {
    const { message, readStats } = await arrangeDelivery(server);

    await sendToListener(message.sender, buildStatusReport(message, fields));

    expect(await readStats()).toMatchObject({ bounced: 0 });
  });

  test('a report with the right address but no token changes nothing', async () => {
    const { message, readStats } = await arrangeDelivery(server);

    await sendToListener(
      'postmaster@bounces.example',
      buildStatusReport(message),
    );

    expect(await readStats()).toMatchObject({ bounced: 0 });
  });

  test('a bounce for an old address does not mark the new one', async () => {
    const delivery = await arrangeDelivery(server);
    const { owner, contact, message } = delivery;
    await owner.call(updateContact, {
      id: contact.id,
      email: 'new@example.com',
    });

    await sendToListener(message.sender, buildStatusReport(message));

    expect(await readContact(delivery)).toMatchObject({ bounceCount: 0 });
  });

  test('a complaint unsubscribes', async () => {
    const delivery = await arrangeDelivery(server);
    const quotedHeaders = `Message-ID: ${delivery.message.messageId}`;

    await sendToListener(
      'abuse@bounces.example',
      buildReport('feedback-report', ['Feedback-Type: abuse'], quotedHeaders),
    );

    expect(await readContact(delivery)).toMatchObject({
      consent: 'unsubscribed',
    });
    expect(await delivery.readStats()).toMatchObject({ unsubscribed: 1 });
  });

  test('mail for another domain is refused', async () => {
    await expect(
      sendToListener('someone@example.com', 'Subject: Hi\r\n\r\nHi'),
    ).rejects.toMatchObject({
      responseCode: 550,
    });
  });
});

describe('a report posted to the API', () => {
  function postReport(client, message) {
    return client.call(
      submitMailReport,
      {},
      {
        headers: { 'Content-Type': 'message/rfc822' },
        body: buildStatusReport(message, {
          quotedHeaders: `X-Worksprig-Delivery: ${message.headers.get('x-worksprig-delivery')}`,
        }),
      },
    );
  }

  test('is matched by the quoted header', async () => {
    const { owner, message, readStats } = await arrangeDelivery(server);

    expect(await postReport(owner, message)).toEqual({ result: 'bounce' });
    expect(await readStats()).toMatchObject({ bounced: 1 });
  });

  test('does not match the campaign of another workspace', async () => {
    const { message } = await arrangeDelivery(server);

    expect(await postReport(await server.createOwner(), message)).toEqual({
      result: 'unmatched',
    });
  });
});
