import { sendCampaign } from '@worksprig/core/campaigns';
import { expect, onTestFinished, test, vi } from 'vitest';
import { arrangeDraft } from '../server/campaigns/support/campaignHelpers';
import { startScriptedRelay } from '../server/campaigns/support/scriptedRelay';
import { startTestServer } from '../server/support/testServer';
import { spawnProductionProcess } from './support/productionProcess';

const RECIPIENT_COUNT = 10_000;
const WAIT_OPTIONS = { timeout: 300_000, interval: 50 };

const server = await startTestServer();

/** Each worker has its own relay, which shows which of them is sending. */
async function startWorker(environment) {
  const relay = await startScriptedRelay();
  onTestFinished(relay.close);
  const worker = await spawnProductionProcess(server, {
    SMTP_URL: relay.url,
    ...environment,
  });
  return { ...worker, relay };
}

function waitUntilSent({ readCampaign }) {
  return vi.waitUntil(async () => {
    const campaign = await readCampaign();
    return campaign.status === 'sent' && campaign;
  }, WAIT_OPTIONS);
}

/** Sends with two workers, and applies `interruptWorker` to the active one halfway through. */
async function runInterruptedSend(interruptWorker) {
  const draft = await arrangeDraft(server, RECIPIENT_COUNT, { credits: 150 });
  const workers = await Promise.all([startWorker(), startWorker()]);
  await draft.owner.call(sendCampaign, { id: draft.id });
  const activeWorker = await vi.waitUntil(
    () =>
      workers.find(
        ({ relay }) => relay.acceptedRecipients.length >= RECIPIENT_COUNT / 2,
      ),
    WAIT_OPTIONS,
  );

  await interruptWorker(activeWorker);
  const { relay } = workers.find(worker => worker !== activeWorker);
  await vi.waitUntil(() => relay.acceptedRecipients.length > 0, {
    timeout: 60_000,
  });

  return {
    campaign: await waitUntilSent(draft),
    // The relays also carry notifications to owners.
    received: workers
      .flatMap(worker => worker.relay.acceptedRecipients)
      .filter(address => address.startsWith('reader')),
    creditChanges: await draft.listCreditChanges(),
  };
}

test('after kill -9 the other worker resumes within a minute, and nobody gets two', async () => {
  const { campaign, received, creditChanges } = await runInterruptedSend(
    worker => worker.kill(),
  );

  const sentRows = await server.query(
    `select email from campaign_recipients where campaign_id = $1 and status = 'sent'`,
    [campaign.id],
  );
  const uniqueReceived = new Set(received);
  expect(uniqueReceived.size).toBe(received.length);
  expect(campaign.uncertainCount).toBeLessThanOrEqual(50);
  expect(campaign.stats.sent + campaign.uncertainCount).toBe(RECIPIENT_COUNT);
  expect(sentRows).toHaveLength(campaign.stats.sent);
  expect(sentRows.filter(row => !uniqueReceived.has(row.email))).toEqual([]);
  expect(creditChanges).toEqual([-100]);
});

test('a graceful stop leaves no message uncertain', async () => {
  const { campaign, received, creditChanges } = await runInterruptedSend(
    worker => worker.stop(),
  );

  expect(received).toHaveLength(RECIPIENT_COUNT);
  expect(new Set(received).size).toBe(RECIPIENT_COUNT);
  expect(campaign).toMatchObject({
    uncertainCount: 0,
    stats: { sent: RECIPIENT_COUNT },
  });
  expect(creditChanges).toEqual([-100]);
});

test('two workers with two campaigns share one SMTP_RATE', async () => {
  const drafts = [
    await arrangeDraft(server, 100),
    await arrangeDraft(server, 100),
  ];
  const environment = { SMTP_RATE: '50' };
  await Promise.all([startWorker(environment), startWorker(environment)]);
  const startMs = performance.now();

  await Promise.all(
    drafts.map(({ owner, id }) => owner.call(sendCampaign, { id })),
  );
  await Promise.all(drafts.map(waitUntilSent));

  // A lower bound, which a slow machine cannot break: 200 messages less the first batch.
  expect(performance.now() - startMs).toBeGreaterThan(3800);
});
