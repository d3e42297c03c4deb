import { isNull } from 'drizzle-orm';
import { agentRuns, agentSteps } from '../../modules/agent';
import {
  agreementEvents,
  agreements,
  agreementTemplates,
  signerContacts,
  signers,
} from '../../modules/agreements';
import { bookingPages, bookings } from '../../modules/booking';
import { eventContacts, eventMembers, events } from '../../modules/calendar';
import {
  campaignLinks,
  campaignRecipients,
  campaigns,
} from '../../modules/campaigns';
import {
  consentEvents,
  contacts,
  followUps,
  segments,
} from '../../modules/contacts';
import { ledgerEntries } from '../../modules/credits';
import { designs, savedColors } from '../../modules/designs';
import { mailingLists } from '../../modules/mailingLists';
import { pressKits } from '../../modules/pressKits';
import { shifts } from '../../modules/rota';
import {
  siteEnquiries,
  siteReferrers,
  sites,
  siteStats,
  siteVersions,
} from '../../modules/sites';
import { apiKeys, invitations } from '../../modules/workspaces';
import { defineDataset } from './dataset';

// A row that holds a document can be megabytes long.
const DOCUMENT_BATCH_SIZE = 10;

export const WORKSPACE_DATASETS = [
  defineDataset('contacts/contacts.json', contacts),
  defineDataset('contacts/consent-history.csv', consentEvents),
  defineDataset('contacts/follow-ups.csv', followUps),
  defineDataset('contacts/segments.json', segments),
  defineDataset('campaigns/campaigns.json', campaigns, {
    omit: ['runId'],
    batchSize: DOCUMENT_BATCH_SIZE,
  }),
  // A recipient's id is the secret part of its tracked links.
  defineDataset('campaigns/recipients.csv', campaignRecipients, {
    omit: [
      'id',
      'deferralCount',
      'retryAt',
      'lastFetchAt',
      'lastFetchLinkIndex',
      'scannedAt',
    ],
  }),
  defineDataset('campaigns/links.csv', campaignLinks),
  defineDataset('campaigns/mailing-lists.json', mailingLists),
  defineDataset('calendar/events.csv', events),
  defineDataset('calendar/event-contacts.csv', eventContacts),
  defineDataset('calendar/event-members.csv', eventMembers),
  defineDataset('calendar/shifts.csv', shifts),
  defineDataset('calendar/booking-pages.json', bookingPages, {
    omit: ['deletedAt'],
    condition: isNull(bookingPages.deletedAt),
  }),
  defineDataset('calendar/bookings.csv', bookings),
  defineDataset('designs/designs.json', designs, {
    batchSize: DOCUMENT_BATCH_SIZE,
  }),
  defineDataset('designs/colours.csv', savedColors),
  defineDataset('sites/sites.json', sites, { batchSize: DOCUMENT_BATCH_SIZE }),
  defineDataset('sites/versions.json', siteVersions, {
    batchSize: DOCUMENT_BATCH_SIZE,
  }),
  defineDataset('sites/views.csv', siteStats),
  defineDataset('sites/referrers.csv', siteReferrers),
  defineDataset('sites/enquiries.csv', siteEnquiries),
  defineDataset('sites/press-kits.json', pressKits),
  defineDataset('agreements/agreements.json', agreements),
  defineDataset('agreements/signers.csv', signers),
  defineDataset('agreements/signer-contacts.csv', signerContacts),
  defineDataset('agreements/history.csv', agreementEvents),
  defineDataset('agreements/templates.json', agreementTemplates),
  defineDataset('agent/tasks.json', agentRuns, {
    omit: ['plan', 'creditHold'],
  }),
  defineDataset('agent/steps.json', agentSteps, {
    omit: ['result', 'undoState', 'contactIds'],
    batchSize: DOCUMENT_BATCH_SIZE,
  }),
  defineDataset('workspace/credit-history.csv', ledgerEntries),
  defineDataset('workspace/invitations.csv', invitations),
  defineDataset('workspace/api-keys.csv', apiKeys, { omit: ['prefix'] }),
];
