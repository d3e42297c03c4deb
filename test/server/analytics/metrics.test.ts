import { getAnalytics, METRIC_NAMES } from '@worksprig/core/analytics';
import { cancelBooking } from '@worksprig/core/booking';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { addCredits, spendCredits } from '../../../server/src/modules/credits';
import { DAY_MS, MINUTE_MS } from '../../../server/src/platform/time/clock';
import { createSamplePage } from '../booking/samples';
import { createSampleContact } from '../contacts/samples';
import { createSampleSite } from '../sites/samples';
import { generateEmail } from '../support/testClient';
import { startTestServer } from '../support/testServer';
import { createBookingAt, signAgreementAt } from './support';

const server = await startTestServer();
const PERIOD_DAYS = 3;

/** What the rows that `insertRows` adds at one instant contribute to each metric. */
const CONTRIBUTIONS = {
  emailsSent: 7,
  emailsOpened: 5,
  emailsClicked: 3,
  bookings: 1,
  siteViews: 1,
  agreementsCompleted: 1,
  newContacts: 1,
  creditsSpent: 2,
};

/** Each half hour around both periods, and the millisecond before it, with seeded repeats so that days differ. */
function generateInstants(lastDate) {
  const firstMs = Date.parse(lastDate) - 7 * DAY_MS;
  const halfHours = Array.from(
    { length: 9 * 48 },
    (_, index) => firstMs + index * 30 * MINUTE_MS,
  );
  const times = halfHours.flatMap(epochMs => [epochMs - 1, epochMs]);
  const repeats = fc.sample(fc.constantFrom(...times), {
    seed: 12,
    numRuns: 300,
  });
  return [...times, ...repeats].map(epochMs => new Date(epochMs));
}

async function insertRows(owner, instants) {
  const page = await createSamplePage(owner);
  const site = await createSampleSite(owner);
  await server.query(
    `with source as (
       select $1::uuid as workspace_id, gen_random_uuid() as id, at from unnest($2::timestamptz[]) as at),
     new_contacts as (
       insert into contacts (workspace_id, id, created_at, email, search_text)
       select *, id || '@example.com', '' from source),
     new_campaigns as (
       insert into campaigns (workspace_id, id, started_at, created_at, updated_at, sender_name,
         tracking_key, sent_count, opened_count, clicked_count)
       select *, now(), now(), '', id, 7, 5, 3 from source),
     new_bookings as (
       insert into bookings (workspace_id, id, created_at, page_id, contact_id, name, email,
         time_zone, start, "end", place, answers)
       select *, $3, id, '', '', 'UTC', now(), now(), '', '[]' from source),
     new_agreements as (
       insert into agreements (workspace_id, id, completed_at, created_at, updated_at, status, title,
         message, search_text, file_ref, has_digital_signature, fields, expiry_days)
       select *, now(), now(), 'completed', '', '', '', id, false, '[]', 30 from source),
     new_charges as (
       insert into ledger_entries (workspace_id, id, created_at, delta, reason, description)
       select *, -2, 'agent', '' from source)
     insert into site_stats (workspace_id, site_id, date, path, views)
     select workspace_id, $4, (at at time zone $5)::date, id, 1 from source`,
    [owner.workspace.id, instants, page.id, site.id, owner.workspace.timeZone],
  );
}

async function readTotal(client, name) {
  return (await client.call(getAnalytics)).metrics[name].total;
}

describe.each([
  ['clocks go forward', 'Europe/London', '2026-03-30'],
  ['clocks go back', 'America/New_York', '2026-11-01'],
  ['midnight is skipped', 'America/Santiago', '2026-09-08'],
  ['the period before has the change', 'Australia/Lord_Howe', '2026-04-09'],
])('when %s, in %s', (_, timeZone, to) => {
  const instants = generateInstants(to);
  const formatter = new Intl.DateTimeFormat('sv', { timeZone });
  const localDates = instants.map(instant => formatter.format(instant));
  const expectedRowCounts = [5, 4, 3, 2, 1, 0].map(age => {
    const date = new Date(Date.parse(to) - age * DAY_MS)
      .toISOString()
      .slice(0, 10);
    return localDates.filter(localDate => localDate === date).length;
  });
  const sum = values => values.reduce((total, value) => total + value);
  let analytics;

  beforeAll(async () => {
    const owner = await server.createOwner({
      timeZone: 'Asia/Tokyo',
      workspace: { timeZone },
    });
    await insertRows(owner, instants);
    analytics = await owner.call(getAnalytics, { days: PERIOD_DAYS, to });
  });

  test.each(METRIC_NAMES)('%s agrees with an independent count', name => {
    const dailyValues = expectedRowCounts.map(
      rowCount => rowCount * CONTRIBUTIONS[name],
    );
    const previousValues = dailyValues.slice(0, PERIOD_DAYS);
    const values = dailyValues.slice(PERIOD_DAYS);

    expect(analytics.metrics[name]).toEqual({
      values,
      previousValues,
      total: sum(values),
      previousTotal: sum(previousValues),
    });
  });

  test('only the campaigns of the period are listed', () => {
    expect(analytics.campaigns).toHaveLength(
      sum(expectedRowCounts.slice(PERIOD_DAYS)),
    );
  });
});

test('the default period is the 30 days that end today', async () => {
  const owner = await server.createOwner();
  await createSampleContact(owner);

  const { body } = await owner.request('GET', '/analytics');

  expect(body.period.to).toBe(body.today);
  expect(body.metrics.newContacts.values).toHaveLength(30);
  expect(body.metrics.newContacts.total).toBe(1);
});

test.each([
  ['days', 0],
  ['days', 367],
  ['to', '2026-02-30'],
])('%s=%s is refused by field', async (name, value) => {
  const owner = await server.createOwner();

  const { status, body } = await owner.request(
    'GET',
    `/analytics?${name}=${value}`,
  );

  expect(status).toBe(422);
  expect(Object.keys(body.errors)).toEqual([name]);
});

test('credits spent are net of refunds, and ignore purchases', async () => {
  const owner = await server.createOwner({ credits: 100 });
  await spendCredits(owner.context, {
    amount: 10,
    reason: 'campaign',
    description: '',
  });
  await addCredits(owner.context, {
    amount: 4,
    reason: 'refund',
    description: '',
  });

  expect(await readTotal(owner, 'creditsSpent')).toBe(6);
});

test('a cancelled booking is not counted', async () => {
  const owner = await server.createOwner();
  await createBookingAt(server, owner, generateEmail(), new Date());
  const { id } = await createBookingAt(
    server,
    owner,
    generateEmail(),
    new Date(),
  );
  await owner.call(cancelBooking, { id });

  expect(await readTotal(owner, 'bookings')).toBe(1);
});

test('a member counts only the agreements that they may see', async () => {
  const owner = await server.createOwner();
  const member = await server.createMember(owner);
  await signAgreementAt(server, owner, generateEmail(), new Date());

  expect(await readTotal(owner, 'agreementsCompleted')).toBe(1);
  expect(await readTotal(member, 'agreementsCompleted')).toBe(0);
});
