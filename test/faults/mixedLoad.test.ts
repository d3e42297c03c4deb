import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import { expect, test, vi } from 'vitest';
import { startTestModel } from '../server/support/testModel';
import { startTestServer } from '../server/support/testServer';
import { startFaultProxy } from './support/faultProxy';
import {
  arrangeLoadWorkspace,
  IMPORT_ROW_COUNT,
  RECIPIENT_COUNT,
  startMixedLoad,
} from './support/mixedLoad';
import { spawnProductionProcess } from './support/productionProcess';

const LOAD_BETWEEN_FAULTS_MS = 3000;
const OUTAGE_MS = 6000;
// PostgreSQL's default of 100, less the 3 that it reserves for superusers.
const AVAILABLE_CONNECTION_COUNT = 97;

const model = await startTestModel();
const server = await startTestServer();
server.context.logger.level = 'error';

async function startCluster() {
  const { DATABASE_URL, SMTP_URL } = server.context.settings;
  const proxies = {
    database: await startFaultProxy(DATABASE_URL),
    relay: await startFaultProxy(SMTP_URL),
    model: await startFaultProxy(model.url),
  };
  const ports = [await getPort(), await getPort()];
  const roles = [
    ...ports.map(port => ({ ROLE: 'web', PORT: String(port) })),
    { ROLE: 'worker' },
    { ROLE: 'worker' },
  ];
  const spawnRole = role =>
    spawnProductionProcess(server, {
      DATABASE_URL: proxies.database.url,
      SMTP_URL: proxies.relay.url,
      MODEL_URL: proxies.model.url,
      // Slow enough that a campaign is in flight at most faults.
      SMTP_RATE: '25',
      ...role,
    });
  const processes = await Promise.all(roles.map(spawnRole));
  return {
    proxies,
    processes,
    webUrls: ports.map(port => `http://127.0.0.1:${port}`),
    async killAndRestart(index) {
      await processes[index].kill();
      processes[index] = await spawnRole(roles[index]);
    },
  };
}

async function terminateDatabaseSessions() {
  for (let round = 0; round < 8; round++) {
    // The test's own pool loses its connections too.
    await vi.waitFor(
      () =>
        server.query(
          `select pg_terminate_backend(pid) from pg_stat_activity
         where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`,
        ),
      { timeout: 30_000 },
    );
    await sleep(1000);
  }
}

async function runOutage(proxy) {
  proxy.startOutage();
  await sleep(OUTAGE_MS);
  proxy.endOutage();
}

async function injectFaults({ proxies, killAndRestart }) {
  const faults = [
    () => Promise.all([0, 2].map(killAndRestart)),
    () => runOutage(proxies.model),
    () => runOutage(proxies.relay),
    terminateDatabaseSessions,
    () => runOutage(proxies.database),
    () => Promise.all([1, 3].map(killAndRestart)),
  ];
  for (const injectFault of faults) {
    await sleep(LOAD_BETWEEN_FAULTS_MS);
    await injectFault();
  }
}

async function listValues(query) {
  const rows = await server.query(query);
  return rows.map(row => Object.values(row)[0]).sort();
}

function waitForBackgroundWork() {
  return expect
    .poll(
      () =>
        listValues(`
          select 'job ' || task_identifier from graphile_worker.jobs where run_at < now() + interval '1 hour'
          union all select 'campaign' from campaigns where status not in ('draft', 'sent')
          union all select 'import' from contact_imports where status = 'running'
          union all select 'agent run' from agent_runs where status in ('planning', 'running')`),
      { timeout: 240_000, interval: 500 },
    )
    .toEqual([]);
}

async function expectRecordsToMatch(acknowledgedIds) {
  expect
    .soft({
      events: await listValues(
        `select id from events where title like 'Load %'`,
      ),
      bookings: await listValues(`select id from bookings`),
      coachAnswers: await listValues(
        `select id from coach_messages where role = 'assistant'`,
      ),
      agentRuns: await listValues(`select id from agent_runs`),
      campaigns: await listValues(
        `select id from campaigns where status = 'sent'`,
      ),
      imports: await listValues(
        `select id from contact_imports where status = 'done'`,
      ),
    })
    .toEqual(acknowledgedIds);
  expect
    .soft(
      await listValues(
        `select count(*)::int from contacts where email like 'import%'`,
      ),
    )
    .toEqual([acknowledgedIds.imports.length * IMPORT_ROW_COUNT]);
}

async function expectCreditsToMatch() {
  const [totals] = await server.query(`select
    (select sum(credit_balance) from workspaces) as balance,
    (select sum(delta) from ledger_entries) as ledger,
    (select -sum(delta) from ledger_entries where reason in ('ai_coach', 'agent')) as charged,
    (select sum(credits_used) from coach_messages) + (select sum(credits_used) from agent_runs) as used`);
  expect.soft(totals.balance).toBe(totals.ledger);
  expect.soft(totals.charged).toBe(totals.used);
}

async function expectCampaignMailAtMostOnce(campaignCount) {
  const received = server.inbox.messages
    .filter(({ recipient }) => recipient.startsWith('reader'))
    .map(({ subject, recipient }) => `${subject} ${recipient}`);
  const listDeliveries = status =>
    listValues(`
      select subject || ' ' || email from campaign_recipients as recipient
      join campaigns on campaigns.id = campaign_id where recipient.status = '${status}'`);
  const sent = await listDeliveries('sent');
  const uncertain = await listDeliveries('uncertain');
  expect.soft(new Set(received).size).toBe(received.length);
  expect
    .soft(sent.filter(delivery => !received.includes(delivery)))
    .toEqual([]);
  expect
    .soft(sent.length + uncertain.length)
    .toBe(campaignCount * RECIPIENT_COUNT);
}

/** A fault between the relay's acceptance and its record repeats a message under the same id. */
async function expectOneMessagePerGuest() {
  const recipientsByMessageId = new Map(
    server.inbox.messages
      .filter(({ recipient }) => recipient.startsWith('guest'))
      .map(({ messageId, recipient }) => [messageId, recipient]),
  );
  expect
    .soft([...recipientsByMessageId.values()].sort())
    .toEqual(
      await listValues(`select email from contacts where email like 'guest%'`),
    );
}

test('two web and two worker processes lose and double nothing through crashes and outages', async () => {
  const workspace = await arrangeLoadWorkspace(server);
  const cluster = await startCluster();
  const stopLoad = startMixedLoad(workspace, cluster.webUrls);

  await injectFaults(cluster);
  const acknowledgedIds = await stopLoad();
  await waitForBackgroundWork();

  expect(Object.values(acknowledgedIds)).not.toContainEqual([]);
  await expectRecordsToMatch(acknowledgedIds);
  await expectCreditsToMatch();
  await expectCampaignMailAtMostOnce(acknowledgedIds.campaigns.length);
  await expectOneMessagePerGuest();
  expect(cluster.proxies.database.getPeakConnectionCount()).toBeLessThanOrEqual(
    AVAILABLE_CONNECTION_COUNT,
  );
  const exitCodes = await Promise.all(
    cluster.processes.map(({ stop }) => stop()),
  );
  expect(exitCodes).toEqual([0, 0, 0, 0]);
});
