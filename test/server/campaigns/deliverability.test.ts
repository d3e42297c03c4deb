import { generateKeyPairSync } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { ADMIN_COMMANDS } from '../../../server/src/flows/adminCommands';
import { checkDeliverability } from '../../../server/src/modules/campaigns';
import { startTestServer } from '../support/testServer';
import { startScriptedRelay } from './support/scriptedRelay';

const DOMAIN = 'news.example.com';

const server = await startTestServer({
  environment: { MAIL_FROM: `mail@${DOMAIN}` },
});
const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

function createContext(recordsByName, settings) {
  async function resolveTxt(name) {
    if (!recordsByName[name]) {
      throw Object.assign(new Error(`No record for ${name}`), {
        code: 'ENOTFOUND',
      });
    }
    // DNS splits a long record into strings of 255 bytes.
    return recordsByName[name].map(record => record.match(/.{1,255}/g));
  }
  return {
    ...server.context,
    settings: { ...server.context.settings, ...settings },
    dnsResolver: { resolveTxt },
  };
}

async function runCheck(id, recordsByName, settings) {
  const { checks } = await checkDeliverability(
    createContext(recordsByName, settings),
  );
  return checks.find(check => check.id === id);
}

test.for([
  [['v=spf1 include:relay.example ~all', 'other=1'], 'passed'],
  [['other=1'], 'failed'],
  [['v=spf1 mx +all'], 'failed'],
  [['v=spf1 -all'], 'failed'],
  [['v=spf1 a ~all', 'v=spf1 mx ~all'], 'failed'],
])('SPF with the records %j has %s', async ([records, status]) => {
  expect(await runCheck('spf', { [DOMAIN]: records })).toMatchObject({
    status,
  });
});

test('SPF is checked on the bounce domain when there is one', async () => {
  const { record } = await runCheck(
    'spf',
    {},
    { BOUNCE_DOMAIN: 'bounces.example' },
  );

  expect(record.name).toBe('bounces.example');
});

test('publishing the suggested DKIM record passes the check', async () => {
  const settings = { DKIM_PRIVATE_KEY: privateKey };
  const { record } = await runCheck('dkim', {}, settings);

  const { status } = await runCheck(
    'dkim',
    { [record.name]: [record.value] },
    settings,
  );

  expect([record.name, status]).toEqual([
    `worksprig._domainkey.${DOMAIN}`,
    'passed',
  ]);
});

test('a DMARC policy on the parent domain applies', async () => {
  const check = await runCheck('dmarc', {
    '_dmarc.example.com': ['v=DMARC1; p=reject'],
  });

  expect(check.status).toBe('passed');
});

test.for([
  ['right', 'passed'],
  ['wrong', 'failed'],
])('SMTP with the %s password has %s', async ([password, status]) => {
  const relay = await startScriptedRelay({
    disabledCommands: ['STARTTLS'],
    onAuth: (auth, _session, callback) =>
      callback(null, { user: auth.password === 'right' && auth.username }),
  });
  onTestFinished(relay.close);
  const SMTP_URL = relay.url.replace('//', `//user:${password}@`);

  expect(await runCheck('smtp', {}, { SMTP_URL })).toMatchObject({ status });
});

test('admin doctor fails with the record to add', async () => {
  const doctor = ADMIN_COMMANDS.find(({ name }) => name === 'doctor');

  await expect(doctor.run(createContext({}), [])).rejects.toThrow(
    `_dmarc.${DOMAIN} TXT v=DMARC1; p=none`,
  );
});
