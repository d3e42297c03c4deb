import { sendCampaign } from '@worksprig/core/campaigns';
import { afterAll, beforeEach } from 'vitest';
import { getCampaign } from '../../../../server/src/modules/campaigns';
import { createMailTransport } from '../../../../server/src/platform/mail/transport';
import { createSampleContact, OPTED_IN } from '../../contacts/samples';
import { startTestServer } from '../../support/testServer';
import { createSampleCampaign } from '../samples';
import { startScriptedRelay } from './scriptedRelay';

/** A test server whose campaigns go to a scripted relay. Other mail still reaches its inbox. */
export async function startServerWithRelay(environment = {}) {
  const server = await startTestServer({ environment });
  const relay = await startScriptedRelay();
  const transport = createMailTransport({
    ...server.context.settings,
    SMTP_URL: relay.url,
  });
  server.context.mailTransport.sendBulkMessage = transport.sendBulkMessage;
  server.context.logger.level = 'error';
  beforeEach(() => {
    Object.assign(relay, { script: {}, acceptedRecipients: [] });
  });
  afterAll(() => {
    transport.close();
    return relay.close();
  });
  return { server, relay };
}

/** Adds opted-in contacts in one statement, and returns their sorted addresses. */
export async function insertOptedInContacts(server, workspaceId, contactCount) {
  const rows = await server.query(
    `insert into contacts (workspace_id, id, created_at, email, consent, search_text)
     select $1, gen_random_uuid(), now(), 'reader' || number || '@example.com', 'opted_in', ''
     from generate_series(1, $2::int) as number returning email`,
    [workspaceId, contactCount],
  );
  return rows.map(row => row.email).sort();
}

/** An owner with credits, `contactCount` opted-in contacts and a draft addressed to them. */
export async function arrangeDraft(server, contactCount, ownerOptions = {}) {
  const owner = await server.createOwner({ credits: 10, ...ownerOptions });
  const workspaceId = owner.workspace.id;
  const emails = await insertOptedInContacts(server, workspaceId, contactCount);
  const { id, segmentId } = await createSampleCampaign(owner);
  return {
    owner,
    id,
    segmentId,
    emails,
    readCampaign: () => getCampaign(owner.context, { id }),
    async listCreditChanges() {
      const entries = await server.query(
        `select delta from ledger_entries where workspace_id = $1 and reason <> 'purchase' order by id`,
        [workspaceId],
      );
      return entries.map(entry => entry.delta);
    },
  };
}

/** Like `arrangeDraft`, with the send queued but not yet run. */
export async function arrangeSend(server, contactCount) {
  const draft = await arrangeDraft(server, contactCount);
  await draft.owner.call(sendCampaign, { id: draft.id });
  return draft;
}

/** Sends a campaign to `contact`, and returns it with the message from the server's inbox. */
export async function deliverCampaign(server, owner, contact, fields) {
  const { id } = await createSampleCampaign(owner, fields);
  const message = await server.readNextMail(contact.email, () =>
    owner.call(sendCampaign, { id }),
  );
  const readStats = async () =>
    (await getCampaign(owner.context, { id })).stats;
  return { id, message, readStats };
}

/** A new workspace with one contact, who has received a campaign. */
export async function arrangeDelivery(server, fields, contactFields) {
  const owner = await server.createOwner({ credits: 10 });
  const contact = await createSampleContact(owner, {
    ...OPTED_IN,
    ...contactFields,
  });
  return {
    owner,
    contact,
    ...(await deliverCampaign(server, owner, contact, fields)),
  };
}
