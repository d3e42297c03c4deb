import {
  listCampaignRecipients,
  resendCampaign,
  stopCampaign,
} from '@worksprig/core/campaigns';
import { describe, expect, test } from 'vitest';
import { runOperation } from '../../../server/src/platform/http/execute';
import { HOUR_MS, MINUTE_MS } from '../../../server/src/platform/time/clock';
import { arrangeSend, startServerWithRelay } from './support/campaignHelpers';
import { DROP_CONNECTION } from './support/scriptedRelay';

const { server, relay } = await startServerWithRelay({ SMTP_CONNECTIONS: '1' });

async function runJobsAfter(durationMs) {
  await server.advanceTime(durationMs);
  await server.runJobs();
}

/** Returns `reply` from call number `callNumber` only. */
function replyOnCall(callNumber, reply) {
  let callCount = 0;
  return () => ++callCount === callNumber && reply;
}

describe('relay replies', () => {
  test('each of five recipients gets one message when the relay disconnects after two', async () => {
    const { emails, listCreditChanges } = await arrangeSend(server, 5);
    relay.script.mailFrom = replyOnCall(3, DROP_CONNECTION);

    await server.runJobs();

    expect(relay.acceptedRecipients.sort()).toEqual(emails);
    expect(await listCreditChanges()).toEqual([-1]);
  });

  test('a 550 bounces, and a 451 is retried until it is accepted', async () => {
    const { emails, readCampaign } = await arrangeSend(server, 3);
    const [accepted, unknown, deferred] = emails;
    const replies = { [unknown]: '550 5.1.1 No user', [deferred]: '451 Later' };
    relay.script.rcptTo = address => replies[address];
    await server.runJobs();
    expect(await readCampaign()).toMatchObject({ status: 'sending' });

    relay.script = {};
    await runJobsAfter(MINUTE_MS);

    expect(relay.acceptedRecipients).toEqual([accepted, deferred]);
    expect(await readCampaign()).toMatchObject({
      status: 'sent',
      stats: { sent: 3, delivered: 2, bounced: 1 },
    });
  });

  test('a recipient who is always deferred ends as refused and refunded', async () => {
    const { readCampaign, listCreditChanges } = await arrangeSend(server, 1);
    relay.script.rcptTo = () => '452 4.2.2 Mailbox full';

    for (const delayMin of [0, 1, 1, 2, 10, 30, 60, 240]) {
      await runJobsAfter((delayMin + 1) * MINUTE_MS);
    }

    expect(await readCampaign()).toMatchObject({
      status: 'sent',
      refusedCount: 1,
      stats: { sent: 0, bounced: 0 },
    });
    expect(await listCreditChanges()).toEqual([-1, 1]);
  });

  test.for([
    ['rcptTo', '550 5.7.1 Blocked by policy'],
    ['rcptTo', '550 Relay not permitted'],
    ['data', '554 Message rejected'],
  ])('%s answered "%s" is not a bounce', async ([step, reply]) => {
    const { readCampaign } = await arrangeSend(server, 1);
    relay.script[step] = () => reply;

    await server.runJobs();

    expect(await readCampaign()).toMatchObject({
      refusedCount: 1,
      stats: { bounced: 0 },
    });
  });

  test.for([DROP_CONNECTION, '421 Too many messages', '550 Unknown sender'])(
    'the campaign waits with a notice while MAIL FROM is answered "%s"',
    async reply => {
      const { emails, readCampaign } = await arrangeSend(server, 3);
      relay.script.mailFrom = () => reply;
      await server.runJobs();
      expect(await readCampaign()).toMatchObject({
        status: 'sending',
        notice: expect.stringContaining('The mail server'),
      });

      relay.script = {};
      await runJobsAfter(MINUTE_MS);

      expect(relay.acceptedRecipients.sort()).toEqual(emails);
      expect(await readCampaign()).toMatchObject({
        status: 'sent',
        notice: null,
      });
    },
  );

  test('a campaign that cannot start for six hours is refunded and returns to draft', async () => {
    const { readCampaign, listCreditChanges } = await arrangeSend(server, 1);
    // The first ends a pooled connection, and the second every new one.
    relay.script.mailFrom = () => DROP_CONNECTION;
    relay.script.connect = () => DROP_CONNECTION;
    await server.runJobs();

    await runJobsAfter(7 * HOUR_MS);

    expect(await readCampaign()).toMatchObject({
      status: 'draft',
      recipientCount: 0,
      notice: expect.stringContaining('six hours'),
    });
    expect(await listCreditChanges()).toEqual([-1, 1]);
  });

  test('a campaign that no worker takes up for six hours sends nothing', async () => {
    const { readCampaign } = await arrangeSend(server, 1);

    await runJobsAfter(7 * HOUR_MS);

    expect(relay.acceptedRecipients).toEqual([]);
    expect(await readCampaign()).toMatchObject({ status: 'draft' });
  });

  test('a resend more than six hours after the start is not late', async () => {
    const { owner, id, readCampaign } = await arrangeSend(server, 1);
    relay.script.data = replyOnCall(1, DROP_CONNECTION);
    await server.runJobs();
    await server.advanceTime(7 * HOUR_MS);

    await runOperation(owner.context, resendCampaign, {
      id,
      group: 'uncertain',
    });
    await server.runJobs();

    expect((await readCampaign()).stats.sent).toBe(1);
  });

  test('the sender pauses when the relay defers every recipient', async () => {
    const { owner, id } = await arrangeSend(server, 200);
    let attemptCount = 0;
    relay.script.rcptTo = () => `451 4.7.0 Slow down (${++attemptCount})`;

    await server.runJobs();
    await owner.call(stopCampaign, { id });

    expect(attemptCount).toBeLessThan(50);
  });
});

describe('uncertain messages', () => {
  test('a message whose data got no reply is not sent again', async () => {
    const { readCampaign } = await arrangeSend(server, 3);
    relay.script.data = replyOnCall(1, DROP_CONNECTION);

    await server.runJobs();

    expect(relay.acceptedRecipients).toHaveLength(2);
    expect(await readCampaign()).toMatchObject({
      status: 'sent',
      uncertainCount: 1,
    });
  });

  test('a resend on request costs nothing more', async () => {
    const { owner, id, emails, readCampaign, listCreditChanges } =
      await arrangeSend(server, 3);
    relay.script.data = replyOnCall(1, DROP_CONNECTION);
    await server.runJobs();

    await owner.call(resendCampaign, { id, group: 'uncertain' });
    await server.runJobs();

    expect(relay.acceptedRecipients.sort()).toEqual(emails);
    expect(await readCampaign()).toMatchObject({
      uncertainCount: 0,
      stats: { sent: 3 },
    });
    expect(await listCreditChanges()).toEqual([-1]);
  });

  test('the rest of 250 go after a worker died at 120, for 3 credits in all', async () => {
    const { id, readCampaign, listCreditChanges } = await arrangeSend(
      server,
      250,
    );
    // The state that a crash leaves: 120 recorded, 5 claimed, and the dead run's id.
    await server.query(
      `with ranked as (select id, row_number() over (order by id) as rank from campaign_recipients where campaign_id = $1),
       campaign as (update campaigns set sent_count = 120, run_id = gen_random_uuid() where id = $1)
       update campaign_recipients set status = case when rank <= 120 then 'sent' else 'sending' end
       from ranked where ranked.id = campaign_recipients.id and rank <= 125`,
      [id],
    );

    await server.runJobs();

    expect(relay.acceptedRecipients).toHaveLength(125);
    expect(await readCampaign()).toMatchObject({
      status: 'sent',
      uncertainCount: 5,
      stats: { sent: 245 },
    });
    expect(await listCreditChanges()).toEqual([-3]);
  });
});

describe('changes during a send', () => {
  /** Runs `action` while the first message is in flight. */
  function runDuringFirstMessage(action) {
    relay.script.data = async () => {
      relay.script = {};
      await action();
    };
  }

  test('a stop leaves the rest out and refunds them once', async () => {
    const { owner, id, readCampaign, listCreditChanges } = await arrangeSend(
      server,
      250,
    );
    runDuringFirstMessage(() => owner.call(stopCampaign, { id }));

    await server.runJobs();
    await owner.send(stopCampaign, { id });

    const sent = relay.acceptedRecipients.length;
    expect(await readCampaign()).toMatchObject({
      status: 'sent',
      leftOutCount: 250 - sent,
      stats: { sent },
    });
    expect(await listCreditChanges()).toEqual([-3, 2]);
  });

  test('a stop before the first message refunds everything', async () => {
    const { owner, id, listCreditChanges } = await arrangeSend(server, 101);

    await owner.call(stopCampaign, { id });
    await server.runJobs();

    expect(relay.acceptedRecipients).toEqual([]);
    expect(await listCreditChanges()).toEqual([-2, 2]);
  });

  test('a recipient who withdraws after the start is left out', async () => {
    const { owner, id, emails } = await arrangeSend(server, 2);
    await server.query(
      `update contacts set consent = 'unsubscribed' where workspace_id = $1 and email = $2`,
      [owner.workspace.id, emails[0]],
    );

    await server.runJobs();

    const leftOut = await owner.call(listCampaignRecipients, {
      id,
      group: 'leftOut',
    });
    expect(relay.acceptedRecipients).toEqual([emails[1]]);
    expect(leftOut.items).toMatchObject([{ email: emails[0] }]);
  });

  test('a message in flight stays counted and charged when its contact is deleted', async () => {
    const { owner, readCampaign, listCreditChanges } = await arrangeSend(
      server,
      1,
    );
    runDuringFirstMessage(() =>
      server.query('delete from contacts where workspace_id = $1', [
        owner.workspace.id,
      ]),
    );

    await server.runJobs();

    expect(await readCampaign()).toMatchObject({
      status: 'sent',
      stats: { sent: 1 },
    });
    expect(await listCreditChanges()).toEqual([-1]);
  });

  test('a sign-in code arrives while the campaign holds every connection', async () => {
    await arrangeSend(server, 2);
    let acceptedCountAtSignIn;
    runDuringFirstMessage(async () => {
      await server.signIn();
      acceptedCountAtSignIn = relay.acceptedRecipients.length;
    });

    await server.runJobs();

    expect(acceptedCountAtSignIn).toBe(0);
  });
});
